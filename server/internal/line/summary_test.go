package line_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func TestUnitsDistinguishUnlimitedFromNone(t *testing.T) {
	t.Parallel()
	units := apptest.StartServer(t).AddUser().AddLine(fixture.Subscription{PlanCode: fixture.FiberPlan}).Units
	data, minutes := units[0], units[1]

	assert.True(t, data.Unlimited)
	assert.False(t, minutes.Unlimited)
	assert.Zero(t, minutes.Total)
}

func TestLineExpiresAtMidnightInAmman(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	line := user.AddLine(fixture.Subscription{DaysUntilExpiry: new(0)})

	server.Clock.AdvanceTime(12*time.Hour - time.Second)
	assert.Equal(t, api.LineStatusActive, user.GetLine(line.ID).Status)
	server.Clock.AdvanceTime(time.Second)
	assert.Equal(t, api.LineStatusExpired, user.GetLine(line.ID).Status)
}

func TestExpiredBundlesAreNotCounted(t *testing.T) {
	t.Parallel()
	line := apptest.StartServer(t).AddUser().AddLine(fixture.Subscription{DaysUntilExpiry: new(-1)})

	assert.Zero(t, line.Units[0].Total)
}
