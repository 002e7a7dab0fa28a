-- Deletes the oldest $1 batches and adds them to the rollups. One statement does both, so a click is
-- counted exactly once. The advisory lock lets one instance at a time update the rollups, which
-- prevents deadlocks; the others return without waiting.
WITH batches AS (
    DELETE FROM click_batches
    WHERE (SELECT pg_try_advisory_xact_lock(hashtext('vouchmint.click_rollup')))
        AND id = ANY(ARRAY(SELECT id FROM click_batches ORDER BY id LIMIT $1))
    RETURNING link_ids, days, channels
),
counts AS (
    SELECT link_id, day, channel, count(*) AS click_count
    FROM (
        SELECT unnest(link_ids) AS link_id, unnest(days) AS day, unnest(channels) AS channel FROM batches
    ) AS click
    GROUP BY link_id, day, channel
),
changes AS MATERIALIZED (
    SELECT counts.*, link.*
    FROM counts, LATERAL (
        SELECT links.campaign_id, links.promoter_id, brands.owner_id
        FROM links
        JOIN campaigns ON campaigns.id = links.campaign_id
        JOIN brands ON brands.id = campaigns.brand_id
        WHERE links.id = counts.link_id
        LIMIT 1 -- Keeps this an index lookup per link, whatever the table statistics say.
    ) AS link
),
updated_link_totals AS (
    INSERT INTO link_click_totals AS total (link_id, campaign_id, click_count)
    SELECT link_id, campaign_id, sum(click_count) FROM changes GROUP BY link_id, campaign_id
    ON CONFLICT (link_id) DO UPDATE SET click_count = total.click_count + excluded.click_count
),
updated_campaign_totals AS (
    INSERT INTO campaign_click_totals AS total (campaign_id, click_count)
    SELECT campaign_id, sum(click_count) FROM changes GROUP BY campaign_id
    ON CONFLICT (campaign_id) DO UPDATE SET click_count = total.click_count + excluded.click_count
),
updated_link_days AS (
    INSERT INTO link_daily_clicks AS daily (link_id, day, channel, click_count)
    SELECT link_id, day, channel, click_count FROM changes
    ON CONFLICT (link_id, day, channel) DO UPDATE SET click_count = daily.click_count + excluded.click_count
),
updated_promoter_days AS (
    INSERT INTO promoter_daily_clicks AS daily (promoter_id, day, click_count)
    SELECT promoter_id, day, sum(click_count) FROM changes GROUP BY promoter_id, day
    ON CONFLICT (promoter_id, day) DO UPDATE SET click_count = daily.click_count + excluded.click_count
),
updated_campaign_days AS (
    INSERT INTO campaign_daily_clicks AS daily (campaign_id, day, click_count, public_click_count)
    SELECT campaign_id, day, sum(click_count),
        coalesce(sum(click_count) FILTER (WHERE promoter_id <> owner_id), 0)
    FROM changes GROUP BY campaign_id, day
    ON CONFLICT (campaign_id, day) DO UPDATE
    SET click_count = daily.click_count + excluded.click_count,
        public_click_count = daily.public_click_count + excluded.public_click_count
)
SELECT (SELECT count(*) FROM batches) AS batch_count,
    (SELECT count(*)::integer FROM changes) AS change_count,
    ARRAY(SELECT DISTINCT promoter_id FROM changes) AS promoter_ids,
    ARRAY(SELECT DISTINCT owner_id FROM changes) AS owner_ids
