package seed_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/seed"
	"sila/server/internal/calendar"
)

func seedAndSignIn(t *testing.T, now time.Time) apptest.Client {
	server := apptest.StartServer(t)
	login, err := seed.ReadTestLogin()
	require.NoError(t, err)
	server.Clock.SetTime(now)
	require.NoError(t, seed.FillDatabase(t.Context(), server.Factory, login))
	server.Clock.SetTime(now)
	response := server.NewClient().Post("/v1/sessions", apptest.Object{"email": login.Email, "password": login.Password, "deviceName": "Test phone"})
	return server.NewClient().WithToken(apptest.Decode[api.Authentication](response).Token)
}

func TestSeedEndsInTheSameStateOnAnyDate(t *testing.T) {
	t.Chdir("../..")
	for _, now := range []time.Time{
		time.Date(2027, time.January, 1, 0, 0, 30, 0, calendar.Zone),
		time.Date(2028, time.March, 31, 23, 59, 0, 0, calendar.Zone),
	} {
		t.Run(now.Format(time.DateOnly), func(t *testing.T) {
			client := seedAndSignIn(t, now)

			home := apptest.Decode[api.Home](client.Get("/v1/home"))
			lines := lo.KeyBy(home.Lines, func(line api.Line) api.LineType { return line.Type })
			assert.EqualValues(t, 7250, lines["prepaid"].BalanceFils)
			assert.Equal(t, []int64{5120, 340, 180}, lo.Map(lines["prepaid"].Units, func(unit api.UnitBalance, _ int) int64 { return unit.Remaining }))
			assert.EqualValues(t, "expired", lines["4g"].Status)
			assert.False(t, lines["postpaid"].Overdue)
			assert.True(t, lines["fiber"].Overdue)
			assert.EqualValues(t, 83_310, home.TotalDueFils)
			assert.Len(t, apptest.Decode[[]api.Invoice](client.Get("/v1/lines/"+lines["fiber"].ID.String()+"/invoices")), 24)
			assert.LessOrEqual(t, home.UnreadNotificationCount, 5)
			assert.True(t, home.RecentTransactions[0].CreatedAt.Before(now))
		})
	}
}
