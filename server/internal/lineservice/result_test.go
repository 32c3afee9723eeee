package lineservice_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
)

var fundedLine = fixture.Subscription{BalanceFils: 10_000}

func startServerWithSubscriber(t *testing.T, spec fixture.Subscription) (*apptest.Server, apptest.Subscriber) {
	server := apptest.StartServerWithTariffs(t)
	return server, server.AddSubscriber(spec)
}

// changeService requests the change and applies the operator's result.
func changeService(server *apptest.Server, user apptest.Subscriber, action api.ServiceAction, serviceID string) {
	user.PayIntent(user.BuildServiceChange(action, serviceID))
	server.ProcessOrders()
}

func getService(user apptest.Subscriber, serviceID string) api.LineService {
	services := user.GetLineDetail(user.Line.ID).Services
	return lo.Must(lo.Find(services, func(service api.LineService) bool { return service.ServiceID == serviceID }))
}

func TestServiceIsChargedAndActivatingUntilTheOperatorConfirms(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fundedLine)

	transaction := user.PayIntent(user.BuildServiceChange("activate", apptest.MonthlyService))
	server.RunJobs()

	assert.EqualValues(t, "pending", user.GetTransaction(transaction.ID).Status)
	assert.EqualValues(t, "activating", getService(user, apptest.MonthlyService).State)
	assert.EqualValues(t, 9000, user.GetCurrentLine().BalanceFils)
}

func TestConfirmedServiceIsActiveWithItsBundleAndRenewalTime(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fundedLine)

	changeService(server, user, "activate", apptest.WeeklyDataService)

	service := getService(user, apptest.WeeklyDataService)
	assert.EqualValues(t, "active", service.State)
	assert.WithinDuration(t, server.Clock.Now().AddDate(0, 0, 7), *service.RenewsAt, 0)
	assert.EqualValues(t, 9216, user.GetRemainingUnits("data"))
}

func TestConfirmedServiceNotifiesWithALinkToIt(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fundedLine)

	changeService(server, user, "activate", apptest.MonthlyService)

	assert.Equal(t, []apptest.StoredNotification{{
		Body: "Caller tune is now active on 0" + user.Line.Msisdn + ".",
		Link: "/services?lineId=" + user.Line.ID.String() + "&service=caller_tune",
	}}, user.ListStoredNotifications("services"))
}

func TestRejectedActivationRevertsRefundsAndSaysWhy(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fundedLine)
	server.Ordering.SetMode(simulator.Refusal)

	changeService(server, user, "activate", apptest.WeeklyDataService)

	service := getService(user, apptest.WeeklyDataService)
	assert.EqualValues(t, "inactive", service.State)
	assert.Equal(t, "The network declined the request for this line.", service.FailureReason.En)
	assert.EqualValues(t, 10_000, user.GetCurrentLine().BalanceFils)
	assert.EqualValues(t, 8192, user.GetRemainingUnits("data"))
}

func TestNewRequestClearsTheFailureReason(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fundedLine)
	server.Ordering.SetMode(simulator.Refusal)
	changeService(server, user, "activate", apptest.MonthlyService)

	user.PayIntent(user.BuildServiceChange("activate", apptest.MonthlyService))

	assert.Nil(t, getService(user, apptest.MonthlyService).FailureReason)
}

func TestServiceIsDeactivatingUntilTheOperatorConfirms(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fundedLine)
	changeService(server, user, "activate", apptest.MonthlyService)

	user.PayIntent(user.BuildServiceChange("deactivate", apptest.MonthlyService))
	assert.EqualValues(t, "deactivating", getService(user, apptest.MonthlyService).State)

	server.ProcessOrders()
	assert.EqualValues(t, "inactive", getService(user, apptest.MonthlyService).State)
}

func TestRejectedDeactivationLeavesTheServiceActiveAndRefundsNothing(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fundedLine)
	changeService(server, user, "activate", apptest.MonthlyService)
	server.Ordering.SetMode(simulator.Refusal)

	changeService(server, user, "deactivate", apptest.MonthlyService)

	assert.EqualValues(t, "active", getService(user, apptest.MonthlyService).State)
	assert.EqualValues(t, 9000, user.GetCurrentLine().BalanceFils)
}

func TestPricedOneTimeServiceCanBeBoughtAgain(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fundedLine)

	changeService(server, user, "activate", apptest.OneTimeDataService)
	changeService(server, user, "activate", apptest.OneTimeDataService)

	assert.EqualValues(t, 4000, user.GetCurrentLine().BalanceFils)
	assert.EqualValues(t, 12_288, user.GetRemainingUnits("data"))
}

func TestFreeOneTimeServiceStaysActiveWithoutRenewing(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{})

	changeService(server, user, "activate", apptest.FreeService)

	service := getService(user, apptest.FreeService)
	assert.EqualValues(t, "active", service.State)
	assert.Nil(t, service.RenewsAt)
}

func TestTogglingAFreeServiceYieldsOneBundlePerPeriod(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{})

	for _, action := range []api.ServiceAction{"activate", "deactivate", "activate"} {
		changeService(server, user, action, apptest.FreeDataService)
	}

	assert.EqualValues(t, 8292, user.GetRemainingUnits("data"))
}

func TestActivationOnALineTerminatedMeanwhileRefundsToTheClosingAccount(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{BalanceFils: 1000})
	user.PayIntent(user.BuildServiceChange("activate", apptest.MonthlyService))
	server.ExecSQL("UPDATE subscriptions SET status = 'terminated'")

	server.ProcessOrders()

	assert.EqualValues(t, 1000, server.SumLedgerAccount("closing"))
	assert.Zero(t, server.SumLedgerAccount("revenue"))
}
