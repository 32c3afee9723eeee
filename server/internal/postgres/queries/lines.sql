-- name: ListLines :many
SELECT
    sqlc.embed(l), sqlc.embed(s), sqlc.embed(p),
    (
        SELECT coalesce(sum(u.quantity), 0) FROM daily_usage_totals u
        WHERE u.subscription_id = s.id AND u.kind = 'data'
            AND u.usage_date >= @usage_start_date AND u.usage_date < @today
    )::bigint AS recent_data_mb
FROM lines l
JOIN subscriptions s ON s.id = l.subscription_id
JOIN plans p ON p.code = s.plan_code
WHERE l.user_id = @user_id
ORDER BY l.created_at, l.id;

-- name: ListLineBundles :many
SELECT b.subscription_id, b.kind, b.unlimited, b.total, b.remaining, b.expires_at
FROM lines l JOIN bundles b ON b.subscription_id = l.subscription_id
WHERE l.user_id = @user_id AND b.expires_at > @now
ORDER BY b.expires_at;

-- name: ListLineOpenInvoices :many
SELECT i.* FROM lines l JOIN invoices i ON i.subscription_id = l.subscription_id
WHERE l.user_id = $1 AND i.paid_fils < i.amount_fils;

-- name: ListUnexpiredBundles :many
SELECT * FROM bundles
WHERE subscription_id = ANY(@subscription_ids::uuid[]) AND expires_at > @now
ORDER BY expires_at, id;

-- name: GetLine :one
SELECT * FROM lines WHERE user_id = $1 AND id = $2;

-- name: GetLineBySubscription :one
SELECT * FROM lines WHERE subscription_id = $1;

-- name: ListLinkedSubscriptionIDs :many
SELECT subscription_id FROM lines WHERE user_id = $1;

-- name: InsertLine :execrows
INSERT INTO lines (id, user_id, subscription_id, created_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (subscription_id) DO NOTHING;

-- name: SetLineNickname :exec
UPDATE lines SET nickname = $3 WHERE user_id = $1 AND id = $2;

-- name: DeleteLine :execrows
DELETE FROM lines WHERE user_id = $1 AND id = $2;

-- name: UpsertLinkRequest :one
INSERT INTO link_requests (id, user_id, subscription_id, code_hash, sent_at)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (user_id, subscription_id) DO UPDATE SET code_hash = $4, sent_at = $5
RETURNING *;

-- name: GetLinkRequest :one
SELECT * FROM link_requests WHERE user_id = $1 AND id = $2;

-- name: GetLinkRequestBySubscription :one
SELECT * FROM link_requests WHERE user_id = $1 AND subscription_id = $2;

-- name: DeleteLinkRequest :exec
DELETE FROM link_requests WHERE id = $1;
