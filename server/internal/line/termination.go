package line

import (
	"context"
	"fmt"

	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// TerminateSubscription ends a subscription and returns what it held. A second call returns the same.
func (s *Service) TerminateSubscription(ctx context.Context, externalID string) (closing ledger.Amounts, err error) {
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		subscription, err := LockSubscriptionByExternalID(ctx, tx, externalID)
		if err != nil {
			return err
		}
		closing, err = s.terminateSubscription(ctx, tx, subscription)
		return err
	})
	return closing, err
}

// ReassignNumber terminates a subscription and creates successor with its number, atomically. It
// returns what the terminated subscription held.
func (s *Service) ReassignNumber(ctx context.Context, externalID string, successor SubscriptionInput) (closing ledger.Amounts, err error) {
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		subscription, err := LockSubscriptionByExternalID(ctx, tx, externalID)
		if err != nil {
			return err
		}
		if successor.Msisdn != subscription.Msisdn {
			return problem.NewMalformed(fmt.Sprintf("msisdn differs from the number of subscription %q", externalID))
		}
		if closing, err = s.terminateSubscription(ctx, tx, subscription); err != nil {
			return err
		}
		_, err = CreateSubscription(ctx, tx, successor, s.Now())
		return err
	})
	return closing, err
}

func (s *Service) terminateSubscription(ctx context.Context, tx *postgres.Tx, subscription postgres.Subscription) (ledger.Amounts, error) {
	if subscription.Status != postgres.SubscriptionStatusTerminated {
		if err := tx.TerminateSubscription(ctx, subscription.ID); err != nil {
			return ledger.Amounts{}, fmt.Errorf("terminate subscription %s: %w", subscription.ID, err)
		}
		if err := s.deleteLink(ctx, tx, subscription.ID); err != nil {
			return ledger.Amounts{}, err
		}
		if err := ledger.PostClosingAmounts(ctx, tx, subscription, s.Now()); err != nil {
			return ledger.Amounts{}, err
		}
	}
	return ledger.GetClosingAmounts(ctx, tx, subscription.ID)
}
