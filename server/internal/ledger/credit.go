package ledger

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/postgres"
)

// Allocation says where the money of a credit goes.
type Allocation struct {
	DebtRepaidFils int64
	InvoiceEntries []Entry
	CreditedFils   int64
}

// AllocateCredit splits amountFils between the invoice that the payer chose (if any), the debt, the
// other open invoices from the oldest, and the balance. Quotes and postings share it.
func AllocateCredit(ctx context.Context, tx *postgres.Tx, subscription postgres.Subscription, amountFils int64, chosenInvoiceID *uuid.UUID) (Allocation, error) {
	var chosenInvoices, otherInvoices []postgres.Invoice
	if subscription.LineType.IsBilled() {
		invoices, err := tx.ListOpenInvoices(ctx, []uuid.UUID{subscription.ID})
		if err != nil {
			return Allocation{}, fmt.Errorf("list open invoices of subscription %s: %w", subscription.ID, err)
		}
		chosenInvoices, otherInvoices = lo.FilterReject(invoices, func(invoice postgres.Invoice, _ int) bool {
			return invoice.ID == lo.FromPtr(chosenInvoiceID)
		})
	}
	allocation := Allocation{CreditedFils: amountFils}
	allocation.payInvoices(chosenInvoices)
	allocation.DebtRepaidFils = min(allocation.CreditedFils, subscription.DebtFils)
	allocation.CreditedFils -= allocation.DebtRepaidFils
	allocation.payInvoices(otherInvoices)
	return allocation, nil
}

func (a *Allocation) payInvoices(invoices []postgres.Invoice) {
	for _, invoice := range invoices {
		if appliedFils := min(a.CreditedFils, invoice.RemainingFils()); appliedFils > 0 {
			a.CreditedFils -= appliedFils
			a.InvoiceEntries = append(a.InvoiceEntries,
				Entry{Account: postgres.LedgerAccountInvoice, InvoiceID: invoice.ID, AmountFils: appliedFils})
		}
	}
}

// PostCredit moves the transaction's amount from source to the subscription, as AllocateCredit
// splits it.
func (j *Journal) PostCredit(ctx context.Context, source postgres.LedgerAccount) error {
	allocation, err := AllocateCredit(ctx, j.Tx, j.Subscription, j.Transaction.AmountFils, j.Transaction.InvoiceID)
	if err != nil {
		return err
	}
	j.Transaction.DebtRepaidFils = &allocation.DebtRepaidFils
	j.Transaction.CreditedFils = &allocation.CreditedFils
	return j.PostEntries(ctx, append(allocation.InvoiceEntries,
		Entry{Account: source, AmountFils: -j.Transaction.AmountFils},
		Entry{Account: postgres.LedgerAccountDebt, AmountFils: allocation.DebtRepaidFils},
		Entry{Account: postgres.LedgerAccountBalance, AmountFils: allocation.CreditedFils})...)
}
