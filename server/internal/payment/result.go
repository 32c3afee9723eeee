package payment

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/events"
	"sila/server/internal/i18n"
	"sila/server/internal/ledger"
	"sila/server/internal/metrics"
	"sila/server/internal/notification"
	"sila/server/internal/postgres"
)

// SaveTransaction stores a new or changed transaction and tells its payer and its linked user.
func (s *Service) SaveTransaction(ctx context.Context, journal *ledger.Journal) error {
	linkedUserID, _, err := notification.FindLinkedUser(ctx, journal.Tx, journal.Transaction.SubscriptionID)
	if err != nil {
		return err
	}
	return s.saveAndAnnounce(ctx, journal, linkedUserID)
}

// saveAndAnnounce takes uuid.Nil as linkedUserID for a subscription that no user has linked.
func (s *Service) saveAndAnnounce(ctx context.Context, journal *ledger.Journal, linkedUserID uuid.UUID) error {
	transaction := journal.Transaction
	isLinked := linkedUserID != uuid.Nil
	isOwnLine := isLinked && linkedUserID == lo.FromPtr(transaction.UserID)
	if journal.IsSettling {
		metrics.CountSettlement(journal.Tx, transaction)
		if err := s.announceSettlement(ctx, journal, isOwnLine); err != nil {
			return err
		}
	}
	if err := journal.Save(ctx); err != nil {
		return err
	}
	if isLinked {
		s.Events.PublishChange(journal.Tx, linkedUserID, events.Lines, events.Transactions, events.Invoices)
	}
	if transaction.UserID == nil {
		return nil
	}
	if !isOwnLine {
		s.Events.PublishChange(journal.Tx, *transaction.UserID, events.Transactions)
	}

	// Only a card payment can get its result after the payer has left the screen.
	if transaction.Method != postgres.PaymentMethodCard || transaction.Status == postgres.TransactionStatusPending {
		return nil
	}
	return s.Notifications.NotifyUser(ctx, journal.Tx, *transaction.UserID, buildResultNotification(transaction))
}

func buildResultNotification(transaction postgres.Transaction) notification.Draft {
	draft := notification.Draft{
		Name:           "payment_succeeded",
		Subject:        transaction.ID.String(),
		Category:       postgres.NotificationCategoryPayments,
		SubscriptionID: transaction.SubscriptionID,
		Link:           notification.BuildTransactionLink(transaction.ID),
		Params: i18n.Params{
			"Amount":    i18n.FormatFils(transaction.TotalFils()),
			"Number":    i18n.FormatMsisdn(transaction.TargetMsisdn),
			"Reference": transaction.Reference,
		},
	}
	if transaction.Type == postgres.TransactionTypeRefund {
		draft.Name = "payment_refunded"
	}
	if transaction.FailureCode != nil {
		draft.Name = "payment_failed"
		draft.Params["Reason"] = GetFailureReason(*transaction.FailureCode)
	}
	return draft
}

// GetFailureReason returns the subscriber-facing text of a transaction's failure code.
func GetFailureReason(failureCode string) i18n.Text {
	return i18n.TranslateAll("failure."+failureCode, nil)
}
