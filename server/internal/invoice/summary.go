package invoice

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

// Status is derived from an invoice's remainder and due date.
type Status string

// The statuses. A part-paid invoice is unpaid or overdue.
const (
	StatusUnpaid  Status = "unpaid"
	StatusPaid    Status = "paid"
	StatusOverdue Status = "overdue"
)

// Summary is an invoice as its linked user sees it.
type Summary struct {
	postgres.Invoice
	LineID uuid.UUID
	Status Status
	// PendingFils is the part of the remainder that pending payments cover.
	PendingFils int64
}

// ListSummaries returns the invoices of the user's line, newest first.
func (s *Service) ListSummaries(ctx context.Context, userID, lineID uuid.UUID) ([]Summary, error) {
	line, err := s.DB.GetLine(ctx, userID, lineID)
	if postgres.IsNoRows(err) {
		return nil, problem.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get line %s: %w", lineID, err)
	}
	invoices, err := s.DB.ListInvoices(ctx, line.SubscriptionID)
	if err != nil {
		return nil, fmt.Errorf("list invoices of line %s: %w", lineID, err)
	}
	return s.summarizeInvoices(ctx, line, invoices...)
}

func (s *Service) summarizeInvoices(ctx context.Context, line postgres.Line, invoices ...postgres.Invoice) ([]Summary, error) {
	due, err := loadPayables(ctx, s.DB.Queries, line.SubscriptionID)
	if err != nil {
		return nil, err
	}
	return lo.Map(invoices, func(invoice postgres.Invoice, _ int) Summary {
		return Summary{Invoice: invoice, LineID: line.ID, Status: s.getStatus(invoice), PendingFils: due.pendingFilsByInvoice[invoice.ID]}
	}), nil
}

func (s *Service) getStatus(invoice postgres.Invoice) Status {
	switch {
	case invoice.RemainingFils() == 0:
		return StatusPaid
	case invoice.DueDate.Before(calendar.ToDate(s.Now())):
		return StatusOverdue
	default:
		return StatusUnpaid
	}
}
