-- Inserts a batch of clicks, and one click_batches row that lists the counted ones.
WITH inserted AS (
    INSERT INTO clicks (id, link_id, clicked_at, is_counted, channel, user_agent_hash)
    SELECT unnest($1::uuid[]), unnest($2::uuid[]), unnest($3::timestamptz[]),
        unnest($4::boolean[]), unnest($5::text[]), unnest($6::bytea[])
    RETURNING link_id, clicked_at, is_counted, channel
)
INSERT INTO click_batches (link_ids, days, channels)
SELECT array_agg(link_id), array_agg((clicked_at AT TIME ZONE 'UTC')::date), array_agg(channel)
FROM inserted
WHERE is_counted
HAVING count(*) > 0
