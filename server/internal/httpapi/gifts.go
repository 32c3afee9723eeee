package httpapi

import (
	"context"

	"sila/server/api"
	"sila/server/internal/gift"
	"sila/server/internal/httpserver"
	"sila/server/internal/paging"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
)

var giftStatuses = map[postgres.TransactionStatus]api.GiftStatus{
	postgres.TransactionStatusPending:   api.GiftStatusPending,
	postgres.TransactionStatusSucceeded: api.GiftStatusDelivered,
	postgres.TransactionStatusFailed:    api.GiftStatusFailed,
}

func (h *Handlers) ListGifts(ctx context.Context, request api.ListGiftsRequestObject) (api.ListGiftsResponseObject, error) {
	pageRequest, err := paging.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Gifts.ListGifts(ctx, getUserID(ctx), gift.Direction(request.Params.Direction), pageRequest)
	return api.ListGifts200JSONResponse{Items: httpserver.MapSlice(page.Items, toGift), NextCursor: page.NextCursor}, err
}

func (h *Handlers) AcceptGift(ctx context.Context, request api.AcceptGiftRequestObject) (api.AcceptGiftResponseObject, error) {
	accepted, err := h.Gifts.AcceptGift(ctx, getUserID(ctx), request.ID)
	return api.AcceptGift200JSONResponse(toGift(accepted)), err
}

func toGift(item gift.Gift) api.Gift {
	return api.Gift{
		ID:                item.ID,
		LineID:            item.LineID,
		Direction:         api.GiftDirection(item.Direction),
		CounterpartMsisdn: item.CounterpartMsisdn,
		GiftType:          api.GiftType(item.Type),
		AmountFils:        item.AmountFils,
		DataMB:            item.DataMB,
		Status:            giftStatuses[item.Status],
		FailureReason:     toFailureReason(item.FailureCode),
		CreatedAt:         item.CreatedAt,
		AcceptedAt:        item.AcceptedAt,
	}
}

func toFailureReason(failureCode *string) *api.LocalizedText {
	if failureCode == nil {
		return nil
	}
	return new(api.LocalizedText(payment.GetFailureReason(*failureCode)))
}
