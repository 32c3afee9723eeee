-- name: InsertUser :one
INSERT INTO users (id, email, password_hash, language, created_at)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (email) DO NOTHING
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1;

-- name: LockUser :one
SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: SetUserLanguage :exec
UPDATE users SET language = $2 WHERE id = $1;

-- name: SetUserPassword :one
UPDATE users SET password_hash = $2 WHERE email = $1 RETURNING *;

-- name: InsertEmailChallenge :exec
INSERT INTO email_challenges (id, purpose, email, password_hash, code_hash, expires_at)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: CountEmailChallengeAttempt :one
UPDATE email_challenges SET attempt_count = attempt_count + 1
WHERE id = $1 AND purpose = $2
RETURNING *;

-- name: DeleteEmailChallenge :exec
DELETE FROM email_challenges WHERE id = $1;

-- name: InsertSession :exec
INSERT INTO sessions (id, user_id, device_name, created_at, last_seen_at)
VALUES ($1, $2, $3, @now, @now);

-- name: GetSession :one
SELECT * FROM sessions WHERE id = $1;

-- name: SetSessionLastSeen :exec
UPDATE sessions SET last_seen_at = $2 WHERE id = $1;

-- name: SetSessionBiometricEnabled :exec
UPDATE sessions SET biometric_enabled = $2 WHERE id = $1;

-- name: DeleteSession :execrows
DELETE FROM sessions WHERE user_id = $1 AND id = $2;

-- name: DeleteOtherSessions :many
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id RETURNING id;

-- name: ListActiveSessions :many
SELECT * FROM sessions WHERE user_id = @user_id AND last_seen_at > @seen_after
ORDER BY last_seen_at DESC, id DESC;

-- name: ClearPushToken :exec
UPDATE sessions SET push_platform = NULL, push_token = NULL WHERE push_token = @push_token::text;

-- name: SetSessionPushToken :exec
UPDATE sessions SET push_platform = $2, push_token = $3 WHERE id = $1;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = $1;
