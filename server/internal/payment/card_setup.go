package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/cardgateway"
	"sila/server/internal/i18n"
	"sila/server/internal/outbox"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/ratelimit"
)

// SettleCardSetupJob polls a card setup, so that its card is saved even if the app never returns.
const SettleCardSetupJob outbox.Kind[CardSetupKey] = "settle_card_setup"

// CardSetupKey identifies a card setup of a user.
type CardSetupKey struct {
	UserID  uuid.UUID
	SetupID uuid.UUID
}

func (key CardSetupKey) getChargeReference() string {
	return "CS-" + key.SetupID.String()
}

// CardSetup is the state of a zero-amount charge that saves a card.
type CardSetup struct {
	ID            uuid.UUID
	Status        postgres.TransactionStatus
	ActionURL     *string
	FailureReason *i18n.Text // Nil when the user closed the card page.
}

// StartCardSetup creates the charge and returns the address of its card page.
func (s *Service) StartCardSetup(ctx context.Context, userID uuid.UUID, lang i18n.Language) (CardSetup, error) {
	// A free charge reveals whether a card is valid, so the limit is lower than that of payments.
	limit := ratelimit.Limit{Name: "card_setup", MaxCount: s.Limits.CardSetupsPerHour, Window: time.Hour}
	if err := limit.Consume(ctx, s.DB.Queries, userID.String(), s.Now()); err != nil {
		return CardSetup{}, err
	}
	key := CardSetupKey{UserID: userID, SetupID: uuid.New()}
	charge, err := s.Gateway.CreateCharge(ctx, cardgateway.ChargeRequest{
		Reference: key.getChargeReference(),
		SaveCard:  true,
		Language:  cardgateway.ChargeRequestLanguage(lang),
	})
	if err != nil {
		return CardSetup{}, fmt.Errorf("%w: create charge %s: %w", errGatewayUnavailable, key.getChargeReference(), err)
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := tx.InsertCardSetup(ctx, key.SetupID, userID, s.Now()); err != nil {
			return fmt.Errorf("insert card setup of user %s: %w", userID, err)
		}
		return SettleCardSetupJob.Enqueue(ctx, tx, key, s.Now().Add(firstSettlementRetryDelay))
	})
	return newCardSetup(key.SetupID, charge), err
}

// CompleteCardSetup records the result after the card page has closed. A page that was not
// submitted cancels the charge.
func (s *Service) CompleteCardSetup(ctx context.Context, key CardSetupKey) (CardSetup, error) {
	if _, err := s.DB.GetCardSetup(ctx, key.UserID, key.SetupID); postgres.IsNoRows(err) {
		return CardSetup{}, problem.ErrNotFound
	} else if err != nil {
		return CardSetup{}, fmt.Errorf("get card setup %s: %w", key.SetupID, err)
	}
	charge, err := s.Gateway.CancelCharge(ctx, key.getChargeReference())
	if err != nil {
		return CardSetup{}, fmt.Errorf("%w: cancel charge %s: %w", errGatewayUnavailable, key.getChargeReference(), err)
	}
	return s.recordCardSetup(ctx, key, charge)
}

// SettleCardSetup returns outbox.ErrPending until the charge is final, and cancels it after
// PendingTimeout.
func (s *Service) SettleCardSetup(ctx context.Context, key CardSetupKey) error {
	stored, err := s.DB.GetCardSetup(ctx, key.UserID, key.SetupID)
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("get card setup %s: %w", key.SetupID, err)
	}
	if stored.Status != postgres.TransactionStatusPending {
		return nil
	}
	requestCharge := s.Gateway.GetCharge
	if s.Now().Sub(stored.CreatedAt) >= s.PendingTimeout {
		requestCharge = s.Gateway.CancelCharge
	}
	charge, err := requestCharge(ctx, key.getChargeReference())
	if err != nil {
		return fmt.Errorf("request charge %s: %w", key.getChargeReference(), err)
	}
	if !isChargeFinal(charge) {
		return outbox.ErrPending
	}
	_, err = s.recordCardSetup(ctx, key, charge)
	return err
}

// recordCardSetup stores a final status once, so a repeated call does not restore a removed card.
func (s *Service) recordCardSetup(ctx context.Context, key CardSetupKey, charge cardgateway.Charge) (CardSetup, error) {
	setup := newCardSetup(key.SetupID, charge)
	return setup, s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockUser(ctx, key.UserID); err != nil {
			return fmt.Errorf("lock user %s: %w", key.UserID, err)
		}
		rowCount, err := tx.UpdatePendingCardSetup(ctx, key.SetupID, setup.Status)
		if err != nil {
			return fmt.Errorf("update card setup %s: %w", key.SetupID, err)
		}
		if rowCount > 0 && setup.Status == postgres.TransactionStatusSucceeded {
			_, err = s.SaveCard(ctx, tx, key.UserID, *charge.Card)
		}
		return err
	})
}

func newCardSetup(setupID uuid.UUID, charge cardgateway.Charge) CardSetup {
	switch {
	case !isChargeFinal(charge):
		return CardSetup{ID: setupID, Status: postgres.TransactionStatusPending, ActionURL: charge.ActionURL}
	case charge.Status == cardgateway.ChargeStatusCancelled:
		return CardSetup{ID: setupID, Status: postgres.TransactionStatusFailed}
	case charge.Status == cardgateway.ChargeStatusSucceeded && charge.Card != nil && charge.Card.Token != nil:
		return CardSetup{ID: setupID, Status: postgres.TransactionStatusSucceeded}
	default:
		reason := GetFailureReason(getDeclineCode(charge))
		return CardSetup{ID: setupID, Status: postgres.TransactionStatusFailed, FailureReason: &reason}
	}
}
