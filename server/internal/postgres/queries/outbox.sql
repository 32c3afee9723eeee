-- name: InsertOutboxMessage :exec
INSERT INTO outbox_messages (kind, payload, next_attempt_at, created_at)
VALUES (@kind, @payload, @run_at, @run_at);

-- name: ClaimOutboxMessages :many
UPDATE outbox_messages SET attempt_count = attempt_count + 1, next_attempt_at = @lease_ends_at
WHERE id = ANY(ARRAY(
    SELECT due.id FROM outbox_messages due
    WHERE due.next_attempt_at <= @now
    ORDER BY due.next_attempt_at
    LIMIT @row_limit
    FOR UPDATE SKIP LOCKED
))
RETURNING *;

-- name: RescheduleOutboxMessage :exec
UPDATE outbox_messages SET next_attempt_at = $2 WHERE id = $1;

-- name: DeleteOutboxMessages :exec
DELETE FROM outbox_messages WHERE id = ANY(@ids::bigint[]);
