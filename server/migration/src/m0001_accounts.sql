CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text UNIQUE,
    display_name text,
    country text,
    currency text,
    roles text[] NOT NULL DEFAULT '{}' CHECK (roles <@ '{promoter, brand}'),
    language text,
    payout_email text,
    push_token text,
    muted_alerts text[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    -- A deleted account keeps its row, which the ledger refers to, but no personal data.
    CONSTRAINT users_deleted_is_anonymous CHECK (
        CASE
            WHEN deleted_at IS NULL THEN email IS NOT NULL
            ELSE num_nonnulls(email, display_name, country, currency, language, payout_email, push_token) = 0
        END
    )
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    secret_hash bytea NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);

CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_last_use ON sessions (last_used_at);

-- email_key is an HMAC of the code's purpose and the email address. client_key also covers the
-- client's IP address. Neither address is stored.
CREATE TABLE email_codes (
    id uuid PRIMARY KEY,
    email_key bytea NOT NULL,
    client_key bytea NOT NULL,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX email_codes_email ON email_codes (email_key);

CREATE TABLE email_code_attempts (
    id uuid PRIMARY KEY,
    email_key bytea NOT NULL,
    client_key bytea NOT NULL,
    kind text NOT NULL CHECK (kind IN ('request', 'verification')),
    created_at timestamptz NOT NULL
);

CREATE INDEX email_code_attempts_email ON email_code_attempts (email_key);

CREATE TABLE passkeys (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    credential_id bytea NOT NULL UNIQUE,
    credential jsonb NOT NULL,
    name text,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz
);

CREATE INDEX passkeys_user ON passkeys (user_id, id);

-- user_id is set for a registration, and null for a sign-in.
CREATE TABLE passkey_challenges (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users,
    ceremony_state jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);
