CREATE TYPE language AS ENUM ('ar', 'en');
CREATE TYPE push_platform AS ENUM ('ios', 'android');
CREATE TYPE challenge_purpose AS ENUM ('sign_up', 'password_reset');

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE, -- Lowercase.
    password_hash bytea NOT NULL,
    language language NOT NULL,
    shortcut_action_keys text[], -- In display order. NULL until the user edits the shortcut bar.
    muted_notification_categories text[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name text NOT NULL,
    biometric_enabled boolean NOT NULL DEFAULT false,
    push_platform push_platform,
    push_token text UNIQUE,
    created_at timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- A sign-up stays here, with its password, until its code is verified, so it reserves no address.
CREATE TABLE email_challenges (
    id uuid PRIMARY KEY,
    purpose challenge_purpose NOT NULL,
    email text NOT NULL,
    password_hash bytea,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- Fixed-window request counters. Unlogged, because a crash only restarts their windows.
CREATE UNLOGGED TABLE rate_limits (
    key text PRIMARY KEY,
    request_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL
) WITH (fillfactor = 70);

CREATE TABLE lockouts (
    key text PRIMARY KEY,
    failure_times timestamptz[] NOT NULL,
    locked_until timestamptz NOT NULL
);

CREATE TABLE outbox_messages (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind text NOT NULL,
    payload jsonb NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON outbox_messages (next_attempt_at);
