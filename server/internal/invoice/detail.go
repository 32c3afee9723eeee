package invoice

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/history"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// Detail is an invoice with its items and payments.
type Detail struct {
	Summary  Summary
	Items    []Item
	Payments []AppliedPayment
	Diff     *Diff // Nil for the subscription's first invoice.
}

// AppliedPayment is the part of a transaction that went to one invoice.
type AppliedPayment struct {
	Entry       history.Entry
	AppliedFils int64 // Negative for a refund.
}

// GetDetail returns an invoice of one of the user's lines.
func (s *Service) GetDetail(ctx context.Context, userID, invoiceID uuid.UUID) (Detail, error) {
	linked, err := s.getLinkedInvoice(ctx, userID, invoiceID)
	if err != nil {
		return Detail{}, err
	}
	summaries, err := s.summarizeInvoices(ctx, linked.Line, linked.Invoice)
	if err != nil {
		return Detail{}, err
	}
	detail := Detail{Summary: summaries[0]}
	if detail.Items, err = listItems(ctx, s.DB.Queries, invoiceID); err != nil {
		return Detail{}, err
	}
	paymentRows, err := s.DB.ListInvoicePayments(ctx, invoiceID)
	if err != nil {
		return Detail{}, fmt.Errorf("list payments of invoice %s: %w", invoiceID, err)
	}
	detail.Payments = lo.Map(paymentRows, func(row postgres.ListInvoicePaymentsRow, _ int) AppliedPayment {
		return AppliedPayment{Entry: history.NewEntry(row.Transaction, userID, &linked.Line.ID), AppliedFils: row.AppliedFils}
	})
	err = s.addDiff(ctx, &detail)
	return detail, err
}

func (s *Service) addDiff(ctx context.Context, detail *Detail) error {
	invoice := detail.Summary.Invoice
	previous, err := s.DB.GetPreviousInvoice(ctx, invoice.SubscriptionID, invoice.PeriodStart, invoice.ID)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get invoice before %s: %w", invoice.ID, err)
	}
	previousItems, err := listItems(ctx, s.DB.Queries, previous.ID)
	if err != nil {
		return err
	}
	detail.Diff = &Diff{
		PreviousPeriodStart: previous.PeriodStart,
		DifferenceFils:      invoice.AmountFils - previous.AmountFils,
		Changes:             DiffItems(previousItems, detail.Items),
	}
	return nil
}

func (s *Service) getLinkedInvoice(ctx context.Context, userID, invoiceID uuid.UUID) (postgres.GetLinkedInvoiceRow, error) {
	linked, err := s.DB.GetLinkedInvoice(ctx, userID, invoiceID)
	if postgres.IsNoRows(err) {
		return linked, problem.ErrNotFound
	}
	if err != nil {
		return linked, fmt.Errorf("get invoice %s: %w", invoiceID, err)
	}
	return linked, nil
}
