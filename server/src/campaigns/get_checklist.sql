-- Returns the set-up steps that the brand $1 has completed.
SELECT plan_status,
    EXISTS (SELECT FROM campaigns WHERE brand_id = brands.id AND published_at IS NOT NULL) AS has_published_campaign,
    EXISTS (
        SELECT FROM campaigns
        WHERE brand_id = brands.id AND (
            (SELECT conversion_count > 0 FROM campaign_commission_totals WHERE campaign_id = campaigns.id)
            OR (SELECT bool_or(result = 'validated') FROM postback_log_entries WHERE campaign_id = campaigns.id)
        )
    ) AS has_verified_tracking,
    EXISTS (SELECT FROM brand_balances WHERE brand_id = brands.id AND deposited > 0) AS has_funds
FROM brands
WHERE id = $1
