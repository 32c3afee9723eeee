-- name: InsertNotification :one
-- Returns no row for a deleted user, a muted category or a known deduplication key.
INSERT INTO notifications (
    id, user_id, deduplication_key, category, subscription_id, title_en, title_ar, body_en, body_ar,
    link, created_at
)
SELECT
    @id, u.id, @deduplication_key, @category::notification_category, @subscription_id,
    @title_en, @title_ar, @body_en, @body_ar, @link, @created_at
FROM users u
WHERE u.id = @user_id
    AND NOT (@category::notification_category)::text = ANY(u.muted_notification_categories)
FOR KEY SHARE
ON CONFLICT (user_id, deduplication_key) DO NOTHING
RETURNING EXISTS (
    SELECT FROM sessions s WHERE s.user_id = notifications.user_id AND s.push_token IS NOT NULL
) AS has_push_token;

-- name: GetHomeAccountSummary :one
SELECT
    u.shortcut_action_keys,
    (SELECT count(*) FROM notifications n WHERE n.user_id = u.id AND n.read_at IS NULL) AS unread_count
FROM users u WHERE u.id = $1;

-- name: ListNotifications :many
SELECT sqlc.embed(n), l.id AS line_id
FROM notifications n
LEFT JOIN lines l ON l.subscription_id = n.subscription_id AND l.user_id = n.user_id
WHERE n.user_id = @user_id
    AND (n.created_at, n.id) < (@before_created_at::timestamptz, @before_id::uuid)
ORDER BY n.created_at DESC, n.id DESC
LIMIT @row_limit;

-- name: GetNotificationWithLanguage :one
SELECT sqlc.embed(n), u.language FROM notifications n JOIN users u ON u.id = n.user_id WHERE n.id = $1;

-- name: MarkNotificationRead :execrows
UPDATE notifications SET read_at = coalesce(read_at, @now::timestamptz)
WHERE user_id = @user_id AND id = @id;

-- name: MarkAllNotificationsRead :exec
UPDATE notifications SET read_at = @now::timestamptz WHERE user_id = @user_id AND read_at IS NULL;

-- name: SetMutedNotificationCategories :exec
UPDATE users SET muted_notification_categories = $2 WHERE id = $1;
