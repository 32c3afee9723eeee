-- name: IncrementRateLimit :one
INSERT INTO rate_limits AS r (key, request_count, window_ends_at)
VALUES (@key, 1, @window_ends_at)
ON CONFLICT (key) DO UPDATE SET
    request_count = CASE WHEN r.window_ends_at <= @now THEN 1 ELSE r.request_count + 1 END,
    window_ends_at = CASE WHEN r.window_ends_at <= @now THEN @window_ends_at ELSE r.window_ends_at END
RETURNING request_count, window_ends_at;

-- name: DecrementRateLimit :exec
UPDATE rate_limits SET request_count = greatest(request_count - 1, 0) WHERE key = $1;

-- name: GetLockout :one
SELECT * FROM lockouts WHERE key = $1;

-- name: ListLockouts :many
SELECT * FROM lockouts WHERE key = ANY(@keys::text[]);

-- name: UpsertLockout :exec
INSERT INTO lockouts (key, failure_times, locked_until) VALUES ($1, $2, $3)
ON CONFLICT (key) DO UPDATE SET failure_times = $2, locked_until = $3;
