package invoice_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/internal/invoice"
	"sila/server/internal/postgres"
)

// recordPayment records input as payment "PAY-1" on the subscriber's line.
func (s subscriber) recordPayment(t *testing.T, input invoice.ExternalPayment) error {
	return s.server.App.DB.RunInTransaction(t.Context(), func(tx *postgres.Tx) error {
		subscription, err := tx.LockSubscription(t.Context(), s.line.SubscriptionID)
		if err != nil {
			return err
		}
		input.ExternalID, input.ExternalSubscriptionID = "PAY-1", subscription.ExternalID
		_, err = s.server.App.Invoices.RecordExternalPayment(t.Context(), tx, input)
		return err
	})
}

func TestExternalPaymentIsAppliedOnce(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 20_000)

	results := apptest.RunConcurrently(4, func(int) error { return user.recordPayment(t, invoice.ExternalPayment{AmountFils: 5000}) })

	assert.Empty(t, lo.Compact(results))
	assert.Equal(t, 15_000, user.getRemainingFils(invoiceID))
}

func TestExternalPaymentIDWithAnotherAmountIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	require.NoError(t, user.recordPayment(t, invoice.ExternalPayment{AmountFils: 5000}))

	err := user.recordPayment(t, invoice.ExternalPayment{AmountFils: 6000})

	assert.Equal(t, "external_payment_reused", getProblemCode(t, err))
}

func TestExternalPaymentExcessBecomesCredit(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	user.addInvoice(1, 24_360)

	server.AddExternalPayment(user.line.Msisdn, 25_000)

	assert.Equal(t, 640, user.getCreditFils())
}

func TestExternalPaymentPaysItsNamedInvoiceFirst(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.addInvoice(2, 20_000)
	newer := user.GetInvoice(user.addInvoice(1, 30_000)).Invoice

	require.NoError(t, user.recordPayment(t, invoice.ExternalPayment{AmountFils: 30_000, InvoiceNumber: newer.Number}))

	assert.Zero(t, user.getRemainingFils(newer.ID))
}

func TestExternalPaymentKeepsTheTimeAtWhichItWasMade(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 20_000)
	paidAt := apptest.StartTime.Add(-48 * time.Hour)

	require.NoError(t, user.recordPayment(t, invoice.ExternalPayment{AmountFils: 20_000, PaidAt: paidAt}))

	assert.WithinDuration(t, paidAt, *user.GetInvoice(invoiceID).Invoice.PaidAt, 0)
}

func TestExternalPaymentRechargesALineWithABalance(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	prepaid := user.AddLine(fixture.Subscription{DebtFils: 2000})

	transaction := server.AddExternalPayment(prepaid.Msisdn, 5000)

	assert.Equal(t, postgres.TransactionTypeRecharge, transaction.Type)
	assert.EqualValues(t, 3000, user.GetLine(prepaid.ID).BalanceFils)
}

func TestExternalPaymentLeavesNoBalanceOnATerminatedSubscription(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	server.ExecSQL("UPDATE subscriptions SET status = 'terminated'")

	require.NoError(t, user.recordPayment(t, invoice.ExternalPayment{AmountFils: 5000}))

	assert.Zero(t, user.getCreditFils())
}
