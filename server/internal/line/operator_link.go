package line

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// LinkWithoutCode links a subscription to the account with email, for an operator that has checked
// the holder's identity. It ignores a linking lock.
func (s *Service) LinkWithoutCode(ctx context.Context, externalID, email string) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		user, err := tx.GetUserByEmail(ctx, strings.ToLower(strings.TrimSpace(email)))
		if err == nil {
			user, err = tx.LockUser(ctx, user.ID)
		}
		if postgres.IsNoRows(err) {
			return problem.ErrNotFound.WithCause("no account has this email")
		}
		if err != nil {
			return fmt.Errorf("lock user by email: %w", err)
		}
		subscription, err := LockSubscriptionByExternalID(ctx, tx, externalID)
		if err != nil {
			return err
		}
		if _, err := s.createLink(ctx, tx, user, subscription); !errors.Is(err, errAlreadyAdded) {
			return err
		}
		return nil
	})
}

// ReleaseLink removes the subscription from the account that has linked it, if any.
func (s *Service) ReleaseLink(ctx context.Context, externalID string) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		subscription, err := LockSubscriptionByExternalID(ctx, tx, externalID)
		if err != nil {
			return err
		}
		return s.deleteLink(ctx, tx, subscription.ID)
	})
}

func (s *Service) deleteLink(ctx context.Context, tx *postgres.Tx, subscriptionID uuid.UUID) error {
	userID, err := tx.DeleteSubscriptionLink(ctx, subscriptionID)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("delete link of subscription %s: %w", subscriptionID, err)
	}
	s.publishLinkChange(tx, userID)
	return nil
}
