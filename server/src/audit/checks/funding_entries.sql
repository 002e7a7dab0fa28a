stored AS (
    SELECT concat_ws(' ', coalesce(funding_id, funding_refund_id), brand_id, currency) AS subject,
        sum(amount) AS amount
    FROM ledger_entries WHERE conversion_id IS NULL GROUP BY 1
),
expected AS (
    SELECT concat_ws(' ', id, brand_id, currency), received_amount
    FROM fundings WHERE status = 'completed'
    UNION ALL
    SELECT concat_ws(' ', id, brand_id, currency), amount
    FROM funding_refunds
)
