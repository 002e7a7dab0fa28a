stored AS (
    SELECT concat_ws(' ', conversion_id, account) AS subject, sum(sign * amount) AS amount
    FROM ledger_entries, LATERAL (VALUES (source_account, -1), (target_account, 1)) AS posting (account, sign)
    WHERE conversion_id IS NOT NULL AND account NOT IN ('received', 'sale_refunded')
    GROUP BY conversion_id, account
    HAVING sum(sign * amount) <> 0
),
expected AS (
    SELECT concat_ws(' ', id, state), commission
    FROM commissions
)
