package payment

import (
	"context"
	"time"

	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
)

// The app polls a pending payment for this long, and then shows "We'll notify you".
const clientPollTimeout = time.Minute

var linkedUserNotificationNames = map[postgres.TransactionType]string{
	postgres.TransactionTypeRecharge:    "line_recharged",
	postgres.TransactionTypeBillPayment: "line_bill_paid",
}

// announceSettlement runs once per transaction, when it gets its final status.
func (s *Service) announceSettlement(ctx context.Context, journal *ledger.Journal, isOwnLine bool) error {
	if !isOwnLine {
		if err := s.notifyLinkedUser(ctx, journal); err != nil {
			return err
		}
	}
	return s.emailLateResult(ctx, journal)
}

// notifyLinkedUser reports a recharge or bill payment that another user made for the user's line.
func (s *Service) notifyLinkedUser(ctx context.Context, journal *ledger.Journal) error {
	transaction := journal.Transaction
	name, isReported := linkedUserNotificationNames[transaction.Type]
	isPaidInApp := transaction.Method == postgres.PaymentMethodCard || transaction.Method == postgres.PaymentMethodVoucher
	if !isReported || !isPaidInApp || transaction.Status != postgres.TransactionStatusSucceeded {
		return nil
	}
	draft := buildResultNotification(transaction)
	draft.Name = name
	return s.Notifications.NotifyLinkedUser(ctx, journal.Tx, draft)
}

func (s *Service) emailLateResult(ctx context.Context, journal *ledger.Journal) error {
	transaction := journal.Transaction
	isPayment := transaction.Type != postgres.TransactionTypeRefund && transaction.TotalFils() > 0
	isLate := journal.Now.Sub(transaction.CreatedAt) > clientPollTimeout
	if !isPayment || !isLate || transaction.UserID == nil {
		return nil
	}
	return s.Notifications.EnqueueEmail(ctx, journal.Tx, *transaction.UserID, buildResultNotification(transaction))
}
