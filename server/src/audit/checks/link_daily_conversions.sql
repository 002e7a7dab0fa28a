stored AS (
    SELECT concat_ws(' ', link_id, day, channel) AS subject, conversion_count, commission
    FROM link_daily_conversions
),
expected AS (
    SELECT concat_ws(' ', link_id, day, channel), count(*), sum(commission) FILTER (WHERE is_earned)
    FROM commissions GROUP BY 1
)
