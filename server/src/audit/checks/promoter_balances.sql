stored AS (
    SELECT concat_ws(' ', promoter_id, currency) AS subject,
        pending,
        awaiting_funds,
        available,
        processing,
        paid
    FROM promoter_balances
),
expected AS (
    SELECT concat_ws(' ', promoter_id, currency),
        sum(commission) FILTER (WHERE state = 'pending'),
        sum(commission) FILTER (WHERE state = 'awaiting_funds'),
        sum(commission) FILTER (WHERE state = 'available'),
        sum(commission) FILTER (WHERE state = 'processing'),
        sum(commission) FILTER (WHERE state = 'paid')
    FROM commissions GROUP BY 1
)
