package payment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/events"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// SetDefaultCard makes one of the user's unexpired cards the default.
func (s *Service) SetDefaultCard(ctx context.Context, userID, cardID uuid.UUID) error {
	return s.changeCard(ctx, userID, cardID, func(tx *postgres.Tx, card postgres.SavedCard) error {
		if isCardExpired(card, s.Now()) {
			return errCardExpired
		}
		return tx.SetPreferredCard(ctx, cardID, s.Now(), userID)
	})
}

// RemoveCard deletes one of the user's cards. A pending payment has its own copy of the token.
func (s *Service) RemoveCard(ctx context.Context, userID, cardID uuid.UUID) error {
	return s.changeCard(ctx, userID, cardID, func(tx *postgres.Tx, _ postgres.SavedCard) error {
		return tx.DeleteSavedCard(ctx, userID, cardID)
	})
}

func (s *Service) changeCard(ctx context.Context, userID, cardID uuid.UUID, applyChange func(*postgres.Tx, postgres.SavedCard) error) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		card, err := tx.GetSavedCard(ctx, userID, cardID)
		if postgres.IsNoRows(err) {
			return problem.ErrNotFound
		}
		if err != nil {
			return fmt.Errorf("get card %s: %w", cardID, err)
		}
		if err := applyChange(tx, card); err != nil {
			return fmt.Errorf("change card %s: %w", cardID, err)
		}
		s.Events.PublishChange(tx, userID, events.Cards)
		return nil
	})
}
