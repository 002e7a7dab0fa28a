-- Keeps the newest $2 entries of campaign $1, and its first passed test, which the brand's
-- checklist reads.
DELETE FROM postback_log_entries
WHERE id = ANY(ARRAY(
    SELECT id FROM postback_log_entries
    WHERE campaign_id = $1
        AND id <= (SELECT id FROM postback_log_entries WHERE campaign_id = $1 ORDER BY id DESC OFFSET $2 LIMIT 1)
        AND id IS DISTINCT FROM
            (SELECT id FROM postback_log_entries WHERE campaign_id = $1 AND result = 'validated' ORDER BY id LIMIT 1)
    FOR UPDATE SKIP LOCKED
))
