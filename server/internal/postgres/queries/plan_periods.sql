-- name: SetSubscriptionExpiryDate :exec
UPDATE subscriptions SET expiry_date = $2 WHERE id = $1;

-- name: DeletePlanBundles :exec
DELETE FROM bundles WHERE subscription_id = $1 AND name_en = $2 AND expires_at = $3;

-- name: UpsertBillingPeriod :exec
INSERT INTO billing_periods (subscription_id, end_date) VALUES ($1, $2)
ON CONFLICT (subscription_id) DO UPDATE SET end_date = $2;

-- name: LockEndedBillingPeriods :many
SELECT b.subscription_id, b.end_date, sqlc.embed(p)
FROM billing_periods b
JOIN subscriptions s ON s.id = b.subscription_id
JOIN plans p ON p.code = s.plan_code
WHERE b.end_date < @today AND s.status <> 'terminated' AND s.line_type IN ('postpaid', 'fiber')
LIMIT @row_limit
FOR UPDATE OF b SKIP LOCKED;
