package lineservice_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

const week = 7 * 24 * time.Hour

// startServerWithWeeklyService pays for the first week, which leaves spec's balance 2.000 lower.
func startServerWithWeeklyService(t *testing.T, spec fixture.Subscription) (*apptest.Server, apptest.Subscriber) {
	server, user := startServerWithSubscriber(t, spec)
	_, err := server.ActivateService(t.Context(), user.ID, user.Line.ID, apptest.WeeklyDataService)
	require.NoError(t, err)
	return server, user
}

func chargeServicesAfter(t *testing.T, server *apptest.Server, duration time.Duration) {
	server.Clock.AdvanceTime(duration)
	require.NoError(t, server.App.LineServices.ChargeRecurringServices(t.Context()))
}

func TestRecurringServiceIsNotChargedBeforeItsPeriodEnds(t *testing.T) {
	t.Parallel()
	server, user := startServerWithWeeklyService(t, fundedLine)

	chargeServicesAfter(t, server, week-time.Second)

	assert.EqualValues(t, 8000, user.GetCurrentLine().BalanceFils)
}

func TestRecurringServiceIsChargedWithANewBundleEachPeriod(t *testing.T) {
	t.Parallel()
	server, user := startServerWithWeeklyService(t, fundedLine)

	chargeServicesAfter(t, server, week+time.Hour)
	chargeServicesAfter(t, server, week)

	assert.EqualValues(t, 4000, user.GetCurrentLine().BalanceFils)
	assert.EqualValues(t, 1024, user.GetRemainingUnits("data"))
	assert.WithinDuration(t, apptest.StartTime.Add(3*week), *getService(user, apptest.WeeklyDataService).RenewsAt, 0)
}

func TestConcurrentRecurringJobsChargeAPeriodOnce(t *testing.T) {
	t.Parallel()
	server, user := startServerWithWeeklyService(t, fundedLine)
	server.Clock.AdvanceTime(week)

	jobErrors := apptest.RunConcurrently(5, func(int) error { return server.App.LineServices.ChargeRecurringServices(t.Context()) })

	assert.Empty(t, lo.Compact(jobErrors))
	assert.EqualValues(t, 6000, user.GetCurrentLine().BalanceFils)
	assert.EqualValues(t, 9216, user.GetRemainingUnits("data"))
}

func TestPeriodsMissedByTheWorkerAreNotCharged(t *testing.T) {
	t.Parallel()
	server, user := startServerWithWeeklyService(t, fundedLine)

	chargeServicesAfter(t, server, 3*week)
	chargeServicesAfter(t, server, time.Minute)

	assert.EqualValues(t, 6000, user.GetCurrentLine().BalanceFils)
}

func TestRecurringServiceEndsWithANotificationWhenTheBalanceIsShort(t *testing.T) {
	t.Parallel()
	server, user := startServerWithWeeklyService(t, fixture.Subscription{BalanceFils: 3999})

	chargeServicesAfter(t, server, week)

	service := getService(user, apptest.WeeklyDataService)
	assert.EqualValues(t, "inactive", service.State)
	assert.Equal(t, "The service ended because your balance didn't cover it.", service.FailureReason.En)
	assert.Contains(t, user.ListStoredNotifications("services")[1].Body, "Weekly data ended")
	assert.EqualValues(t, 1999, user.GetCurrentLine().BalanceFils)
}

func TestEndedServiceIsDeletedFromTheNetwork(t *testing.T) {
	t.Parallel()
	server, user := startServerWithWeeklyService(t, fixture.Subscription{BalanceFils: 2000})
	chargeServicesAfter(t, server, week)

	server.ProcessOrders()

	transaction := user.GetHome().RecentTransactions[0]
	record, isFound := server.Ordering.Records.Get(transaction.Reference)
	require.True(t, isFound)
	assert.EqualValues(t, "delete", record.Order.Items[0].Action)
	assert.EqualValues(t, "completed", server.GetOrderStatus(transaction.ID))
}

func TestBilledLineGetsTheRecurringBundleWithoutACharge(t *testing.T) {
	t.Parallel()
	server, user := startServerWithWeeklyService(t, fixture.Subscription{PlanCode: fixture.PostpaidPlan, BalanceFils: 500})

	chargeServicesAfter(t, server, week)

	assert.EqualValues(t, 500, user.GetCurrentLine().BalanceFils)
	assert.EqualValues(t, 123_904, user.GetRemainingUnits("data"))
}

func TestTerminatedSubscriptionIsNotCharged(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithWeeklyService(t, fundedLine)
	server.ExecSQL("UPDATE subscriptions SET status = 'terminated'")

	chargeServicesAfter(t, server, week)

	assert.EqualValues(t, 2000, server.SumLedgerAccount("revenue"))
}
