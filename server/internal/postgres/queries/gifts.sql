-- name: GetGiftTariff :one
SELECT * FROM gift_tariffs WHERE gift_type = $1 AND data_mb = $2;

-- name: CountSentGifts :one
SELECT count(*) FROM transactions
WHERE subscription_id = @subscription_id AND created_at >= @since
    AND type = 'gift_sent' AND status <> 'failed';

-- name: InsertGift :exec
INSERT INTO gifts (
    transaction_id, sender_subscription_id, recipient_subscription_id, validity_days, created_at
) VALUES ($1, $2, $3, $4, $5);

-- name: GetGift :one
SELECT * FROM gifts WHERE transaction_id = $1;

-- name: AcceptGift :execrows
UPDATE gifts g SET accepted_at = @now::timestamptz
FROM lines l, transactions t
WHERE l.user_id = @user_id AND g.transaction_id = @transaction_id AND g.accepted_at IS NULL
    AND l.subscription_id = g.recipient_subscription_id
    AND t.id = g.transaction_id AND t.status = 'succeeded';

-- name: GetReceivedGift :one
SELECT sqlc.embed(t), g.accepted_at, l.id AS line_id, sender.msisdn AS counterpart_msisdn
FROM lines l
JOIN gifts g ON g.recipient_subscription_id = l.subscription_id
JOIN transactions t ON t.id = g.transaction_id AND t.status = 'succeeded'
JOIN subscriptions sender ON sender.id = g.sender_subscription_id
WHERE l.user_id = $1 AND g.transaction_id = $2;

-- name: ListReceivedGifts :many
SELECT sqlc.embed(t), g.accepted_at, l.id AS line_id, sender.msisdn AS counterpart_msisdn
FROM lines l
JOIN gifts g ON g.recipient_subscription_id = l.subscription_id
JOIN transactions t ON t.id = g.transaction_id AND t.status = 'succeeded'
JOIN subscriptions sender ON sender.id = g.sender_subscription_id
WHERE l.user_id = @user_id
    AND (g.created_at, g.transaction_id) < (@before_created_at::timestamptz, @before_id::uuid)
ORDER BY g.created_at DESC, g.transaction_id DESC
LIMIT @row_limit;

-- name: ListSentGifts :many
SELECT sqlc.embed(t), g.accepted_at, l.id AS line_id, t.target_msisdn AS counterpart_msisdn
FROM lines l
JOIN gifts g ON g.sender_subscription_id = l.subscription_id
JOIN transactions t ON t.id = g.transaction_id
WHERE l.user_id = @user_id
    AND (g.created_at, g.transaction_id) < (@before_created_at::timestamptz, @before_id::uuid)
ORDER BY g.created_at DESC, g.transaction_id DESC
LIMIT @row_limit;
