// Package payment quotes, collects, settles and refunds payments. What a payment buys is the job
// of the SettlementHandler for its intent type.
package payment

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/cardgateway"
	"sila/server/internal/config"
	"sila/server/internal/events"
	"sila/server/internal/ledger"
	"sila/server/internal/notification"
	"sila/server/internal/postgres"
	"sila/server/internal/secret"
)

// CardGateway charges and refunds cards.
type CardGateway interface {
	CreateCharge(ctx context.Context, request cardgateway.ChargeRequest) (cardgateway.Charge, error)
	GetCharge(ctx context.Context, reference string) (cardgateway.Charge, error)
	CancelCharge(ctx context.Context, reference string) (cardgateway.Charge, error)
	RefundCharge(ctx context.Context, reference string) (cardgateway.Charge, error)
}

// SettlementHandler holds the rules of one intent type.
type SettlementHandler interface {
	// QuoteIntent validates and prices an intent, including its payment method, and writes nothing.
	// It runs for the quote and again, under the same locks, for the payment.
	QuoteIntent(ctx context.Context, tx *postgres.Tx, input QuoteInput) (Quote, error)
	// SettleTransaction applies a transaction whose money has been collected. It calls
	// journal.MarkSucceeded, unless the result depends on an operator order; the caller saves the
	// journal. A *problem.Error, returned before any write, refunds a card charge.
	SettleTransaction(ctx context.Context, journal *ledger.Journal) error
}

// Service implements the payment operations.
type Service struct {
	DB             *postgres.Database
	Now            func() time.Time
	Events         *events.Publisher
	Notifications  *notification.Service
	Gateway        CardGateway
	Handlers       map[IntentType]SettlementHandler
	HashSecret     secret.Key
	Limits         config.Limits
	PendingTimeout time.Duration
}

// IntentType is what a user can pay for.
type IntentType string

// The intent types.
const (
	IntentRecharge      IntentType = "recharge"
	IntentBillPayment   IntentType = "bill_payment"
	IntentRenewal       IntentType = "renewal"
	IntentGift          IntentType = "gift"
	IntentServiceChange IntentType = "service_change"
)

// IntentTypes maps each transaction type that a user can request to its intent type.
var IntentTypes = map[postgres.TransactionType]IntentType{
	postgres.TransactionTypeRecharge:        IntentRecharge,
	postgres.TransactionTypeBillPayment:     IntentBillPayment,
	postgres.TransactionTypeRenewal:         IntentRenewal,
	postgres.TransactionTypeRenewalDeferred: IntentRenewal,
	postgres.TransactionTypeGiftSent:        IntentGift,
	postgres.TransactionTypeServiceChange:   IntentServiceChange,
}

// Intent is PaymentIntent of the OpenAPI document. Its JSON form is hashed for the idempotency
// check, and omitzero keeps stored hashes valid when a field is added.
type Intent struct {
	Type           IntentType              `json:",omitzero"`
	LineID         *uuid.UUID              `json:",omitzero"`
	TargetMsisdn   string                  `json:",omitzero"`
	SubscriptionID *uuid.UUID              `json:",omitzero"`
	AmountFils     *int64                  `json:",omitzero"`
	InvoiceID      *uuid.UUID              `json:",omitzero"`
	PayLater       bool                    `json:",omitzero"`
	GiftType       *postgres.GiftType      `json:",omitzero"`
	DataMB         *int64                  `json:",omitzero"`
	ServiceCode    string                  `json:",omitzero"`
	ServiceAction  *postgres.ServiceAction `json:",omitzero"`
	Method         postgres.PaymentMethod  `json:",omitzero"`
	SavedCardID    *uuid.UUID              `json:",omitzero"`
	SaveCard       bool                    `json:",omitzero"`
	VoucherCode    string                  `json:",omitzero"`
}
