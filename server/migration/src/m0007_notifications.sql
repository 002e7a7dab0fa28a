-- A notification stores values, not text, and no personal data: the app renders it in the reader's
-- language.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    campaign_id uuid,
    link_id uuid,
    event_count bigint NOT NULL,
    amount numeric,
    currency text,
    percent numeric,
    group_key text,
    created_at timestamptz NOT NULL,
    read_at timestamptz
);

CREATE INDEX notifications_by_user ON notifications (user_id, id);
CREATE UNIQUE INDEX notifications_unread_groups ON notifications (user_id, group_key) WHERE read_at IS NULL;
