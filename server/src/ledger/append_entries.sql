-- Appends one entry per conversion, and applies the entries to every row that the brand's lock
-- covers. $1: conversion ids, $2: source accounts, $3: amounts, $4: target account,
-- $5: withdrawal id, $6: current time.
WITH moves AS MATERIALIZED (
    SELECT move.*, brand_id, campaign_id, link_id, promoter_id, currency, channel,
        (occurred_at AT TIME ZONE 'UTC')::date AS day,
        date_trunc('month', approved_at AT TIME ZONE 'UTC')::date AS approval_month,
        (promoter_id <> owner_id)::integer AS public_factor
    FROM unnest($1::uuid[], $2::text[], $3::numeric[]) AS move (conversion_id, source_account, amount)
    CROSS JOIN LATERAL (
        SELECT conversions.*, (SELECT owner_id FROM brands WHERE brands.id = brand_id)
        FROM conversions WHERE id = move.conversion_id
        LIMIT 1 -- Keeps this an index lookup per conversion, whatever the table statistics say.
    ) AS conversion
),
entries AS (
    INSERT INTO ledger_entries
        (brand_id, currency, source_account, target_account, amount, conversion_id, withdrawal_id, created_at)
    SELECT brand_id, currency, source_account, $4, amount, conversion_id, $5, $6 FROM moves
),
-- Two rows per entry: a debit of its source account and a credit of its target account.
postings AS MATERIALIZED (
    SELECT moves.*,
        (account = 'received')::integer AS conversion_count,
        sign * (account = 'pending' AND $4 <> 'sale_refunded')::integer AS pending_count,
        sign * (account IN ('awaiting_funds', 'available', 'processing', 'paid'))::integer AS approved_count,
        (account = 'rejected')::integer AS rejected_count,
        CASE WHEN account = 'pending' THEN sign * amount ELSE 0 END AS pending,
        CASE WHEN account = 'awaiting_funds' THEN sign * amount ELSE 0 END AS awaiting_funds,
        CASE WHEN account IN ('available', 'processing') THEN sign * amount ELSE 0 END AS reserved,
        CASE WHEN account = 'paid' THEN sign * amount ELSE 0 END AS paid
    FROM moves, LATERAL (VALUES (source_account, -1), ($4, 1)) AS posting (account, sign)
),
changes AS MATERIALIZED (
    SELECT brand_id, campaign_id, link_id, promoter_id, currency, channel, day, approval_month, public_factor,
        sum(conversion_count) AS conversion_count, sum(pending_count) AS pending_count,
        sum(approved_count) AS approved_count, sum(rejected_count) AS rejected_count,
        sum(pending) AS pending, sum(awaiting_funds) AS awaiting_funds, sum(reserved) AS reserved,
        sum(paid) AS paid, sum(awaiting_funds + reserved + paid) AS approved
    FROM postings
    GROUP BY brand_id, campaign_id, link_id, promoter_id, currency, channel, day, approval_month, public_factor
),
updated_brand_balances AS (
    UPDATE brand_balances AS balance
    SET pending = balance.pending + change.pending,
        awaiting_funds = balance.awaiting_funds + change.awaiting_funds,
        reserved = balance.reserved + change.reserved,
        paid = balance.paid + change.paid
    FROM (
        SELECT brand_id, currency, sum(pending) AS pending, sum(awaiting_funds) AS awaiting_funds,
            sum(reserved) AS reserved, sum(paid) AS paid
        FROM changes GROUP BY brand_id, currency
    ) AS change
    WHERE (balance.brand_id, balance.currency) = (change.brand_id, change.currency)
),
updated_link_totals AS (
    UPDATE link_commission_totals AS total
    SET conversion_count = total.conversion_count + change.conversion_count,
        pending = total.pending + change.pending,
        approved = total.approved + change.approved
    FROM (
        SELECT link_id, sum(conversion_count) AS conversion_count, sum(pending) AS pending,
            sum(approved) AS approved
        FROM changes GROUP BY link_id
    ) AS change
    WHERE total.link_id = change.link_id
),
updated_campaign_totals AS (
    UPDATE campaign_commission_totals AS total
    SET conversion_count = total.conversion_count + change.conversion_count,
        pending_count = total.pending_count + change.pending_count,
        pending = total.pending + change.pending,
        owed = total.owed + change.owed,
        paid = total.paid + change.paid
    FROM (
        SELECT campaign_id, sum(conversion_count) AS conversion_count, sum(pending_count) AS pending_count,
            sum(pending) AS pending, sum(awaiting_funds + reserved) AS owed, sum(paid) AS paid
        FROM changes GROUP BY campaign_id
    ) AS change
    WHERE total.campaign_id = change.campaign_id
),
updated_link_days AS (
    INSERT INTO link_daily_conversions AS daily
        (link_id, day, channel, promoter_id, currency, conversion_count, commission)
    SELECT link_id, day, channel, promoter_id, currency, sum(conversion_count), sum(pending + approved)
    FROM changes GROUP BY link_id, day, channel, promoter_id, currency
    ON CONFLICT (link_id, day, channel) DO UPDATE
    SET conversion_count = daily.conversion_count + excluded.conversion_count,
        commission = daily.commission + excluded.commission
),
updated_campaign_days AS (
    INSERT INTO campaign_daily_conversions AS daily (
        campaign_id, day, conversion_count, commission,
        public_approved_count, public_rejected_count, public_approved_commission
    )
    SELECT campaign_id, day, sum(conversion_count), sum(pending + approved),
        sum(public_factor * approved_count), sum(public_factor * rejected_count), sum(public_factor * approved)
    FROM changes GROUP BY campaign_id, day
    ON CONFLICT (campaign_id, day) DO UPDATE
    SET conversion_count = daily.conversion_count + excluded.conversion_count,
        commission = daily.commission + excluded.commission,
        public_approved_count = daily.public_approved_count + excluded.public_approved_count,
        public_rejected_count = daily.public_rejected_count + excluded.public_rejected_count,
        public_approved_commission = daily.public_approved_commission + excluded.public_approved_commission
),
updated_budget_months AS (
    INSERT INTO campaign_budget_months AS budget (campaign_id, month, approved)
    SELECT campaign_id, approval_month, sum(approved)
    FROM changes WHERE approval_month IS NOT NULL GROUP BY campaign_id, approval_month
    ON CONFLICT (campaign_id, month) DO UPDATE SET approved = budget.approved + excluded.approved
)
UPDATE campaign_payment_records SET refresh_due_at = least(refresh_due_at, $6)
WHERE campaign_id = ANY(ARRAY(SELECT campaign_id FROM changes WHERE approved_count <> 0 OR rejected_count <> 0))
