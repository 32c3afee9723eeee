package httpapi

import (
	"context"
	"fmt"

	"sila/server/api"
	"sila/server/internal/payment"
)

func (h *Handlers) ListCards(ctx context.Context, _ api.ListCardsRequestObject) (api.ListCardsResponseObject, error) {
	cards, err := h.Payments.ListCards(ctx, getUserID(ctx))
	return api.ListCards200JSONResponse(mapSlice(cards, toSavedCard)), err
}

func toSavedCard(card payment.Card) api.SavedCard {
	return api.SavedCard{
		ID:        card.ID,
		UserID:    card.UserID,
		Brand:     card.Brand,
		Last4:     card.Last4,
		Expiry:    fmt.Sprintf("%02d/%02d", card.ExpiryMonth, card.ExpiryYear%100),
		Expired:   card.IsExpired,
		IsDefault: card.IsDefault,
	}
}
