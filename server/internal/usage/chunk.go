package usage

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/postgres"
)

// recordChunk records items, which are in order of occurrence, and sets their results. Only charges
// and notifications take statements of their own.
func (s *Service) recordChunk(ctx context.Context, tx *postgres.Tx, items []*batchItem) error {
	states, err := lockSubscriptions(ctx, tx, items)
	if err != nil {
		return err
	}
	newItems, err := insertEvents(ctx, tx, items, states)
	if err != nil {
		return err
	}
	var bundleIDs []uuid.UUID
	var remainders []int64
	for externalID, subscriptionItems := range lo.GroupBy(newItems, func(item *batchItem) string { return item.ExternalSubscriptionID }) {
		state := states[externalID]
		if err := s.applyEvents(ctx, tx, state, subscriptionItems); err != nil {
			return err
		}
		for _, bundle := range state.bundles {
			bundleIDs, remainders = append(bundleIDs, bundle.ID), append(remainders, bundle.Remaining)
		}
	}
	if err := tx.SetBundleRemainders(ctx, bundleIDs, remainders); err != nil {
		return fmt.Errorf("update %d bundles: %w", len(bundleIDs), err)
	}
	return nil
}

// lockSubscriptions returns the state of each known subscription of items by its external id.
func lockSubscriptions(ctx context.Context, tx *postgres.Tx, items []*batchItem) (map[string]*subscriptionState, error) {
	rows, err := tx.LockUsageSubscriptions(ctx, lo.Map(items, func(item *batchItem, _ int) string { return item.ExternalSubscriptionID }))
	if err != nil {
		return nil, fmt.Errorf("lock subscriptions of %d usage events: %w", len(items), err)
	}
	subscriptionIDs := lo.Map(rows, func(row postgres.LockUsageSubscriptionsRow, _ int) uuid.UUID { return row.Subscription.ID })
	bundles, err := tx.ListUnexpiredBundles(ctx, subscriptionIDs, items[0].OccurredAt)
	if err != nil {
		return nil, fmt.Errorf("list bundles of %d subscriptions: %w", len(rows), err)
	}
	bundlesBySubscription := lo.GroupBy(bundles, func(bundle postgres.Bundle) uuid.UUID { return bundle.SubscriptionID })
	states := map[string]*subscriptionState{}
	for _, row := range rows {
		states[row.Subscription.ExternalID] = &subscriptionState{
			subscription: row.Subscription,
			lineID:       row.LineID,
			userID:       row.UserID,
			bundles:      bundlesBySubscription[row.Subscription.ID],
		}
	}
	return states, nil
}

// insertEvents stores the events that are new, adds them to the daily totals and returns them.
func insertEvents(ctx context.Context, tx *postgres.Tx, items []*batchItem, states map[string]*subscriptionState) ([]*batchItem, error) {
	var params postgres.InsertUsageEventsParams
	for _, item := range items {
		state, isKnown := states[item.ExternalSubscriptionID]
		if !isKnown {
			item.result = ResultUnknownSubscription
			continue
		}
		params.ExternalIds = append(params.ExternalIds, item.ExternalID)
		params.SubscriptionIds = append(params.SubscriptionIds, state.subscription.ID)
		params.Kinds = append(params.Kinds, string(item.Kind))
		params.Quantities = append(params.Quantities, item.Quantity)
		params.OccurrenceTimes = append(params.OccurrenceTimes, item.OccurredAt)
	}
	newIDs, err := tx.InsertUsageEvents(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("insert %d usage events: %w", len(params.ExternalIds), err)
	}
	if err := tx.AddDailyUsageTotals(ctx, calendar.Zone.String(), newIDs); err != nil {
		return nil, fmt.Errorf("add %d usage events to the daily totals: %w", len(newIDs), err)
	}
	newItems := lo.Filter(items, func(item *batchItem, _ int) bool { return slices.Contains(newIDs, item.ExternalID) })
	for _, item := range newItems {
		item.result = ResultRecorded
	}
	return newItems, nil
}
