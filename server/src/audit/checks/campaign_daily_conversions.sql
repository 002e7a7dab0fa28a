stored AS (
    SELECT concat_ws(' ', campaign_id, day) AS subject,
        conversion_count,
        commission,
        public_approved_count,
        public_rejected_count,
        public_approved_commission
    FROM campaign_daily_conversions
),
expected AS (
    SELECT concat_ws(' ', campaign_id, day),
        count(*),
        sum(commission) FILTER (WHERE is_earned),
        count(*) FILTER (WHERE is_public AND is_approved),
        count(*) FILTER (WHERE is_public AND state = 'rejected'),
        sum(commission) FILTER (WHERE is_public AND is_approved)
    FROM commissions GROUP BY 1
)
