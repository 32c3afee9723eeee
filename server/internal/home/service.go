// Package home gathers what the Home screen shows, so that it needs one request.
package home

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/history"
	"sila/server/internal/line"
	"sila/server/internal/postgres"
)

// Service implements the Home query.
type Service struct {
	DB  *postgres.Database
	Now func() time.Time
}

// Summary is the content of Home.
type Summary struct {
	Lines                   []line.Summary
	TotalDueFils            int64
	RecentEntries           []history.Entry
	UnreadNotificationCount int
	ShortcutActionKeys      []string // Nil until the user edits the shortcut bar.
}

// GetSummary returns the user's Home.
func (s *Service) GetSummary(ctx context.Context, userID uuid.UUID) (Summary, error) {
	now := s.Now()
	rows, err := s.DB.ReadHomeRows(ctx, line.NewRowsParams(userID, now))
	if err != nil {
		return Summary{}, fmt.Errorf("read Home of user %s: %w", userID, err)
	}
	summary := Summary{
		Lines:                   line.BuildSummaries(rows.LineRows, now),
		UnreadNotificationCount: int(rows.Account.UnreadCount),
		ShortcutActionKeys:      rows.Account.ShortcutActionKeys,
	}
	lineIDsBySubscription := map[uuid.UUID]*uuid.UUID{}
	for _, lineSummary := range summary.Lines {
		summary.TotalDueFils += lineSummary.AmountDueFils
		lineIDsBySubscription[lineSummary.Subscription.ID] = new(lineSummary.Line.ID)
	}
	summary.RecentEntries = lo.Map(rows.RecentTransactions, func(transaction postgres.Transaction, _ int) history.Entry {
		return history.NewEntry(transaction, userID, lineIDsBySubscription[transaction.SubscriptionID])
	})
	return summary, nil
}
