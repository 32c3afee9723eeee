package ledger

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/postgres"
)

// PostReversal posts the opposite of an earlier transaction's entries. It reopens invoices and
// restores repaid debt; credit that was already spent becomes debt. Money that returns to the
// balance repays debt first, like any other credit.
func (j *Journal) PostReversal(ctx context.Context, originalID uuid.UUID) error {
	originalEntries, err := j.Tx.ListLedgerEntries(ctx, originalID)
	if err != nil {
		return fmt.Errorf("list entries of transaction %s: %w", originalID, err)
	}
	entries := lo.Map(originalEntries, func(original postgres.LedgerEntry, _ int) Entry {
		return Entry{
			Account:    j.getReversalAccount(original.Account),
			InvoiceID:  lo.FromPtr(original.InvoiceID),
			AmountFils: -original.AmountFils,
		}
	})
	// A debt that the original created may have been repaid since, so it returns like any other money.
	borrowedFils := sumAccount(entries, postgres.LedgerAccountDebt)
	if returnedFils := sumAccount(entries, postgres.LedgerAccountBalance) + borrowedFils; returnedFils > 0 {
		repaidFils := min(returnedFils, j.Subscription.DebtFils)
		j.Transaction.DebtRepaidFils = &repaidFils
		j.Transaction.CreditedFils = new(returnedFils - repaidFils)
		entries = append(entries,
			Entry{Account: postgres.LedgerAccountBalance, AmountFils: borrowedFils - repaidFils},
			Entry{Account: postgres.LedgerAccountDebt, AmountFils: repaidFils - borrowedFils})
	}
	return j.PostWithOverdraft(ctx, entries...)
}

// A terminated subscription holds no balance or debt; the closing account took them over.
func (j *Journal) getReversalAccount(account postgres.LedgerAccount) postgres.LedgerAccount {
	isSubscriberAccount := account == postgres.LedgerAccountBalance || account == postgres.LedgerAccountDebt
	if isSubscriberAccount && j.Subscription.Status == postgres.SubscriptionStatusTerminated {
		return postgres.LedgerAccountClosing
	}
	return account
}
