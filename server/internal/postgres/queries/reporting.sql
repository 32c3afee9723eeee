-- name: ListOperatorTransactions :many
SELECT
    sqlc.embed(t),
    s.external_id AS external_subscription_id,
    i.number AS invoice_number,
    o.status AS order_status,
    original.reference AS original_reference,
    refund.reference AS refund_reference
FROM transactions t
JOIN subscriptions s ON s.id = t.subscription_id
LEFT JOIN invoices i ON i.id = t.invoice_id
LEFT JOIN orders o ON o.transaction_id = t.id
LEFT JOIN transactions original ON original.id = t.original_transaction_id
LEFT JOIN transactions refund ON refund.id = t.refund_transaction_id
WHERE t.id = ANY(@ids::uuid[]);

-- name: ListUnresolvedOrderIDs :many
SELECT transaction_id FROM orders WHERE status = 'needs_resolution' ORDER BY created_at LIMIT $1;

-- name: ListSettlementItems :many
SELECT id, funded_at FROM settlement_items
WHERE funded_at >= @start_time::timestamptz AND funded_at < @end_time::timestamptz
    AND (funded_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY funded_at DESC, id DESC
LIMIT @row_limit;

-- name: SumSettlementItems :many
SELECT
    method,
    count(*) FILTER (WHERE type <> 'refund') AS payment_count,
    coalesce(sum(amount_fils + fee_fils) FILTER (WHERE type <> 'refund'), 0)::bigint AS collected_fils,
    count(*) FILTER (WHERE type = 'refund') AS refund_count,
    coalesce(sum(amount_fils + fee_fils) FILTER (WHERE type = 'refund'), 0)::bigint AS refunded_fils
FROM settlement_items
WHERE funded_at >= @start_time::timestamptz AND funded_at < @end_time::timestamptz
GROUP BY method
ORDER BY method;
