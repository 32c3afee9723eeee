package payment

import (
	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// ErrLineSuspended refuses a renewal, a gift or a new service.
var ErrLineSuspended = problem.New(problem.Conflict, "line_suspended")

var errBalanceInsufficient = problem.New(problem.Conflict, "balance_insufficient")

// RequireOwnBalance refuses an intent unless it draws on the balance of a line that the payer has
// linked. It must precede every check whose refusal describes the subscription.
func (input QuoteInput) RequireOwnBalance() error {
	if input.Party.LineID == nil {
		return problem.ErrNotFound
	}
	if input.Intent.Method != postgres.PaymentMethodBalance {
		return ErrMethodNotAccepted
	}
	return nil
}

// PreviewDebit adds the balance that remains after the total, and refuses a balance that is short.
func (q *Quote) PreviewDebit(party Party) error {
	balanceAfterFils := party.BalanceFils - q.TotalFils()
	if balanceAfterFils < 0 {
		return errBalanceInsufficient.WithParams(i18n.Params{"Shortfall": i18n.FormatFils(-balanceAfterFils)})
	}
	q.BalanceAfterFils = &balanceAfterFils
	return nil
}
