package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/calendar"
	"sila/server/internal/cardgateway"
	"sila/server/internal/events"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

const maxDailyUnlinkedFils = 200_000

var (
	errCardRemoved        = problem.New(problem.Invalid, "card_removed")
	errCardExpired        = problem.New(problem.Invalid, "card_expired")
	errUnlinkedDailyLimit = problem.New(problem.Invalid, "unlinked_daily_limit")
	errGatewayUnavailable = problem.New(problem.Unavailable, "gateway_unavailable")
)

// Card is a saved card with its derived state.
type Card struct {
	postgres.SavedCard
	IsExpired bool
	IsDefault bool
}

// ListCards returns the user's cards in order of preference. The first unexpired one is the default.
func (s *Service) ListCards(ctx context.Context, userID uuid.UUID) ([]Card, error) {
	rows, err := s.DB.ListSavedCards(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list cards of user %s: %w", userID, err)
	}
	var validCards, expiredCards []Card
	for _, row := range rows {
		if isCardExpired(row, s.Now()) {
			expiredCards = append(expiredCards, Card{SavedCard: row, IsExpired: true})
		} else {
			validCards = append(validCards, Card{SavedCard: row, IsDefault: len(validCards) == 0})
		}
	}
	return append(validCards, expiredCards...), nil
}

// SaveCard stores a tokenized card. Saving the same card number again updates it.
func (s *Service) SaveCard(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, card cardgateway.Card) (uuid.UUID, error) {
	cardID, err := tx.UpsertSavedCard(ctx, postgres.UpsertSavedCardParams{
		ID:           postgres.NewID(),
		UserID:       userID,
		GatewayToken: *card.Token,
		Fingerprint:  card.Fingerprint,
		Brand:        card.Brand,
		Last4:        card.Last4,
		ExpiryMonth:  int32(card.ExpiryMonth),
		ExpiryYear:   int32(card.ExpiryYear),
		CreatedAt:    s.Now(),
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("save card of user %s: %w", userID, err)
	}
	s.Events.PublishChange(tx, userID, events.Cards)
	return cardID, nil
}

// authorizeSavedCard returns the intent's saved card if it may pay the quote.
func authorizeSavedCard(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, quoted QuotedIntent) (*postgres.SavedCard, error) {
	card, err := tx.GetSavedCard(ctx, userID, *quoted.Intent.SavedCardID)
	if postgres.IsNoRows(err) {
		return nil, errCardRemoved
	}
	if err != nil {
		return nil, fmt.Errorf("get card %s: %w", quoted.Intent.SavedCardID, err)
	}
	if isCardExpired(card, quoted.Now) {
		return nil, errCardExpired
	}
	if quoted.Target.LineID == nil {
		paidFils, err := tx.SumSavedCardPaymentsToUnlinkedNumbers(ctx, userID, calendar.StartOfDay(calendar.ToDate(quoted.Now)))
		if err != nil {
			return nil, fmt.Errorf("sum payments of user %s to unlinked numbers: %w", userID, err)
		}
		if paidFils+quoted.Quote.AmountFils > maxDailyUnlinkedFils {
			return nil, errUnlinkedDailyLimit
		}
	}
	return &card, nil
}

func isCardExpired(card postgres.SavedCard, now time.Time) bool {
	firstInvalidDate := time.Date(int(card.ExpiryYear), time.Month(card.ExpiryMonth)+1, 1, 0, 0, 0, 0, time.UTC)
	return !calendar.ToDate(now).Before(firstInvalidDate)
}
