package line

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/postgres"
)

// Allowance is what a plan includes of one unit kind per period.
type Allowance struct {
	Kind        postgres.UnitKind
	IsUnlimited bool
	Total       int64
}

// ListAllowances returns the unit kinds that plan includes.
func ListAllowances(plan postgres.Plan) []Allowance {
	allowances := []Allowance{
		{Kind: postgres.UnitKindData, IsUnlimited: plan.DataMB == nil, Total: lo.FromPtr(plan.DataMB)},
		{Kind: postgres.UnitKindMinutes, IsUnlimited: plan.Minutes == nil, Total: lo.FromPtr(plan.Minutes)},
		{Kind: postgres.UnitKindSMS, IsUnlimited: plan.SMS == nil, Total: lo.FromPtr(plan.SMS)},
	}
	return lo.Filter(allowances, func(allowance Allowance, _ int) bool { return allowance.IsUnlimited || allowance.Total > 0 })
}

// AddPlanBundles gives the subscription one bundle for each allowance of plan.
func AddPlanBundles(ctx context.Context, tx *postgres.Tx, subscriptionID uuid.UUID, plan postgres.Plan, startsAt, expiresAt time.Time) error {
	for _, allowance := range ListAllowances(plan) {
		err := tx.InsertBundle(ctx, postgres.InsertBundleParams{
			ID:             postgres.NewID(),
			SubscriptionID: subscriptionID,
			Kind:           allowance.Kind,
			NameEn:         plan.NameEn,
			NameAr:         plan.NameAr,
			Unlimited:      allowance.IsUnlimited,
			Total:          allowance.Total,
			StartsAt:       startsAt,
			ExpiresAt:      expiresAt,
		})
		if err != nil {
			return fmt.Errorf("insert %s bundle on subscription %s: %w", allowance.Kind, subscriptionID, err)
		}
	}
	return nil
}
