package line_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func TestLineDetailListsThePlanAllowances(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddSubscriber(fixture.Subscription{PlanCode: fixture.PostpaidPlan})

	assert.Equal(t, []api.Allowance{{Kind: "data", Total: 122_880}, {Kind: "minutes", Unlimited: true}, {Kind: "sms", Total: 1000}},
		user.GetLineDetail(user.Line.ID).PlanAllowances)
}

func TestLineDetailHasEachOfTheLast14Days(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddSubscriber(fixture.Subscription{})
	require.NoError(t, server.RecordUsage(t.Context(),
		fixture.Usage{Msisdn: user.Line.Msisdn, Quantity: 900, DaysAgo: 14},
		fixture.Usage{Msisdn: user.Line.Msisdn, Quantity: 300, DaysAgo: 13},
		fixture.Usage{Msisdn: user.Line.Msisdn, Kind: "minutes", Quantity: 25}))

	days := user.GetLineDetail(user.Line.ID).DailyUsage

	require.Len(t, days, 14)
	assert.Equal(t, "2026-12-27", days[0].Date.String())
	assert.EqualValues(t, 300, days[0].DataMB)
	assert.Zero(t, days[1].DataMB)
	assert.EqualValues(t, 25, days[13].Minutes)
}

func TestAnotherUsersLineDetailIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	owner := server.AddSubscriber(fixture.Subscription{})

	assert.Equal(t, http.StatusNotFound, server.AddUser().Get("/v1/lines/"+owner.Line.ID.String()).Status)
}
