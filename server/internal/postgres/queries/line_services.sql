-- name: GetService :one
SELECT * FROM services WHERE code = $1;

-- name: GetLineService :one
SELECT * FROM line_services WHERE subscription_id = $1 AND service_code = $2;

-- name: HasOpenServiceOrder :one
SELECT EXISTS (
    SELECT FROM line_services ls JOIN orders o ON o.transaction_id = ls.transaction_id
    WHERE ls.subscription_id = $1 AND ls.service_code = $2
        AND o.status IN ('pending', 'needs_resolution')
);

-- name: UpsertLineService :exec
INSERT INTO line_services (
    subscription_id, service_code, state, transaction_id, failure_code, renews_at, changed_at
) VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (subscription_id, service_code) DO UPDATE SET
    state = $3, transaction_id = $4, failure_code = $5, renews_at = $6, changed_at = $7;

-- name: ListLineServices :many
SELECT sqlc.embed(ls), sqlc.embed(s)
FROM line_services ls JOIN services s ON s.code = ls.service_code
WHERE ls.subscription_id = $1
ORDER BY s.position, s.code;

-- name: ListDueLineServices :many
SELECT ls.subscription_id, ls.service_code
FROM line_services ls JOIN subscriptions s ON s.id = ls.subscription_id
WHERE ls.state = 'active' AND ls.renews_at <= @now::timestamptz AND s.status <> 'terminated'
ORDER BY ls.renews_at, ls.service_code;

-- name: HasUnexpiredBundle :one
SELECT EXISTS (SELECT FROM bundles WHERE subscription_id = $1 AND name_en = $2 AND expires_at > $3);
