package lineservice_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func TestBilledLineIsQuotedNothingForAService(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t, fixture.Subscription{PlanCode: fixture.PostpaidPlan})

	quote := apptest.Decode[api.Quote](user.Post("/v1/quotes", user.BuildServiceChange("activate", apptest.PostpaidOnlyService)))

	assert.Equal(t, "Roaming", quote.Label.En)
	assert.Zero(t, quote.TotalFils)
}

func TestServiceChangeIsRefusedUnlessItsConditionsHold(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerWithTariffs(t)
	server.ExecSQL("UPDATE services SET withdrawn = true WHERE code = $1", apptest.WeeklyDataService)
	for _, testCase := range []struct {
		spec         fixture.Subscription
		action       api.ServiceAction
		serviceID    string
		expectedCode string
	}{
		{fixture.Subscription{BalanceFils: 999}, "activate", apptest.MonthlyService, "balance_insufficient"},
		{fixture.Subscription{IsSuspended: true}, "activate", apptest.FreeService, "line_suspended"},
		{fundedLine, "activate", apptest.PostpaidOnlyService, "service_not_offered"},
		{fundedLine, "activate", apptest.WeeklyDataService, "service_not_offered"},
		{fundedLine, "activate", "unknown", "service_not_offered"},
		{fundedLine, "deactivate", apptest.MonthlyService, "service_not_active"},
	} {
		user := server.AddSubscriber(testCase.spec)

		actualCode := user.GetQuoteRefusalCode(user.BuildServiceChange(testCase.action, testCase.serviceID))

		assert.Equal(t, testCase.expectedCode, actualCode, "%s %s", testCase.action, testCase.serviceID)
	}
}

func TestActiveServiceCannotBeActivatedAgain(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fundedLine)
	changeService(server, user, "activate", apptest.MonthlyService)

	assert.Equal(t, "service_already_active", user.GetQuoteRefusalCode(user.BuildServiceChange("activate", apptest.MonthlyService)))
}

func TestServiceCannotBeDeactivatedWhileItsOrderIsOpen(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t, fundedLine)
	user.PayIntent(user.BuildServiceChange("activate", apptest.MonthlyService))

	assert.Equal(t, "service_change_pending", user.GetQuoteRefusalCode(user.BuildServiceChange("deactivate", apptest.MonthlyService)))
}

func TestSuspendedLineCanDeactivateAWithdrawnService(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fundedLine)
	changeService(server, user, "activate", apptest.MonthlyService)
	server.ExecSQL("UPDATE services SET withdrawn = true")
	server.ExecSQL("UPDATE subscriptions SET status = 'suspended'")

	changeService(server, user, "deactivate", apptest.MonthlyService)

	assert.EqualValues(t, "inactive", getService(user, apptest.MonthlyService).State)
}

func TestServiceChangeOnAnUnlinkedNumberIsNotFound(t *testing.T) {
	t.Parallel()
	server, owner := startServerWithSubscriber(t, fundedLine)
	intent := owner.BuildServiceChange("activate", apptest.MonthlyService)
	intent.LineID, intent.TargetMsisdn = nil, &owner.Line.Msisdn

	assert.Equal(t, "not_found", server.AddUser().GetQuoteRefusalCode(intent))
}

func TestConcurrentActivationsOpenOneOrder(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t, fundedLine)
	intent := user.BuildServiceChange("activate", apptest.MonthlyService)

	statuses := apptest.RunConcurrently(6, func(int) int { return user.SendPayment(uuid.New(), intent, 1000).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, lo.CountValues(statuses))
	assert.EqualValues(t, 9000, user.GetCurrentLine().BalanceFils)
}
