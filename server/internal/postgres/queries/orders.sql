-- name: InsertOrder :exec
INSERT INTO orders (transaction_id, created_at) VALUES ($1, $2);

-- name: GetOrder :one
SELECT * FROM orders WHERE transaction_id = $1;

-- name: GetOrderByReference :one
SELECT o.* FROM orders o JOIN transactions t ON t.id = o.transaction_id WHERE t.reference = $1;

-- name: SetOrderOperatorState :exec
UPDATE orders SET operator_order_id = @operator_order_id::text, operator_state = @operator_state::text
WHERE transaction_id = @transaction_id;

-- name: SetOrderStatus :exec
UPDATE orders SET status = $2, finished_at = $3 WHERE transaction_id = $1;
