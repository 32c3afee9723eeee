package history_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func (s subscriber) insertInvoice(month string, amountFils int64) uuid.UUID {
	id := uuid.New()
	s.server.ExecSQL(`
		INSERT INTO invoices (id, subscription_id, number, period_start, period_end, due_date, amount_fils, created_at)
		VALUES ($1, $2, $3, $4::date, $4::date + 27, $4::date + 45, $5, now())`,
		id, s.line.SubscriptionID, "INV-"+month, month+"-01", amountFils)
	return id
}

func TestDetailListsTheInvoicesThatAPaymentCovered(t *testing.T) {
	t.Parallel()
	user := addSubscriber(apptest.StartServer(t), fixture.Subscription{PlanCode: fixture.PostpaidPlan})
	novemberID, decemberID := user.insertInvoice("2026-11", 20_000), user.insertInvoice("2026-12", 25_000)

	paid := user.rechargeNumber(user.line.Msisdn, 30_000)

	assert.Equal(t, &[]api.AppliedInvoice{
		{ID: novemberID, Number: "INV-2026-11", Month: "2026-11", AppliedFils: 20_000},
		{ID: decemberID, Number: "INV-2026-12", Month: "2026-12", AppliedFils: 10_000},
	}, user.GetTransaction(paid.ID).AppliedInvoices)
}

func TestDetailHidesTheInvoicesOfAnUnlinkedNumber(t *testing.T) {
	t.Parallel()
	server, payer := startServerWithSubscriber(t)
	owner := addSubscriber(server, fixture.Subscription{PlanCode: fixture.PostpaidPlan})
	owner.insertInvoice("2026-12", 25_000)

	paid := payer.rechargeNumber(owner.line.Msisdn, 10_000)

	assert.Nil(t, payer.GetTransaction(paid.ID).AppliedInvoices)
}

func TestAnotherUsersTransactionIsNotFound(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)

	response := server.AddUser().Get("/v1/transactions/" + user.insertRow(row{}).String())

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestOnlySuccessfulPaymentsWithoutAVoucherAreRepeatable(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)

	for spec, expected := range map[row]bool{
		{transactionType: "recharge"}:                        true,
		{transactionType: "bill_payment"}:                    true,
		{transactionType: "renewal", method: "balance"}:      true,
		{transactionType: "gift_sent", method: "balance"}:    true,
		{transactionType: "recharge", method: "voucher"}:     false,
		{transactionType: "recharge", status: "failed"}:      false,
		{transactionType: "refund"}:                          false,
		{transactionType: "usage_charge", method: "balance"}: false,
	} {
		assert.Equal(t, expected, user.GetTransaction(user.insertRow(spec)).Repeatable, "%+v", spec)
	}
}
