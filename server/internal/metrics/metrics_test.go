package metrics_test

import (
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
)

// Counters belong to the process, so these tests compare differences and do not run in parallel.

// readSample returns 0 for a series that does not exist yet.
func readSample(operator apptest.Client, series string) float64 {
	for line := range strings.Lines(string(operator.Get("/metrics").Body)) {
		if value, isMatch := strings.CutPrefix(strings.TrimSpace(line), series+" "); isMatch {
			return lo.Must(strconv.ParseFloat(value, 64))
		}
	}
	return 0
}

func TestPaymentIsCountedOnceByOutcome(t *testing.T) {
	server := apptest.StartServer(t)
	operator := server.NewOperatorClient()
	for cardNumber, outcome := range map[string]string{gateway.ApprovedCard: "succeeded", gateway.DeclinedCard: "insufficient_funds"} {
		series := `sila_transactions_total{method="card",outcome="` + outcome + `",type="recharge"}`
		countBefore := readSample(operator, series)

		server.AddSubscriber(fixture.Subscription{}).RechargeByCard(cardNumber, 5000)
		server.RunJobsAfter(time.Minute)

		assert.Equal(t, countBefore+1, readSample(operator, series), series)
	}
}

func TestLatencyIsRecordedByRoutePattern(t *testing.T) {
	server := apptest.StartServer(t)
	operator := server.NewOperatorClient()
	const series = `sila_http_request_duration_seconds_count{method="GET",route="/v1/lines/:id",status="401"}`
	countBefore := readSample(operator, series)

	server.NewClient().Get("/v1/lines/1")
	server.NewClient().Get("/v1/lines/2")

	assert.Equal(t, countBefore+2, readSample(operator, series))
}

func TestBacklogAgesGrowUntilTheWorkIsDone(t *testing.T) {
	for _, series := range []string{"sila_oldest_pending_payment_age_seconds", "sila_oldest_outbox_message_age_seconds"} {
		server := apptest.StartServer(t)
		operator := server.NewOperatorClient()
		server.AddSubscriber(fixture.Subscription{}).RechargeByCard(gateway.SlowCard, 5000)

		server.Clock.AdvanceTime(2 * time.Minute)
		assert.Equal(t, 120.0, readSample(operator, series), series)

		server.RunJobs()
		assert.Zero(t, readSample(operator, series), series)
	}
}

func TestProcessMetricsSurviveADatabaseOutage(t *testing.T) {
	server := apptest.StartServer(t)
	operator := server.NewOperatorClient()

	defer server.BlockDatabase()()

	assert.Positive(t, readSample(operator, "go_goroutines"))
}
