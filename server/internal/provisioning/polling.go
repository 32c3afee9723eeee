package provisioning

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/ledger"
	"sila/server/internal/ordering"
	"sila/server/internal/outbox"
	"sila/server/internal/postgres"
)

// PollOrderJob retries PollOrder until the order is no longer pending.
const PollOrderJob outbox.Kind[OrderPoll] = "poll_order"

// OrderPoll is the payload of PollOrderJob.
type OrderPoll struct {
	TransactionID uuid.UUID
	ProductOrder  ordering.ProductOrder
}

var failureCodesByState = map[ordering.State]string{
	ordering.StateRejected:  "order_rejected",
	ordering.StateFailed:    "order_failed",
	ordering.StateCancelled: "order_cancelled",
}

// PollOrder submits a pending order or reads its state, and applies a result. It returns
// outbox.ErrPending while there is none; after PendingTimeout the order needs resolution.
func (s *Service) PollOrder(ctx context.Context, poll OrderPoll) error {
	order, err := s.DB.GetOrder(ctx, poll.TransactionID)
	if err != nil {
		return fmt.Errorf("get order of transaction %s: %w", poll.TransactionID, err)
	}
	if order.Status != postgres.OrderStatusPending {
		return nil
	}
	state, err := s.fetchOperatorState(ctx, order, poll.ProductOrder)
	if !isFinalState(state) && s.Now().Sub(order.CreatedAt) < s.PendingTimeout {
		return cmp.Or(err, outbox.ErrPending)
	}
	return s.updateOrder(ctx, order.TransactionID, func(journal *ledger.Journal, status postgres.OrderStatus) error {
		if status != postgres.OrderStatusPending {
			return nil
		}
		return s.applyOperatorState(ctx, journal, state)
	})
}

func (s *Service) fetchOperatorState(ctx context.Context, order postgres.Order, request ordering.ProductOrder) (ordering.State, error) {
	var response ordering.ProductOrder
	var err error
	if order.OperatorOrderID == nil {
		response, err = s.Client.CreateOrder(ctx, request)
	} else {
		response, err = s.Client.GetOrder(ctx, *order.OperatorOrderID)
	}
	if err != nil {
		return "", fmt.Errorf("request product order %s: %w", request.ExternalID, err)
	}
	if err := s.DB.SetOrderOperatorState(ctx, response.ID, string(response.State), order.TransactionID); err != nil {
		return "", fmt.Errorf("store state of product order %s: %w", request.ExternalID, err)
	}
	return response.State, nil
}

func (s *Service) applyOperatorState(ctx context.Context, journal *ledger.Journal, state ordering.State) error {
	if state == ordering.StateCompleted {
		return s.completeOrder(ctx, journal)
	}
	// A transaction that succeeded before its order, such as a renewal, is reversed only by ResolveOrder.
	failureCode, isFailure := failureCodesByState[state]
	if isFailure && journal.Transaction.Status == postgres.TransactionStatusPending {
		return s.failOrder(ctx, journal, failureCode)
	}
	return setOrderStatus(ctx, journal, postgres.OrderStatusNeedsResolution, nil)
}

func isFinalState(state ordering.State) bool {
	_, isFailure := failureCodesByState[state]
	return isFailure || state == ordering.StateCompleted || state == ordering.StatePartial
}
