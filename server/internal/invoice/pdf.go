package invoice

import (
	"bytes"
	"context"
	"fmt"

	"github.com/google/uuid"

	"sila/server/internal/events"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

const pdfSignature = "%PDF-"

var errPDFUnavailable = problem.New(problem.Unavailable, "invoice_pdf_unavailable")

// StorePDF stores the operator's document for the invoice with number, in place of any earlier one.
func (s *Service) StorePDF(ctx context.Context, number string, content []byte) error {
	if !bytes.HasPrefix(content, []byte(pdfSignature)) {
		return problem.NewMalformed(fmt.Sprintf("content does not start with %q", pdfSignature))
	}
	invoice, err := s.DB.GetInvoiceByNumber(ctx, number)
	if postgres.IsNoRows(err) {
		return problem.ErrNotFound.WithCause(fmt.Sprintf("unknown invoice number %q", number))
	}
	if err != nil {
		return fmt.Errorf("get invoice %q: %w", number, err)
	}
	objectKey := "invoices/" + invoice.ID.String() + ".pdf"
	if err := s.Objects.PutObject(ctx, objectKey, "application/pdf", content); err != nil {
		return fmt.Errorf("%w: %w", errPDFUnavailable, err)
	}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := tx.SetInvoicePDF(ctx, invoice.ID, &objectKey); err != nil {
			return fmt.Errorf("set PDF of invoice %q: %w", number, err)
		}
		return s.Notifications.PublishToLinkedUser(ctx, tx, invoice.SubscriptionID, events.Invoices)
	})
}

// GetPDF returns the operator's document for an invoice of one of the user's lines.
func (s *Service) GetPDF(ctx context.Context, userID, invoiceID uuid.UUID) ([]byte, error) {
	linked, err := s.getLinkedInvoice(ctx, userID, invoiceID)
	if err != nil {
		return nil, err
	}
	if linked.Invoice.PDFObjectKey == nil {
		return nil, problem.ErrNotFound
	}
	content, err := s.Objects.GetObject(ctx, *linked.Invoice.PDFObjectKey)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errPDFUnavailable, err)
	}
	return content, nil
}
