package operatorapi

import (
	"context"
	"fmt"
	"io"
	"strings"

	"sila/server/internal/httpserver"
	"sila/server/internal/i18n"
	"sila/server/internal/invoice"
	"sila/server/internal/postgres"
)

func (h *Handlers) SaveInvoice(ctx context.Context, request SaveInvoiceRequestObject) (SaveInvoiceResponseObject, error) {
	input := invoice.Input{
		ExternalSubscriptionID: request.Body.ExternalSubscriptionID,
		Number:                 request.Number,
		PeriodStart:            request.Body.PeriodStart.Time,
		PeriodEnd:              request.Body.PeriodEnd.Time,
		DueDate:                request.Body.DueDate.Time,
		AmountFils:             request.Body.AmountFils,
		Items:                  httpserver.MapSlice(request.Body.Items, toInvoiceItem),
	}
	var saved postgres.Invoice
	err := h.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		saved, err = h.Invoices.IngestInvoice(ctx, tx, input)
		return err
	})
	return SaveInvoice200JSONResponse{Number: saved.Number, AmountFils: saved.AmountFils, PaidFils: saved.PaidFils}, err
}

func (h *Handlers) SaveInvoicePdf(ctx context.Context, request SaveInvoicePdfRequestObject) (SaveInvoicePdfResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read PDF of invoice %q: %w", request.Number, err)
	}
	return SaveInvoicePdf204Response{}, h.Invoices.StorePDF(ctx, request.Number, content)
}

func toInvoiceItem(item InvoiceItem) invoice.Item {
	return invoice.Item{
		Code:       strings.ToLower(item.Code),
		Category:   postgres.InvoiceCategory(item.Category),
		Label:      i18n.Text{En: item.LabelEn, Ar: item.LabelAr},
		AmountFils: item.AmountFils,
	}
}
