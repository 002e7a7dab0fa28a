-- Returns those of the campaigns $1 that the user $2 may see, in the order of $1.
-- The subquery around $1 hides the array's length, so PostgreSQL reuses one plan.
SELECT campaign.*
FROM unnest((SELECT $1::uuid[])) WITH ORDINALITY AS requested (id, position), LATERAL (
    SELECT campaigns.*,
        brands.name AS brand_name, brands.website AS brand_website,
        brands.category AS brand_category, brands.logo_name AS brand_logo_name,
        brands.owner_id = $2 AS is_owner,
        (SELECT id FROM links WHERE campaign_id = campaigns.id AND promoter_id = $2) AS link_id,
        click_totals.click_count, commission_totals.conversion_count, commission_totals.pending_count,
        commission_totals.pending, commission_totals.owed, commission_totals.paid,
        record.click_count AS recent_click_count, record.approved_count, record.rejected_count,
        record.earnings_per_100_clicks, record.typical_commission,
        coalesce(balance.awaiting_funds, 0) AS awaiting_funds,
        coalesce(balance.unreserved - balance.pending, 0) AS surplus_funds
    FROM campaigns
    JOIN brands ON brands.id = campaigns.brand_id
    JOIN campaign_click_totals AS click_totals ON click_totals.campaign_id = campaigns.id
    JOIN campaign_commission_totals AS commission_totals ON commission_totals.campaign_id = campaigns.id
    JOIN campaign_payment_records AS record ON record.campaign_id = campaigns.id
    LEFT JOIN LATERAL (
        SELECT * FROM brand_balances WHERE brand_id = campaigns.brand_id AND currency = campaigns.currency LIMIT 1
    ) AS balance ON true
    WHERE campaigns.id = requested.id
    LIMIT 1 -- Keeps this an index lookup per campaign, whatever the table statistics say.
) AS campaign
WHERE campaign.is_owner OR campaign.published_at IS NOT NULL
ORDER BY requested.position
