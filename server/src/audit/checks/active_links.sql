stored AS (
    SELECT promoter_id::text AS subject, count(*) AS link_count
    FROM links WHERE is_campaign_active GROUP BY 1
),
expected AS (
    SELECT promoter_id::text, count(*)
    FROM links JOIN campaigns ON campaigns.id = links.campaign_id
    WHERE campaigns.status = 'active' GROUP BY 1
)
