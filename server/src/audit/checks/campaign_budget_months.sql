stored AS (
    SELECT concat_ws(' ', campaign_id, month) AS subject, approved
    FROM campaign_budget_months
),
expected AS (
    SELECT concat_ws(' ', campaign_id, date_trunc('month', approved_at AT TIME ZONE 'UTC')::date),
        sum(commission)
    FROM commissions WHERE is_approved GROUP BY 1
)
