stored AS (
    SELECT id::text AS subject, refunded_amount
    FROM conversions WHERE refunded_amount <> 0
),
expected AS (
    SELECT conversion_id::text, sum(amount)
    FROM sale_refunds GROUP BY 1
)
