package httpapi

import (
	"context"
	"fmt"

	"sila/server/api"
	"sila/server/internal/httpserver"
	"sila/server/internal/payment"
)

func (h *Handlers) ListCards(ctx context.Context, _ api.ListCardsRequestObject) (api.ListCardsResponseObject, error) {
	cards, err := h.Payments.ListCards(ctx, getUserID(ctx))
	return api.ListCards200JSONResponse(httpserver.MapSlice(cards, toSavedCard)), err
}

func (h *Handlers) SetDefaultCard(ctx context.Context, request api.SetDefaultCardRequestObject) (api.SetDefaultCardResponseObject, error) {
	return api.SetDefaultCard204Response{}, h.Payments.SetDefaultCard(ctx, getUserID(ctx), request.ID)
}

func (h *Handlers) DeleteCard(ctx context.Context, request api.DeleteCardRequestObject) (api.DeleteCardResponseObject, error) {
	return api.DeleteCard204Response{}, h.Payments.RemoveCard(ctx, getUserID(ctx), request.ID)
}

func (h *Handlers) StartCardSetup(ctx context.Context, _ api.StartCardSetupRequestObject) (api.StartCardSetupResponseObject, error) {
	setup, err := h.Payments.StartCardSetup(ctx, getUserID(ctx), httpserver.GetLanguage(ctx))
	return api.StartCardSetup201JSONResponse(toCardSetup(setup)), err
}

func (h *Handlers) CompleteCardSetup(ctx context.Context, request api.CompleteCardSetupRequestObject) (api.CompleteCardSetupResponseObject, error) {
	setup, err := h.Payments.CompleteCardSetup(ctx, payment.CardSetupKey{UserID: getUserID(ctx), SetupID: request.ID})
	return api.CompleteCardSetup200JSONResponse(toCardSetup(setup)), err
}

func toCardSetup(setup payment.CardSetup) api.CardSetup {
	return api.CardSetup{
		ID:            setup.ID,
		Status:        api.TransactionStatus(setup.Status),
		ActionURL:     setup.ActionURL,
		FailureReason: toOptionalText(setup.FailureReason),
	}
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
