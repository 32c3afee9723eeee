// Package notification stores the inbox.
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
	DB     *postgres.Database
	Now    func() time.Time
	Events *events.Publisher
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

// NotifyUser stores draft once, unless the user has muted its category.
func (s *Service) NotifyUser(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, draft Draft) error {
	title := i18n.TranslateAll("notification."+draft.Name+".title", draft.Params)
	body := i18n.TranslateAll("notification."+draft.Name+".body", draft.Params)
	rowCount, err := tx.InsertNotification(ctx, postgres.InsertNotificationParams{
		ID:               postgres.NewID(),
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
	if err != nil {
		return fmt.Errorf("insert notification %s for user %s: %w", draft.Name, userID, err)
	}
	if rowCount > 0 {
		s.Events.PublishChange(tx, userID, events.Notifications)
	}
	return nil
}

// NotifyLinkedUser notifies the user who has linked draft.SubscriptionID, if there is one.
func (s *Service) NotifyLinkedUser(ctx context.Context, tx *postgres.Tx, draft Draft) error {
	userID, isLinked, err := findLinkedUser(ctx, tx, draft.SubscriptionID)
	if err != nil || !isLinked {
		return err
	}
	return s.NotifyUser(ctx, tx, userID, draft)
}

// PublishToLinkedUser sends a live event, without an inbox entry, to the user who has linked the
// subscription, if there is one.
func (s *Service) PublishToLinkedUser(ctx context.Context, tx *postgres.Tx, subscriptionID uuid.UUID, topics ...events.Topic) error {
	userID, isLinked, err := findLinkedUser(ctx, tx, subscriptionID)
	if isLinked {
		s.Events.PublishChange(tx, userID, topics...)
	}
	return err
}

func findLinkedUser(ctx context.Context, tx *postgres.Tx, subscriptionID uuid.UUID) (userID uuid.UUID, isLinked bool, err error) {
	line, err := tx.GetLineBySubscription(ctx, subscriptionID)
	if postgres.IsNoRows(err) {
		return uuid.Nil, false, nil
	}
	if err != nil {
		return uuid.Nil, false, fmt.Errorf("get line of subscription %s: %w", subscriptionID, err)
	}
	return line.UserID, true, nil
}
