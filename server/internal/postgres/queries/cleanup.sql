-- name: DeleteExpiredEmailChallenges :exec
DELETE FROM email_challenges WHERE expires_at < @cutoff;

-- name: DeleteIdleSessions :exec
DELETE FROM sessions WHERE last_seen_at < @cutoff;

-- name: DeleteExpiredLinkRequests :exec
DELETE FROM link_requests WHERE sent_at < @cutoff;

-- name: DeleteExpiredRateLimits :exec
DELETE FROM rate_limits WHERE window_ends_at < @cutoff;

-- name: DeleteExpiredLockouts :exec
DELETE FROM lockouts WHERE locked_until < @cutoff AND @cutoff > ALL(failure_times);
