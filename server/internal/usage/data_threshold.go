package usage

import (
	"context"
	"time"

	"sila/server/internal/i18n"
	"sila/server/internal/notification"
	"sila/server/internal/postgres"
)

const lowDataUsedPercent = 80

// dataBalance sums the unexpired data bundles. It is zero when one of them is unlimited.
type dataBalance struct {
	remainingMB, totalMB int64
	newestBundleID       string
}

func sumDataBundles(bundles []postgres.Bundle, now time.Time) dataBalance {
	var balance dataBalance
	for _, bundle := range bundles {
		if bundle.Kind != postgres.UnitKindData || !bundle.ExpiresAt.After(now) {
			continue
		}
		if bundle.Unlimited {
			return dataBalance{}
		}
		balance.remainingMB += bundle.Remaining
		balance.totalMB += bundle.Total
		balance.newestBundleID = max(balance.newestBundleID, bundle.ID.String()) // Ids are time-ordered.
	}
	return balance
}

func (b dataBalance) isLow() bool {
	return (b.totalMB-b.remainingMB)*100 >= b.totalMB*lowDataUsedPercent
}

// notifyDataThreshold tells the linked user when usage crosses 80% or 100% of the line's data.
func (s *Service) notifyDataThreshold(ctx context.Context, tx *postgres.Tx, state *subscriptionState, before, after dataBalance) error {
	var name string
	switch {
	case before.remainingMB > 0 && after.remainingMB == 0:
		name = "data_exhausted"
	case !before.isLow() && after.isLow():
		name = "data_low"
	default:
		return nil
	}
	return s.Notifications.NotifyUser(ctx, tx, *state.userID, notification.Draft{
		Name:           name,
		Subject:        after.newestBundleID,
		Category:       postgres.NotificationCategoryUsage,
		SubscriptionID: state.subscription.ID,
		Link:           notification.BuildLineLink(*state.lineID),
		Params: i18n.Params{
			"Number":    i18n.FormatMsisdn(state.subscription.Msisdn),
			"Remaining": i18n.FormatDataSize(after.remainingMB),
		},
	})
}
