package payment

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/ledger"
	"sila/server/internal/outbox"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/ratelimit"
)

var (
	errIdempotencyKeyReused = problem.New(problem.Invalid, "idempotency_key_reused")
	errQuoteChanged         = problem.New(problem.Conflict, "quote_changed")
)

// Request is a confirmed intent.
type Request struct {
	UserID          uuid.UUID
	IdempotencyKey  uuid.UUID
	Intent          Intent
	QuotedTotalFils int64
}

// Payment is a transaction as its payer sees it.
type Payment struct {
	Transaction postgres.Transaction
	LineID      *uuid.UUID // Nil when the payer has not linked the subscription.
}

// CreatePayment makes the payment once per idempotency key and returns its current state.
func (s *Service) CreatePayment(ctx context.Context, request Request) (Payment, error) {
	// The hash is keyed because the request may contain a voucher code.
	requestHash := s.HashSecret.Hash("request", string(lo.Must(json.Marshal(request))))
	var payment Payment
	var isNew bool
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		if err := tx.Deferred.LockPayer(ctx, request.UserID); err != nil {
			return fmt.Errorf("lock user %s: %w", request.UserID, err)
		}
		payment.Transaction.ID, err = tx.GetTransactionIDByIdempotencyKey(ctx, request.UserID, request.IdempotencyKey)
		if isNew = postgres.IsNoRows(err); isNew {
			payment, err = s.createTransaction(ctx, tx, request, requestHash)
		}
		return err
	})
	switch {
	case err != nil:
		return Payment{}, err
	case !isNew:
		return s.replayPayment(ctx, request.UserID, payment.Transaction.ID, requestHash)
	case request.Intent.Method == postgres.PaymentMethodCard:
		return s.chargeCard(ctx, request.UserID, payment.Transaction.ID)
	default:
		return payment, nil
	}
}

func (s *Service) replayPayment(ctx context.Context, userID, transactionID uuid.UUID, requestHash []byte) (Payment, error) {
	payment, err := s.getPayment(ctx, userID, transactionID)
	if err == nil && !bytes.Equal(payment.Transaction.RequestHash, requestHash) {
		return Payment{}, errIdempotencyKeyReused
	}
	return payment, err
}

func (s *Service) chargeCard(ctx context.Context, userID, transactionID uuid.UUID) (Payment, error) {
	// The payment is committed, so an error leaves it pending for the outbox to retry.
	if err := s.SettleCardPayment(ctx, transactionID); err != nil && !errors.Is(err, outbox.ErrPending) {
		slog.WarnContext(ctx, "settle card payment", "transactionId", transactionID, "error", err)
	}
	return s.getPayment(ctx, userID, transactionID)
}

func (s *Service) getPayment(ctx context.Context, userID, transactionID uuid.UUID) (Payment, error) {
	row, err := s.DB.GetHistoryEntry(ctx, userID, transactionID)
	if err != nil {
		return Payment{}, fmt.Errorf("get transaction %s: %w", transactionID, err)
	}
	return Payment(row), nil
}

func (s *Service) createTransaction(ctx context.Context, tx *postgres.Tx, request Request, requestHash []byte) (Payment, error) {
	limit := ratelimit.Limit{Name: "payment", MaxCount: s.Limits.PaymentsPerMinute, Window: time.Minute}
	quoted, err := s.quoteIntent(ctx, tx, request.UserID, request.Intent, limit)
	if err != nil {
		return Payment{}, postgres.CommitIfRefused(err)
	}
	if quoted.Quote.TotalFils() != request.QuotedTotalFils {
		return Payment{}, postgres.CommitIfRefused(errQuoteChanged)
	}
	journal, err := ledger.CreateJournal(ctx, tx, quoted.Party.Subscription, buildTransactionParams(request, requestHash, quoted))
	if err != nil {
		return Payment{}, err
	}
	if quoted.Target.ID != quoted.Party.ID {
		journal.Recipient = &quoted.Target.Subscription
	}
	if err := s.collectPayment(ctx, journal, request.Intent); err != nil {
		return Payment{}, err
	}
	if quoted.Party.LineID != nil {
		err = s.saveAndAnnounce(ctx, journal, request.UserID)
	} else {
		err = s.SaveTransaction(ctx, journal)
	}
	return Payment{Transaction: journal.Transaction, LineID: quoted.Party.LineID}, err
}

func (s *Service) collectPayment(ctx context.Context, journal *ledger.Journal, intent Intent) error {
	if intent.Method == postgres.PaymentMethodCard {
		return SettleCardPaymentJob.Enqueue(ctx, journal.Tx, journal.Transaction.ID, journal.Now.Add(firstSettlementRetryDelay))
	}
	if err := s.Handlers[intent.Type].SettleTransaction(ctx, journal); err != nil {
		return err
	}
	if intent.Method == postgres.PaymentMethodVoucher {
		return s.redeemVoucher(ctx, journal, intent.VoucherCode)
	}
	return nil
}

func buildTransactionParams(request Request, requestHash []byte, quoted QuotedIntent) postgres.InsertTransactionParams {
	quote := quoted.Quote
	params := postgres.InsertTransactionParams{
		UserID:               &request.UserID,
		IdempotencyKey:       &request.IdempotencyKey,
		RequestHash:          requestHash,
		TargetSubscriptionID: quoted.Target.ID,
		TargetMsisdn:         quoted.Target.Msisdn,
		Type:                 quote.TransactionType,
		Method:               request.Intent.Method,
		AmountFils:           quote.AmountFils,
		FeeFils:              quote.FeeFils,
		InvoiceID:            quote.InvoiceID,
		GiftType:             quote.GiftType,
		DataMB:               quote.DataMB,
		ServiceCode:          quote.ServiceCode,
		ServiceAction:        quote.ServiceAction,
		SaveCard:             request.Intent.SaveCard && quoted.SavedCard == nil,
		CreatedAt:            quoted.Now,
	}
	if request.Intent.Method != postgres.PaymentMethodCard {
		// funded_at is indexed, so setting it in the later update would write every index again.
		params.FundedAt = &quoted.Now
	}
	if quote.Label != nil {
		params.LabelEn, params.LabelAr = &quote.Label.En, &quote.Label.Ar
	}
	if card := quoted.SavedCard; card != nil {
		// The token is copied so that removing the card or the account cancels no pending payment.
		params.SavedCardID, params.GatewayToken = &card.ID, &card.GatewayToken
		params.CardBrand, params.CardLast4 = &card.Brand, &card.Last4
	}
	return params
}
