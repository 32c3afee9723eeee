package payment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/ledger"
	"sila/server/internal/outbox"
	"sila/server/internal/postgres"
)

// RefundChargeJob retries RefundCharge until the gateway confirms.
const RefundChargeJob outbox.Kind[ChargeRefund] = "refund_charge"

// ChargeRefund is the payload of RefundChargeJob.
type ChargeRefund struct {
	RefundTransactionID uuid.UUID
	ChargeReference     string
}

// RefundTransaction returns a funded transaction's amount and fee to where they came from, once.
// The reversal commits with the caller's database transaction; a card refund stays pending until
// the gateway confirms it. The caller saves original.
func (s *Service) RefundTransaction(ctx context.Context, original *ledger.Journal) error {
	transaction := original.Transaction
	if transaction.RefundTransactionID != nil || transaction.FundedAt == nil || transaction.TotalFils() == 0 {
		return nil
	}
	refund, err := ledger.CreateJournal(ctx, original.Tx, original.Subscription, postgres.InsertTransactionParams{
		UserID:                transaction.UserID,
		SourceKey:             new("refund:" + transaction.ID.String()),
		Type:                  postgres.TransactionTypeRefund,
		Method:                transaction.Method,
		AmountFils:            transaction.TotalFils(),
		LabelEn:               transaction.LabelEn,
		LabelAr:               transaction.LabelAr,
		CardBrand:             transaction.CardBrand,
		CardLast4:             transaction.CardLast4,
		OriginalTransactionID: &transaction.ID,
		CreatedAt:             original.Now,
	})
	if err != nil {
		return err
	}
	if err := refund.PostReversal(ctx, transaction.ID); err != nil {
		return err
	}
	original.Subscription = refund.Subscription
	original.Transaction.RefundTransactionID = &refund.Transaction.ID

	if transaction.Method == postgres.PaymentMethodCard {
		payload := ChargeRefund{RefundTransactionID: refund.Transaction.ID, ChargeReference: transaction.Reference}
		if err := RefundChargeJob.Enqueue(ctx, refund.Tx, payload, refund.Now); err != nil {
			return err
		}
	} else {
		refund.MarkSucceeded()
	}
	return s.SaveTransaction(ctx, refund)
}

// RefundCharge asks the gateway for the refund and then completes the refund transaction.
func (s *Service) RefundCharge(ctx context.Context, refund ChargeRefund) error {
	charge, err := s.Gateway.RefundCharge(ctx, refund.ChargeReference)
	if err != nil {
		return fmt.Errorf("refund charge %s: %w", refund.ChargeReference, err)
	}
	if !charge.Refunded {
		return outbox.ErrPending
	}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		journal, err := ledger.LockJournal(ctx, tx, refund.RefundTransactionID, s.Now())
		if err != nil || journal.Transaction.Status != postgres.TransactionStatusPending {
			return err
		}
		journal.MarkSucceeded()
		return s.SaveTransaction(ctx, journal)
	})
}
