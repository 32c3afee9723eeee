-- name: InsertTransaction :one
-- Returns no row when the reference is taken.
INSERT INTO transactions (
    id, reference, user_id, idempotency_key, request_hash, source_key, subscription_id,
    target_subscription_id, target_msisdn, type, method, amount_fils, fee_fils, label_en, label_ar,
    invoice_id, gift_type, data_mb, sender_msisdn, service_code, service_action, saved_card_id,
    gateway_token, save_card, card_brand, card_last4, original_transaction_id, created_at, funded_at
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21,
    $22, $23, $24, $25, $26, $27, $28, $29
)
ON CONFLICT (reference) DO NOTHING
RETURNING *;

-- name: UpdateTransaction :exec
UPDATE transactions SET
    status = $2, failure_code = $3, debt_repaid_fils = $4, credited_fils = $5,
    balance_after_fils = $6, gateway_token = $7, saved_card_id = $8, card_brand = $9,
    card_last4 = $10, action_url = $11, refund_transaction_id = $12, funded_at = $13,
    settled_at = $14
WHERE id = $1;

-- name: GetTransaction :one
SELECT * FROM transactions WHERE id = $1;

-- name: LockTransaction :one
SELECT * FROM transactions WHERE id = $1 FOR NO KEY UPDATE;

-- name: GetTransactionByReference :one
SELECT * FROM transactions WHERE reference = $1;

-- name: GetTransactionIDByIdempotencyKey :one
SELECT id FROM transactions
WHERE user_id = @user_id::uuid AND idempotency_key = @idempotency_key::uuid;

-- name: GetTransactionBySourceKey :one
SELECT * FROM transactions WHERE source_key = @source_key::text;
