package line

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"sila/server/internal/postgres"
	"sila/server/internal/validation"
)

// storedRecords are the rows that a batch of SubscriptionInput refers to.
type storedRecords struct {
	plansByCode               map[string]postgres.Plan
	subscriptionsByExternalID map[string]postgres.Subscription
	subscriptionsByMsisdn     map[string]postgres.Subscription
}

func loadStoredRecords(ctx context.Context, tx *postgres.Tx, inputs []SubscriptionInput) (storedRecords, error) {
	plansByCode, err := getPlansByCode(ctx, tx)
	if err != nil {
		return storedRecords{}, err
	}
	withSameID, err := tx.ListSubscriptionsByExternalID(ctx, lo.Map(inputs, func(input SubscriptionInput, _ int) string { return input.ExternalID }))
	if err != nil {
		return storedRecords{}, fmt.Errorf("list subscriptions by external id: %w", err)
	}
	withSameMsisdn, err := tx.ListSubscriptionsByMsisdn(ctx, lo.Map(inputs, func(input SubscriptionInput, _ int) string { return input.Msisdn }))
	if err != nil {
		return storedRecords{}, fmt.Errorf("list subscriptions by msisdn: %w", err)
	}
	return storedRecords{
		plansByCode:               plansByCode,
		subscriptionsByExternalID: lo.KeyBy(withSameID, func(stored postgres.Subscription) string { return stored.ExternalID }),
		subscriptionsByMsisdn:     lo.KeyBy(withSameMsisdn, func(stored postgres.Subscription) string { return stored.Msisdn }),
	}, nil
}

func (records storedRecords) checkInputs(inputs []SubscriptionInput) error {
	return validation.CheckRecords(inputs, func(c *validation.Checker, input SubscriptionInput) {
		c.RequireKey("externalSubscriptionId", input.ExternalID)
		c.RequireUnique("msisdn", input.Msisdn)
		validation.RequireOneOf(c, "status", input.Status, postgres.SubscriptionStatusActive, postgres.SubscriptionStatusSuspended)
		c.RequireNonNegative("openingBalanceFils", input.OpeningBalanceFils)
		c.RequireNonNegative("openingDebtFils", input.OpeningDebtFils)

		plan, isKnownPlan := records.plansByCode[input.PlanCode]
		c.Require(isKnownPlan, "planCode", "must be the code of an existing plan")
		if holder, isHeld := records.subscriptionsByMsisdn[input.Msisdn]; isHeld {
			c.Require(holder.ExternalID == input.ExternalID, "msisdn", "belongs to subscription "+holder.ExternalID+", which is not terminated")
		}
		if stored, isStored := records.subscriptionsByExternalID[input.ExternalID]; isStored {
			c.Require(stored.Status != postgres.SubscriptionStatusTerminated, "externalSubscriptionId", "names a terminated subscription")
			c.Require(!isKnownPlan || plan.LineType == stored.LineType, "planCode", "must be a "+string(stored.LineType)+" plan, because the line type cannot change")
		}
	})
}
