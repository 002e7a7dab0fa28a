stored AS (
    SELECT concat_ws(' ', campaign_id, day) AS subject, click_count, public_click_count
    FROM campaign_daily_clicks
),
expected AS (
    SELECT concat_ws(' ', campaign_id, day), sum(click_count), sum(click_count) FILTER (WHERE is_public)
    FROM rolled_up_clicks GROUP BY 1
)
