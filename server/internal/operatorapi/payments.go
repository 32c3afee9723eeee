package operatorapi

import (
	"cmp"
	"context"

	"github.com/samber/lo"

	"sila/server/internal/i18n"
	"sila/server/internal/invoice"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
)

func (h *Handlers) RecordExternalPayment(ctx context.Context, request RecordExternalPaymentRequestObject) (RecordExternalPaymentResponseObject, error) {
	var recorded postgres.Transaction
	err := h.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		recorded, err = h.Invoices.RecordExternalPayment(ctx, tx, toExternalPayment(*request.Body))
		return err
	})
	if err != nil {
		return nil, err
	}
	transaction, err := h.Reports.GetTransaction(ctx, recorded.Reference)
	return RecordExternalPayment200JSONResponse(toTransaction(transaction)), err
}

func (h *Handlers) RefundCardPayment(ctx context.Context, request RefundCardPaymentRequestObject) (RefundCardPaymentResponseObject, error) {
	refund, err := h.Payments.RefundCardPayment(ctx, normalizeReference(request.Reference))
	if err != nil {
		return nil, err
	}
	transaction, err := h.Reports.GetTransaction(ctx, refund.Reference)
	return RefundCardPayment200JSONResponse(toTransaction(transaction)), err
}

func (h *Handlers) SaveVouchers(ctx context.Context, request SaveVouchersRequestObject) (SaveVouchersResponseObject, error) {
	return SaveVouchers204Response{}, saveBatch(ctx, h.DB, *request.Body, toVoucher, h.Payments.SaveVouchers)
}

func toExternalPayment(body ExternalPayment) invoice.ExternalPayment {
	channelEn, channelAr := lo.FromPtr(body.ChannelEn), lo.FromPtr(body.ChannelAr)
	return invoice.ExternalPayment{
		ExternalID:             body.ExternalPaymentID,
		ExternalSubscriptionID: body.ExternalSubscriptionID,
		AmountFils:             body.AmountFils,
		InvoiceNumber:          lo.FromPtr(body.InvoiceNumber),
		Channel:                i18n.Text{En: cmp.Or(channelEn, channelAr), Ar: cmp.Or(channelAr, channelEn)},
		PaidAt:                 lo.FromPtr(body.PaidAt),
	}
}

func toVoucher(voucher Voucher) payment.Voucher {
	return payment.Voucher{
		Code:       voucher.Code,
		BatchID:    voucher.BatchID,
		AmountFils: voucher.AmountFils,
		ExpiryDate: lo.EmptyableToPtr(lo.FromPtr(voucher.ExpiryDate).Time),
	}
}
