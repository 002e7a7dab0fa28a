stored AS (
    SELECT campaign_id::text AS subject, click_count
    FROM campaign_click_totals
),
expected AS (
    SELECT campaign_id::text, sum(click_count)
    FROM rolled_up_clicks WHERE campaign_id IS NOT NULL GROUP BY 1
)
