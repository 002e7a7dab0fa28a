WITH commissions AS NOT MATERIALIZED (
    SELECT conversions.*,
        (occurred_at AT TIME ZONE 'UTC')::date AS day,
        promoter_id <> brands.owner_id AS is_public,
        state IN ('awaiting_funds', 'available', 'processing', 'paid') AS is_approved,
        state NOT IN ('rejected', 'voided') AS is_earned
    FROM conversions
    LEFT JOIN brands ON brands.id = conversions.brand_id
    WHERE state <> 'received'
),
-- Counted clicks, less those that still wait in click_batches.
rolled_up_clicks AS NOT MATERIALIZED (
    SELECT counts.*, links.campaign_id, links.promoter_id, links.promoter_id <> brands.owner_id AS is_public
    FROM (
        SELECT link_id, (clicked_at AT TIME ZONE 'UTC')::date AS day, channel, count(*) AS click_count
        FROM clicks WHERE is_counted GROUP BY 1, 2, 3
        UNION ALL
        SELECT click.*, -1 FROM click_batches, unnest(link_ids, days, channels) AS click
    ) AS counts
    LEFT JOIN links ON links.id = counts.link_id
    LEFT JOIN campaigns ON campaigns.id = links.campaign_id
    LEFT JOIN brands ON brands.id = campaigns.brand_id
),
