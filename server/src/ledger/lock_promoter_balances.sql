-- Creates the missing balances and locks the others, in key order. DO UPDATE locks a conflicting
-- row even when its WHERE is false.
INSERT INTO promoter_balances (promoter_id, currency)
SELECT DISTINCT promoter_id, currency
FROM unnest($1::uuid[], $2::text[]) AS change (promoter_id, currency)
ORDER BY promoter_id, currency
ON CONFLICT (promoter_id, currency) DO UPDATE SET pending = promoter_balances.pending WHERE false
