package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/i18n"
	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/ratelimit"
)

// Refusals that settlement handlers share.
var (
	ErrMethodNotAccepted = problem.New(problem.Invalid, "method_not_accepted")
	ErrNumberUnknown     = problem.New(problem.Invalid, "number_unknown")
	ErrSubscriptionEnded = problem.New(problem.Conflict, "subscription_ended")
)

// Party is a locked subscription. LineID is set when the payer has linked it.
type Party = postgres.PartyRow

// QuoteInput is an intent with its locked subscriptions. For a voucher, Intent.AmountFils holds the
// voucher's value.
type QuoteInput struct {
	Intent Intent
	Now    time.Time
	// Party is the subscription that the transaction is recorded on.
	Party Party
	// Target equals Party, except for a gift, where it is the recipient.
	Target Party
}

// Quote is the price and the expected effect of an intent.
type Quote struct {
	TransactionType postgres.TransactionType
	AmountFils      int64
	FeeFils         int64

	// Stored on the transaction.
	Label         *i18n.Text
	InvoiceID     *uuid.UUID
	GiftType      *postgres.GiftType
	DataMB        *int64
	ServiceCode   *string
	ServiceAction *postgres.ServiceAction

	// Shown on the confirmation. A handler sets them only for the payer's own line.
	DebtRepaidFils   *int64
	CreditedFils     *int64
	BalanceAfterFils *int64
	DebtDueDate      *time.Time
	ValidUntil       *time.Time
}

// TotalFils is what the payer gives.
func (q *Quote) TotalFils() int64 {
	return q.AmountFils + q.FeeFils
}

// PreviewCredit adds the effect of crediting the amount to party, if the payer has linked it.
func (q *Quote) PreviewCredit(ctx context.Context, tx *postgres.Tx, party Party) error {
	if party.LineID == nil {
		return nil
	}
	allocation, err := ledger.AllocateCredit(ctx, tx, party.Subscription, q.AmountFils, q.InvoiceID)
	if err != nil {
		return err
	}
	q.DebtRepaidFils = &allocation.DebtRepaidFils
	q.CreditedFils = &allocation.CreditedFils
	if !party.LineType.IsBilled() {
		q.BalanceAfterFils = new(party.BalanceFils + allocation.CreditedFils)
	}
	return nil
}

// QuotedIntent is a validated intent with its quote.
type QuotedIntent struct {
	QuoteInput
	Quote     Quote
	SavedCard *postgres.SavedCard
}

// CreateQuote validates and prices intent without paying.
func (s *Service) CreateQuote(ctx context.Context, userID uuid.UUID, intent Intent) (QuotedIntent, error) {
	var quoted QuotedIntent
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		if err := tx.Deferred.LockPayer(ctx, userID); err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}
		limit := ratelimit.Limit{Name: "quote", MaxCount: s.Limits.QuotesPerMinute, Window: time.Minute}
		quoted, err = s.quoteIntent(ctx, tx, userID, intent, limit)
		return postgres.CommitIfRefused(err)
	})
	return quoted, err
}

// quoteIntent writes only attempt counters, which the caller commits even for a refusal.
func (s *Service) quoteIntent(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, intent Intent, limit ratelimit.Limit) (quoted QuotedIntent, err error) {
	quoted.Intent = intent
	quoted.Now = s.Now()
	rows, err := s.lockRows(ctx, tx, userID, quoted.QuoteInput, limit)
	if err != nil {
		return quoted, err
	}
	if err := limit.CheckCounter(rows.Counter, quoted.Now); err != nil {
		return quoted, err
	}
	handler, isSupported := s.Handlers[intent.Type]
	if !isSupported {
		return quoted, problem.NewMalformed(fmt.Sprintf("unsupported intent type %q", intent.Type))
	}
	if quoted.Party, quoted.Target, err = selectParties(rows.Parties, intent); err != nil {
		return quoted, err
	}
	if intent.Method == postgres.PaymentMethodVoucher {
		voucher, err := selectVoucher(ctx, tx, rows, userID, quoted.Now)
		if err != nil {
			return quoted, err
		}
		quoted.Intent.AmountFils = &voucher.AmountFils
	}
	if quoted.Quote, err = handler.QuoteIntent(ctx, tx, quoted.QuoteInput); err != nil {
		return quoted, err
	}
	if intent.Method == postgres.PaymentMethodCard && intent.SavedCardID != nil {
		quoted.SavedCard, err = authorizeSavedCard(ctx, tx, userID, quoted)
	}
	return quoted, err
}

func (s *Service) lockRows(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, input QuoteInput, limit ratelimit.Limit) (postgres.QuoteRows, error) {
	params := postgres.QuoteRowsParams{
		UserID:       userID,
		LineID:       input.Intent.LineID,
		TargetMsisdn: input.Intent.TargetMsisdn,
		Now:          input.Now,
		RateLimitKey: limit.BuildKey(userID.String()),
		WindowEndsAt: input.Now.Add(limit.Window),
	}
	if input.Intent.Method == postgres.PaymentMethodVoucher {
		params.Voucher = s.buildVoucherLookup(userID, input.Intent.VoucherCode, input.Now)
	}
	rows, err := tx.LockQuoteRows(ctx, params)
	if err != nil {
		return rows, fmt.Errorf("lock rows of a quote for user %s: %w", userID, err)
	}
	return rows, nil
}

func selectParties(rows []Party, intent Intent) (party, target Party, err error) {
	hasLine, hasNumber := intent.LineID != nil, intent.TargetMsisdn != ""
	if intent.Type == IntentGift && (!hasLine || !hasNumber) {
		return party, target, problem.NewMalformed("a gift needs both lineId and targetMsisdn")
	}
	if intent.Type != IntentGift && hasLine == hasNumber {
		return party, target, problem.NewMalformed("expected exactly one of lineId and targetMsisdn")
	}
	for _, row := range rows {
		if hasLine && row.LineID != nil && *row.LineID == *intent.LineID {
			party = row
		}
		if row.Msisdn == intent.TargetMsisdn {
			target = row
		}
	}
	switch {
	case hasLine && party.ID == uuid.Nil:
		return party, target, problem.ErrNotFound
	case hasNumber && target.ID == uuid.Nil:
		return party, target, ErrNumberUnknown
	case !hasLine:
		party = target
	case !hasNumber:
		target = party
	}
	// A termination can commit while the query waits for the row lock.
	isTerminated := party.Status == postgres.SubscriptionStatusTerminated || target.Status == postgres.SubscriptionStatusTerminated
	if isTerminated || (intent.SubscriptionID != nil && *intent.SubscriptionID != target.ID) {
		return party, target, ErrSubscriptionEnded
	}
	return party, target, nil
}
