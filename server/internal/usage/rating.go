package usage

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sila/server/internal/events"
	"sila/server/internal/i18n"
	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
)

// subscriptionState is a locked subscription with its bundles in order of expiry.
type subscriptionState struct {
	subscription   postgres.Subscription
	lineID, userID *uuid.UUID // Nil when no user has linked the subscription.
	bundles        []postgres.Bundle
}

// applyEvents drains state.bundles in memory, and stores the charges and the notification.
func (s *Service) applyEvents(ctx context.Context, tx *postgres.Tx, state *subscriptionState, items []*batchItem) error {
	now := s.Now()
	dataBefore := sumDataBundles(state.bundles, now)
	for _, item := range items {
		chargeFils := drainBundles(state.bundles, item.Event) * item.UnitPriceFils
		// A billed line pays for out-of-bundle usage on the operator's invoice.
		if chargeFils > 0 && !state.subscription.LineType.IsBilled() {
			if err := s.chargeUsage(ctx, tx, state, item.Event, chargeFils); err != nil {
				return err
			}
		}
	}
	if state.userID == nil {
		return nil
	}
	s.Events.PublishChange(tx, *state.userID, events.Lines)
	return s.notifyDataThreshold(ctx, tx, state, dataBefore, sumDataBundles(state.bundles, now))
}

// drainBundles subtracts the event from the bundles that were valid when it occurred, earliest
// expiry first, and returns the quantity that they do not cover. An unlimited bundle covers it all.
func drainBundles(bundles []postgres.Bundle, event Event) int64 {
	isApplicable := func(bundle postgres.Bundle) bool {
		return bundle.Kind == event.Kind && !bundle.StartsAt.After(event.OccurredAt) && bundle.ExpiresAt.After(event.OccurredAt)
	}
	if slices.ContainsFunc(bundles, func(bundle postgres.Bundle) bool { return bundle.Unlimited && isApplicable(bundle) }) {
		return 0
	}
	uncoveredQuantity := event.Quantity
	for index, bundle := range bundles {
		if isApplicable(bundle) {
			drainedQuantity := min(uncoveredQuantity, bundle.Remaining)
			bundles[index].Remaining -= drainedQuantity
			uncoveredQuantity -= drainedQuantity
		}
	}
	return uncoveredQuantity
}

func (s *Service) chargeUsage(ctx context.Context, tx *postgres.Tx, state *subscriptionState, event Event, chargeFils int64) error {
	label := i18n.TranslateAll("usage.label."+string(event.Kind), nil)
	journal, err := ledger.CreateJournal(ctx, tx, state.subscription, postgres.InsertTransactionParams{
		SourceKey:  new("usage:" + event.ExternalID),
		Type:       postgres.TransactionTypeUsageCharge,
		Method:     postgres.PaymentMethodBalance,
		AmountFils: chargeFils,
		LabelEn:    &label.En,
		LabelAr:    &label.Ar,
		CreatedAt:  s.Now(),
	})
	if err != nil {
		return err
	}
	source := postgres.LedgerAccountBalance
	if state.subscription.Status == postgres.SubscriptionStatusTerminated {
		source = postgres.LedgerAccountClosing // It took over the balance and the debt.
	}
	err = journal.PostWithOverdraft(ctx,
		ledger.Entry{Account: source, AmountFils: -chargeFils},
		ledger.Entry{Account: postgres.LedgerAccountRevenue, AmountFils: chargeFils})
	if err != nil {
		return err
	}
	state.subscription = journal.Subscription
	journal.MarkSucceeded()
	return s.Payments.SaveTransaction(ctx, journal)
}
