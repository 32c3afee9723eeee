package gift_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func TestGiftFindsBothLinesAfterWaitingForTheirLocks(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerWithTariffs(t)
	sender := server.AddSubscriber(fixture.Subscription{BalanceFils: 5000})
	recipient := server.AddSubscription(fixture.Subscription{})
	// These rows make the planner use the indexes, as it does in production.
	server.ExecSQL(`
		INSERT INTO subscriptions (id, external_id, msisdn, line_type, plan_code, status, pay_later_eligible, created_at)
		SELECT gen_random_uuid(), n, 790000000 + n, 'postpaid', $1, 'active', false, now() FROM generate_series(1, 5000) n`,
		fixture.PostpaidPlan)
	server.ExecSQL("ANALYZE subscriptions")
	writer, err := server.App.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = writer.Exec(t.Context(), "UPDATE subscriptions SET pay_later_eligible = true WHERE id IN ($1, $2)", sender.Line.SubscriptionID, recipient.ID)
	require.NoError(t, err)

	responses := make(chan apptest.Response, 1)
	go func() {
		defer close(responses)
		responses <- sender.Post("/v1/quotes", sender.BuildGift(recipient.Msisdn, "credit", 1000))
	}()
	waitForBlockedQuery(t, server)
	require.NoError(t, writer.Commit(t.Context()))

	response := <-responses
	assert.Equal(t, http.StatusOK, response.Status, string(response.Body))
}

func waitForBlockedQuery(t *testing.T, server *apptest.Server) {
	assert.Eventually(t, func() bool {
		result, err := server.App.DB.Pool.Exec(t.Context(), "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
		return err == nil && result.RowsAffected() > 0
	}, time.Minute, 10*time.Millisecond, "no query waits for a lock")
}
