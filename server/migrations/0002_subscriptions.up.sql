CREATE TYPE line_type AS ENUM ('prepaid', 'postpaid', '4g', 'fiber');
CREATE TYPE subscription_status AS ENUM ('active', 'suspended', 'terminated');
CREATE TYPE unit_kind AS ENUM ('data', 'minutes', 'sms');

CREATE TABLE plans (
    code text PRIMARY KEY,
    name_en text NOT NULL,
    name_ar text NOT NULL,
    line_type line_type NOT NULL,
    price_fils bigint NOT NULL CHECK (price_fils >= 0),
    period_days integer NOT NULL CHECK (period_days > 0),
    -- A NULL allowance is unlimited.
    minutes bigint CHECK (minutes >= 0),
    sms bigint CHECK (sms >= 0),
    data_mb bigint CHECK (data_mb >= 0)
);

CREATE TABLE subscriptions (
    id uuid PRIMARY KEY,
    external_id text NOT NULL UNIQUE,
    msisdn text NOT NULL,
    contact_msisdn text,
    line_type line_type NOT NULL,
    plan_code text NOT NULL REFERENCES plans,
    status subscription_status NOT NULL,
    expiry_date date, -- The last valid day. NULL for billed lines.
    pay_later_eligible boolean NOT NULL,
    -- On a billed line, the balance is credit that the next invoice consumes.
    balance_fils bigint NOT NULL DEFAULT 0 CHECK (balance_fils >= 0),
    debt_fils bigint NOT NULL DEFAULT 0 CHECK (debt_fils >= 0),
    debt_due_date date,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 85);
CREATE UNIQUE INDEX subscriptions_current_msisdn ON subscriptions (msisdn)
    WHERE status <> 'terminated';

-- The current plan period of a billed line, which gets its plan's bundles once per period.
CREATE TABLE billing_periods (
    subscription_id uuid PRIMARY KEY REFERENCES subscriptions,
    end_date date NOT NULL
);
CREATE INDEX ON billing_periods (end_date);

CREATE TABLE lines (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subscription_id uuid NOT NULL UNIQUE REFERENCES subscriptions,
    nickname text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL
);
CREATE INDEX ON lines (user_id) INCLUDE (subscription_id);

CREATE TABLE link_requests (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subscription_id uuid NOT NULL REFERENCES subscriptions,
    code_hash bytea NOT NULL,
    sent_at timestamptz NOT NULL,
    UNIQUE (user_id, subscription_id)
);

CREATE TABLE bundles (
    id uuid PRIMARY KEY,
    subscription_id uuid NOT NULL REFERENCES subscriptions,
    kind unit_kind NOT NULL,
    name_en text NOT NULL,
    name_ar text NOT NULL,
    unlimited boolean NOT NULL,
    total bigint NOT NULL,
    remaining bigint NOT NULL CHECK (remaining BETWEEN 0 AND total),
    starts_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON bundles (subscription_id, expires_at);

CREATE TABLE usage_events (
    external_id text PRIMARY KEY,
    subscription_id uuid NOT NULL REFERENCES subscriptions,
    kind unit_kind NOT NULL,
    quantity bigint NOT NULL CHECK (quantity >= 0),
    occurred_at timestamptz NOT NULL
);

CREATE TABLE daily_usage_totals (
    subscription_id uuid NOT NULL REFERENCES subscriptions,
    kind unit_kind NOT NULL,
    usage_date date NOT NULL,
    quantity bigint NOT NULL,
    -- Home sums a week from the index alone. Each day is on a different page of the table.
    PRIMARY KEY (subscription_id, kind, usage_date) INCLUDE (quantity)
);
