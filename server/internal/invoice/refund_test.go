package invoice_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
)

func refundPayment(t *testing.T, server *apptest.Server, original api.Transaction) uuid.UUID {
	refund, err := server.App.Payments.RefundCardPayment(t.Context(), original.Reference)
	require.NoError(t, err)
	return refund.ID
}

func TestRefundReopensTheInvoice(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 20_000)

	refundPayment(t, server, user.PayIntent(user.buildInvoicePayment(invoiceID)))

	detail := user.GetInvoice(invoiceID)
	assert.EqualValues(t, "unpaid", detail.Invoice.Status)
	assert.EqualValues(t, -20_000, detail.Payments[0].AppliedFils)
}

func TestRefundSucceedsOnceTheGatewayConfirms(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	refundID := refundPayment(t, server, user.PayIntent(user.buildInvoicePayment(user.addInvoice(1, 20_000))))
	require.EqualValues(t, "pending", user.GetTransaction(refundID).Status)

	server.RunJobs()

	assert.EqualValues(t, "succeeded", user.GetTransaction(refundID).Status)
	assert.True(t, server.Gateway.ListSucceededCharges()[0].Refunded)
}

func TestPaymentIsRefundedOnce(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	original := user.PayIntent(user.buildInvoicePayment(user.addInvoice(1, 20_000)))

	refundIDs := apptest.RunConcurrently(4, func(int) uuid.UUID { return refundPayment(t, server, original) })

	assert.Len(t, lo.Uniq(refundIDs), 1)
}

func TestOnlyASucceededCardPaymentIsRefundable(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	pending := user.startPendingPayment(user.buildInvoicePayment(user.addInvoice(1, 20_000)))
	external := server.AddExternalPayment(user.line.Msisdn, 5000)

	for reference, expected := range map[string]string{pending.Reference: "not_refundable", external.Reference: "not_refundable", "SL-0000-0000": "not_found"} {
		_, err := server.App.Payments.RefundCardPayment(t.Context(), reference)
		assert.Equal(t, expected, getProblemCode(t, err))
	}
}

func TestLinePaymentRepaysTheDebtThatARefundLeft(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	payer := addSubscriber(server)
	advance := payer.PayIntent(payer.buildNumberPayment(user.line.Msisdn, 5000))
	invoiceID := user.addInvoice(1, 20_000)
	refundPayment(t, server, advance)

	transaction := user.PayIntent(user.buildLinePayment())

	assert.EqualValues(t, 5000, *transaction.DebtRepaidFils)
	assert.Zero(t, user.getRemainingFils(invoiceID))
}
