-- $1: campaign id, $2: click id or null, $3: link code or null, $4: current time.
-- Without a click, the campaign's current terms apply.
SELECT campaigns.id AS campaign_id, campaigns.title AS campaign_title, campaigns.brand_id,
    brands.name AS brand_name, brands.owner_id, campaigns.status, campaigns.commission_type, campaigns.currency,
    campaigns.accepts_link_codes, campaigns.secret,
    CASE WHEN campaigns.previous_secret_expires_at > $4 THEN campaigns.previous_secret END AS previous_secret,
    coalesce(terms.commission_value, campaigns.commission_value) AS commission_value,
    coalesce(terms.cookie_days, campaigns.cookie_days) AS cookie_days,
    coalesce(terms.hold_days, campaigns.hold_days) AS hold_days,
    clicks.id AS click_id, clicks.clicked_at, clicks.channel,
    links.id AS link_id, links.code AS link_code, links.campaign_id AS link_campaign_id,
    links.deleted_at AS link_deleted_at, links.promoter_id, users.display_name AS promoter_name
FROM campaigns
JOIN brands ON brands.id = campaigns.brand_id
LEFT JOIN clicks ON clicks.id = $2
LEFT JOIN links ON links.id = coalesce(clicks.link_id, (SELECT id FROM links WHERE code = $3))
LEFT JOIN users ON users.id = links.promoter_id
LEFT JOIN LATERAL (
    SELECT commission_value, cookie_days, hold_days
    FROM campaign_terms
    WHERE campaign_id = $1 AND effective_at <= clicks.clicked_at
    ORDER BY effective_at DESC, id DESC
    LIMIT 1
) AS terms ON true
WHERE campaigns.id = $1
