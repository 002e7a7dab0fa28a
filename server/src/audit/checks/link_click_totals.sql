stored AS (
    SELECT link_id::text AS subject, click_count
    FROM link_click_totals
),
expected AS (
    SELECT link_id::text, sum(click_count)
    FROM rolled_up_clicks GROUP BY 1
)
