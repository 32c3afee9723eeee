package httpapi

import (
	"bytes"
	"context"

	"github.com/oapi-codegen/runtime/types"

	"sila/server/api"
	"sila/server/internal/httpserver"
	"sila/server/internal/invoice"
)

func (h *Handlers) ListInvoices(ctx context.Context, request api.ListInvoicesRequestObject) (api.ListInvoicesResponseObject, error) {
	summaries, err := h.Invoices.ListSummaries(ctx, getUserID(ctx), request.ID)
	return api.ListInvoices200JSONResponse(httpserver.MapSlice(summaries, toInvoice)), err
}

func (h *Handlers) GetInvoice(ctx context.Context, request api.GetInvoiceRequestObject) (api.GetInvoiceResponseObject, error) {
	detail, err := h.Invoices.GetDetail(ctx, getUserID(ctx), request.ID)
	response := api.GetInvoice200JSONResponse{
		Invoice:  toInvoice(detail.Summary),
		Items:    httpserver.MapSlice(detail.Items, toInvoiceItem),
		Payments: httpserver.MapSlice(detail.Payments, toInvoicePayment),
	}
	if diff := detail.Diff; diff != nil {
		response.Diff = &api.InvoiceDiff{
			PreviousMonth:  diff.PreviousPeriodStart.Format(monthLayout),
			DifferenceFils: diff.DifferenceFils,
			Changes:        httpserver.MapSlice(diff.Changes, toInvoiceItemChange),
		}
	}
	return response, err
}

func (h *Handlers) GetInvoicePdf(ctx context.Context, request api.GetInvoicePdfRequestObject) (api.GetInvoicePdfResponseObject, error) {
	content, err := h.Invoices.GetPDF(ctx, getUserID(ctx), request.ID)
	return api.GetInvoicePdf200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

func toInvoice(summary invoice.Summary) api.Invoice {
	return api.Invoice{
		ID:            summary.ID,
		LineID:        summary.LineID,
		Number:        summary.Number,
		Month:         summary.PeriodStart.Format(monthLayout),
		PeriodStart:   types.Date{Time: summary.PeriodStart},
		PeriodEnd:     types.Date{Time: summary.PeriodEnd},
		DueDate:       types.Date{Time: summary.DueDate},
		Status:        api.InvoiceStatus(summary.Status),
		AmountFils:    summary.AmountFils,
		RemainingFils: summary.RemainingFils(),
		PendingFils:   summary.PendingFils,
		PaidAt:        summary.PaidAt,
		HasPdf:        summary.PDFObjectKey != nil,
	}
}

func toInvoiceItem(item invoice.Item) api.InvoiceItem {
	return api.InvoiceItem{
		Code:       item.Code,
		Category:   api.InvoiceCategory(item.Category),
		Label:      api.LocalizedText(item.Label),
		AmountFils: item.AmountFils,
	}
}

func toInvoicePayment(applied invoice.AppliedPayment) api.InvoicePayment {
	return api.InvoicePayment{AppliedFils: applied.AppliedFils, Transaction: toTransaction(applied.Entry)}
}

func toInvoiceItemChange(change invoice.ItemChange) api.InvoiceItemChange {
	return api.InvoiceItemChange{
		Code:           change.Code,
		Category:       api.InvoiceCategory(change.Category),
		Label:          api.LocalizedText(change.Label),
		Kind:           api.InvoiceItemChangeKind(change.Kind),
		PreviousFils:   change.PreviousFils,
		DifferenceFils: change.DifferenceFils,
	}
}
