-- name: ListSavedCards :many
SELECT * FROM saved_cards WHERE user_id = $1 ORDER BY preferred_at DESC NULLS LAST, created_at, id;

-- name: GetSavedCard :one
SELECT * FROM saved_cards WHERE user_id = $1 AND id = $2;

-- name: UpsertSavedCard :one
INSERT INTO saved_cards (
    id, user_id, gateway_token, fingerprint, brand, last4, expiry_month, expiry_year, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (user_id, fingerprint) DO UPDATE SET gateway_token = $3, expiry_month = $7, expiry_year = $8
RETURNING id;

-- name: SetPreferredCard :exec
UPDATE saved_cards SET preferred_at = CASE WHEN id = @card_id THEN @now::timestamptz END
WHERE user_id = @user_id;

-- name: DeleteSavedCard :exec
DELETE FROM saved_cards WHERE user_id = $1 AND id = $2;

-- name: InsertCardSetup :exec
INSERT INTO card_setups (id, user_id, status, created_at) VALUES ($1, $2, 'pending', $3);

-- name: GetCardSetup :one
SELECT * FROM card_setups WHERE user_id = $1 AND id = $2;

-- name: UpdatePendingCardSetup :execrows
UPDATE card_setups SET status = $2 WHERE id = $1 AND status = 'pending';
