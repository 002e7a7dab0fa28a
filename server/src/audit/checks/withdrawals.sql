stored AS (
    SELECT id::text AS subject,
        CASE WHEN status IN ('requested', 'processing') THEN amount END AS processing,
        CASE WHEN status = 'paid' THEN amount END AS paid
    FROM withdrawals
),
expected AS (
    SELECT withdrawal_id::text,
        sum(commission) FILTER (WHERE state = 'processing'),
        sum(commission) FILTER (WHERE state = 'paid')
    FROM conversions WHERE withdrawal_id IS NOT NULL GROUP BY 1
)
