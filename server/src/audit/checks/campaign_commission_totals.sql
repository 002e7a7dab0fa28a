stored AS (
    SELECT campaign_id::text AS subject, conversion_count, pending_count, pending, owed, paid
    FROM campaign_commission_totals
),
expected AS (
    SELECT campaign_id::text,
        count(*),
        count(*) FILTER (WHERE state = 'pending'),
        sum(commission) FILTER (WHERE state = 'pending'),
        sum(commission) FILTER (WHERE state IN ('awaiting_funds', 'available', 'processing')),
        sum(commission) FILTER (WHERE state = 'paid')
    FROM commissions GROUP BY 1
)
