package payment

import (
	"context"
	"fmt"

	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

var errNotRefundable = problem.New(problem.Conflict, "not_refundable")

// RefundCardPayment refunds the succeeded card recharge or bill payment with reference in full, and
// returns the refund transaction. A second call returns the same refund.
func (s *Service) RefundCardPayment(ctx context.Context, reference string) (refund postgres.Transaction, err error) {
	original, err := s.DB.GetTransactionByReference(ctx, reference)
	if postgres.IsNoRows(err) {
		return refund, problem.ErrNotFound.WithCause(fmt.Sprintf("unknown reference %q", reference))
	}
	if err != nil {
		return refund, fmt.Errorf("get transaction %q: %w", reference, err)
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		journal, err := ledger.LockJournal(ctx, tx, original.ID, s.Now())
		if err != nil {
			return err
		}
		if journal.Transaction.RefundTransactionID == nil {
			if err := s.refundSucceededPayment(ctx, journal); err != nil {
				return err
			}
		}
		refund, err = tx.GetTransaction(ctx, *journal.Transaction.RefundTransactionID)
		return err
	})
	return refund, err
}

// refundSucceededPayment refuses a gift, because its reversal would leave the recipient's side paid.
func (s *Service) refundSucceededPayment(ctx context.Context, journal *ledger.Journal) error {
	original := journal.Transaction
	isRefundableType := original.Type == postgres.TransactionTypeRecharge || original.Type == postgres.TransactionTypeBillPayment
	if !isRefundableType || original.Method != postgres.PaymentMethodCard || original.Status != postgres.TransactionStatusSucceeded {
		return errNotRefundable.WithCause(fmt.Sprintf("%s is a %s %s %s, expected a succeeded card recharge or bill_payment",
			original.Reference, original.Status, original.Method, original.Type))
	}
	if err := s.RefundTransaction(ctx, journal); err != nil {
		return err
	}
	return journal.Save(ctx)
}
