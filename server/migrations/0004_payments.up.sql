CREATE TYPE transaction_type AS ENUM (
    'recharge', 'bill_payment', 'renewal', 'renewal_deferred', 'gift_sent', 'gift_received',
    'service_change', 'usage_charge', 'refund', 'opening_balance', 'closing_balance'
);
CREATE TYPE transaction_status AS ENUM ('pending', 'succeeded', 'failed');
CREATE TYPE payment_method AS ENUM ('card', 'voucher', 'balance', 'external');
CREATE TYPE service_action AS ENUM ('activate', 'deactivate');
CREATE TYPE invoice_category AS ENUM (
    'plan', 'usage', 'roaming', 'services', 'devices', 'other', 'discounts', 'taxes'
);
CREATE TYPE ledger_account AS ENUM (
    'balance', 'debt', 'invoice',
    'card_clearing', 'voucher_clearing', 'external_clearing', 'gift_clearing',
    'revenue', 'opening', 'closing'
);

CREATE TABLE invoices (
    id uuid PRIMARY KEY,
    subscription_id uuid NOT NULL REFERENCES subscriptions,
    number text NOT NULL UNIQUE,
    period_start date NOT NULL,
    period_end date NOT NULL CHECK (period_end >= period_start),
    due_date date NOT NULL,
    amount_fils bigint NOT NULL CHECK (amount_fils >= 0),
    paid_fils bigint NOT NULL DEFAULT 0 CHECK (paid_fils BETWEEN 0 AND amount_fils),
    paid_at timestamptz,
    pdf_object_key text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON invoices (subscription_id, period_start);
CREATE INDEX invoices_open ON invoices (subscription_id) WHERE paid_fils < amount_fils;

CREATE TABLE invoice_items (
    invoice_id uuid NOT NULL REFERENCES invoices,
    position integer NOT NULL,
    code text NOT NULL,
    category invoice_category NOT NULL,
    label_en text NOT NULL,
    label_ar text NOT NULL,
    amount_fils bigint NOT NULL, -- Negative for a discount.
    PRIMARY KEY (invoice_id, position)
);

CREATE TABLE saved_cards (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    gateway_token text NOT NULL,
    fingerprint text NOT NULL,
    brand text NOT NULL,
    last4 text NOT NULL,
    expiry_month integer NOT NULL CHECK (expiry_month BETWEEN 1 AND 12),
    expiry_year integer NOT NULL,
    preferred_at timestamptz, -- The most recently preferred card is the default.
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, fingerprint)
);

-- A zero-amount charge that saves a card without a payment.
CREATE TABLE card_setups (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status transaction_status NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON card_setups (user_id);

CREATE TABLE transactions (
    id uuid PRIMARY KEY,
    reference text NOT NULL UNIQUE,
    user_id uuid REFERENCES users ON DELETE SET NULL, -- The payer.
    idempotency_key uuid,
    request_hash bytea,
    source_key text, -- Deduplicates transactions that no user requested.
    -- The subscription whose history shows the row. Only a sent gift has a different target.
    subscription_id uuid NOT NULL REFERENCES subscriptions,
    target_subscription_id uuid NOT NULL REFERENCES subscriptions,
    target_msisdn text NOT NULL,
    type transaction_type NOT NULL,
    method payment_method NOT NULL,
    status transaction_status NOT NULL DEFAULT 'pending',
    failure_code text,
    amount_fils bigint NOT NULL CHECK (amount_fils >= 0),
    fee_fils bigint NOT NULL CHECK (fee_fils >= 0),
    debt_repaid_fils bigint,
    credited_fils bigint,
    balance_after_fils bigint,
    label_en text, -- The plan, service, invoice month or payment channel.
    label_ar text,
    invoice_id uuid REFERENCES invoices,
    gift_type gift_type,
    data_mb bigint,
    sender_msisdn text,
    service_code text,
    service_action service_action,
    saved_card_id uuid, -- No foreign key: a repeat must be able to tell that the card was removed.
    gateway_token text,
    save_card boolean NOT NULL,
    card_brand text,
    card_last4 text,
    action_url text,
    original_transaction_id uuid REFERENCES transactions, -- Set on a refund.
    refund_transaction_id uuid REFERENCES transactions,
    created_at timestamptz NOT NULL,
    funded_at timestamptz, -- When the money was collected. An order may still be pending.
    settled_at timestamptz
) WITH (fillfactor = 90);
CREATE UNIQUE INDEX ON transactions (user_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE UNIQUE INDEX ON transactions (source_key) WHERE source_key IS NOT NULL;
CREATE INDEX ON transactions (subscription_id, created_at, id);
CREATE INDEX ON transactions (user_id, created_at, id) WHERE user_id IS NOT NULL;
CREATE INDEX ON transactions (invoice_id) WHERE invoice_id IS NOT NULL;

-- The transactions that moved money into or out of Sila.
CREATE VIEW settlement_items AS
    SELECT id, type, method, amount_fils, fee_fils, funded_at FROM transactions
    WHERE funded_at IS NOT NULL AND method <> 'balance' AND type <> 'opening_balance';
CREATE INDEX transactions_settlement ON transactions (funded_at, id)
    WHERE funded_at IS NOT NULL AND method <> 'balance' AND type <> 'opening_balance';

-- A positive amount favours the subscriber: it raises a balance, lowers a debt or pays an invoice.
CREATE TABLE ledger_entries (
    id bigint GENERATED ALWAYS AS IDENTITY,
    transaction_id uuid NOT NULL REFERENCES transactions,
    account ledger_account NOT NULL,
    subscription_id uuid NOT NULL,
    invoice_id uuid REFERENCES invoices,
    amount_fils bigint NOT NULL CHECK (amount_fils <> 0),
    PRIMARY KEY (transaction_id, id),
    CHECK ((account = 'invoice') = (invoice_id IS NOT NULL))
);
CREATE INDEX ON ledger_entries (invoice_id) WHERE invoice_id IS NOT NULL;

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP;
END;
$$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

CREATE TABLE vouchers (
    code_hash bytea PRIMARY KEY,
    batch_id text NOT NULL,
    amount_fils bigint NOT NULL CHECK (amount_fils > 0),
    expiry_date date,
    transaction_id uuid REFERENCES transactions -- Set by redemption.
) WITH (fillfactor = 85);

CREATE TABLE transaction_templates (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    transaction_id uuid NOT NULL REFERENCES transactions, -- The transaction that it repeats.
    phrase text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, transaction_id)
);
