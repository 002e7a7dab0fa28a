CREATE TABLE fundings (
    id uuid PRIMARY KEY,
    brand_id uuid NOT NULL REFERENCES brands,
    requested_amount numeric NOT NULL CHECK (requested_amount > 0),
    received_amount numeric CHECK (received_amount > 0),
    currency text NOT NULL,
    status text NOT NULL CHECK (status IN ('created', 'completed', 'failed')),
    provider_ref text NOT NULL UNIQUE,
    checkout_url text NOT NULL,
    created_at timestamptz NOT NULL,
    completed_at timestamptz,
    CHECK ((status = 'completed') = (received_amount IS NOT NULL))
);

CREATE INDEX fundings_by_brand ON fundings (brand_id, id);

CREATE TABLE funding_refunds (
    id uuid PRIMARY KEY,
    brand_id uuid NOT NULL REFERENCES brands,
    amount numeric NOT NULL CHECK (amount > 0),
    currency text NOT NULL,
    reference text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (brand_id, reference)
);

CREATE TABLE payout_batches (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    created_at timestamptz NOT NULL
);

CREATE TABLE withdrawals (
    id uuid PRIMARY KEY,
    promoter_id uuid NOT NULL REFERENCES users,
    amount numeric NOT NULL CHECK (amount > 0),
    currency text NOT NULL,
    status text NOT NULL CHECK (status IN ('requested', 'processing', 'paid', 'failed')),
    payout_email text,
    week_start date NOT NULL,
    requested_at timestamptz NOT NULL,
    completed_at timestamptz,
    provider_ref text,
    failure_reason text,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz,
    payout_batch_id integer REFERENCES payout_batches,
    CHECK (payout_email IS NOT NULL OR status IN ('paid', 'failed'))
);

CREATE UNIQUE INDEX withdrawals_once_per_week
    ON withdrawals (promoter_id, week_start, currency) WHERE status <> 'failed';
CREATE INDEX withdrawals_by_promoter ON withdrawals (promoter_id, id);
CREATE INDEX withdrawals_due ON withdrawals (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX withdrawals_by_batch ON withdrawals (payout_batch_id, id);
