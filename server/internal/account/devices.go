package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/postgres"
)

// ListSessions returns the user's live sessions, the most recently used first.
func (s *Service) ListSessions(ctx context.Context, userID uuid.UUID) ([]postgres.Session, error) {
	sessions, err := s.DB.ListActiveSessions(ctx, userID, s.Now().Add(-SessionIdleTimeout))
	if err != nil {
		return nil, fmt.Errorf("list sessions of user %s: %w", userID, err)
	}
	return sessions, nil
}

// SetPushToken gives the device token to the session and takes it from any other. A phone that was
// signed out while offline thus stops receiving the notifications of its previous user.
func (s *Service) SetPushToken(ctx context.Context, sessionID uuid.UUID, platform postgres.PushPlatform, token string) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := tx.ClearPushToken(ctx, token); err != nil {
			return fmt.Errorf("clear push token for session %s: %w", sessionID, err)
		}
		if err := tx.SetSessionPushToken(ctx, sessionID, &platform, &token); err != nil {
			return fmt.Errorf("set push token of session %s: %w", sessionID, err)
		}
		return nil
	})
}
