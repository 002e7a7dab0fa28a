CREATE TABLE brands (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL UNIQUE REFERENCES users,
    name text NOT NULL,
    website text,
    category text NOT NULL CHECK (category IN ('app', 'product', 'service', 'subscription', 'local')),
    logo_name text,
    plan_status text NOT NULL DEFAULT 'none' CHECK (plan_status IN ('none', 'active', 'grace', 'expired')),
    plan_id text,
    plan_renews_at timestamptz,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);

CREATE INDEX brands_plan_renewal ON brands (plan_renews_at) WHERE plan_status IN ('active', 'grace');

CREATE TABLE billing_receipts (
    transaction_id text PRIMARY KEY,
    brand_id uuid NOT NULL REFERENCES brands,
    plan_id text NOT NULL,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
