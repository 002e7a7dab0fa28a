-- Merges the stored entries of campaign $1 with the conversions that its postbacks created.
-- $2: length of the log, $3: every conversion state, $4: cursor, $5: page size.
-- The state is matched as a range, so that the primary key cannot provide the order.
SELECT * FROM (
    (
        SELECT id, campaign_id, result, is_test, order_ref, error_code, error_message, received_at
        FROM postback_log_entries WHERE campaign_id = $1 ORDER BY id DESC LIMIT $2
    )
    UNION ALL
    SELECT id, $1, 'created', false, order_ref, NULL, NULL, occurred_at
    FROM unnest($3::text[]) AS listed (state), LATERAL (
        SELECT id, order_ref, occurred_at, source FROM conversions
        WHERE campaign_id = $1 AND state BETWEEN listed.state AND listed.state
        ORDER BY state DESC, id DESC LIMIT $2
    ) AS newest
    WHERE source = 'postback'
    ORDER BY id DESC LIMIT $2
) AS log
WHERE id < $4
ORDER BY id DESC LIMIT $5
