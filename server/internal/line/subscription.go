package line

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/events"
	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

var errConcurrentWrite = problem.New(problem.Conflict, "concurrent_write")

// SubscriptionInput is the operator's record of a subscription. The opening amounts and
// PeriodEndDate apply only when the subscription is created.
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

// GetSubscriptionState returns the subscription with its amount due and whether it is linked.
func (s *Service) GetSubscriptionState(ctx context.Context, externalID string) (postgres.GetSubscriptionStateRow, error) {
	state, err := s.DB.GetSubscriptionState(ctx, externalID)
	return state, describeLookupError(err, externalID)
}

// SaveSubscriptions creates the new subscriptions of inputs and updates those that have changed.
func (s *Service) SaveSubscriptions(ctx context.Context, tx *postgres.Tx, inputs []SubscriptionInput) error {
	affectedUserIDs, err := saveSubscriptions(ctx, tx, inputs, s.Now())
	for _, userID := range affectedUserIDs {
		s.Events.PublishChange(tx, userID, events.Lines)
	}
	return err
}

// CreateSubscription saves a subscription that no user has linked, and returns it locked.
func CreateSubscription(ctx context.Context, tx *postgres.Tx, input SubscriptionInput, now time.Time) (postgres.Subscription, error) {
	if _, err := saveSubscriptions(ctx, tx, []SubscriptionInput{input}, now); err != nil {
		return postgres.Subscription{}, err
	}
	return LockSubscriptionByExternalID(ctx, tx, input.ExternalID)
}

func saveSubscriptions(ctx context.Context, tx *postgres.Tx, inputs []SubscriptionInput, now time.Time) (affectedUserIDs []uuid.UUID, err error) {
	stored, err := loadStoredRecords(ctx, tx, inputs)
	if err != nil {
		return nil, err
	}
	if err := stored.checkInputs(inputs); err != nil {
		return nil, err
	}
	knownInputs, newInputs := lo.FilterReject(inputs, func(input SubscriptionInput, _ int) bool {
		return lo.HasKey(stored.subscriptionsByExternalID, input.ExternalID)
	})
	affectedUserIDs, err = updateSubscriptions(ctx, tx, knownInputs, stored.subscriptionsByExternalID)
	if err == nil {
		err = insertSubscriptions(ctx, tx, newInputs, stored.plansByCode, now)
	}
	// Another transaction took an id or a number after checkInputs.
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError && pgError.Code == pgerrcode.UniqueViolation {
		return nil, errConcurrentWrite.WithCause("another request stored the same externalSubscriptionId or msisdn: retry")
	}
	return affectedUserIDs, err
}

func insertSubscriptions(ctx context.Context, tx *postgres.Tx, inputs []SubscriptionInput, plansByCode map[string]postgres.Plan, now time.Time) error {
	var subscriptions []postgres.InsertSubscriptionsParams
	var billingPeriods []postgres.InsertBillingPeriodsParams
	var bundles []postgres.InsertBundlesParams
	var openings []ledger.Opening
	for _, input := range inputs {
		plan := plansByCode[input.PlanCode]
		subscription := postgres.InsertSubscriptionsParams{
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
		if plan.LineType.IsBilled() {
			billingPeriods = append(billingPeriods, postgres.InsertBillingPeriodsParams{SubscriptionID: subscription.ID, EndDate: input.PeriodEndDate})
		} else {
			subscription.ExpiryDate = &input.PeriodEndDate
		}
		subscriptions = append(subscriptions, subscription)
		periodStart := calendar.EndOfDay(input.PeriodEndDate.AddDate(0, 0, -int(plan.PeriodDays)))
		bundles = append(bundles, buildPlanBundles(subscription.ID, plan, periodStart, calendar.EndOfDay(input.PeriodEndDate))...)
		amounts := ledger.Amounts{BalanceFils: input.OpeningBalanceFils, DebtFils: input.OpeningDebtFils}
		openings = append(openings, ledger.Opening{Amounts: amounts, SubscriptionID: subscription.ID, Msisdn: input.Msisdn})
	}
	if _, err := tx.InsertSubscriptions(ctx, subscriptions); err != nil {
		return fmt.Errorf("insert %d subscriptions: %w", len(subscriptions), err)
	}
	if _, err := tx.InsertBillingPeriods(ctx, billingPeriods); err != nil {
		return fmt.Errorf("insert %d billing periods: %w", len(billingPeriods), err)
	}
	if _, err := tx.InsertBundles(ctx, bundles); err != nil {
		return fmt.Errorf("insert %d bundles: %w", len(bundles), err)
	}
	return ledger.PostOpeningAmounts(ctx, tx, openings, now)
}

// updateSubscriptions skips unchanged rows, so a repeated import takes no locks that payments wait for.
func updateSubscriptions(ctx context.Context, tx *postgres.Tx, inputs []SubscriptionInput, storedByExternalID map[string]postgres.Subscription) (affectedUserIDs []uuid.UUID, err error) {
	var updates []postgres.UpdateSubscriptionParams
	for _, input := range inputs {
		if stored := storedByExternalID[input.ExternalID]; hasChanged(stored, input) {
			updates = append(updates, postgres.UpdateSubscriptionParams{
				ID:               stored.ID,
				Msisdn:           input.Msisdn,
				ContactMsisdn:    input.ContactMsisdn,
				PlanCode:         input.PlanCode,
				Status:           input.Status,
				PayLaterEligible: input.PayLaterEligible,
			})
		}
	}
	// Every writer locks subscriptions in id order.
	slices.SortFunc(updates, func(a, b postgres.UpdateSubscriptionParams) int { return slices.Compare(a.ID[:], b.ID[:]) })
	for _, update := range updates {
		userIDs, err := tx.UpdateSubscription(ctx, update)
		if err != nil {
			return nil, fmt.Errorf("update subscription %s: %w", update.ID, err)
		}
		affectedUserIDs = append(affectedUserIDs, userIDs...)
	}
	return affectedUserIDs, nil
}

func hasChanged(stored postgres.Subscription, input SubscriptionInput) bool {
	return stored.Msisdn != input.Msisdn ||
		lo.FromPtr(stored.ContactMsisdn) != lo.FromPtr(input.ContactMsisdn) ||
		stored.PlanCode != input.PlanCode ||
		stored.Status != input.Status ||
		stored.PayLaterEligible != input.PayLaterEligible
}

// LockSubscriptionByExternalID locks a subscription, and refuses an unknown externalID.
func LockSubscriptionByExternalID(ctx context.Context, tx *postgres.Tx, externalID string) (postgres.Subscription, error) {
	subscription, err := tx.LockSubscriptionByExternalID(ctx, externalID)
	return subscription, describeLookupError(err, externalID)
}

func describeLookupError(err error, externalID string) error {
	if postgres.IsNoRows(err) {
		return problem.ErrNotFound.WithCause(fmt.Sprintf("unknown externalSubscriptionId %q", externalID))
	}
	if err != nil {
		return fmt.Errorf("get subscription %q: %w", externalID, err)
	}
	return nil
}
