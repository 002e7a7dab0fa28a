stored AS (
    SELECT concat_ws(' ', brand_id, currency) AS subject, deposited, refunded
    FROM brand_balances
),
expected AS (
    SELECT concat_ws(' ', brand_id, currency),
        sum(amount) FILTER (WHERE target_account = 'funded'),
        sum(amount) FILTER (WHERE target_account = 'refunded')
    FROM ledger_entries WHERE conversion_id IS NULL GROUP BY 1
)
