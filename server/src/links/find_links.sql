-- Returns those of the links $1 that belong to the promoter $2, in the order of $1.
-- The subquery around $1 hides the array's length, so PostgreSQL reuses one plan.
SELECT link.*
FROM unnest((SELECT $1::uuid[])) WITH ORDINALITY AS requested (id, position), LATERAL (
    SELECT links.id, links.code, links.campaign_id, links.promoter_id, links.created_at,
        campaigns.title, campaigns.destination_url, campaigns.category, campaigns.conversion_event,
        campaigns.commission_type, campaigns.commission_value, campaigns.currency,
        campaigns.accepts_link_codes, campaigns.status, campaigns.brand_id,
        brands.name AS brand_name, brands.website AS brand_website,
        brands.category AS brand_category, brands.logo_name AS brand_logo_name,
        click_totals.click_count, commission_totals.conversion_count,
        commission_totals.pending, commission_totals.approved
    FROM links
    JOIN campaigns ON campaigns.id = links.campaign_id
    JOIN brands ON brands.id = campaigns.brand_id
    JOIN link_click_totals AS click_totals ON click_totals.link_id = links.id
    JOIN link_commission_totals AS commission_totals ON commission_totals.link_id = links.id
    WHERE links.id = requested.id
    LIMIT 1 -- Keeps this an index lookup per link, whatever the table statistics say.
) AS link
WHERE link.promoter_id = $2
ORDER BY requested.position
