CREATE TYPE order_status AS ENUM ('pending', 'completed', 'failed', 'needs_resolution');
CREATE TYPE service_state AS ENUM ('activating', 'active', 'deactivating', 'inactive');

-- The operator's product order for a service change, a gift or a renewal.
CREATE TABLE orders (
    transaction_id uuid PRIMARY KEY REFERENCES transactions,
    status order_status NOT NULL DEFAULT 'pending',
    operator_order_id text,
    operator_state text,
    created_at timestamptz NOT NULL,
    finished_at timestamptz
);
CREATE INDEX orders_open ON orders (created_at) WHERE status IN ('pending', 'needs_resolution');

CREATE TABLE line_services (
    subscription_id uuid NOT NULL REFERENCES subscriptions,
    service_code text NOT NULL REFERENCES services,
    state service_state NOT NULL,
    transaction_id uuid REFERENCES transactions, -- The latest change.
    failure_code text, -- Why the latest change was reverted, or why the service ended.
    renews_at timestamptz,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (subscription_id, service_code)
);
CREATE INDEX ON line_services (renews_at) WHERE state = 'active';

-- A gift's type, amount and status are those of its gift_sent transaction.
CREATE TABLE gifts (
    transaction_id uuid PRIMARY KEY REFERENCES transactions,
    sender_subscription_id uuid NOT NULL REFERENCES subscriptions,
    recipient_subscription_id uuid NOT NULL REFERENCES subscriptions,
    validity_days integer NOT NULL DEFAULT 0, -- Of a data gift, from the tariff that was paid.
    created_at timestamptz NOT NULL,
    accepted_at timestamptz,
    CHECK (sender_subscription_id <> recipient_subscription_id)
);
CREATE INDEX ON gifts (sender_subscription_id, created_at, transaction_id);
CREATE INDEX ON gifts (recipient_subscription_id, created_at, transaction_id);
