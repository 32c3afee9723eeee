package httpapi

import (
	"context"

	"sila/server/api"
	"sila/server/internal/history"
	"sila/server/internal/httpserver"
	"sila/server/internal/postgres"
)

func (h *Handlers) GetTransaction(ctx context.Context, request api.GetTransactionRequestObject) (api.GetTransactionResponseObject, error) {
	detail, err := h.History.GetDetail(ctx, getUserID(ctx), request.ID)
	transaction := toTransaction(detail.Entry)
	if len(detail.AppliedInvoices) > 0 {
		transaction.AppliedInvoices = new(httpserver.MapSlice(detail.AppliedInvoices, toAppliedInvoice))
	}
	return api.GetTransaction200JSONResponse(transaction), err
}

func (h *Handlers) GetTransactionByKey(ctx context.Context, request api.GetTransactionByKeyRequestObject) (api.GetTransactionByKeyResponseObject, error) {
	entry, err := h.History.GetEntryByIdempotencyKey(ctx, getUserID(ctx), request.ID)
	return api.GetTransactionByKey200JSONResponse(toTransaction(entry)), err
}

func toAppliedInvoice(row postgres.ListAppliedInvoicesRow) api.AppliedInvoice {
	return api.AppliedInvoice{ID: row.ID, Number: row.Number, Month: row.PeriodStart.Format(monthLayout), AppliedFils: row.AppliedFils}
}

func toTransaction(entry history.Entry) api.Transaction {
	transaction := api.Transaction{
		ID:                    entry.ID,
		Reference:             entry.Reference,
		LineID:                entry.LineID,
		Type:                  api.TransactionType(entry.Type),
		Status:                api.TransactionStatus(entry.Status),
		Method:                api.PaymentMethod(entry.Method),
		TargetMsisdn:          entry.TargetMsisdn,
		SenderMsisdn:          entry.SenderMsisdn,
		AmountFils:            entry.AmountFils,
		FeeFils:               entry.FeeFils,
		DebtRepaidFils:        entry.DebtRepaidFils,
		CreditedFils:          entry.CreditedFils,
		BalanceAfterFils:      entry.BalanceAfterFils,
		PaidByUser:            entry.IsPaidByUser,
		ActionURL:             entry.ActionURL,
		FailureCode:           entry.FailureCode,
		FailureReason:         toFailureReason(entry.FailureCode),
		GiftType:              convertEnum[api.GiftType](entry.GiftType),
		DataMB:                entry.DataMB,
		ServiceID:             entry.ServiceCode,
		ServiceAction:         convertEnum[api.ServiceAction](entry.ServiceAction),
		InvoiceID:             entry.InvoiceID,
		OriginalTransactionID: entry.OriginalTransactionID,
		RefundTransactionID:   entry.RefundTransactionID,
		Repeatable:            entry.RepeatIntent != nil,
		CreatedAt:             entry.CreatedAt,
		FundedAt:              entry.FundedAt,
		SettledAt:             entry.SettledAt,
	}
	if entry.LabelEn != nil && entry.LabelAr != nil {
		transaction.Label = &api.LocalizedText{En: *entry.LabelEn, Ar: *entry.LabelAr}
	}
	if entry.CardBrand != nil && entry.CardLast4 != nil {
		transaction.Card = &api.CardSummary{Brand: *entry.CardBrand, Last4: *entry.CardLast4}
	}
	if entry.RepeatIntent != nil {
		transaction.RepeatIntent = new(toIntent(*entry.RepeatIntent))
	}
	return transaction
}
