stored AS (
    SELECT concat_ws(' ', link_id, day, channel) AS subject, click_count
    FROM link_daily_clicks
),
expected AS (
    SELECT concat_ws(' ', link_id, day, channel), sum(click_count)
    FROM rolled_up_clicks GROUP BY 1
)
