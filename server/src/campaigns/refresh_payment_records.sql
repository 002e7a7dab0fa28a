-- Recomputes due records from the daily rollups. $1: current time, $2: first day of the period,
-- $3: decided conversions needed for a rating, $4: maximum number of records.
WITH due AS MATERIALIZED (
    SELECT campaign_id FROM campaign_payment_records
    WHERE refresh_due_at <= $1
    ORDER BY refresh_due_at
    LIMIT $4
    FOR NO KEY UPDATE SKIP LOCKED
)
UPDATE campaign_payment_records AS record
SET (click_count, approved_count, rejected_count, earnings_per_100_clicks, typical_commission, refresh_due_at) = (
    SELECT clicks.total, conversions.approved, conversions.rejected,
        -- An unrated campaign ranks as 0, so that one large sale cannot put it first.
        CASE WHEN conversions.approved + conversions.rejected >= $3 AND clicks.total > 0
            THEN round(conversions.commission * 100 / clicks.total, 6) ELSE 0
        END,
        round(conversions.commission / nullif(conversions.approved, 0), 6),
        -- Clicks and the passing of days change a record without making it due.
        $1 + CASE WHEN conversions.approved + conversions.rejected > 0
            THEN interval '10 minutes' ELSE interval '24 hours'
        END
    FROM (
        SELECT coalesce(sum(public_click_count), 0) AS total
        FROM campaign_daily_clicks WHERE campaign_id = record.campaign_id AND day >= $2
    ) AS clicks, (
        SELECT coalesce(sum(public_approved_count), 0) AS approved,
            coalesce(sum(public_rejected_count), 0) AS rejected,
            sum(public_approved_commission) AS commission
        FROM campaign_daily_conversions WHERE campaign_id = record.campaign_id AND day >= $2
    ) AS conversions
)
WHERE record.campaign_id = ANY(ARRAY(SELECT campaign_id FROM due))
