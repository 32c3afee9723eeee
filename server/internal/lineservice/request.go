package lineservice

import (
	"context"
	"fmt"
	"slices"

	"sila/server/internal/ledger"
	"sila/server/internal/ordering"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/provisioning"
)

var (
	errServiceUnavailable   = problem.New(problem.Invalid, "service_not_offered")
	errServiceChangePending = problem.New(problem.Conflict, "service_change_pending")
	errServiceAlreadyActive = problem.New(problem.Conflict, "service_already_active")
	errServiceNotActive     = problem.New(problem.Conflict, "service_not_active")
)

// QuoteIntent implements payment.SettlementHandler.
func (s *Service) QuoteIntent(ctx context.Context, tx *postgres.Tx, input payment.QuoteInput) (payment.Quote, error) {
	intent := input.Intent
	if intent.ServiceCode == "" || intent.ServiceAction == nil {
		return payment.Quote{}, problem.NewMalformed("a service change needs serviceId and serviceAction")
	}
	if err := input.RequireOwnBalance(); err != nil {
		return payment.Quote{}, err
	}
	record, err := loadRecord(ctx, tx, input.Party.Subscription, intent.ServiceCode)
	if err != nil {
		return payment.Quote{}, err
	}
	if err := checkAction(ctx, record, *intent.ServiceAction); err != nil {
		return payment.Quote{}, err
	}
	quote := payment.Quote{
		TransactionType: postgres.TransactionTypeServiceChange,
		Label:           new(record.getName()),
		ServiceCode:     &intent.ServiceCode,
		ServiceAction:   intent.ServiceAction,
	}
	if *intent.ServiceAction == postgres.ServiceActionActivate && record.getChargeFils() > 0 {
		quote.AmountFils = record.getChargeFils()
		err = quote.PreviewDebit(input.Party)
	}
	return quote, err
}

func checkAction(ctx context.Context, record *serviceRecord, action postgres.ServiceAction) error {
	hasOpenOrder, err := record.tx.HasOpenServiceOrder(ctx, record.SubscriptionID, record.ServiceCode)
	if err != nil {
		return fmt.Errorf("find open order for service %q of subscription %s: %w", record.ServiceCode, record.SubscriptionID, err)
	}
	switch {
	case hasOpenOrder:
		return errServiceChangePending
	case action == postgres.ServiceActionActivate:
		return checkActivation(record)
	case record.State != postgres.ServiceStateActive:
		return errServiceNotActive
	default:
		return nil
	}
}

func checkActivation(record *serviceRecord) error {
	switch {
	case record.State == postgres.ServiceStateActive:
		return errServiceAlreadyActive
	case record.subscription.Status == postgres.SubscriptionStatusSuspended:
		return payment.ErrLineSuspended
	case record.service.Withdrawn || !slices.Contains(record.service.LineTypes, string(record.subscription.LineType)):
		return errServiceUnavailable
	default:
		return nil
	}
}

// SettleTransaction implements payment.SettlementHandler. It charges the line and orders the change.
func (s *Service) SettleTransaction(ctx context.Context, journal *ledger.Journal) error {
	if err := postCharge(ctx, journal); err != nil {
		return err
	}
	record, err := loadRecord(ctx, journal.Tx, journal.Subscription, *journal.Transaction.ServiceCode)
	if err != nil {
		return err
	}
	record.State, record.FailureCode = postgres.ServiceStateDeactivating, nil
	if isActivation(journal) {
		record.State = postgres.ServiceStateActivating
	}
	return orderChange(ctx, journal, record)
}

// orderChange saves record with the journal's transaction as its latest change, and creates the order.
func orderChange(ctx context.Context, journal *ledger.Journal, record *serviceRecord) error {
	record.TransactionID, record.ChangedAt = &journal.Transaction.ID, journal.Now
	if err := record.saveState(ctx); err != nil {
		return err
	}
	request := provisioning.OrderRequest{Subscription: journal.Subscription, Action: ordering.ActionDelete, OfferingID: record.ServiceCode}
	if isActivation(journal) {
		request.Action = ordering.ActionAdd
	}
	return provisioning.CreateOrder(ctx, journal, request)
}

func postCharge(ctx context.Context, journal *ledger.Journal) error {
	if journal.Transaction.AmountFils == 0 {
		return nil
	}
	return journal.PostTransfer(ctx, postgres.LedgerAccountBalance, postgres.LedgerAccountRevenue, journal.Transaction.AmountFils)
}

func isActivation(journal *ledger.Journal) bool {
	return *journal.Transaction.ServiceAction == postgres.ServiceActionActivate
}
