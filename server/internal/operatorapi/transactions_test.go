package operatorapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/simulator"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/operatorapi"
)

func (o operator) getReport(dateAndQuery string) operatorapi.SettlementReport {
	return apptest.Decode[operatorapi.SettlementReport](o.Get("/v1/settlement-reports/" + dateAndQuery))
}

// addUnresolvedOrder buys a service for 1.000 from a balance of 3.000 during a day-long outage.
func (o operator) addUnresolvedOrder() api.Transaction {
	subscriber := o.addSubscriber(apptest.Object{"openingBalanceFils": 3000})
	o.server.Switches["orders"].SetMode(simulator.Outage)
	transaction := subscriber.PayIntent(subscriber.BuildServiceChange("activate", apptest.MonthlyService))
	o.server.RunJobsAfter(25 * time.Hour)
	return transaction
}

func listReferences(transactions []operatorapi.Transaction) []string {
	return lo.Map(transactions, func(transaction operatorapi.Transaction, _ int) string { return transaction.Reference })
}

func TestTransactionIsFoundByItsReferenceAsTyped(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	recharge := operator.addSubscriber(nil).RechargeByCard(gateway.ApprovedCard, 5000)

	for _, separator := range []string{"-", "%20", ""} {
		typed := strings.ToLower(strings.ReplaceAll(recharge.Reference, "-", separator))
		actual := apptest.Decode[operatorapi.Transaction](operator.Get("/v1/transactions/" + typed))

		assert.Equal(t, recharge.ID, actual.ID, typed)
		assert.Equal(t, "SUB-1", actual.ExternalSubscriptionID, typed)
	}
}

func TestUnknownReferenceIsNotFound(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, startOperator(t).Get("/v1/transactions/SL-2222-2222").Status)
}

func TestSettlementTotalsCountOnlyMoneyThatMoved(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	subscriber := operator.addSubscriber(apptest.Object{"openingBalanceFils": 9000})
	subscriber.PayIntent(subscriber.BuildRenewal())
	subscriber.PayIntent(subscriber.BuildVoucherRecharge(1000))
	subscriber.RechargeByCard(gateway.DeclinedCard, 20_000)
	subscriber.RechargeByCard(gateway.ApprovedCard, 5000)
	operator.Put("/v1/transactions/"+subscriber.RechargeByCard(gateway.ApprovedCard, 2000).Reference+"/refund", nil)
	operator.server.RunJobs()

	assert.Equal(t, []operatorapi.SettlementTotal{
		{Method: "card", PaymentCount: 2, CollectedFils: 7000, RefundCount: 1, RefundedFils: 2000, NetFils: 5000},
		{Method: "voucher", PaymentCount: 1, CollectedFils: 1000, NetFils: 1000},
	}, operator.getReport("2027-01-09").Totals)
}

func TestSettlementDayEndsAtMidnightInAmman(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	subscriber := operator.addSubscriber(nil)
	operator.server.Clock.AdvanceTime(12*time.Hour - time.Second)
	beforeMidnight := subscriber.RechargeByCard(gateway.ApprovedCard, 1000)
	operator.server.Clock.AdvanceTime(time.Second)
	atMidnight := subscriber.RechargeByCard(gateway.ApprovedCard, 2000)

	assert.Equal(t, []string{beforeMidnight.Reference}, listReferences(operator.getReport("2027-01-09").Transactions))
	assert.Equal(t, []string{atMidnight.Reference}, listReferences(operator.getReport("2027-01-10").Transactions))
}

func TestSettlementPagesListEachTransactionOnce(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	subscriber := operator.addSubscriber(nil)
	references := lo.Times(3, func(int) string { return subscriber.RechargeByCard(gateway.ApprovedCard, 1000).Reference })

	firstPage := operator.getReport("2027-01-09?limit=2")
	lastPage := operator.getReport("2027-01-09?limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []string{references[2], references[1]}, listReferences(firstPage.Transactions))
	assert.Equal(t, []string{references[0]}, listReferences(lastPage.Transactions))
	assert.Nil(t, lastPage.NextCursor)
}

func TestOrderIsListedUntilItIsResolved(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	reference := operator.addUnresolvedOrder().Reference
	require.Equal(t, []string{reference}, listReferences(apptest.Decode[[]operatorapi.Transaction](operator.Get("/v1/unresolved-orders"))))

	operator.Put("/v1/orders/"+reference+"/resolution", apptest.Object{"status": "completed"})

	assert.Empty(t, apptest.Decode[[]operatorapi.Transaction](operator.Get("/v1/unresolved-orders")))
}

func TestOrderResolvedAsFailedIsRefundedOnce(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)
	reference := operator.addUnresolvedOrder().Reference

	for range 2 {
		resolved := apptest.Decode[operatorapi.Transaction](operator.Put("/v1/orders/"+reference+"/resolution", apptest.Object{"status": "failed"}))
		assert.EqualValues(t, "failed", *resolved.OrderStatus)
	}

	assert.EqualValues(t, 3000, operator.getSubscription().BalanceFils)
}

func TestUnresolvedOrderShowsInAMetric(t *testing.T) {
	t.Parallel()
	operator := startOperator(t)

	operator.addUnresolvedOrder()

	assert.Contains(t, string(operator.Get("/metrics").Body), "\nsila_unresolved_orders 1\n")
}
