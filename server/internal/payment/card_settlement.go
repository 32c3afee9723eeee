package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/cardgateway"
	"sila/server/internal/ledger"
	"sila/server/internal/outbox"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// SettleCardPaymentJob retries SettleCardPayment for a transaction id.
const SettleCardPaymentJob outbox.Kind[uuid.UUID] = "settle_card_payment"

// The request itself makes the first attempt.
const firstSettlementRetryDelay = 2 * time.Second

// SettleCardPayment asks the gateway for the charge of a card payment and records its outcome
// exactly once. It returns outbox.ErrPending while there is none.
func (s *Service) SettleCardPayment(ctx context.Context, transactionID uuid.UUID) error {
	transaction, err := s.DB.GetTransaction(ctx, transactionID)
	if err != nil {
		return fmt.Errorf("get transaction %s: %w", transactionID, err)
	}
	if !isAwaitingCharge(transaction) {
		return nil
	}
	var charge cardgateway.Charge
	if s.Now().Sub(transaction.CreatedAt) >= s.PendingTimeout {
		charge, err = s.Gateway.CancelCharge(ctx, transaction.Reference)
	} else {
		charge, err = s.createCharge(ctx, transaction)
	}
	if err != nil {
		return fmt.Errorf("request charge %s: %w", transaction.Reference, err)
	}
	if err := s.recordCharge(ctx, transactionID, charge); err != nil {
		return err
	}
	if !isChargeFinal(charge) {
		return outbox.ErrPending
	}
	return nil
}

// HandleChargeCallback settles the payment that the gateway's webhook names. The callback's content
// is not trusted, and an unknown reference is ignored.
func (s *Service) HandleChargeCallback(ctx context.Context, reference string) error {
	transaction, err := s.DB.GetTransactionByReference(ctx, reference)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get transaction %s: %w", reference, err)
	}
	return s.SettleCardPayment(ctx, transaction.ID)
}

// CancelCardPayment cancels the user's card payment after the card page was closed. A charge that
// went through meanwhile is settled instead.
func (s *Service) CancelCardPayment(ctx context.Context, userID, transactionID uuid.UUID) error {
	transaction, err := s.DB.GetTransaction(ctx, transactionID)
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("get transaction %s: %w", transactionID, err)
	}
	if lo.FromPtr(transaction.UserID) != userID {
		return problem.ErrNotFound
	}
	if !isAwaitingCharge(transaction) {
		return nil
	}
	charge, err := s.Gateway.CancelCharge(ctx, transaction.Reference)
	if err != nil {
		return fmt.Errorf("%w: cancel charge %s: %w", errGatewayUnavailable, transaction.Reference, err)
	}
	return s.recordCharge(ctx, transactionID, charge)
}

// createCharge also serves as the lookup: the reference is the gateway's idempotency key.
func (s *Service) createCharge(ctx context.Context, transaction postgres.Transaction) (cardgateway.Charge, error) {
	request := cardgateway.ChargeRequest{
		Reference:  transaction.Reference,
		AmountFils: transaction.TotalFils(),
		Token:      transaction.GatewayToken,
		SaveCard:   transaction.SaveCard,
		Language:   cardgateway.ChargeRequestLanguageAr,
	}
	if transaction.UserID != nil {
		payer, err := s.DB.GetUser(ctx, *transaction.UserID)
		if err != nil {
			return cardgateway.Charge{}, fmt.Errorf("get payer: %w", err)
		}
		request.Language = cardgateway.ChargeRequestLanguage(payer.Language)
	}
	return s.Gateway.CreateCharge(ctx, request)
}

func (s *Service) recordCharge(ctx context.Context, transactionID uuid.UUID, charge cardgateway.Charge) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		journal, err := ledger.LockJournal(ctx, tx, transactionID, s.Now())
		if err != nil || !isAwaitingCharge(journal.Transaction) {
			return err
		}
		transaction := &journal.Transaction
		if charge.Card != nil {
			transaction.CardBrand, transaction.CardLast4 = &charge.Card.Brand, &charge.Card.Last4
		}
		if !isChargeFinal(charge) {
			transaction.ActionURL = charge.ActionURL
			return journal.Save(ctx)
		}
		transaction.ActionURL, transaction.GatewayToken = nil, nil
		switch charge.Status {
		case cardgateway.ChargeStatusSucceeded:
			if err := s.applyCharge(ctx, journal, charge); err != nil {
				return err
			}
		case cardgateway.ChargeStatusDeclined:
			journal.MarkFailed(getDeclineCode(charge))
		default:
			journal.MarkFailed("payment_cancelled")
		}
		return s.SaveTransaction(ctx, journal)
	})
}

// applyCharge hands collected money to the settlement handler, or refunds it when it can no longer
// be applied.
func (s *Service) applyCharge(ctx context.Context, journal *ledger.Journal, charge cardgateway.Charge) error {
	transaction := &journal.Transaction
	if charge.AmountFils != transaction.TotalFils() {
		return fmt.Errorf("charge %s is %d fils, expected %d", charge.Reference, charge.AmountFils, transaction.TotalFils())
	}
	transaction.FundedAt = &journal.Now
	if transaction.SaveCard && transaction.UserID != nil && charge.Card != nil && charge.Card.Token != nil {
		cardID, err := s.SaveCard(ctx, journal.Tx, *transaction.UserID, *charge.Card)
		if err != nil {
			return err
		}
		transaction.SavedCardID = &cardID
	}
	if journal.Subscription.Status != postgres.SubscriptionStatusTerminated {
		err := s.Handlers[IntentTypes[transaction.Type]].SettleTransaction(ctx, journal)
		if _, isRefused := problem.As(err); !isRefused {
			return err
		}
	}
	journal.MarkFailed("not_applicable")
	return s.RefundTransaction(ctx, journal)
}

func isAwaitingCharge(transaction postgres.Transaction) bool {
	return transaction.Method == postgres.PaymentMethodCard &&
		transaction.Type != postgres.TransactionTypeRefund &&
		transaction.Status == postgres.TransactionStatusPending &&
		transaction.FundedAt == nil
}

func isChargeFinal(charge cardgateway.Charge) bool {
	return charge.Status == cardgateway.ChargeStatusSucceeded ||
		charge.Status == cardgateway.ChargeStatusDeclined ||
		charge.Status == cardgateway.ChargeStatusCancelled
}

func getDeclineCode(charge cardgateway.Charge) string {
	if charge.DeclineCode == nil || !charge.DeclineCode.Valid() {
		return string(cardgateway.ChargeDeclineCodeCardDeclined)
	}
	return string(*charge.DeclineCode)
}
