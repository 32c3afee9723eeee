package apptest

import (
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sila/server/internal/postgres"
)

// RegisterPushToken registers an Android device token for the client's session.
func (c Client) RegisterPushToken(token string) Response {
	c.server.t.Helper()
	return c.Put("/v1/session/push-token", Object{"platform": "android", "token": token})
}

// StoredNotification is the English body and the link of a notification.
type StoredNotification struct {
	Body string
	Link string
}

// ListStoredNotifications returns the user's notifications in category, oldest first.
func (u User) ListStoredNotifications(category postgres.NotificationCategory) []StoredNotification {
	t := u.server.t
	t.Helper()
	rows, err := u.server.App.DB.Pool.Query(t.Context(),
		"SELECT body_en, link FROM notifications WHERE user_id = $1 AND category = $2 ORDER BY id", u.ID, category)
	require.NoError(t, err)
	notifications, err := pgx.CollectRows(rows, pgx.RowToStructByPos[StoredNotification])
	require.NoError(t, err)
	return notifications
}
