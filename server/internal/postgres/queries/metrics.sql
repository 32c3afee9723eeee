-- name: GetBacklog :one
-- A card payment has an outbox message while it is pending, which saves an index on its status.
SELECT
    (SELECT count(*) FROM outbox_messages) AS outbox_message_count,
    least((SELECT min(created_at) FROM outbox_messages), @now::timestamptz)::timestamptz AS oldest_outbox_message_at,
    least((
        SELECT min((
            SELECT t.created_at FROM transactions t
            WHERE t.id = (m.payload #>> '{}')::uuid AND t.status = 'pending' AND t.funded_at IS NULL
        ))
        FROM outbox_messages m WHERE m.kind = @settlement_kind
    ), @now::timestamptz)::timestamptz AS oldest_pending_payment_at,
    (SELECT count(*) FROM orders WHERE status = 'needs_resolution') AS unresolved_order_count;
