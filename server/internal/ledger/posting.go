package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/postgres"
)

const debtTermDays = 7

// Entry moves money on one account. A positive amount favours the subscriber: it raises the
// balance, lowers the debt or pays an invoice.
type Entry struct {
	Account    postgres.LedgerAccount
	InvoiceID  uuid.UUID // Only for the invoice account.
	AmountFils int64
}

// GetDebtDueDate returns the due date of a debt that starts at now.
func GetDebtDueDate(now time.Time) time.Time {
	return calendar.ToDate(now).AddDate(0, 0, debtTermDays)
}

// FundingAccount returns the account that the transaction's payment method draws on.
func (j *Journal) FundingAccount() postgres.LedgerAccount {
	switch j.Transaction.Method {
	case postgres.PaymentMethodCard:
		return postgres.LedgerAccountCardClearing
	case postgres.PaymentMethodVoucher:
		return postgres.LedgerAccountVoucherClearing
	case postgres.PaymentMethodExternal:
		return postgres.LedgerAccountExternalClearing
	default:
		return postgres.LedgerAccountBalance
	}
}

// PostTransfer moves amountFils between two accounts. A transfer from the debt account borrows it.
func (j *Journal) PostTransfer(ctx context.Context, source, destination postgres.LedgerAccount, amountFils int64) error {
	return j.PostEntries(ctx, Entry{Account: source, AmountFils: -amountFils}, Entry{Account: destination, AmountFils: amountFils})
}

// PostEntries appends entries, which must sum to zero, and applies them to the subscription and its
// invoices. Constraints reject a negative balance and an overpaid invoice.
func (j *Journal) PostEntries(ctx context.Context, entries ...Entry) error {
	entries = lo.Filter(entries, func(entry Entry, _ int) bool { return entry.AmountFils != 0 })
	if sumFils := lo.SumBy(entries, func(entry Entry) int64 { return entry.AmountFils }); sumFils != 0 {
		return fmt.Errorf("entries of transaction %s sum to %d fils, expected 0", j.Transaction.ID, sumFils)
	}
	params := postgres.PostLedgerEntriesParams{
		TransactionID:     j.Transaction.ID,
		SubscriptionID:    j.Subscription.ID,
		BalanceChangeFils: sumAccount(entries, postgres.LedgerAccountBalance),
		DebtChangeFils:    -sumAccount(entries, postgres.LedgerAccountDebt),
		DebtDueDate:       GetDebtDueDate(j.Now),
	}
	for _, entry := range entries {
		params.Accounts = append(params.Accounts, string(entry.Account))
		params.InvoiceIds = append(params.InvoiceIds, entry.InvoiceID)
		params.AmountsFils = append(params.AmountsFils, entry.AmountFils)
		if entry.Account == postgres.LedgerAccountInvoice {
			if err := j.Tx.Deferred.AdjustInvoicePaidAmount(ctx, entry.AmountFils, j.Now, entry.InvoiceID); err != nil {
				return fmt.Errorf("adjust invoice %s by %d fils: %w", entry.InvoiceID, entry.AmountFils, err)
			}
		}
	}
	subscription, err := j.Tx.PostLedgerEntries(ctx, params)
	if err != nil {
		return fmt.Errorf("post entries of transaction %s to subscription %s: %w", j.Transaction.ID, j.Subscription.ID, err)
	}
	j.Subscription = subscription
	if !subscription.LineType.IsBilled() {
		j.Transaction.BalanceAfterFils = &subscription.BalanceFils
	}
	return nil
}

// PostWithOverdraft posts entries that cannot be refused, such as past usage. What the balance does
// not cover becomes debt.
func (j *Journal) PostWithOverdraft(ctx context.Context, entries ...Entry) error {
	shortfallFils := max(-j.Subscription.BalanceFils-sumAccount(entries, postgres.LedgerAccountBalance), 0)
	return j.PostEntries(ctx, append(entries,
		Entry{Account: postgres.LedgerAccountDebt, AmountFils: -shortfallFils},
		Entry{Account: postgres.LedgerAccountBalance, AmountFils: shortfallFils})...)
}

func sumAccount(entries []Entry, account postgres.LedgerAccount) int64 {
	var sumFils int64
	for _, entry := range entries {
		if entry.Account == account {
			sumFils += entry.AmountFils
		}
	}
	return sumFils
}
