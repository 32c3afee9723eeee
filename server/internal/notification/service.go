// Package notification stores the inbox, creates reminders and sends pushes and emails.
package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/events"
	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
)

// Service implements the notification operations.
type Service struct {
	DB       *postgres.Database
	Now      func() time.Time
	Events   *events.Publisher
	Sessions SessionLister
	Webhook  EventSender
	Mailer   Mailer
}

// Draft describes a notification with the messages "notification.NAME.title" and ".body".
type Draft struct {
	Name string
	// Subject identifies what the notification is about. A user gets one per Name and Subject.
	Subject        string
	Category       postgres.NotificationCategory
	SubscriptionID uuid.UUID
	Params         i18n.Params
	Link           string
}

func (draft Draft) renderTexts() (title, body i18n.Text) {
	prefix := "notification." + draft.Name
	return i18n.TranslateAll(prefix+".title", draft.Params), i18n.TranslateAll(prefix+".body", draft.Params)
}

// NotifyUser stores and pushes draft once, unless the user has muted its category.
func (s *Service) NotifyUser(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, draft Draft) error {
	notificationID := postgres.NewID()
	title, body := draft.renderTexts()
	hasPushToken, err := tx.InsertNotification(ctx, postgres.InsertNotificationParams{
		ID:               notificationID,
		UserID:           userID,
		DeduplicationKey: draft.Name + ":" + draft.Subject,
		Category:         draft.Category,
		SubscriptionID:   draft.SubscriptionID,
		TitleEn:          title.En,
		TitleAr:          title.Ar,
		BodyEn:           body.En,
		BodyAr:           body.Ar,
		Link:             draft.Link,
		CreatedAt:        s.Now(),
	})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("insert notification %s for user %s: %w", draft.Name, userID, err)
	}
	s.Events.PublishChange(tx, userID, events.Notifications)
	if !hasPushToken {
		return nil
	}
	return SendPushJob.Enqueue(ctx, tx, notificationID, s.Now())
}

// NotifyLinkedUser notifies the user who has linked draft.SubscriptionID, if there is one.
func (s *Service) NotifyLinkedUser(ctx context.Context, tx *postgres.Tx, draft Draft) error {
	userID, isLinked, err := FindLinkedUser(ctx, tx, draft.SubscriptionID)
	if err != nil || !isLinked {
		return err
	}
	return s.NotifyUser(ctx, tx, userID, draft)
}

// PublishToLinkedUser sends a live event, without an inbox entry, to the user who has linked the
// subscription, if there is one.
func (s *Service) PublishToLinkedUser(ctx context.Context, tx *postgres.Tx, subscriptionID uuid.UUID, topics ...events.Topic) error {
	userID, isLinked, err := FindLinkedUser(ctx, tx, subscriptionID)
	if isLinked {
		s.Events.PublishChange(tx, userID, topics...)
	}
	return err
}

// FindLinkedUser returns the user who has linked the subscription.
func FindLinkedUser(ctx context.Context, tx *postgres.Tx, subscriptionID uuid.UUID) (userID uuid.UUID, isLinked bool, err error) {
	line, err := tx.GetLineBySubscription(ctx, subscriptionID)
	if postgres.IsNoRows(err) {
		return uuid.Nil, false, nil
	}
	if err != nil {
		return uuid.Nil, false, fmt.Errorf("get line of subscription %s: %w", subscriptionID, err)
	}
	return line.UserID, true, nil
}
