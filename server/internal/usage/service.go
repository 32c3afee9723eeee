// Package usage records the operator's usage events. An event drains bundles, charges a balance for
// what they do not cover, and adds to the daily totals.
package usage

import (
	"context"
	"slices"
	"time"

	"github.com/samber/lo"

	"sila/server/internal/events"
	"sila/server/internal/notification"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
)

const (
	// chunkSize bounds how long a batch holds subscription locks that payments wait for.
	chunkSize = 100
	// The product of these two limits fits an int64.
	maxQuantity      = 1_000_000_000
	maxUnitPriceFils = 1_000_000
	maxClockSkew     = 24 * time.Hour
)

// Service implements the usage operations.
type Service struct {
	DB            *postgres.Database
	Now           func() time.Time
	Events        *events.Publisher
	Notifications *notification.Service
	Payments      *payment.Service
}

// Event is a quantity of MB, minutes or messages that a subscription has used.
type Event struct {
	ExternalID             string
	ExternalSubscriptionID string
	Kind                   postgres.UnitKind
	Quantity               int64
	UnitPriceFils          int64 // The price of each unit that no bundle covers.
	OccurredAt             time.Time
}

// Result is the outcome of one event. Only ResultRecorded changes anything.
type Result string

// The results.
const (
	ResultRecorded            Result = "recorded"
	ResultDuplicate           Result = "duplicate"
	ResultUnknownSubscription Result = "unknown_subscription"
	ResultInvalid             Result = "invalid"
)

// batchItem is an event with its result, which recordChunk sets.
type batchItem struct {
	Event
	result Result
}

// RecordEvents applies each event once per ExternalID, in order of occurrence, and returns the
// results by index. After an error some events may be recorded, and the batch can be sent again.
func (s *Service) RecordEvents(ctx context.Context, batch []Event) ([]Result, error) {
	var items, validItems []*batchItem
	for _, event := range batch {
		item := &batchItem{Event: event, result: ResultInvalid}
		if isValidEvent(event, s.Now()) {
			item.result = ResultDuplicate
			validItems = append(validItems, item)
		}
		items = append(items, item)
	}
	uniqueItems := lo.UniqBy(validItems, func(item *batchItem) string { return item.ExternalID })
	slices.SortStableFunc(uniqueItems, func(a, b *batchItem) int { return a.OccurredAt.Compare(b.OccurredAt) })
	for chunk := range slices.Chunk(uniqueItems, chunkSize) {
		if err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error { return s.recordChunk(ctx, tx, chunk) }); err != nil {
			return nil, err
		}
	}
	return lo.Map(items, func(item *batchItem, _ int) Result { return item.result }), nil
}

func isValidEvent(event Event, now time.Time) bool {
	return event.ExternalID != "" && slices.Contains(postgres.UnitKinds, event.Kind) &&
		event.Quantity >= 0 && event.Quantity <= maxQuantity &&
		event.UnitPriceFils >= 0 && event.UnitPriceFils <= maxUnitPriceFils &&
		event.OccurredAt.Before(now.Add(maxClockSkew))
}
