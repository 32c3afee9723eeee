-- name: UpsertPlan :exec
INSERT INTO plans (code, name_en, name_ar, line_type, price_fils, period_days, minutes, sms, data_mb)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (code) DO UPDATE SET
    name_en = $2, name_ar = $3, line_type = $4, price_fils = $5, period_days = $6,
    minutes = $7, sms = $8, data_mb = $9;

-- name: GetPlan :one
SELECT * FROM plans WHERE code = $1;

-- name: ListPlans :many
SELECT * FROM plans;

-- name: InsertSubscriptions :copyfrom
INSERT INTO subscriptions (
    id, external_id, msisdn, contact_msisdn, line_type, plan_code, status, expiry_date,
    pay_later_eligible, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: InsertBillingPeriods :copyfrom
INSERT INTO billing_periods (subscription_id, end_date) VALUES ($1, $2);

-- name: ListSubscriptionsByExternalID :many
SELECT * FROM subscriptions WHERE external_id = ANY(@external_ids::text[]);

-- name: ListSubscriptionsByMsisdn :many
SELECT * FROM subscriptions WHERE msisdn = ANY(@msisdns::text[]) AND status <> 'terminated';

-- name: GetSubscriptionState :one
SELECT
    sqlc.embed(s),
    EXISTS (SELECT FROM lines l WHERE l.subscription_id = s.id) AS is_linked,
    (
        SELECT coalesce(sum(i.amount_fils - i.paid_fils), 0) FROM invoices i WHERE i.subscription_id = s.id
    )::bigint AS amount_due_fils
FROM subscriptions s
WHERE s.external_id = $1;

-- name: UpdateSubscription :many
-- Returns the linked user, if there is one.
WITH updated AS (
    UPDATE subscriptions s
    SET msisdn = $2, contact_msisdn = $3, plan_code = $4, status = $5, pay_later_eligible = $6
    WHERE s.id = $1 AND s.status <> 'terminated'
    RETURNING s.id
)
SELECT l.user_id FROM lines l JOIN updated ON updated.id = l.subscription_id;

-- name: TerminateSubscription :exec
UPDATE subscriptions SET status = 'terminated' WHERE id = $1;

-- name: DeleteSubscriptionLink :one
DELETE FROM lines WHERE subscription_id = $1 RETURNING user_id;

-- name: LockSubscriptions :many
SELECT * FROM subscriptions WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: LockSubscription :one
SELECT * FROM subscriptions WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockSubscriptionByExternalID :one
SELECT * FROM subscriptions WHERE external_id = $1 FOR NO KEY UPDATE;

-- name: LockSubscriptionByMsisdn :one
SELECT * FROM subscriptions WHERE msisdn = $1 AND status <> 'terminated' FOR NO KEY UPDATE;

-- name: InsertBundle :exec
INSERT INTO bundles (
    id, subscription_id, kind, name_en, name_ar, unlimited, total, remaining, starts_at, expires_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: InsertBundles :copyfrom
INSERT INTO bundles (
    id, subscription_id, kind, name_en, name_ar, unlimited, total, remaining, starts_at, expires_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);
