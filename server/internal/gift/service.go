// Package gift sends credit, bill payments, plan periods and data bundles from one subscription to
// another. A gift is a gift_sent transaction, whose amount stays on the gift_clearing account until
// the operator confirms its order.
package gift

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/notification"
	"sila/server/internal/paging"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// Service implements the gift operations, payment.SettlementHandler and provisioning.OrderHandler.
type Service struct {
	DB            *postgres.Database
	Now           func() time.Time
	Notifications *notification.Service
	Payments      *payment.Service
}

// Direction is the side of a gift that a line is on.
type Direction string

// The directions.
const (
	DirectionSent     Direction = "sent"
	DirectionReceived Direction = "received"
)

// Gift holds the fields of a gift that both sides may see.
type Gift struct {
	ID                uuid.UUID
	LineID            uuid.UUID
	Direction         Direction
	CounterpartMsisdn string
	Type              postgres.GiftType
	AmountFils        *int64 // Nil for a data gift.
	DataMB            *int64
	Status            postgres.TransactionStatus
	FailureCode       *string
	CreatedAt         time.Time
	AcceptedAt        *time.Time
}

// The gift queries select the same columns, so their rows convert to this type.
type giftRow = postgres.ListSentGiftsRow

// ListGifts returns the gifts of the user's lines, newest first. A recipient sees a gift once it
// has been delivered.
func (s *Service) ListGifts(ctx context.Context, userID uuid.UUID, direction Direction, page paging.Request) (paging.Page[Gift], error) {
	rows, err := s.listGiftRows(ctx, direction, postgres.ListSentGiftsParams{
		UserID:          userID,
		BeforeCreatedAt: page.Before.CreatedAt,
		BeforeID:        page.Before.ID,
		RowLimit:        page.Limit + 1,
	})
	if err != nil {
		return paging.Page[Gift]{}, fmt.Errorf("list %s gifts of user %s: %w", direction, userID, err)
	}
	gifts := lo.Map(rows, func(row giftRow, _ int) Gift { return buildGift(row, direction) })
	return paging.NewPage(page, gifts, func(gift Gift) paging.Cursor {
		return paging.Cursor{CreatedAt: gift.CreatedAt, ID: gift.ID}
	}), nil
}

func (s *Service) listGiftRows(ctx context.Context, direction Direction, params postgres.ListSentGiftsParams) ([]giftRow, error) {
	if direction == DirectionSent {
		return s.DB.ListSentGifts(ctx, params)
	}
	rows, err := s.DB.ListReceivedGifts(ctx, postgres.ListReceivedGiftsParams(params))
	return lo.Map(rows, func(row postgres.ListReceivedGiftsRow, _ int) giftRow { return giftRow(row) }), err
}

// AcceptGift marks a gift that was delivered to the user as received, and tells the sender once.
func (s *Service) AcceptGift(ctx context.Context, userID, giftID uuid.UUID) (Gift, error) {
	var gift Gift
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		rowCount, err := tx.AcceptGift(ctx, s.Now(), userID, giftID)
		if err != nil {
			return fmt.Errorf("accept gift %s: %w", giftID, err)
		}
		row, err := tx.GetReceivedGift(ctx, userID, giftID)
		if postgres.IsNoRows(err) {
			return problem.ErrNotFound
		}
		if err != nil {
			return fmt.Errorf("get gift %s: %w", giftID, err)
		}
		gift = buildGift(giftRow(row), DirectionReceived)
		if rowCount == 0 {
			return nil
		}
		if err := s.publishChange(ctx, tx, row.Transaction); err != nil {
			return err
		}
		return s.Notifications.NotifyLinkedUser(ctx, tx, buildSenderNotification("gift_accepted", row.Transaction))
	})
	return gift, err
}

func buildGift(row giftRow, direction Direction) Gift {
	transaction := row.Transaction
	gift := Gift{
		ID:                transaction.ID,
		LineID:            row.LineID,
		Direction:         direction,
		CounterpartMsisdn: row.CounterpartMsisdn,
		Type:              *transaction.GiftType,
		DataMB:            transaction.DataMB,
		Status:            transaction.Status,
		FailureCode:       transaction.FailureCode,
		CreatedAt:         transaction.CreatedAt,
		AcceptedAt:        row.AcceptedAt,
	}
	if gift.Type != postgres.GiftTypeData {
		gift.AmountFils = &transaction.AmountFils
	}
	return gift
}
