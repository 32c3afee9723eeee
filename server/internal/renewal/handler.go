// Package renewal renews a line's plan from its balance or on credit. A renewal succeeds at once;
// its order only informs the network.
package renewal

import (
	"context"
	"time"

	"sila/server/internal/i18n"
	"sila/server/internal/ledger"
	"sila/server/internal/line"
	"sila/server/internal/notification"
	"sila/server/internal/ordering"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/provisioning"
)

var (
	errLineNotRenewable    = problem.New(problem.Invalid, "line_not_renewable")
	errPayLaterNotNeeded   = problem.New(problem.Conflict, "pay_later_not_needed")
	errPayLaterNotEligible = problem.New(problem.Conflict, "pay_later_not_eligible")
	errPayLaterWhileInDebt = problem.New(problem.Conflict, "pay_later_while_in_debt")
)

// Handler implements payment.SettlementHandler and provisioning.OrderHandler.
type Handler struct {
	Notifications *notification.Service
	Payments      *payment.Service
}

// QuoteIntent implements payment.SettlementHandler.
func (Handler) QuoteIntent(ctx context.Context, tx *postgres.Tx, input payment.QuoteInput) (payment.Quote, error) {
	if err := input.RequireOwnBalance(); err != nil {
		return payment.Quote{}, err
	}
	subscription := input.Party.Subscription
	if subscription.LineType.IsBilled() {
		return payment.Quote{}, errLineNotRenewable
	}
	if subscription.Status == postgres.SubscriptionStatusSuspended {
		return payment.Quote{}, payment.ErrLineSuspended
	}
	plan, err := line.GetPlan(ctx, tx, subscription)
	if err != nil {
		return payment.Quote{}, err
	}
	quote := payment.Quote{
		TransactionType: postgres.TransactionTypeRenewal,
		AmountFils:      plan.PriceFils,
		Label:           &i18n.Text{En: plan.NameEn, Ar: plan.NameAr},
		ValidUntil:      new(line.GetRenewedExpiryDate(subscription, plan, input.Now)),
	}
	if input.Intent.PayLater {
		quote.TransactionType = postgres.TransactionTypeRenewalDeferred
		quote.BalanceAfterFils = &subscription.BalanceFils
		quote.DebtDueDate = new(ledger.GetDebtDueDate(input.Now))
		return quote, checkPayLater(subscription, plan)
	}
	err = quote.PreviewDebit(input.Party)
	return quote, err
}

func checkPayLater(subscription postgres.Subscription, plan postgres.Plan) error {
	switch {
	case subscription.BalanceFils >= plan.PriceFils:
		return errPayLaterNotNeeded
	case subscription.DebtFils > 0:
		return errPayLaterWhileInDebt.WithParams(i18n.Params{"Debt": i18n.FormatFils(subscription.DebtFils)})
	case !subscription.PayLaterEligible:
		return errPayLaterNotEligible
	default:
		return nil
	}
}

// SettleTransaction implements payment.SettlementHandler.
func (Handler) SettleTransaction(ctx context.Context, journal *ledger.Journal) error {
	source := postgres.LedgerAccountBalance
	if journal.Transaction.Type == postgres.TransactionTypeRenewalDeferred {
		source = postgres.LedgerAccountDebt
	}
	if err := journal.PostTransfer(ctx, source, postgres.LedgerAccountRevenue, journal.Transaction.AmountFils); err != nil {
		return err
	}
	plan, err := line.GetPlan(ctx, journal.Tx, journal.Subscription)
	if err != nil {
		return err
	}
	expiryDate, err := line.ExtendSubscription(ctx, journal.Tx, journal.Subscription, plan, journal.Now)
	if err != nil {
		return err
	}
	journal.MarkSucceeded()
	return provisioning.CreateOrder(ctx, journal, provisioning.OrderRequest{
		Subscription:    journal.Subscription,
		Action:          ordering.ActionModify,
		OfferingID:      plan.Code,
		Characteristics: []ordering.Characteristic{{Name: "expiryDate", Value: expiryDate.Format(time.DateOnly)}},
	})
}

// CompleteOrder implements provisioning.OrderHandler. The renewal has already been applied.
func (Handler) CompleteOrder(context.Context, *ledger.Journal) error {
	return nil
}

// FailOrder implements provisioning.OrderHandler. It removes the period and refunds its price.
func (h Handler) FailOrder(ctx context.Context, journal *ledger.Journal, _ string) error {
	plan, err := line.GetPlan(ctx, journal.Tx, journal.Subscription)
	if err != nil {
		return err
	}
	if err := line.ShortenSubscription(ctx, journal.Tx, journal.Subscription, plan); err != nil {
		return err
	}
	if err := h.Payments.RefundTransaction(ctx, journal); err != nil {
		return err
	}
	if err := h.Payments.SaveTransaction(ctx, journal); err != nil {
		return err
	}
	return h.Notifications.NotifyLinkedUser(ctx, journal.Tx, notification.Draft{
		Name:           "renewal_reversed",
		Subject:        journal.Transaction.ID.String(),
		Category:       postgres.NotificationCategoryPlan,
		SubscriptionID: journal.Subscription.ID,
		Link:           notification.BuildTransactionLink(journal.Transaction.ID),
		Params: i18n.Params{
			"Amount": i18n.FormatFils(journal.Transaction.AmountFils),
			"Number": i18n.FormatMsisdn(journal.Subscription.Msisdn),
		},
	})
}
