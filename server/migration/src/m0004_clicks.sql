-- No foreign key or secondary index: each one lowers the redirect rate.
CREATE TABLE clicks (
    id uuid PRIMARY KEY,
    link_id uuid NOT NULL,
    clicked_at timestamptz NOT NULL,
    is_counted boolean NOT NULL,
    channel text NOT NULL,
    user_agent_hash bytea NOT NULL
);

-- Counted clicks that are not yet in the rollups, as parallel arrays. Truncation by VACUUM is off
-- because its exclusive lock would stall redirects, and rows are too short-lived to compress.
CREATE TABLE click_batches (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    link_ids uuid[] NOT NULL,
    days date[] NOT NULL,
    channels text[] NOT NULL
) WITH (vacuum_truncate = off, toast.vacuum_truncate = off, toast_tuple_target = 8160);

-- Created with its link.
CREATE TABLE link_click_totals (
    link_id uuid PRIMARY KEY,
    campaign_id uuid NOT NULL,
    click_count bigint NOT NULL DEFAULT 0
);

CREATE INDEX link_click_totals_by_count ON link_click_totals (campaign_id, click_count, link_id);

-- Created with its campaign.
CREATE TABLE campaign_click_totals (
    campaign_id uuid PRIMARY KEY,
    click_count bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 70);

CREATE TABLE link_daily_clicks (
    link_id uuid NOT NULL,
    day date NOT NULL,
    channel text NOT NULL,
    click_count bigint NOT NULL,
    PRIMARY KEY (link_id, day, channel)
) WITH (fillfactor = 70);

CREATE TABLE promoter_daily_clicks (
    promoter_id uuid NOT NULL,
    day date NOT NULL,
    click_count bigint NOT NULL,
    PRIMARY KEY (promoter_id, day)
) WITH (fillfactor = 70);

-- The public_ columns of the daily rollups exclude the brand owner's own link.
CREATE TABLE campaign_daily_clicks (
    campaign_id uuid NOT NULL,
    day date NOT NULL,
    click_count bigint NOT NULL,
    public_click_count bigint NOT NULL,
    PRIMARY KEY (campaign_id, day)
) WITH (fillfactor = 70);
