package invoice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/i18n"
	"sila/server/internal/ledger"
	"sila/server/internal/line"
	"sila/server/internal/notification"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

var errExternalPaymentReused = problem.New(problem.Conflict, "external_payment_reused")

// ExternalPayment is money that the operator has already collected at a store or a bank.
type ExternalPayment struct {
	ExternalID             string
	ExternalSubscriptionID string
	AmountFils             int64
	// InvoiceNumber names the invoice to pay first. A number that the subscription lacks is ignored.
	InvoiceNumber string
	// Channel names the store or bank for the subscriber. It may be empty.
	Channel i18n.Text
	// PaidAt defaults to the current time, which is also its maximum.
	PaidAt time.Time
}

// RecordExternalPayment applies input once per ExternalID. It is a bill payment on a billed line
// and a recharge on any other, and its excess becomes credit.
func (s *Service) RecordExternalPayment(ctx context.Context, tx *postgres.Tx, input ExternalPayment) (transaction postgres.Transaction, err error) {
	if input.AmountFils <= 0 {
		return transaction, problem.NewMalformed(fmt.Sprintf("amountFils is %d, expected at least 1", input.AmountFils))
	}
	subscription, err := line.LockSubscriptionByExternalID(ctx, tx, input.ExternalSubscriptionID)
	if err != nil {
		return transaction, err
	}
	sourceKey := "external_payment:" + input.ExternalID
	transaction, err = tx.GetTransactionBySourceKey(ctx, sourceKey)
	switch {
	case postgres.IsNoRows(err):
		return s.postExternalPayment(ctx, tx, subscription, sourceKey, input)
	case err != nil:
		return transaction, fmt.Errorf("get external payment %q: %w", input.ExternalID, err)
	case transaction.SubscriptionID != subscription.ID || transaction.AmountFils != input.AmountFils:
		return transaction, errExternalPaymentReused.WithCause(fmt.Sprintf("payment %q has another subscription or amount", input.ExternalID))
	default:
		return transaction, nil
	}
}

func (s *Service) postExternalPayment(ctx context.Context, tx *postgres.Tx, subscription postgres.Subscription, sourceKey string, input ExternalPayment) (postgres.Transaction, error) {
	invoiceID, err := findInvoiceID(ctx, tx, subscription.ID, input.InvoiceNumber)
	if err != nil {
		return postgres.Transaction{}, err
	}
	if now := s.Now(); input.PaidAt.IsZero() || input.PaidAt.After(now) {
		input.PaidAt = now
	}
	journal, err := ledger.CreateJournal(ctx, tx, subscription, postgres.InsertTransactionParams{
		SourceKey:  &sourceKey,
		Type:       lo.Ternary(subscription.LineType.IsBilled(), postgres.TransactionTypeBillPayment, postgres.TransactionTypeRecharge),
		Method:     postgres.PaymentMethodExternal,
		AmountFils: input.AmountFils,
		LabelEn:    lo.EmptyableToPtr(input.Channel.En),
		LabelAr:    lo.EmptyableToPtr(input.Channel.Ar),
		InvoiceID:  lo.EmptyableToPtr(invoiceID),
		CreatedAt:  input.PaidAt,
	})
	if err != nil {
		return postgres.Transaction{}, err
	}
	if err := journal.PostCredit(ctx, journal.FundingAccount()); err != nil {
		return postgres.Transaction{}, err
	}
	if subscription.Status == postgres.SubscriptionStatusTerminated {
		// A terminated subscription holds no balance.
		err := journal.PostTransfer(ctx, postgres.LedgerAccountBalance, postgres.LedgerAccountClosing, journal.Subscription.BalanceFils)
		if err != nil {
			return postgres.Transaction{}, err
		}
	}
	journal.MarkSucceeded()
	if err := s.Payments.SaveTransaction(ctx, journal); err != nil {
		return postgres.Transaction{}, err
	}
	return journal.Transaction, s.notifyExternalPayment(ctx, tx, journal.Transaction)
}

// An older payment is imported history, not news.
const maxNotifiedPaymentAge = 7 * 24 * time.Hour

func (s *Service) notifyExternalPayment(ctx context.Context, tx *postgres.Tx, transaction postgres.Transaction) error {
	if s.Now().Sub(transaction.CreatedAt) > maxNotifiedPaymentAge {
		return nil
	}
	return s.Notifications.NotifyLinkedUser(ctx, tx, notification.Draft{
		Name:           "external_payment_received",
		Subject:        transaction.ID.String(),
		Category:       postgres.NotificationCategoryPayments,
		SubscriptionID: transaction.SubscriptionID,
		Link:           notification.BuildTransactionLink(transaction.ID),
		Params:         i18n.Params{"Amount": i18n.FormatFils(transaction.AmountFils), "Number": i18n.FormatMsisdn(transaction.TargetMsisdn)},
	})
}

// findInvoiceID returns uuid.Nil when the subscription has no invoice with number.
func findInvoiceID(ctx context.Context, tx *postgres.Tx, subscriptionID uuid.UUID, number string) (uuid.UUID, error) {
	invoice, err := tx.GetInvoiceByNumber(ctx, number)
	if err != nil && !postgres.IsNoRows(err) {
		return uuid.Nil, fmt.Errorf("get invoice %q: %w", number, err)
	}
	if invoice.SubscriptionID != subscriptionID {
		return uuid.Nil, nil
	}
	return invoice.ID, nil
}
