package usage_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/internal/usage"
)

const externalSubscriptionID = "SUB-1"

func startServerWithSubscriber(t *testing.T, spec fixture.Subscription) (*apptest.Server, apptest.Subscriber) {
	server := apptest.StartServerWithTariffs(t)
	user := server.AddSubscriber(spec)
	server.ExecSQL("UPDATE subscriptions SET external_id = $1", externalSubscriptionID)
	return server, user
}

// buildDataEvent returns a new event that costs 10 fils for each MB outside the bundles.
func buildDataEvent(quantityMB int64) usage.Event {
	return usage.Event{
		ExternalID:             uuid.NewString(),
		ExternalSubscriptionID: externalSubscriptionID,
		Kind:                   "data",
		Quantity:               quantityMB,
		UnitPriceFils:          10,
		OccurredAt:             apptest.StartTime,
	}
}

func recordEvents(t testing.TB, server *apptest.Server, batch ...usage.Event) []usage.Result {
	results, err := server.App.Usage.RecordEvents(t.Context(), batch)
	require.NoError(t, err)
	return results
}

func TestBatchHasAResultPerEvent(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{})
	event, unknownSubscription, unknownKind, future := buildDataEvent(192), buildDataEvent(1), buildDataEvent(1), buildDataEvent(1)
	unknownSubscription.ExternalSubscriptionID = "SUB-2"
	unknownKind.Kind = "mms"
	future.OccurredAt = apptest.StartTime.AddDate(0, 0, 2)

	results := recordEvents(t, server, unknownSubscription, event, event, buildDataEvent(-1), buildDataEvent(1<<62), unknownKind, future)

	assert.Equal(t, []usage.Result{"unknown_subscription", "recorded", "duplicate", "invalid", "invalid", "invalid", "invalid"}, results)
	assert.EqualValues(t, 8000, user.GetRemainingUnits("data"))
}

func TestRepeatedEventChangesNothing(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{BalanceFils: 5000})
	event := buildDataEvent(8292)

	results := apptest.RunConcurrently(4, func(int) usage.Result { return recordEvents(t, server, event)[0] })

	assert.Equal(t, map[usage.Result]int{"recorded": 1, "duplicate": 3}, lo.CountValues(results))
	assert.EqualValues(t, 4000, user.GetCurrentLine().BalanceFils)
	assert.EqualValues(t, 8292, user.GetLineDetail(user.Line.ID).DailyUsage[13].DataMB)
}

func TestBatchOf1000EventsCarriesBundlesAndBalanceAcrossChunks(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{BalanceFils: 10_000})

	recordEvents(t, server, lo.Times(1000, func(int) usage.Event { return buildDataEvent(9) })...)

	assert.Zero(t, user.GetRemainingUnits("data"))
	assert.EqualValues(t, 1920, user.GetCurrentLine().BalanceFils)
	assert.EqualValues(t, 9000, user.GetLineDetail(user.Line.ID).DailyUsage[13].DataMB)
}

func TestDailyTotalsUseTheAmmanDate(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t, fixture.Subscription{})
	beforeMidnight, atMidnight := buildDataEvent(1), buildDataEvent(2)
	atMidnight.OccurredAt = apptest.StartTime.Add(-12 * time.Hour)
	beforeMidnight.OccurredAt = atMidnight.OccurredAt.Add(-time.Second)

	recordEvents(t, server, beforeMidnight, atMidnight)

	days := user.GetLineDetail(user.Line.ID).DailyUsage
	assert.Equal(t, []int64{1, 2}, []int64{days[12].DataMB, days[13].DataMB})
}

// BenchmarkRecordEvents records batches of 1,000 events on 1,000 subscriptions.
func BenchmarkRecordEvents(b *testing.B) {
	for _, chargedCount := range []int{0, 100, 1000} {
		b.Run(fmt.Sprintf("charged=%d", chargedCount), func(b *testing.B) {
			server := apptest.StartServer(b)
			batch := lo.Times(1000, func(index int) usage.Event {
				var spec fixture.Subscription
				if index < chargedCount {
					spec.DaysUntilExpiry = new(-1)
				}
				event := buildDataEvent(1)
				spec.Msisdn = fmt.Sprintf("78%07d", index)
				event.ExternalSubscriptionID = server.AddSubscription(spec).ExternalID
				return event
			})
			for b.Loop() {
				for index := range batch {
					batch[index].ExternalID = uuid.NewString()
				}
				recordEvents(b, server, batch...)
			}
		})
	}
}
