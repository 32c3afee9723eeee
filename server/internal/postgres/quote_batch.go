package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// QuoteRowsParams selects the rows that an intent is checked against.
type QuoteRowsParams struct {
	UserID       uuid.UUID
	LineID       *uuid.UUID
	TargetMsisdn string
	Now          time.Time

	RateLimitKey string
	WindowEndsAt time.Time

	Voucher *VoucherLookup // Nil for every other payment method.
}

// VoucherLookup selects a voucher and the lockout of the user who entered its code.
type VoucherLookup struct {
	LockoutKey string
	CodeHash   []byte
	Today      time.Time
}

// PartyRow is a subscription. LineID is set when the payer has linked it.
type PartyRow struct {
	Subscription
	LineID *uuid.UUID
}

// QuoteRows holds what an intent is checked against.
type QuoteRows struct {
	Counter  IncrementRateLimitRow
	Parties  []PartyRow
	Lockouts []Lockout
	Vouchers []Voucher // Empty unless the code is redeemable.
}

// LockQuoteRows counts the request, locks its subscriptions and reads its voucher in one round trip.
func (tx *Tx) LockQuoteRows(ctx context.Context, params QuoteRowsParams) (rows QuoteRows, err error) {
	batch := &tx.pipeline.queue
	queueRow(batch, &rows.Counter, incrementRateLimit, params.RateLimitKey, params.WindowEndsAt, params.Now)
	queueList(batch, &rows.Parties, lockPaymentSubscriptions, params.UserID, params.LineID, params.TargetMsisdn)
	if lookup := params.Voucher; lookup != nil {
		queueList(batch, &rows.Lockouts, getLockout, lookup.LockoutKey)
		queueList(batch, &rows.Vouchers, getRedeemableVoucher, lookup.CodeHash, lookup.Today)
	}
	err = tx.pipeline.sendQueue(ctx)
	return rows, err
}
