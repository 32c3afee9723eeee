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

-- name: InsertSubscription :one
INSERT INTO subscriptions (
    id, external_id, msisdn, contact_msisdn, line_type, plan_code, status, expiry_date,
    pay_later_eligible, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
RETURNING *;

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
) VALUES ($1, $2, $3, $4, $5, $6, $7, $7, $8, $9);
