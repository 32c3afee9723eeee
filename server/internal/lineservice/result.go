package lineservice

import (
	"context"

	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
)

// CompleteOrder implements provisioning.OrderHandler.
func (s *Service) CompleteOrder(ctx context.Context, journal *ledger.Journal) error {
	if !isAwaitingOrder(journal) {
		return nil
	}
	if isActivation(journal) && journal.Subscription.Status == postgres.SubscriptionStatusTerminated {
		return s.FailOrder(ctx, journal, "subscription_terminated")
	}
	record, err := loadRecord(ctx, journal.Tx, journal.Subscription, *journal.Transaction.ServiceCode)
	if err != nil {
		return err
	}
	journal.MarkSucceeded()
	if !isActivation(journal) {
		record.State, record.RenewsAt = postgres.ServiceStateInactive, nil
		return s.saveResult(ctx, journal, record, "service_deactivated")
	}
	if err := record.startPeriod(ctx, journal.Now); err != nil {
		return err
	}
	if record.isPurchase() {
		record.State = postgres.ServiceStateInactive
		return s.saveResult(ctx, journal, record, "service_purchased")
	}
	record.State = postgres.ServiceStateActive
	return s.saveResult(ctx, journal, record, "service_activated")
}

// FailOrder implements provisioning.OrderHandler. It reverts the state and refunds the charge.
func (s *Service) FailOrder(ctx context.Context, journal *ledger.Journal, failureCode string) error {
	if !isAwaitingOrder(journal) {
		return nil
	}
	record, err := loadRecord(ctx, journal.Tx, journal.Subscription, *journal.Transaction.ServiceCode)
	if err != nil {
		return err
	}
	journal.MarkFailed(failureCode)
	if err := s.Payments.RefundTransaction(ctx, journal); err != nil {
		return err
	}
	record.State, record.FailureCode = postgres.ServiceStateActive, &failureCode
	if isActivation(journal) {
		record.State = postgres.ServiceStateInactive
	}
	if journal.Transaction.RefundTransactionID != nil {
		return s.saveResult(ctx, journal, record, "service_refunded")
	}
	return s.saveResult(ctx, journal, record, "service_change_failed")
}

// isAwaitingOrder is false for a service that endService ended, whose order only informs the network.
func isAwaitingOrder(journal *ledger.Journal) bool {
	return journal.Transaction.Status == postgres.TransactionStatusPending
}

func (s *Service) saveResult(ctx context.Context, journal *ledger.Journal, record *serviceRecord, notificationName string) error {
	record.ChangedAt = journal.Now
	if err := record.saveState(ctx); err != nil {
		return err
	}
	if err := s.Payments.SaveTransaction(ctx, journal); err != nil {
		return err
	}
	return s.notifyLinkedUser(ctx, record, notificationName)
}
