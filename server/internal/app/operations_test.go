package app_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

var expiringTables = []string{"email_challenges", "link_requests", "rate_limits", "lockouts", "sessions"}

// fillExpiringTables starts a sign-up and a link, and enters one wrong code.
func fillExpiringTables(server *apptest.Server) {
	user, msisdn := server.AddUser(), server.AddSubscription(fixture.Subscription{}).Msisdn
	server.NewClient().Post("/v1/sign-ups", apptest.Object{"email": fixture.GenerateEmail(), "password": fixture.Password})
	request := apptest.Decode[api.RequestLink201JSONResponse](user.Post("/v1/link-requests", apptest.Object{"msisdn": msisdn}))
	user.Post("/v1/link-requests/"+request.ID.String()+"/verification", apptest.Object{"code": apptest.AlterCode(server.Inbox.FindLatestCode(msisdn))})
}

func TestCleanupDeletesOnlyExpiredRecords(t *testing.T) {
	t.Parallel()
	const day = 24 * time.Hour
	server := apptest.StartServer(t)
	fillExpiringTables(server)
	steps := []struct {
		age            time.Duration
		expectedTables []string
	}{
		{4 * time.Minute, expiringTables},
		{2 * day, []string{"lockouts", "sessions"}},
		{29 * day, []string{"sessions"}},
		{31 * day, []string{}},
	}
	for _, step := range steps {
		server.Clock.SetTime(apptest.StartTime.Add(step.age))

		require.NoError(t, server.App.DeleteExpiredRecords(t.Context()))

		assert.Equal(t, step.expectedTables, lo.Filter(expiringTables, func(table string, _ int) (hasRows bool) {
			require.NoError(t, server.App.DB.Pool.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM "+table+")").Scan(&hasRows))
			return hasRows
		}), step.age)
	}
}
