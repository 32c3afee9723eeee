// Package provisioning submits product orders to the operator and applies each result exactly once.
// An order belongs to one transaction, whose row lock also guards the order's status.
package provisioning

import (
	"context"
	"fmt"
	"time"

	"sila/server/internal/ledger"
	"sila/server/internal/ordering"
	"sila/server/internal/postgres"
)

// OrderingClient calls the operator's product ordering API.
type OrderingClient interface {
	CreateOrder(ctx context.Context, order ordering.ProductOrder) (ordering.ProductOrder, error)
	GetOrder(ctx context.Context, operatorOrderID string) (ordering.ProductOrder, error)
}

// OrderHandler applies the result of an order to its transaction, and saves the journal.
type OrderHandler interface {
	CompleteOrder(ctx context.Context, journal *ledger.Journal) error
	FailOrder(ctx context.Context, journal *ledger.Journal, failureCode string) error
}

// Service implements the order operations.
type Service struct {
	DB             *postgres.Database
	Now            func() time.Time
	Client         OrderingClient
	Handlers       map[postgres.TransactionType]OrderHandler
	PendingTimeout time.Duration
}

// OrderRequest is the change that the operator makes to one subscription.
type OrderRequest struct {
	Subscription    postgres.Subscription
	Action          ordering.Action
	OfferingID      string
	Characteristics []ordering.Characteristic
}

// CreateOrder stores the order of the journal's transaction. The outbox submits it.
func CreateOrder(ctx context.Context, journal *ledger.Journal, request OrderRequest) error {
	transaction := journal.Transaction
	if err := journal.Tx.Deferred.InsertOrder(ctx, transaction.ID, journal.Now); err != nil {
		return fmt.Errorf("insert order of transaction %s: %w", transaction.ID, err)
	}
	characteristics := append([]ordering.Characteristic{
		{Name: "externalSubscriptionId", Value: request.Subscription.ExternalID},
		{Name: "msisdn", Value: request.Subscription.Msisdn},
	}, request.Characteristics...)
	productOrder := ordering.ProductOrder{
		ExternalID: transaction.Reference,
		Category:   string(transaction.Type),
		Items: []ordering.Item{{
			ID:              "1",
			Action:          request.Action,
			ProductOffering: ordering.ProductOffering{ID: request.OfferingID},
			Product:         ordering.Product{Characteristics: characteristics},
		}},
	}
	return PollOrderJob.Enqueue(ctx, journal.Tx, OrderPoll{TransactionID: transaction.ID, ProductOrder: productOrder}, journal.Now)
}
