package invoice_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/internal/invoice"
	"sila/server/internal/postgres"
)

func (s subscriber) buildInput(t *testing.T, amountFils int64) invoice.Input {
	input, err := s.server.BuildInvoiceInput(t.Context(), s.server.App.DB.Queries, fixture.Invoice{Msisdn: s.line.Msisdn, AmountFils: amountFils})
	require.NoError(t, err)
	input.Number = "INV-1"
	return input
}

func ingestInvoice(t *testing.T, server *apptest.Server, input invoice.Input) error {
	return server.App.DB.RunInTransaction(t.Context(), func(tx *postgres.Tx) error {
		_, err := server.App.Invoices.IngestInvoice(t.Context(), tx, input)
		return err
	})
}

func TestIngestionIsIdempotent(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	server.AddExternalPayment(user.line.Msisdn, 50_000)
	input := user.buildInput(t, 20_000)

	results := apptest.RunConcurrently(4, func(int) error { return ingestInvoice(t, server, input) })

	assert.Empty(t, lo.Compact(results))
	assert.Len(t, user.listInvoices(), 1)
	assert.Equal(t, 30_000, user.getCreditFils())
}

func TestInvalidInvoiceIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	prepaid := server.AddSubscription(fixture.Subscription{})

	for expected, alterInput := range map[string]func(*invoice.Input){
		"items sum to 20000 fils, expected amountFils 20001": func(input *invoice.Input) { input.AmountFils++ },
		"amountFils is -1":                   func(input *invoice.Input) { input.AmountFils = -1 },
		"periodEnd 2026-11-30 is before":     func(input *invoice.Input) { input.PeriodEnd = input.PeriodStart.AddDate(0, 0, -1) },
		"expected postpaid or fiber":         func(input *invoice.Input) { input.ExternalSubscriptionID = prepaid.ExternalID },
		`unknown externalSubscriptionId "x"`: func(input *invoice.Input) { input.ExternalSubscriptionID = "x" },
	} {
		input := user.buildInput(t, 20_000)
		alterInput(&input)
		assert.ErrorContains(t, ingestInvoice(t, server, input), expected)
	}
}

func TestInvoiceWithoutPaymentsCanBeCorrected(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	require.NoError(t, ingestInvoice(t, server, user.buildInput(t, 20_000)))

	require.NoError(t, ingestInvoice(t, server, user.buildInput(t, 11_600)))

	detail := user.GetInvoice(user.listInvoices()[0].ID)
	assert.EqualValues(t, 11_600, detail.Invoice.AmountFils)
	assert.EqualValues(t, 10_000, detail.Items[0].AmountFils)
}

func TestItemsCannotChangeOnceTheInvoiceHasPayments(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	require.NoError(t, ingestInvoice(t, server, user.buildInput(t, 20_000)))
	server.AddExternalPayment(user.line.Msisdn, 15_000)

	for _, amountFils := range []int64{10_000, 30_000} {
		assert.Equal(t, "invoice_has_payments", getProblemCode(t, ingestInvoice(t, server, user.buildInput(t, amountFils))))
	}
}

func TestItemsCannotChangeWhileAPaymentIsPending(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	require.NoError(t, ingestInvoice(t, server, user.buildInput(t, 20_000)))
	user.startPendingPayment(user.buildLinePayment())

	err := ingestInvoice(t, server, user.buildInput(t, 10_000))

	assert.Equal(t, "invoice_has_payments", getProblemCode(t, err))
}

func TestDueDateCanChangeAfterAPayment(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	input := user.buildInput(t, 20_000)
	require.NoError(t, ingestInvoice(t, server, input))
	server.AddExternalPayment(user.line.Msisdn, 5000)
	input.DueDate = input.DueDate.AddDate(0, 0, 10)

	require.NoError(t, ingestInvoice(t, server, input))

	assert.Equal(t, "2027-01-25", user.listInvoices()[0].DueDate.String())
}

func TestInvoiceNumberCannotMoveToAnotherSubscription(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	require.NoError(t, ingestInvoice(t, server, user.buildInput(t, 20_000)))

	err := ingestInvoice(t, server, addSubscriber(server).buildInput(t, 20_000))

	assert.Equal(t, "invoice_number_taken", getProblemCode(t, err))
}

func TestCreditIsAppliedToTheNextInvoice(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	server.AddExternalPayment(user.line.Msisdn, 5000)

	invoiceID := user.addInvoice(1, 20_000)

	assert.Equal(t, 15_000, user.getRemainingFils(invoiceID))
	assert.Zero(t, user.getCreditFils())
}

func TestNewInvoiceNotifiesTheLinkedUserOnce(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)

	require.NoError(t, ingestInvoice(t, server, user.buildInput(t, 20_000)))
	require.NoError(t, ingestInvoice(t, server, user.buildInput(t, 21_000)))

	assert.Equal(t, 1, user.GetHome().UnreadNotificationCount)
}

func TestInvoicePastItsDueDateIsImportedWithoutANotification(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)

	server.AddInvoice(fixture.Invoice{Msisdn: user.line.Msisdn, DaysUntilDue: new(-1)})

	assert.Zero(t, user.GetHome().UnreadNotificationCount)
}
