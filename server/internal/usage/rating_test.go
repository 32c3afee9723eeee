package usage_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func TestUsageDrainsTheEarliestExpiringBundleFirst(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{BalanceFils: 2000})
	_, err := server.ActivateService(t.Context(), user.ID, user.Line.ID, apptest.WeeklyDataService)
	require.NoError(t, err)

	recordEvents(t, server, buildDataEvent(1216))

	remainders := lo.FilterSliceToMap(user.GetLineDetail(user.Line.ID).Bundles, func(bundle api.Bundle) (string, int64, bool) {
		return bundle.Name.En, bundle.Remaining, bundle.Kind == "data"
	})
	assert.Equal(t, map[string]int64{"Weekly data": 0, "Lamma 5": 8000}, remainders)
}

func TestOutOfBundleUsageIsChargedAtTheEventsUnitPrice(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{BalanceFils: 2000})

	recordEvents(t, server, buildDataEvent(8200))

	charge := user.GetHome().RecentTransactions[0]
	assert.EqualValues(t, "usage_charge", charge.Type)
	assert.EqualValues(t, 80, charge.AmountFils)
	assert.EqualValues(t, 1920, user.GetCurrentLine().BalanceFils)
}

func TestUsageBeyondTheBalanceBecomesDebt(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{BalanceFils: 1500})

	recordEvents(t, server, buildDataEvent(8292), buildDataEvent(100))

	assert.Zero(t, user.GetCurrentLine().BalanceFils)
	assert.EqualValues(t, 500, user.GetCurrentLine().DeferredDebtFils)
}

func TestLateEventDrainsTheBundleThatWasValidWhenItOccurred(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{BalanceFils: 6000, DaysUntilExpiry: new(-1)})
	user.PayIntent(user.BuildRenewal())
	event := buildDataEvent(100)
	event.OccurredAt = apptest.StartTime.AddDate(0, 0, -1)

	recordEvents(t, server, event)

	assert.EqualValues(t, 8192, user.GetRemainingUnits("data"))
	assert.EqualValues(t, 1000, user.GetCurrentLine().BalanceFils)
}

func TestUnlimitedBundleCoversAllUsage(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithSubscriber(t, fixture.Subscription{})
	server.ExecSQL("UPDATE bundles SET unlimited = true, total = 0, remaining = 0")

	recordEvents(t, server, buildDataEvent(500_000))

	assert.Zero(t, server.SumLedgerAccount("revenue"))
}

func TestBilledLineIsNotChargedForOutOfBundleUsage(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{PlanCode: fixture.PostpaidPlan})

	recordEvents(t, server, buildDataEvent(200_000))

	assert.Zero(t, user.GetRemainingUnits("data"))
	assert.Zero(t, server.SumLedgerAccount("revenue"))
}

func TestUsageOfATerminatedSubscriptionIsChargedToTheClosingAccount(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithSubscriber(t, fixture.Subscription{})
	server.ExecSQL("UPDATE subscriptions SET status = 'terminated'")

	recordEvents(t, server, buildDataEvent(8200))

	assert.EqualValues(t, -80, server.SumLedgerAccount("closing"))
	assert.Zero(t, server.SumLedgerAccount("debt"))
}
