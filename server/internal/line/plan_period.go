package line

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/postgres"
)

const billingPeriodBatchSize = 200

// GetRenewedExpiryDate returns the date one plan period after the later of today and the expiry date.
func GetRenewedExpiryDate(subscription postgres.Subscription, plan postgres.Plan, now time.Time) time.Time {
	return lo.Latest(calendar.ToDate(now), lo.FromPtr(subscription.ExpiryDate)).AddDate(0, 0, int(plan.PeriodDays))
}

// ExtendSubscription adds one period of plan, with its bundles, to a locked subscription and
// returns the new expiry date.
func ExtendSubscription(ctx context.Context, tx *postgres.Tx, subscription postgres.Subscription, plan postgres.Plan, now time.Time) (time.Time, error) {
	expiryDate := GetRenewedExpiryDate(subscription, plan, now)
	if err := tx.Deferred.SetSubscriptionExpiryDate(ctx, subscription.ID, &expiryDate); err != nil {
		return time.Time{}, fmt.Errorf("extend subscription %s: %w", subscription.ID, err)
	}
	return expiryDate, addPlanBundles(ctx, tx, subscription.ID, plan, now, calendar.EndOfDay(expiryDate))
}

// ShortenSubscription removes the last period of plan, with its bundles, from a locked subscription.
func ShortenSubscription(ctx context.Context, tx *postgres.Tx, subscription postgres.Subscription, plan postgres.Plan) error {
	if subscription.ExpiryDate == nil {
		return nil
	}
	if err := tx.DeletePlanBundles(ctx, subscription.ID, plan.NameEn, calendar.EndOfDay(*subscription.ExpiryDate)); err != nil {
		return fmt.Errorf("delete plan bundles of subscription %s: %w", subscription.ID, err)
	}
	expiryDate := subscription.ExpiryDate.AddDate(0, 0, -int(plan.PeriodDays))
	if err := tx.SetSubscriptionExpiryDate(ctx, subscription.ID, &expiryDate); err != nil {
		return fmt.Errorf("shorten subscription %s: %w", subscription.ID, err)
	}
	return nil
}

// StartBillingPeriods gives each billed subscription whose period has ended its plan's bundles for
// the period that contains today.
func (s *Service) StartBillingPeriods(ctx context.Context) error {
	today := calendar.ToDate(s.Now())
	for {
		var periods []postgres.LockEndedBillingPeriodsRow
		err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
			if periods, err = tx.LockEndedBillingPeriods(ctx, today, billingPeriodBatchSize); err != nil {
				return fmt.Errorf("lock ended billing periods: %w", err)
			}
			for _, period := range periods {
				if err := startBillingPeriod(ctx, tx, period, today); err != nil {
					return err
				}
			}
			return nil
		})
		if err != nil || len(periods) < billingPeriodBatchSize {
			return err
		}
	}
}

func startBillingPeriod(ctx context.Context, tx *postgres.Tx, ended postgres.LockEndedBillingPeriodsRow, today time.Time) error {
	previousEndDate, endDate := ended.EndDate, ended.EndDate
	for endDate.Before(today) {
		previousEndDate, endDate = endDate, endDate.AddDate(0, 0, int(ended.Plan.PeriodDays))
	}
	if err := tx.UpsertBillingPeriod(ctx, ended.SubscriptionID, endDate); err != nil {
		return fmt.Errorf("store billing period of subscription %s: %w", ended.SubscriptionID, err)
	}
	return addPlanBundles(ctx, tx, ended.SubscriptionID, ended.Plan, calendar.EndOfDay(previousEndDate), calendar.EndOfDay(endDate))
}
