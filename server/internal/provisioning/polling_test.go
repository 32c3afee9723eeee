package provisioning_test

import (
	"encoding/json"
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
	"sila/server/internal/ordering"
	"sila/server/internal/provisioning"
)

func startServerWithSubscriber(t *testing.T, mode simulator.Mode) (*apptest.Server, apptest.Subscriber) {
	server := apptest.StartServerWithTariffs(t)
	server.Ordering.SetMode(mode)
	return server, server.AddSubscriber(fixture.Subscription{BalanceFils: 10_000})
}

// submitServiceOrder orders a service for 1.000 and makes the first attempt to submit the order.
func submitServiceOrder(server *apptest.Server, user apptest.Subscriber) api.Transaction {
	transaction := user.PayIntent(user.BuildServiceChange("activate", apptest.MonthlyService))
	server.RunJobs()
	return transaction
}

func TestOrderIsSubmittedAsATMF622ProductOrder(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, simulator.Success)
	server.ExecSQL("UPDATE subscriptions SET external_id = 'SUB-1'")

	transaction := submitServiceOrder(server, user)

	expected := fmt.Sprintf(`{
		"id": "PO-%[1]s", "state": "inProgress", "externalId": %[1]q, "category": "service_change",
		"productOrderItem": [{
			"id": "1", "action": "add", "productOffering": {"id": "caller_tune"},
			"product": {"productCharacteristic": [
				{"name": "externalSubscriptionId", "value": "SUB-1"}, {"name": "msisdn", "value": %[2]q}
			]}
		}]
	}`, transaction.Reference, user.Line.Msisdn)
	assert.JSONEq(t, expected, string(lo.Must(json.Marshal(server.Ordering.Records.ListValues()[0].Order))))
}

func TestOperatorStateDecidesTheOrderStatus(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerWithTariffs(t)
	for state, expected := range map[ordering.State]string{
		"completed":           "completed",
		"rejected":            "failed",
		"failed":              "failed",
		"cancelled":           "failed",
		"partial":             "needs_resolution",
		"held":                "pending",
		"pendingCancellation": "pending",
	} {
		transaction := submitServiceOrder(server, server.AddSubscriber(fixture.Subscription{BalanceFils: 1000}))
		server.Ordering.SetOrderState(transaction.Reference, state)

		server.RunJobsAfter(time.Second)

		assert.EqualValues(t, expected, server.GetOrderStatus(transaction.ID), "state %s", state)
	}
}

func TestOrderIsSubmittedAfterAnOutage(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, simulator.Outage)
	transaction := submitServiceOrder(server, user)
	server.Ordering.SetMode(simulator.Success)
	server.Clock.AdvanceTime(time.Second)

	server.ProcessOrders()

	assert.EqualValues(t, "succeeded", user.GetTransaction(transaction.ID).Status)
}

func TestResubmittingAfterALostResponseReturnsTheSameOrder(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, simulator.Success)
	transaction := submitServiceOrder(server, user)
	server.ExecSQL("UPDATE orders SET operator_order_id = NULL")

	server.RunJobsAfter(time.Minute)

	assert.EqualValues(t, "completed", server.GetOrderStatus(transaction.ID))
	assert.Len(t, server.Ordering.Records.ListValues(), 1)
}

func TestOrderWithoutAResultNeedsResolutionAfter24Hours(t *testing.T) {
	t.Parallel()
	for _, mode := range []simulator.Mode{simulator.Delay, simulator.Outage} {
		server, user := startServerWithSubscriber(t, mode)
		transaction := submitServiceOrder(server, user)

		server.RunJobsAfter(23 * time.Hour)
		assert.EqualValues(t, "pending", server.GetOrderStatus(transaction.ID), "mode %s", mode)

		server.RunJobsAfter(time.Hour)
		assert.EqualValues(t, "needs_resolution", server.GetOrderStatus(transaction.ID), "mode %s", mode)
		assert.EqualValues(t, 9000, user.GetCurrentLine().BalanceFils, "mode %s", mode)
	}
}

func TestRejectedRenewalOrderNeedsResolutionAndKeepsTheRenewal(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, simulator.Refusal)
	transaction := user.PayIntent(user.BuildRenewal())

	server.ProcessOrders()

	assert.EqualValues(t, "needs_resolution", server.GetOrderStatus(transaction.ID))
	assert.Equal(t, "2027-02-20", user.GetCurrentLine().ExpiryDate.String())
}

// pollConcurrently delivers the result of a submitted order five times at once.
func pollConcurrently(t *testing.T, server *apptest.Server, transaction api.Transaction) {
	server.Clock.AdvanceTime(time.Minute)
	pollErrors := apptest.RunConcurrently(5, func(int) error {
		return server.App.Orders.PollOrder(t.Context(), provisioning.OrderPoll{TransactionID: transaction.ID})
	})
	assert.Empty(t, lo.Compact(pollErrors))
}

func TestRejectedOrderRefundsExactlyOnce(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, simulator.Refusal)
	transaction := submitServiceOrder(server, user)

	pollConcurrently(t, server, transaction)
	server.RunJobs()

	assert.EqualValues(t, 10_000, user.GetCurrentLine().BalanceFils)
}

func TestRepeatedConfirmationDeliversAGiftOnce(t *testing.T) {
	t.Parallel()
	server, sender := startServerWithSubscriber(t, simulator.Success)
	recipient := server.AddSubscriber(fixture.Subscription{})
	transaction := sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "credit", 3000))
	server.RunJobs()

	pollConcurrently(t, server, transaction)
	server.RunJobs()

	assert.EqualValues(t, 3000, recipient.GetCurrentLine().BalanceFils)
}
