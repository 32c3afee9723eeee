package line

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/postgres"
	"sila/server/internal/validation"
)

// Allowance is what a plan includes of one unit kind per period.
type Allowance struct {
	Kind        postgres.UnitKind
	IsUnlimited bool
	Total       int64
}

// SavePlans creates or updates plans. A change applies from each subscription's next period.
func SavePlans(ctx context.Context, tx *postgres.Tx, plans []postgres.Plan) error {
	storedPlans, err := getPlansByCode(ctx, tx)
	if err != nil {
		return err
	}
	err = validation.CheckRecords(plans, func(c *validation.Checker, plan postgres.Plan) {
		checkPlan(c, plan)
		if stored, isStored := storedPlans[plan.Code]; isStored {
			c.Require(plan.LineType == stored.LineType, "lineType", "cannot change from "+string(stored.LineType))
		}
	})
	if err != nil {
		return err
	}
	for _, plan := range plans {
		if err := tx.UpsertPlan(ctx, postgres.UpsertPlanParams(plan)); err != nil {
			return fmt.Errorf("upsert plan %q: %w", plan.Code, err)
		}
	}
	return nil
}

func checkPlan(c *validation.Checker, plan postgres.Plan) {
	c.RequireKey("code", plan.Code)
	c.RequireTranslations("name", plan.NameEn, plan.NameAr)
	validation.RequireOneOf(c, "lineType", plan.LineType, postgres.LineTypes...)
	validation.RequireRange(c, "periodDays", plan.PeriodDays, 1, 366)
	c.RequireNonNegative("priceFils", plan.PriceFils)
	c.RequireNonNegative("minutes", lo.FromPtr(plan.Minutes))
	c.RequireNonNegative("sms", lo.FromPtr(plan.SMS))
	c.RequireNonNegative("dataMB", lo.FromPtr(plan.DataMB))
}

// GetPlan returns the plan of subscription.
func GetPlan(ctx context.Context, tx *postgres.Tx, subscription postgres.Subscription) (postgres.Plan, error) {
	plan, err := tx.GetPlan(ctx, subscription.PlanCode)
	if err != nil {
		return plan, fmt.Errorf("get plan %q: %w", subscription.PlanCode, err)
	}
	return plan, nil
}

func getPlansByCode(ctx context.Context, tx *postgres.Tx) (map[string]postgres.Plan, error) {
	plans, err := tx.ListPlans(ctx)
	if err != nil {
		return nil, fmt.Errorf("list plans: %w", err)
	}
	return lo.KeyBy(plans, func(plan postgres.Plan) string { return plan.Code }), nil
}

// listAllowances returns the unit kinds that plan includes.
func listAllowances(plan postgres.Plan) []Allowance {
	allowances := []Allowance{
		{Kind: postgres.UnitKindData, IsUnlimited: plan.DataMB == nil, Total: lo.FromPtr(plan.DataMB)},
		{Kind: postgres.UnitKindMinutes, IsUnlimited: plan.Minutes == nil, Total: lo.FromPtr(plan.Minutes)},
		{Kind: postgres.UnitKindSMS, IsUnlimited: plan.SMS == nil, Total: lo.FromPtr(plan.SMS)},
	}
	return lo.Filter(allowances, func(allowance Allowance, _ int) bool { return allowance.IsUnlimited || allowance.Total > 0 })
}

// addPlanBundles gives the subscription one bundle for each allowance of plan.
func addPlanBundles(ctx context.Context, tx *postgres.Tx, subscriptionID uuid.UUID, plan postgres.Plan, startsAt, expiresAt time.Time) error {
	for _, bundle := range buildPlanBundles(subscriptionID, plan, startsAt, expiresAt) {
		if err := tx.Deferred.InsertBundle(ctx, postgres.InsertBundleParams(bundle)); err != nil {
			return fmt.Errorf("insert bundle of plan %q on subscription %s: %w", plan.Code, subscriptionID, err)
		}
	}
	return nil
}

func buildPlanBundles(subscriptionID uuid.UUID, plan postgres.Plan, startsAt, expiresAt time.Time) []postgres.InsertBundlesParams {
	return lo.Map(listAllowances(plan), func(allowance Allowance, _ int) postgres.InsertBundlesParams {
		return postgres.InsertBundlesParams{
			ID:             postgres.NewID(),
			SubscriptionID: subscriptionID,
			Kind:           allowance.Kind,
			NameEn:         plan.NameEn,
			NameAr:         plan.NameAr,
			Unlimited:      allowance.IsUnlimited,
			Total:          allowance.Total,
			Remaining:      allowance.Total,
			StartsAt:       startsAt,
			ExpiresAt:      expiresAt,
		}
	})
}
