stored AS (
    SELECT concat_ws(' ', promoter_id, day) AS subject, click_count
    FROM promoter_daily_clicks
),
expected AS (
    SELECT concat_ws(' ', promoter_id, day), sum(click_count)
    FROM rolled_up_clicks GROUP BY 1
)
