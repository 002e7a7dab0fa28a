-- Returns one row per key, in order. Without a click, the campaign's current terms apply.
SELECT attribution.*
FROM unnest($1::uuid[], $2::uuid[], $3::text[]) WITH ORDINALITY AS key (campaign_id, click_id, link_code, index)
LEFT JOIN LATERAL (
    SELECT campaigns.id AS campaign_id, campaigns.title AS campaign_title, campaigns.brand_id,
        brands.name AS brand_name, brands.owner_id, campaigns.status, campaigns.commission_type, campaigns.currency,
        campaigns.accepts_link_codes, campaigns.secret,
        campaigns.previous_secret, campaigns.previous_secret_expires_at,
        coalesce(terms.commission_value, campaigns.commission_value) AS commission_value,
        coalesce(terms.cookie_days, campaigns.cookie_days) AS cookie_days,
        coalesce(terms.hold_days, campaigns.hold_days) AS hold_days,
        clicks.id AS click_id, clicks.clicked_at, clicks.channel,
        links.id AS link_id, links.code AS link_code, links.campaign_id AS link_campaign_id,
        links.deleted_at AS link_deleted_at, links.promoter_id, users.display_name AS promoter_name
    FROM campaigns
    JOIN brands ON brands.id = campaigns.brand_id
    LEFT JOIN clicks ON clicks.id = key.click_id
    LEFT JOIN links ON links.id = coalesce(clicks.link_id, (SELECT id FROM links WHERE code = key.link_code))
    LEFT JOIN users ON users.id = links.promoter_id
    LEFT JOIN LATERAL (
        SELECT commission_value, cookie_days, hold_days
        FROM campaign_terms
        WHERE campaign_terms.campaign_id = key.campaign_id AND effective_at <= clicks.clicked_at
        ORDER BY effective_at DESC, id DESC
        LIMIT 1
    ) AS terms ON true
    WHERE campaigns.id = key.campaign_id
    LIMIT 1 -- Keeps this an index lookup per key, whatever the table statistics say.
) AS attribution ON true
ORDER BY key.index
