// Package shortcut stores a user's shortcut bar and transaction templates.
package shortcut

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/events"
	"sila/server/internal/history"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// Service implements the shortcut operations.
type Service struct {
	DB      *postgres.Database
	Now     func() time.Time
	Events  *events.Publisher
	History *history.Service
}

// SetActionKeys replaces the shortcut bar. actionKeys is in display order. The app defines the keys,
// so a new app version can add one without a server release.
func (s *Service) SetActionKeys(ctx context.Context, userID uuid.UUID, actionKeys []string) error {
	if duplicates := lo.FindDuplicates(actionKeys); len(duplicates) > 0 {
		return problem.NewMalformed(fmt.Sprintf("actionKey %q occurs more than once", duplicates[0]))
	}
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		s.Events.PublishChange(tx, userID, events.Lines) // Home carries the shortcut bar.
		return tx.SetUserShortcuts(ctx, userID, actionKeys)
	})
	if err != nil {
		return fmt.Errorf("set shortcuts of user %s: %w", userID, err)
	}
	return nil
}
