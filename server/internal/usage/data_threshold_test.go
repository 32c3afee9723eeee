package usage_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func TestDataUsageBelow80PercentDoesNotNotify(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{})

	recordEvents(t, server, buildDataEvent(6553))

	assert.Empty(t, user.ListStoredNotifications("usage"))
}

func TestDataUsageNotifiesOnceAt80PercentAndOnceAt100(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{Msisdn: "790000001"})

	for _, quantityMB := range []int64{6554, 638, 1000, 50} {
		recordEvents(t, server, buildDataEvent(quantityMB))
	}

	link := "/line?lineId=" + user.Line.ID.String()
	assert.Equal(t, []apptest.StoredNotification{
		{Body: "0790000001 has 1.5 GB left.", Link: link},
		{Body: "0790000001 has used all its data. Add a bundle to avoid extra charges.", Link: link},
	}, user.ListStoredNotifications("usage"))
}

func TestDataUsageNotifiesAgainAfterANewBundle(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{BalanceFils: 5000})
	recordEvents(t, server, buildDataEvent(8192))
	user.PayIntent(user.BuildRenewal())

	recordEvents(t, server, buildDataEvent(8192))

	assert.Len(t, user.ListStoredNotifications("usage"), 2)
}
