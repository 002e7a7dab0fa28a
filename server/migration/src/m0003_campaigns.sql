CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE campaigns (
    id uuid PRIMARY KEY,
    brand_id uuid NOT NULL REFERENCES brands,
    title text NOT NULL,
    description text NOT NULL,
    terms text,
    destination_url text,
    category text NOT NULL CHECK (category IN ('app', 'product', 'service', 'subscription', 'local')),
    conversion_event text NOT NULL CHECK (conversion_event IN ('signup', 'sale', 'install', 'booking', 'visit')),
    commission_type text NOT NULL CHECK (commission_type IN ('percent', 'fixed')),
    commission_value numeric NOT NULL CHECK (commission_value > 0),
    currency text NOT NULL,
    cookie_days integer NOT NULL CHECK (cookie_days BETWEEN 1 AND 90),
    hold_days integer NOT NULL CHECK (hold_days BETWEEN 0 AND 60),
    budget_cap numeric CHECK (budget_cap > 0),
    accepts_link_codes boolean NOT NULL DEFAULT false,
    status text NOT NULL CHECK (status IN ('draft', 'active', 'paused', 'archived')),
    pause_reason text CHECK (pause_reason IN ('manual', 'budget_cap', 'plan_expired')),
    secret text NOT NULL,
    previous_secret text,
    previous_secret_expires_at timestamptz,
    wrong_secret_seen_at timestamptz,
    search_text text NOT NULL,
    published_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK (commission_type = 'fixed' OR commission_value <= 100),
    CHECK (destination_url IS NOT NULL OR accepts_link_codes),
    CHECK (published_at IS NOT NULL OR status IN ('draft', 'archived')),
    CHECK ((status = 'paused') = (pause_reason IS NOT NULL))
);

CREATE INDEX campaigns_by_brand ON campaigns (brand_id, id);
CREATE INDEX campaigns_active ON campaigns (published_at, id) WHERE status = 'active';
CREATE INDEX campaigns_active_by_category ON campaigns (category, published_at, id) WHERE status = 'active';
CREATE INDEX campaigns_active_by_brand ON campaigns (brand_id, published_at, id) WHERE status = 'active';

-- With fastupdate, every search would scan the entries that were added since the last vacuum.
CREATE INDEX campaigns_search_trigrams ON campaigns USING gin (search_text gin_trgm_ops)
    WITH (fastupdate = off) WHERE status = 'active';
CREATE INDEX campaigns_search_characters ON campaigns USING gin (string_to_array(search_text, NULL))
    WITH (fastupdate = off) WHERE status = 'active';

-- One row per version of a campaign's terms. A conversion uses the row in force at its click.
CREATE TABLE campaign_terms (
    id uuid PRIMARY KEY,
    campaign_id uuid NOT NULL REFERENCES campaigns,
    effective_at timestamptz NOT NULL,
    commission_value numeric NOT NULL,
    cookie_days integer NOT NULL,
    hold_days integer NOT NULL
);

CREATE INDEX campaign_terms_by_time ON campaign_terms (campaign_id, effective_at, id);

-- A deleted link keeps its row, so its clicks stay attributed and its code is never reused.
CREATE TABLE links (
    id uuid PRIMARY KEY,
    code text NOT NULL UNIQUE,
    campaign_id uuid NOT NULL REFERENCES campaigns,
    promoter_id uuid NOT NULL REFERENCES users,
    -- Follows campaigns.status, so that counting a promoter's active links needs no join.
    is_campaign_active boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    UNIQUE (campaign_id, promoter_id)
);

CREATE INDEX links_by_promoter ON links (promoter_id, id);
CREATE INDEX links_active_by_promoter ON links (promoter_id) WHERE is_campaign_active;

-- Public statistics over 90 days. The ledger moves refresh_due_at forward when a conversion changes.
CREATE TABLE campaign_payment_records (
    campaign_id uuid PRIMARY KEY REFERENCES campaigns,
    currency text NOT NULL,
    click_count bigint NOT NULL DEFAULT 0,
    approved_count bigint NOT NULL DEFAULT 0,
    rejected_count bigint NOT NULL DEFAULT 0,
    earnings_per_100_clicks numeric NOT NULL DEFAULT 0,
    typical_commission numeric,
    refresh_due_at timestamptz NOT NULL
);

CREATE INDEX campaign_payment_records_by_earnings
    ON campaign_payment_records (currency, earnings_per_100_clicks, campaign_id);
CREATE INDEX campaign_payment_records_due ON campaign_payment_records (refresh_due_at);
