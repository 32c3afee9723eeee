package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/i18n"
	"sila/server/internal/operatorwebhook"
	"sila/server/internal/outbox"
	"sila/server/internal/postgres"
)

// SendPushJob retries SendPush for a notification id.
const SendPushJob outbox.Kind[uuid.UUID] = "send_push"

// SessionLister returns the live sessions of a user.
type SessionLister interface {
	ListSessions(ctx context.Context, userID uuid.UUID) ([]postgres.Session, error)
}

// EventSender delivers an event to the operator's webhook.
type EventSender interface {
	SendEvent(ctx context.Context, event operatorwebhook.Event) error
}

// SendPush hands a notification to the operator's push relay. Each attempt reads the device tokens
// again, so a session that has ended meanwhile receives nothing.
func (s *Service) SendPush(ctx context.Context, notificationID uuid.UUID) error {
	row, err := s.DB.GetNotificationWithLanguage(ctx, notificationID)
	if postgres.IsNoRows(err) {
		return nil // The account was deleted.
	}
	if err != nil {
		return fmt.Errorf("get notification %s: %w", notificationID, err)
	}
	stored, lang := row.Notification, i18n.Language(row.Language)
	devices, err := s.listDevices(ctx, stored.UserID)
	if err != nil || len(devices) == 0 {
		return err
	}
	return s.Webhook.SendEvent(ctx, operatorwebhook.Event{
		ID:         stored.ID,
		Type:       operatorwebhook.NotificationCreated,
		OccurredAt: stored.CreatedAt.UTC(),
		Notification: &operatorwebhook.Notification{
			Category: stored.Category,
			Language: row.Language,
			Title:    i18n.Text{Ar: stored.TitleAr, En: stored.TitleEn}.In(lang),
			Body:     i18n.Text{Ar: stored.BodyAr, En: stored.BodyEn}.In(lang),
			Link:     stored.Link,
			Devices:  devices,
		},
	})
}

func (s *Service) listDevices(ctx context.Context, userID uuid.UUID) ([]operatorwebhook.Device, error) {
	sessions, err := s.Sessions.ListSessions(ctx, userID)
	var devices []operatorwebhook.Device
	for _, session := range sessions {
		if session.PushToken != nil {
			devices = append(devices, operatorwebhook.Device{Platform: *session.PushPlatform, Token: *session.PushToken})
		}
	}
	return devices, err
}
