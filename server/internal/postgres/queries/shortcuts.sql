-- name: SetUserShortcuts :exec
UPDATE users SET shortcut_action_keys = $2 WHERE id = $1;

-- name: ListTransactionTemplates :many
SELECT tt.id, tt.phrase, sqlc.embed(t), l.id AS line_id
FROM transaction_templates tt
JOIN transactions t ON t.id = tt.transaction_id
LEFT JOIN lines l ON l.subscription_id = t.subscription_id AND l.user_id = tt.user_id
WHERE tt.user_id = $1
ORDER BY tt.created_at, tt.id;

-- name: UpsertTransactionTemplate :exec
INSERT INTO transaction_templates (id, user_id, transaction_id, phrase, created_at)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (id) DO UPDATE SET phrase = $4;

-- name: DeleteTransactionTemplate :exec
DELETE FROM transaction_templates WHERE user_id = $1 AND id = $2;
