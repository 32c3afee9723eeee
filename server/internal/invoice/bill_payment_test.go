package invoice_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
)

func completeCardPage(server *apptest.Server, transaction api.Transaction) {
	server.EnterCard(transaction.ActionURL, gateway.ApprovedCard)
	server.RunJobsAfter(2 * time.Second)
}

func TestPayingAnInvoiceMarksItPaidWithAReference(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 232_857)

	transaction := user.PayIntent(user.buildInvoicePayment(invoiceID))

	detail := user.GetInvoice(invoiceID)
	assert.EqualValues(t, "paid", detail.Invoice.Status)
	require.Len(t, detail.Payments, 1)
	assert.EqualValues(t, 232_857, detail.Payments[0].AppliedFils)
	assert.Equal(t, transaction.Reference, detail.Payments[0].Transaction.Reference)
}

func TestPaymentOfTheOnlyOpenInvoiceIsLabelledWithItsMonth(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.addInvoice(1, 20_000)

	transaction := user.PayIntent(user.buildLinePayment())

	assert.Equal(t, &api.LocalizedText{En: "December 2026 bill", Ar: "فاتورة كانون الأول 2026"}, transaction.Label)
}

func TestPartPaymentLeavesTheInvoiceUnpaidWithItsRemainder(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 32_850)

	user.PayIntent(user.buildPartPayment(invoiceID, 10_123))

	assert.EqualValues(t, "unpaid", user.GetInvoice(invoiceID).Invoice.Status)
	assert.Equal(t, 22_727, user.getRemainingFils(invoiceID))
}

func TestPartPaymentOutsideItsRangeIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 32_850)

	for amountFils, expected := range map[int64]string{
		0:      "Pay at least 0.500 JOD.",
		499:    "Pay at least 0.500 JOD.",
		32_851: "Only 32.850 JOD is left to pay.",
	} {
		assert.Equal(t, expected, user.getQuoteProblem(user.buildPartPayment(invoiceID, amountFils)).Detail)
	}
}

func TestRemainderBelowTheMinimumCanBePaid(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 10_001)
	user.PayIntent(user.buildPartPayment(invoiceID, 10_000))

	user.PayIntent(user.buildPartPayment(invoiceID, 1))

	assert.Zero(t, user.getRemainingFils(invoiceID))
}

func TestChosenInvoiceIsPaidBeforeAnOlderOne(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	olderID, newerID := user.addInvoice(2, 20_000), user.addInvoice(1, 30_000)

	user.PayIntent(user.buildInvoicePayment(newerID))

	assert.Equal(t, 20_000, user.getRemainingFils(olderID))
	assert.Zero(t, user.getRemainingFils(newerID))
}

func TestLinePaymentPaysEveryOpenInvoice(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.addInvoice(2, 20_000)
	user.addInvoice(1, 30_000)

	transaction := user.PayIntent(user.buildLinePayment())

	assert.EqualValues(t, 50_000, transaction.AmountFils)
	assert.Zero(t, user.GetHome().TotalDueFils)
}

func TestPaidInvoiceCannotBePaidAgain(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	intent := user.buildInvoicePayment(user.addInvoice(1, 20_000))
	user.PayIntent(intent)

	assert.Equal(t, "nothing_due", user.getQuoteProblem(intent).Code)
}

func TestSuspendedLineCanPay(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.line = user.AddLine(fixture.Subscription{PlanCode: fixture.PostpaidPlan, IsSuspended: true})
	invoiceID := user.addInvoice(1, 20_000)

	user.PayIntent(user.buildLinePayment())

	assert.Zero(t, user.getRemainingFils(invoiceID))
}

func TestPrepaidLineTakesNoBillPayment(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.line = user.AddLine(fixture.Subscription{})

	assert.Equal(t, "line_not_billed", user.getQuoteProblem(user.buildLinePayment()).Code)
}

func TestBillPaymentTakesOnlyACardOrAVoucher(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	intent := user.buildInvoicePayment(user.addInvoice(1, 20_000))

	for _, intent.Method = range []api.PaymentMethod{"balance", "external"} {
		assert.Equal(t, "method_not_accepted", user.getQuoteProblem(intent).Code)
	}
}

func TestVoucherExcessBecomesCredit(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 7250)

	user.PayIntent(api.PaymentIntent{Type: "bill_payment", Method: "voucher", LineID: &user.line.ID, VoucherCode: new(server.AddVoucher(10_000))})

	assert.Zero(t, user.getRemainingFils(invoiceID))
	assert.Equal(t, 2750, user.getCreditFils())
}

func TestConcurrentPaymentsWithDifferentKeysNeverOverpay(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 25_000)

	apptest.RunConcurrently(8, func(int) apptest.Response {
		return user.SendPayment(uuid.New(), user.buildPartPayment(invoiceID, 10_000), 10_000)
	})

	assert.Len(t, server.Gateway.ListSucceededCharges(), 2)
	assert.Equal(t, 5000, user.getRemainingFils(invoiceID))
	assert.Zero(t, user.getCreditFils())
}

func TestPendingPaymentCountsAgainstTheRemainder(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 25_000)
	user.startPendingPayment(user.buildPartPayment(invoiceID, 10_000))

	quote := apptest.Decode[api.Quote](user.Post("/v1/quotes", user.buildInvoicePayment(invoiceID)))

	assert.EqualValues(t, 15_000, quote.TotalFils)
}

func TestPendingLinePaymentBlocksEachOfItsInvoices(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	invoiceIDs := []uuid.UUID{user.addInvoice(2, 20_000), user.addInvoice(1, 30_000)}

	user.startPendingPayment(user.buildLinePayment())

	for _, invoiceID := range invoiceIDs {
		assert.Equal(t, "bill_payment_pending", user.getQuoteProblem(user.buildInvoicePayment(invoiceID)).Code)
	}
}

func TestPendingLinePaymentCoversTheOldestInvoiceFirst(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	olderID, newerID := user.addInvoice(2, 20_000), user.addInvoice(1, 30_000)

	user.startPendingPayment(user.buildNumberPayment(user.line.Msisdn, 25_000))

	assert.EqualValues(t, 20_000, user.GetInvoice(olderID).Invoice.PendingFils)
	assert.EqualValues(t, 5000, user.GetInvoice(newerID).Invoice.PendingFils)
}

func TestAnotherUsersOpenCardPageDoesNotBlockTheLinkedUser(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 20_000)
	otherUser := addSubscriber(server)
	otherUser.startPendingPayment(otherUser.buildNumberPayment(user.line.Msisdn, 20_000))

	user.PayIntent(user.buildInvoicePayment(invoiceID))

	assert.Zero(t, user.getRemainingFils(invoiceID))
}

func TestChargeIsRefundedWhenItsInvoiceWasPaidMeanwhile(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	pending := user.startPendingPayment(user.buildInvoicePayment(user.addInvoice(1, 20_000)))
	server.AddExternalPayment(user.line.Msisdn, 20_000)

	completeCardPage(server, pending)

	assert.True(t, server.Gateway.ListSucceededCharges()[0].Refunded)
	assert.Zero(t, user.getCreditFils())
}

func TestChargeExcessIsCreditWhenItsInvoiceWasPartPaidMeanwhile(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	pending := user.startPendingPayment(user.buildInvoicePayment(user.addInvoice(1, 20_000)))
	server.AddExternalPayment(user.line.Msisdn, 5000)

	completeCardPage(server, pending)

	assert.Equal(t, 5000, user.getCreditFils())
}

func TestPaymentToAnUnlinkedNumberPaysItsOldestInvoiceFirst(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	olderID, newerID := user.addInvoice(2, 20_000), user.addInvoice(1, 30_000)
	payer := addSubscriber(server)

	payer.PayIntent(payer.buildNumberPayment(user.line.Msisdn, 25_000))

	assert.Zero(t, user.getRemainingFils(olderID))
	assert.Equal(t, 25_000, user.getRemainingFils(newerID))
}

func TestQuoteForAnUnlinkedNumberDoesNotDependOnItsInvoices(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	payer := addSubscriber(server)
	intent := payer.buildNumberPayment(user.line.Msisdn, 0)
	listResponses := func() (bodies []string) {
		for _, intent.AmountFils = range []*int64{nil, new(int64(300)), new(int64(50_000))} {
			bodies = append(bodies, string(payer.Post("/v1/quotes", intent).Body))
		}
		return bodies
	}
	expected := listResponses()

	user.addInvoice(1, 300)

	assert.Equal(t, expected, listResponses())
}

func TestPaymentToAnUnlinkedNumberRevealsNoInvoice(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	user.addInvoice(1, 20_000)
	payer := addSubscriber(server)

	transaction := payer.GetTransaction(payer.PayIntent(payer.buildNumberPayment(user.line.Msisdn, 25_000)).ID)

	assert.Nil(t, transaction.Label)
	assert.Nil(t, transaction.InvoiceID)
	assert.Nil(t, transaction.CreditedFils)
	assert.Empty(t, transaction.AppliedInvoices)
}

func TestAnotherUsersInvoiceCannotBeChosen(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 20_000)
	payer := addSubscriber(server)
	byNumber := payer.buildNumberPayment(user.line.Msisdn, 20_000)
	byNumber.InvoiceID = &invoiceID

	for _, intent := range []api.PaymentIntent{payer.buildInvoicePayment(invoiceID), byNumber} {
		assert.Equal(t, "not_found", payer.getQuoteProblem(intent).Code)
	}
}
