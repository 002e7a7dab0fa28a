stored AS (
    SELECT link_id::text AS subject, conversion_count, pending, approved
    FROM link_commission_totals
),
expected AS (
    SELECT link_id::text,
        count(*),
        sum(commission) FILTER (WHERE state = 'pending'),
        sum(commission) FILTER (WHERE is_approved)
    FROM commissions GROUP BY 1
)
