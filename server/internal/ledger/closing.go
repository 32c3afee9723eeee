package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/postgres"
)

// PostClosingAmounts moves the balance and the debt of a locked subscription to the closing account.
func PostClosingAmounts(ctx context.Context, tx *postgres.Tx, subscription postgres.Subscription, now time.Time) error {
	journal, err := CreateJournal(ctx, tx, subscription, postgres.InsertTransactionParams{
		SourceKey:  new(getClosingSourceKey(subscription.ID)),
		Type:       postgres.TransactionTypeClosingBalance,
		Method:     postgres.PaymentMethodBalance,
		AmountFils: subscription.BalanceFils,
		CreatedAt:  now,
	})
	if err != nil {
		return err
	}
	err = journal.PostEntries(ctx,
		Entry{Account: postgres.LedgerAccountBalance, AmountFils: -subscription.BalanceFils},
		Entry{Account: postgres.LedgerAccountDebt, AmountFils: subscription.DebtFils},
		Entry{Account: postgres.LedgerAccountClosing, AmountFils: subscription.BalanceFils - subscription.DebtFils})
	if err != nil {
		return err
	}
	journal.MarkSucceeded()
	return journal.Save(ctx)
}

// GetClosingAmounts returns what PostClosingAmounts moved.
func GetClosingAmounts(ctx context.Context, tx *postgres.Tx, subscriptionID uuid.UUID) (Amounts, error) {
	transaction, err := tx.GetTransactionBySourceKey(ctx, getClosingSourceKey(subscriptionID))
	if err != nil {
		return Amounts{}, fmt.Errorf("get closing transaction of subscription %s: %w", subscriptionID, err)
	}
	entries, err := tx.ListLedgerEntries(ctx, transaction.ID)
	if err != nil {
		return Amounts{}, fmt.Errorf("list entries of transaction %s: %w", transaction.ID, err)
	}
	filsByAccount := map[postgres.LedgerAccount]int64{}
	for _, entry := range entries {
		filsByAccount[entry.Account] += entry.AmountFils
	}
	return Amounts{BalanceFils: -filsByAccount[postgres.LedgerAccountBalance], DebtFils: filsByAccount[postgres.LedgerAccountDebt]}, nil
}

func getClosingSourceKey(subscriptionID uuid.UUID) string {
	return "closing:" + subscriptionID.String()
}
