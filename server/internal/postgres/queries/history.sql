-- name: GetHistoryEntry :one
SELECT sqlc.embed(t), l.id AS line_id
FROM transactions t
LEFT JOIN lines l ON l.subscription_id = t.subscription_id AND l.user_id = @user_id
WHERE t.id = @id AND (t.user_id = @user_id OR l.id IS NOT NULL);

-- name: ListRecentHistoryEntries :many
-- Merges one short index scan per linked subscription with one for the user's own payments.
SELECT sqlc.embed(t), l.id AS line_id
FROM transactions t
LEFT JOIN lines l ON l.subscription_id = t.subscription_id AND l.user_id = @user_id
WHERE t.id = ANY(ARRAY(
    SELECT candidates.id FROM (
        SELECT recent.id, recent.created_at FROM lines own, LATERAL (
            SELECT x.id, x.created_at FROM transactions x
            WHERE x.subscription_id = own.subscription_id
            ORDER BY x.created_at DESC, x.id DESC LIMIT 5
        ) recent
        WHERE own.user_id = @user_id
        UNION (
            SELECT y.id, y.created_at FROM transactions y WHERE y.user_id = @user_id
            ORDER BY y.created_at DESC, y.id DESC LIMIT 5
        )
    ) candidates
    ORDER BY candidates.created_at DESC, candidates.id DESC LIMIT 5
))
ORDER BY t.created_at DESC, t.id DESC;
