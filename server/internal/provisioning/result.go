package provisioning

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/ledger"
	"sila/server/internal/ordering"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

var errOrderAlreadyFinished = problem.New(problem.Conflict, "order_already_finished")

// ResolveOrder gives the open order with the transaction reference its final status, completed or
// failed. A failed order is refunded. Repeating the call changes nothing, and the opposite status
// is refused.
func (s *Service) ResolveOrder(ctx context.Context, reference string, finalStatus postgres.OrderStatus) error {
	if !isFinalStatus(finalStatus) {
		return problem.NewMalformed(fmt.Sprintf("status is %q, expected completed or failed", finalStatus))
	}
	order, err := s.DB.GetOrderByReference(ctx, reference)
	if postgres.IsNoRows(err) {
		return problem.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("get order %s: %w", reference, err)
	}
	return s.updateOrder(ctx, order.TransactionID, func(journal *ledger.Journal, status postgres.OrderStatus) error {
		switch {
		case status == finalStatus:
			return nil
		case isFinalStatus(status):
			return errOrderAlreadyFinished
		case finalStatus == postgres.OrderStatusCompleted:
			return s.completeOrder(ctx, journal)
		default:
			return s.failOrder(ctx, journal, failureCodesByState[ordering.StateFailed])
		}
	})
}

// updateOrder calls update with the locked transaction and the status of its order.
func (s *Service) updateOrder(ctx context.Context, transactionID uuid.UUID, update func(*ledger.Journal, postgres.OrderStatus) error) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		journal, err := ledger.LockJournal(ctx, tx, transactionID, s.Now())
		if err != nil {
			return err
		}
		order, err := tx.GetOrder(ctx, transactionID)
		if err != nil {
			return fmt.Errorf("get order of transaction %s: %w", transactionID, err)
		}
		return update(journal, order.Status)
	})
}

func (s *Service) completeOrder(ctx context.Context, journal *ledger.Journal) error {
	if err := s.Handlers[journal.Transaction.Type].CompleteOrder(ctx, journal); err != nil {
		return err
	}
	return setOrderStatus(ctx, journal, postgres.OrderStatusCompleted, &journal.Now)
}

func (s *Service) failOrder(ctx context.Context, journal *ledger.Journal, failureCode string) error {
	if err := s.Handlers[journal.Transaction.Type].FailOrder(ctx, journal, failureCode); err != nil {
		return err
	}
	return setOrderStatus(ctx, journal, postgres.OrderStatusFailed, &journal.Now)
}

func setOrderStatus(ctx context.Context, journal *ledger.Journal, status postgres.OrderStatus, finishedAt *time.Time) error {
	if err := journal.Tx.SetOrderStatus(ctx, journal.Transaction.ID, status, finishedAt); err != nil {
		return fmt.Errorf("set order of transaction %s to %s: %w", journal.Transaction.ID, status, err)
	}
	return nil
}

func isFinalStatus(status postgres.OrderStatus) bool {
	return status == postgres.OrderStatusCompleted || status == postgres.OrderStatusFailed
}
