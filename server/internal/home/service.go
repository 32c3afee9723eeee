// Package home gathers what the Home screen shows, so that it needs one request.
package home

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/history"
	"sila/server/internal/line"
	"sila/server/internal/postgres"
)

// Service implements the Home query.
type Service struct {
	DB      *postgres.Database
	Lines   *line.Service
	History *history.Service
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
	account, err := s.DB.GetHomeAccountSummary(ctx, userID)
	if err != nil {
		return Summary{}, fmt.Errorf("get account summary of user %s: %w", userID, err)
	}
	summary := Summary{UnreadNotificationCount: int(account.UnreadCount), ShortcutActionKeys: account.ShortcutActionKeys}
	if summary.Lines, err = s.Lines.ListSummaries(ctx, userID); err != nil {
		return Summary{}, err
	}
	for _, lineSummary := range summary.Lines {
		summary.TotalDueFils += lineSummary.AmountDueFils
	}
	summary.RecentEntries, err = s.History.ListRecentEntries(ctx, userID)
	return summary, err
}
