package httpapi

import (
	"context"

	"github.com/samber/lo"

	"sila/server/api"
	"sila/server/internal/history"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
)

func (h *Handlers) CreateQuote(ctx context.Context, request api.CreateQuoteRequestObject) (api.CreateQuoteResponseObject, error) {
	quoted, err := h.Payments.CreateQuote(ctx, getUserID(ctx), parseIntent(*request.Body))
	return api.CreateQuote200JSONResponse(toQuote(quoted)), err
}

func (h *Handlers) CreateTransaction(ctx context.Context, request api.CreateTransactionRequestObject) (api.CreateTransactionResponseObject, error) {
	created, err := h.Payments.CreatePayment(ctx, payment.Request{
		UserID:          getUserID(ctx),
		IdempotencyKey:  request.Params.IdempotencyKey,
		Intent:          parseIntent(request.Body.Intent),
		QuotedTotalFils: request.Body.QuotedTotalFils,
	})
	entry := history.NewEntry(created.Transaction, getUserID(ctx), created.LineID)
	return api.CreateTransaction200JSONResponse(toTransaction(entry)), err
}

func (h *Handlers) CancelTransaction(ctx context.Context, request api.CancelTransactionRequestObject) (api.CancelTransactionResponseObject, error) {
	if err := h.Payments.CancelCardPayment(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	entry, err := h.History.GetEntry(ctx, getUserID(ctx), request.ID)
	return api.CancelTransaction200JSONResponse(toTransaction(entry)), err
}

func parseIntent(intent api.PaymentIntent) payment.Intent {
	return payment.Intent{
		Type:           payment.IntentType(intent.Type),
		LineID:         intent.LineID,
		TargetMsisdn:   lo.FromPtr(intent.TargetMsisdn),
		SubscriptionID: intent.SubscriptionID,
		AmountFils:     intent.AmountFils,
		InvoiceID:      intent.InvoiceID,
		PayLater:       lo.FromPtr(intent.PayLater),
		GiftType:       convertEnum[postgres.GiftType](intent.GiftType),
		DataMB:         intent.DataMB,
		ServiceCode:    lo.FromPtr(intent.ServiceID),
		ServiceAction:  convertEnum[postgres.ServiceAction](intent.ServiceAction),
		Method:         postgres.PaymentMethod(intent.Method),
		SavedCardID:    intent.SavedCardID,
		SaveCard:       lo.FromPtr(intent.SaveCard),
		VoucherCode:    lo.FromPtr(intent.VoucherCode),
	}
}

func toIntent(intent payment.Intent) api.PaymentIntent {
	return api.PaymentIntent{
		Type:           api.IntentType(intent.Type),
		LineID:         intent.LineID,
		TargetMsisdn:   lo.EmptyableToPtr(intent.TargetMsisdn),
		SubscriptionID: intent.SubscriptionID,
		AmountFils:     intent.AmountFils,
		GiftType:       convertEnum[api.GiftType](intent.GiftType),
		DataMB:         intent.DataMB,
		Method:         api.PaymentMethod(intent.Method),
		SavedCardID:    intent.SavedCardID,
	}
}

func toQuote(quoted payment.QuotedIntent) api.Quote {
	quote := quoted.Quote
	response := api.Quote{
		Type:             api.TransactionType(quote.TransactionType),
		SubscriptionID:   quoted.Target.ID,
		TargetMsisdn:     quoted.Target.Msisdn,
		LineID:           quoted.Party.LineID,
		Label:            toOptionalText(quote.Label),
		AmountFils:       quote.AmountFils,
		FeeFils:          quote.FeeFils,
		TotalFils:        quote.TotalFils(),
		DebtRepaidFils:   quote.DebtRepaidFils,
		CreditedFils:     quote.CreditedFils,
		BalanceAfterFils: quote.BalanceAfterFils,
		DebtDueDate:      toOptionalDate(quote.DebtDueDate),
		ValidUntil:       toOptionalDate(quote.ValidUntil),
	}
	if card := quoted.SavedCard; card != nil {
		response.Card = &api.CardSummary{Brand: card.Brand, Last4: card.Last4}
	}
	return response
}
