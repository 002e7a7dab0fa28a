UPDATE promoter_balances AS balance
SET pending = balance.pending + coalesce(change.pending, 0),
    awaiting_funds = balance.awaiting_funds + coalesce(change.awaiting_funds, 0),
    available = balance.available + coalesce(change.available, 0),
    processing = balance.processing + coalesce(change.processing, 0),
    paid = balance.paid + coalesce(change.paid, 0)
FROM (
    SELECT promoter_id, currency,
        sum(amount) FILTER (WHERE account = 'pending') AS pending,
        sum(amount) FILTER (WHERE account = 'awaiting_funds') AS awaiting_funds,
        sum(amount) FILTER (WHERE account = 'available') AS available,
        sum(amount) FILTER (WHERE account = 'processing') AS processing,
        sum(amount) FILTER (WHERE account = 'paid') AS paid
    FROM unnest($1::uuid[], $2::text[], $3::text[], $4::numeric[]) AS posting (promoter_id, currency, account, amount)
    GROUP BY promoter_id, currency
) AS change
WHERE (balance.promoter_id, balance.currency) = (change.promoter_id, change.currency)
