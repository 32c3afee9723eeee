package operatorwebhook

import (
	"time"

	"github.com/google/uuid"

	"sila/server/internal/outbox"
	"sila/server/internal/postgres"
)

// SendEventJob retries Client.SendEvent until the operator accepts the event.
const SendEventJob outbox.Kind[Event] = "send_operator_event"

// The event types.
const (
	TransactionSettled  = "transaction.settled"
	NotificationCreated = "notification.created"
)

// Event is the request body. ID is the id of its transaction or notification, so that the operator
// can discard a repeated delivery.
type Event struct {
	ID           uuid.UUID     `json:"id"`
	Type         string        `json:"type"`
	OccurredAt   time.Time     `json:"occurredAt"`
	Transaction  *Transaction  `json:"transaction,omitempty"`
	Notification *Notification `json:"notification,omitempty"`
}

// Transaction is a transaction with its final status. It identifies neither the payer nor the card.
type Transaction struct {
	Reference              string                     `json:"reference"`
	Type                   postgres.TransactionType   `json:"type"`
	Status                 postgres.TransactionStatus `json:"status"`
	Method                 postgres.PaymentMethod     `json:"method"`
	ExternalSubscriptionID string                     `json:"externalSubscriptionId"`
	TargetMsisdn           string                     `json:"targetMsisdn"`
	AmountFils             int64                      `json:"amountFils"`
	FeeFils                int64                      `json:"feeFils"`
	DebtRepaidFils         *int64                     `json:"debtRepaidFils,omitempty"`
	CreditedFils           *int64                     `json:"creditedFils,omitempty"`
	BalanceAfterFils       *int64                     `json:"balanceAfterFils,omitempty"`
	FailureCode            *string                    `json:"failureCode,omitempty"`
	OriginalTransactionID  *uuid.UUID                 `json:"originalTransactionId,omitempty"`
}

// Notification is a message, in the user's language, for the operator's push relay.
type Notification struct {
	Category postgres.NotificationCategory `json:"category"`
	Language postgres.Language             `json:"language"`
	Title    string                        `json:"title"`
	Body     string                        `json:"body"`
	Link     string                        `json:"link"`
	Devices  []Device                      `json:"devices"`
}

// Device is a native APNs or FCM token.
type Device struct {
	Platform postgres.PushPlatform `json:"platform"`
	Token    string                `json:"token"`
}

// NewTransactionEvent describes a settled transaction of subscription.
func NewTransactionEvent(transaction postgres.Transaction, subscription postgres.Subscription) Event {
	return Event{ID: transaction.ID, Type: TransactionSettled, OccurredAt: transaction.SettledAt.UTC(), Transaction: &Transaction{
		Reference:              transaction.Reference,
		Type:                   transaction.Type,
		Status:                 transaction.Status,
		Method:                 transaction.Method,
		ExternalSubscriptionID: subscription.ExternalID,
		TargetMsisdn:           transaction.TargetMsisdn,
		AmountFils:             transaction.AmountFils,
		FeeFils:                transaction.FeeFils,
		DebtRepaidFils:         transaction.DebtRepaidFils,
		CreditedFils:           transaction.CreditedFils,
		BalanceAfterFils:       transaction.BalanceAfterFils,
		FailureCode:            transaction.FailureCode,
		OriginalTransactionID:  transaction.OriginalTransactionID,
	}}
}
