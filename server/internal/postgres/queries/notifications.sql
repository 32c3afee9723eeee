-- name: InsertNotification :execrows
-- Inserts nothing for a deleted user, a muted category or a known deduplication key.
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
ON CONFLICT (user_id, deduplication_key) DO NOTHING;

-- name: GetHomeAccountSummary :one
SELECT
    u.shortcut_action_keys,
    (SELECT count(*) FROM notifications n WHERE n.user_id = u.id AND n.read_at IS NULL) AS unread_count
FROM users u WHERE u.id = $1;
