stored AS (
    SELECT concat_ws(' ', brand_id, currency) AS subject, pending, awaiting_funds, reserved, paid
    FROM brand_balances
),
expected AS (
    SELECT concat_ws(' ', brand_id, currency),
        sum(commission) FILTER (WHERE state = 'pending'),
        sum(commission) FILTER (WHERE state = 'awaiting_funds'),
        sum(commission) FILTER (WHERE state IN ('available', 'processing')),
        sum(commission) FILTER (WHERE state = 'paid')
    FROM commissions GROUP BY 1
)
