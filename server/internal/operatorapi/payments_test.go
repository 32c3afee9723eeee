package operatorapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/operatorapi"
)

func (o operator) saveInvoice(amountFils int64) apptest.Response {
	return o.Put("/v1/invoices/INV-1", apptest.Object{
		"externalSubscriptionId": "SUB-1", "periodStart": "2026-12-01", "periodEnd": "2026-12-31", "dueDate": "2027-01-20",
		"amountFils": amountFils,
		"items":      []operatorapi.InvoiceItem{{Code: "plan", Category: "plan", LabelEn: "Plan", LabelAr: "الباقة", AmountFils: amountFils}},
	})
}

func (o operator) recordStorePayment(amountFils int64) operatorapi.Transaction {
	payment := operatorapi.ExternalPayment{ExternalPaymentID: "PAY-1", ExternalSubscriptionID: "SUB-1", AmountFils: amountFils}
	return apptest.Decode[operatorapi.Transaction](o.Post("/v1/external-payments", payment))
}

func (o operator) saveVoucher(amountFils int64) apptest.Response {
	return o.Post("/v1/vouchers", []operatorapi.Voucher{{Code: "00000000000017", BatchID: "B-1", AmountFils: amountFils}})
}

func startOperatorWithInvoice(t *testing.T) (operator, apptest.Subscriber) {
	operator := startOperator(t)
	subscriber := operator.addSubscriber(apptest.Object{"planCode": fixture.PostpaidPlan})
	apptest.Decode[operatorapi.Invoice](operator.saveInvoice(25_000))
	return operator, subscriber
}

func TestRepeatedInvoiceKeepsItsPayments(t *testing.T) {
	t.Parallel()
	operator, _ := startOperatorWithInvoice(t)
	operator.recordStorePayment(10_000)

	actual := apptest.Decode[operatorapi.Invoice](operator.saveInvoice(25_000))

	assert.Equal(t, operatorapi.Invoice{Number: "INV-1", AmountFils: 25_000, PaidFils: 10_000}, actual)
}

func TestItemsOfAnInvoiceWithPaymentsCannotChange(t *testing.T) {
	t.Parallel()
	operator, _ := startOperatorWithInvoice(t)
	operator.recordStorePayment(10_000)

	assert.Equal(t, "invoice_has_payments", operator.saveInvoice(30_000).DecodeProblem().Code)
}

func TestSubscriberDownloadsTheOperatorsPDF(t *testing.T) {
	t.Parallel()
	operator, subscriber := startOperatorWithInvoice(t)
	expected := []byte("%PDF-1.7\n\x00\xff")

	operator.WithHeader("Content-Type", "application/pdf").Put("/v1/invoices/INV-1/pdf", expected).RequireNoContent()

	invoice, err := operator.server.App.DB.GetInvoiceByNumber(t.Context(), "INV-1")
	require.NoError(t, err)
	assert.Equal(t, expected, subscriber.Get("/v1/invoices/"+invoice.ID.String()+"/pdf").Body)
}

func TestRepeatedExternalPaymentAppliesOnce(t *testing.T) {
	t.Parallel()
	operator, _ := startOperatorWithInvoice(t)

	first, second := operator.recordStorePayment(10_000), operator.recordStorePayment(10_000)

	assert.Equal(t, first.Reference, second.Reference)
	assert.EqualValues(t, 15_000, operator.getSubscription().AmountDueFils)
}

func TestRepeatedVoucherBatchDoesNotReviveARedeemedCode(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	subscriber := operator.addSubscriber(nil)
	operator.saveVoucher(5000).RequireNoContent()
	intent := subscriber.BuildVoucherRecharge(1000)
	intent.VoucherCode = new("00000000000017")
	require.EqualValues(t, 5000, subscriber.PayIntent(intent).AmountFils)

	operator.saveVoucher(5000).RequireNoContent()

	assert.Equal(t, "voucher_invalid", subscriber.GetQuoteRefusalCode(intent))
}

func TestKnownVoucherWithAnotherAmountIsRefused(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	operator.saveVoucher(5000).RequireNoContent()

	refusal := operator.saveVoucher(10_000).DecodeProblem()

	assert.Equal(t, "/0/amountFils: differs from the 5.000 JOD that this code was issued with", *refusal.Cause)
}

func TestRepeatedRefundReversesOnce(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	recharge := operator.addSubscriber(apptest.Object{"openingBalanceFils": 6000}).RechargeByCard(gateway.ApprovedCard, 5000)

	for range 2 {
		refund := apptest.Decode[operatorapi.Transaction](operator.Put("/v1/transactions/"+recharge.Reference+"/refund", nil))
		assert.Equal(t, recharge.Reference, *refund.OriginalReference)
	}

	assert.EqualValues(t, 6000, operator.getSubscription().BalanceFils)
}
