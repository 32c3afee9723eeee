package payment

import (
	"context"

	"github.com/samber/lo"

	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

const (
	rechargeStepFils = 500
	maxRechargeFils  = 200_000
)

var errRechargeAmountInvalid = problem.New(problem.Invalid, "recharge_amount_invalid")

// RechargeHandler credits any number from a card or a voucher.
type RechargeHandler struct{}

// QuoteIntent implements SettlementHandler.
func (RechargeHandler) QuoteIntent(ctx context.Context, tx *postgres.Tx, input QuoteInput) (Quote, error) {
	amountFils := lo.FromPtr(input.Intent.AmountFils)
	switch input.Intent.Method {
	case postgres.PaymentMethodCard:
		if amountFils < rechargeStepFils || amountFils > maxRechargeFils || amountFils%rechargeStepFils != 0 {
			return Quote{}, errRechargeAmountInvalid
		}
	case postgres.PaymentMethodVoucher: // The operator sets a voucher's value.
	default:
		return Quote{}, ErrMethodNotAccepted
	}
	quote := Quote{TransactionType: postgres.TransactionTypeRecharge, AmountFils: amountFils}
	err := quote.PreviewCredit(ctx, tx, input.Party)
	return quote, err
}

// SettleTransaction implements SettlementHandler.
func (RechargeHandler) SettleTransaction(ctx context.Context, journal *ledger.Journal) error {
	journal.MarkSucceeded()
	return journal.PostCredit(ctx, journal.FundingAccount())
}
