CREATE TYPE notification_category AS ENUM ('payments', 'gifts', 'services', 'bills', 'plan', 'usage');

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    deduplication_key text NOT NULL,
    category notification_category NOT NULL,
    subscription_id uuid NOT NULL REFERENCES subscriptions,
    title_en text NOT NULL,
    title_ar text NOT NULL,
    body_en text NOT NULL,
    body_ar text NOT NULL,
    link text NOT NULL, -- An in-app path.
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    UNIQUE (user_id, deduplication_key)
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;

-- One row for each day whose reminders have started.
CREATE TABLE reminder_runs (run_date date PRIMARY KEY);

-- Reminders read these in keyset batches.
CREATE INDEX invoices_due ON invoices (due_date, id) WHERE paid_fils < amount_fils;
CREATE INDEX ON subscriptions (expiry_date, id) WHERE expiry_date IS NOT NULL;
CREATE INDEX ON subscriptions (debt_due_date, id) WHERE debt_due_date IS NOT NULL;
