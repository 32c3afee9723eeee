package line_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/internal/calendar"
)

func TestConcurrentJobsGiveABilledLineItsBundlesOncePerPeriod(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddSubscriber(fixture.Subscription{PlanCode: fixture.PostpaidPlan, DaysUntilExpiry: new(-1)})

	jobErrors := apptest.RunConcurrently(4, func(int) error { return server.App.Lines.StartBillingPeriods(t.Context()) })

	assert.Empty(t, lo.Compact(jobErrors))
	assert.EqualValues(t, 122_880, user.GetRemainingUnits("data"))
}

func TestBillingPeriodLastsThroughItsLastDay(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddSubscriber(fixture.Subscription{PlanCode: fixture.PostpaidPlan, DaysUntilExpiry: new(0)})

	require.NoError(t, server.App.Lines.StartBillingPeriods(t.Context()))

	assert.EqualValues(t, 122_880, user.GetRemainingUnits("data"))
}

func TestMissedBillingPeriodsKeepTheCycle(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddSubscriber(fixture.Subscription{PlanCode: fixture.FiberPlan, DaysUntilExpiry: new(-50)})

	require.NoError(t, server.App.Lines.StartBillingPeriods(t.Context()))

	bundles := user.GetLineDetail(user.Line.ID).Bundles
	require.Len(t, bundles, 1)
	assert.WithinDuration(t, time.Date(2027, time.January, 20, 0, 0, 0, 0, calendar.Zone), bundles[0].ExpiresAt, 0)
}

func TestExpiredPrepaidLineGetsNoBundlesWithoutARenewal(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddSubscriber(fixture.Subscription{DaysUntilExpiry: new(-1)})

	require.NoError(t, server.App.Lines.StartBillingPeriods(t.Context()))

	assert.Empty(t, user.GetLineDetail(user.Line.ID).Bundles)
}
