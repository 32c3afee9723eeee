package lineservice

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/events"
	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
)

// ChargeRecurringServices starts the next period of each service that is due, or ends the service
// if the balance is short. An error for one service does not stop the others.
func (s *Service) ChargeRecurringServices(ctx context.Context) error {
	dueServices, err := s.DB.ListDueLineServices(ctx, s.Now())
	if err != nil {
		return fmt.Errorf("list due services: %w", err)
	}
	var chargeErrors []error
	for _, due := range dueServices {
		chargeErrors = append(chargeErrors, s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
			return s.chargeIfDue(ctx, tx, due.SubscriptionID, due.ServiceCode)
		}))
	}
	return errors.Join(chargeErrors...)
}

func (s *Service) chargeIfDue(ctx context.Context, tx *postgres.Tx, subscriptionID uuid.UUID, serviceCode string) error {
	subscription, err := tx.LockSubscription(ctx, subscriptionID)
	if err != nil {
		return fmt.Errorf("lock subscription %s: %w", subscriptionID, err)
	}
	record, err := loadRecord(ctx, tx, subscription, serviceCode)
	if err != nil {
		return err
	}
	now := s.Now()
	// Another worker, a deactivation or a termination can commit between the list and the lock.
	isDue := record.State == postgres.ServiceStateActive && record.RenewsAt != nil && !record.RenewsAt.After(now)
	switch {
	case !isDue || subscription.Status == postgres.SubscriptionStatusTerminated:
		return nil
	case subscription.BalanceFils < record.getChargeFils():
		return s.endService(ctx, record, now)
	default:
		return s.renewService(ctx, record, now)
	}
}

func (s *Service) renewService(ctx context.Context, record *serviceRecord, now time.Time) error {
	if record.getChargeFils() > 0 {
		if err := s.chargePeriod(ctx, record, now); err != nil {
			return err
		}
	}
	startsAt := *record.RenewsAt
	if !record.getPeriodEnd(startsAt).After(now) {
		startsAt = now // Periods that passed entirely while no worker ran are not charged.
	}
	if err := record.startPeriod(ctx, startsAt); err != nil {
		return err
	}
	if err := record.saveState(ctx); err != nil {
		return err
	}
	return s.Notifications.PublishToLinkedUser(ctx, record.tx, record.SubscriptionID, events.Lines)
}

func (s *Service) chargePeriod(ctx context.Context, record *serviceRecord, now time.Time) error {
	params := buildPeriodTransaction(record, now)
	params.AmountFils = record.getChargeFils()
	journal, err := ledger.CreateJournal(ctx, record.tx, record.subscription, params)
	if err != nil {
		return err
	}
	if err := postCharge(ctx, journal); err != nil {
		return err
	}
	journal.MarkSucceeded()
	return s.Payments.SaveTransaction(ctx, journal)
}

// endService deactivates the service at once. Its order only informs the network.
func (s *Service) endService(ctx context.Context, record *serviceRecord, now time.Time) error {
	params := buildPeriodTransaction(record, now)
	params.ServiceAction = new(postgres.ServiceActionDeactivate)
	journal, err := ledger.CreateJournal(ctx, record.tx, record.subscription, params)
	if err != nil {
		return err
	}
	journal.MarkSucceeded()
	if err := s.Payments.SaveTransaction(ctx, journal); err != nil {
		return err
	}
	record.State, record.RenewsAt, record.FailureCode = postgres.ServiceStateInactive, nil, new("service_balance_short")
	if err := orderChange(ctx, journal, record); err != nil {
		return err
	}
	return s.notifyLinkedUser(ctx, record, "service_ended")
}

func buildPeriodTransaction(record *serviceRecord, now time.Time) postgres.InsertTransactionParams {
	return postgres.InsertTransactionParams{
		SourceKey:   new(fmt.Sprintf("service:%s:%s:%d", record.SubscriptionID, record.ServiceCode, record.RenewsAt.Unix())),
		Type:        postgres.TransactionTypeServiceChange,
		Method:      postgres.PaymentMethodBalance,
		LabelEn:     &record.service.NameEn,
		LabelAr:     &record.service.NameAr,
		ServiceCode: &record.service.Code,
		CreatedAt:   now,
	}
}
