package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/postgres"
)

// Amounts are a subscription's balance and debt.
type Amounts struct {
	BalanceFils int64
	DebtFils    int64
}

// Opening is what a new subscription brings from the operator's previous system.
type Opening struct {
	Amounts
	SubscriptionID uuid.UUID
	Msisdn         string
}

// PostOpeningAmounts posts one succeeded transaction for each opening that is not zero. The
// subscriptions must have been created in tx. One statement serves a whole batch of an import.
func PostOpeningAmounts(ctx context.Context, tx *postgres.Tx, openings []Opening, now time.Time) error {
	unposted := lo.Filter(openings, func(opening Opening, _ int) bool { return opening.Amounts != Amounts{} })
	for len(unposted) > 0 {
		params := postgres.PostOpeningAmountsParams{Now: now, DebtDueDate: GetDebtDueDate(now)}
		for _, opening := range unposted {
			params.TransactionIds = append(params.TransactionIds, postgres.NewID())
			params.TransactionReferences = append(params.TransactionReferences, generateReference())
			params.SubscriptionIds = append(params.SubscriptionIds, opening.SubscriptionID)
			params.Msisdns = append(params.Msisdns, opening.Msisdn)
			params.BalancesFils = append(params.BalancesFils, opening.BalanceFils)
			params.DebtsFils = append(params.DebtsFils, opening.DebtFils)
		}
		postedIDs, err := tx.PostOpeningAmounts(ctx, params)
		if err != nil {
			return fmt.Errorf("post opening amounts of %d subscriptions: %w", len(unposted), err)
		}
		// An opening remains when its random reference was taken.
		unposted = lo.WithoutBy(unposted, func(opening Opening) uuid.UUID { return opening.SubscriptionID }, postedIDs...)
	}
	return nil
}
