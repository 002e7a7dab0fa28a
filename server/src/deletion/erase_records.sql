-- $1: user id, $2: pattern of the user's email addresses, $3: pattern of those and the name.
-- Free text by or about the person is removed whole, since it can name them in any form. Promoters
-- still need the brand's name and the campaigns' titles, so only the matches are removed there.
WITH erased_brands AS (
    UPDATE brands
    SET name = regexp_replace(name, $3, '…', 'gi'), website = NULL, logo_name = NULL
    WHERE owner_id = $1
    RETURNING id
),
erased_campaigns AS (
    UPDATE campaigns
    SET title = regexp_replace(title, $3, '…', 'gi'),
        destination_url = regexp_replace(destination_url, $2, '', 'gi'),
        description = '', terms = NULL, search_text = ''
    WHERE brand_id = (SELECT id FROM erased_brands)
    RETURNING id
),
erased_refunds AS (
    UPDATE funding_refunds SET reference = id::text
    WHERE brand_id = (SELECT id FROM erased_brands) AND reference ~* $3
),
-- Order references are not matched with the name: a promoter named "1" would erase most of them.
erased_conversions AS (
    UPDATE conversions
    SET cancellation_reason = NULL,
        order_ref = CASE WHEN order_ref ~* $2 THEN id::text ELSE order_ref END
    WHERE (promoter_id = $1 OR campaign_id = ANY(ARRAY(SELECT id FROM erased_campaigns)))
        AND (cancellation_reason IS NOT NULL OR order_ref ~* $2)
),
deleted_log_entries AS (
    DELETE FROM postback_log_entries
    WHERE campaign_id = ANY(ARRAY(SELECT id FROM erased_campaigns))
        OR (campaign_id = ANY(ARRAY(SELECT campaign_id FROM links WHERE promoter_id = $1))
            AND concat(order_ref, ' ', error_message) ~* $2)
),
erased_withdrawals AS (
    UPDATE withdrawals SET payout_email = NULL, failure_reason = NULL WHERE promoter_id = $1
)
DELETE FROM notifications WHERE user_id = $1
