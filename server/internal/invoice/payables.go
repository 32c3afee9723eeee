package invoice

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/postgres"
)

// payables are a linked subscription's open invoices, oldest first, with its pending payments.
type payables struct {
	openInvoices         []postgres.Invoice
	totalPendingFils     int64
	pendingFilsByInvoice map[uuid.UUID]int64
}

// loadPayables spreads the pending payments in the order of ledger.AllocateCredit: over the chosen
// invoice, the debt, and then the oldest invoices.
func loadPayables(ctx context.Context, queries *postgres.Queries, subscriptionID uuid.UUID) (payables, error) {
	openInvoices, err := queries.ListOpenInvoices(ctx, []uuid.UUID{subscriptionID})
	if err != nil {
		return payables{}, fmt.Errorf("list open invoices of subscription %s: %w", subscriptionID, err)
	}
	pendingPayments, err := queries.ListPendingInvoicePayments(ctx, subscriptionID)
	if err != nil {
		return payables{}, fmt.Errorf("list pending payments of subscription %s: %w", subscriptionID, err)
	}
	result := payables{openInvoices: openInvoices, pendingFilsByInvoice: map[uuid.UUID]int64{}}
	if len(pendingPayments) == 0 {
		return result, nil
	}

	chosenFilsByInvoice := map[uuid.UUID]int64{}
	for _, pending := range pendingPayments {
		result.totalPendingFils += pending.AmountFils
		chosenFilsByInvoice[lo.FromPtr(pending.InvoiceID)] += pending.AmountFils
	}
	unassignedFils := result.totalPendingFils
	for _, invoice := range openInvoices {
		unassignedFils -= result.assignPending(invoice, chosenFilsByInvoice[invoice.ID])
	}
	unassignedFils = max(unassignedFils-pendingPayments[0].DebtFils, 0)
	for _, invoice := range openInvoices {
		unassignedFils -= result.assignPending(invoice, unassignedFils)
	}
	return result, nil
}

// assignPending counts up to availableFils against invoice and returns the amount counted.
func (p payables) assignPending(invoice postgres.Invoice, availableFils int64) int64 {
	assignedFils := min(availableFils, invoice.RemainingFils()-p.pendingFilsByInvoice[invoice.ID])
	p.pendingFilsByInvoice[invoice.ID] += assignedFils
	return assignedFils
}
