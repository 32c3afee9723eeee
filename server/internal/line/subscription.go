package line

import (
	"context"
	"fmt"
	"time"

	"sila/server/internal/calendar"
	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
)

// SubscriptionInput is the operator's record of a subscription.
type SubscriptionInput struct {
	ExternalID         string
	Msisdn             string
	ContactMsisdn      *string
	PlanCode           string
	Status             postgres.SubscriptionStatus
	PayLaterEligible   bool
	OpeningBalanceFils int64
	OpeningDebtFils    int64
	// PeriodEndDate is the last day of the current plan period. Unless the line is billed, it is
	// also the expiry date.
	PeriodEndDate time.Time
}

// CreateSubscription inserts a subscription with its plan's bundles and its opening amounts.
func CreateSubscription(ctx context.Context, tx *postgres.Tx, input SubscriptionInput, now time.Time) (postgres.Subscription, error) {
	plan, err := tx.GetPlan(ctx, input.PlanCode)
	if err != nil {
		return postgres.Subscription{}, fmt.Errorf("get plan %q: %w", input.PlanCode, err)
	}
	params := postgres.InsertSubscriptionParams{
		ID:               postgres.NewID(),
		ExternalID:       input.ExternalID,
		Msisdn:           input.Msisdn,
		ContactMsisdn:    input.ContactMsisdn,
		LineType:         plan.LineType,
		PlanCode:         plan.Code,
		Status:           input.Status,
		PayLaterEligible: input.PayLaterEligible,
		CreatedAt:        now,
	}
	if !plan.LineType.IsBilled() {
		params.ExpiryDate = &input.PeriodEndDate
	}
	subscription, err := tx.InsertSubscription(ctx, params)
	if err != nil {
		return subscription, fmt.Errorf("insert subscription %q: %w", input.ExternalID, err)
	}
	if plan.LineType.IsBilled() {
		if err := tx.UpsertBillingPeriod(ctx, subscription.ID, input.PeriodEndDate); err != nil {
			return subscription, fmt.Errorf("store billing period of subscription %q: %w", input.ExternalID, err)
		}
	}
	periodStart := calendar.EndOfDay(input.PeriodEndDate.AddDate(0, 0, -int(plan.PeriodDays)))
	if err := AddPlanBundles(ctx, tx, subscription.ID, plan, periodStart, calendar.EndOfDay(input.PeriodEndDate)); err != nil {
		return subscription, err
	}
	if input.OpeningBalanceFils == 0 && input.OpeningDebtFils == 0 {
		return subscription, nil
	}
	return postOpeningAmounts(ctx, tx, subscription, input)
}

func postOpeningAmounts(ctx context.Context, tx *postgres.Tx, subscription postgres.Subscription, input SubscriptionInput) (postgres.Subscription, error) {
	journal, err := ledger.CreateJournal(ctx, tx, subscription, postgres.InsertTransactionParams{
		SourceKey:  new("opening:" + subscription.ExternalID),
		Type:       postgres.TransactionTypeOpeningBalance,
		Method:     postgres.PaymentMethodExternal,
		AmountFils: input.OpeningBalanceFils,
		CreatedAt:  subscription.CreatedAt,
	})
	if err != nil {
		return subscription, err
	}
	err = journal.PostEntries(ctx,
		ledger.Entry{Account: postgres.LedgerAccountOpening, AmountFils: input.OpeningDebtFils - input.OpeningBalanceFils},
		ledger.Entry{Account: postgres.LedgerAccountBalance, AmountFils: input.OpeningBalanceFils},
		ledger.Entry{Account: postgres.LedgerAccountDebt, AmountFils: -input.OpeningDebtFils})
	if err != nil {
		return subscription, err
	}
	journal.MarkSucceeded()
	return journal.Subscription, journal.Save(ctx)
}
