-- No conversion awaits funds that its brand has.
stored AS (
    SELECT id::text AS subject, commission AS awaiting_funds
    FROM conversions JOIN brand_balances USING (brand_id, currency)
    WHERE state = 'awaiting_funds' AND commission <= unreserved
),
expected AS (
    SELECT subject, 0 FROM stored
)
