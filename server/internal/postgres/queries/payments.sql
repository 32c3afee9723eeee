-- name: LockPayer :exec
SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockPaymentSubscriptions :many
-- Locks the subscription of the user's line and the current holder of a number, in id order.
-- The ids are an array: with IN, PostgreSQL's recheck after a lock wait can drop the second row.
SELECT sqlc.embed(s), l.id AS line_id
FROM subscriptions s
LEFT JOIN lines l ON l.subscription_id = s.id AND l.user_id = @user_id
WHERE s.id = ANY(ARRAY(
    SELECT own.subscription_id FROM lines own
    WHERE own.id = sqlc.narg(line_id) AND own.user_id = @user_id
    UNION ALL
    SELECT target.id FROM subscriptions target
    WHERE target.msisdn = @target_msisdn AND target.status <> 'terminated'
))
ORDER BY s.id
FOR NO KEY UPDATE OF s;

-- name: SumSavedCardPaymentsToUnlinkedNumbers :one
SELECT coalesce(sum(t.amount_fils), 0)::bigint FROM transactions t
WHERE t.user_id = @user_id::uuid AND t.created_at >= @since
    AND t.saved_card_id IS NOT NULL AND NOT t.save_card AND t.status <> 'failed'
    AND NOT EXISTS (
        SELECT FROM lines l
        WHERE l.subscription_id = t.target_subscription_id AND l.user_id = t.user_id
    );

-- name: InsertVoucher :execrows
INSERT INTO vouchers (code_hash, batch_id, amount_fils, expiry_date) VALUES ($1, $2, $3, $4)
ON CONFLICT DO NOTHING;

-- name: GetRedeemableVoucher :one
SELECT * FROM vouchers
WHERE code_hash = $1 AND transaction_id IS NULL
    AND (expiry_date IS NULL OR expiry_date >= @today::date);

-- name: RedeemVoucher :execrows
UPDATE vouchers SET transaction_id = @transaction_id::uuid
WHERE code_hash = @code_hash AND transaction_id IS NULL;
