package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/events"
	"sila/server/internal/paging"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// Entry is a notification with its line, which is nil unless the user has linked the subscription.
type Entry = postgres.ListNotificationsRow

// ListEntries returns a page of the user's inbox, newest first.
func (s *Service) ListEntries(ctx context.Context, userID uuid.UUID, request paging.Request) (paging.Page[Entry], error) {
	entries, err := s.DB.ListNotifications(ctx, postgres.ListNotificationsParams{
		UserID:          userID,
		BeforeCreatedAt: request.Before.CreatedAt,
		BeforeID:        request.Before.ID,
		RowLimit:        request.Limit + 1,
	})
	if err != nil {
		return paging.Page[Entry]{}, fmt.Errorf("list notifications of user %s: %w", userID, err)
	}
	return paging.NewPage(request, entries, func(entry Entry) paging.Cursor {
		return paging.Cursor{CreatedAt: entry.Notification.CreatedAt, ID: entry.Notification.ID}
	}), nil
}

// MarkEntryRead marks one of the user's notifications as read.
func (s *Service) MarkEntryRead(ctx context.Context, userID, notificationID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		rowCount, err := tx.MarkNotificationRead(ctx, s.Now(), userID, notificationID)
		if err != nil {
			return fmt.Errorf("mark notification %s as read: %w", notificationID, err)
		}
		if rowCount == 0 {
			return problem.ErrNotFound
		}
		s.Events.PublishChange(tx, userID, events.Notifications)
		return nil
	})
}

// MarkAllEntriesRead marks the user's whole inbox as read.
func (s *Service) MarkAllEntriesRead(ctx context.Context, userID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := tx.MarkAllNotificationsRead(ctx, s.Now(), userID); err != nil {
			return fmt.Errorf("mark notifications of user %s as read: %w", userID, err)
		}
		s.Events.PublishChange(tx, userID, events.Notifications)
		return nil
	})
}

// GetMutedCategories returns the categories that create no notification for the user.
func (s *Service) GetMutedCategories(ctx context.Context, userID uuid.UUID) ([]string, error) {
	user, err := s.DB.GetUser(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("get user %s: %w", userID, err)
	}
	return user.MutedNotificationCategories, nil
}

// SetMutedCategories replaces the user's muted categories.
func (s *Service) SetMutedCategories(ctx context.Context, userID uuid.UUID, categories []string) error {
	if err := s.DB.SetMutedNotificationCategories(ctx, userID, categories); err != nil {
		return fmt.Errorf("set muted categories of user %s: %w", userID, err)
	}
	return nil
}
