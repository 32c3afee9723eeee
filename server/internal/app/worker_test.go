package app_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func TestHangingOperatorWebhookDoesNotDelayOrders(t *testing.T) {
	t.Parallel()
	webhook := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { <-t.Context().Done() }))
	t.Cleanup(webhook.Close)
	server := apptest.StartServerWithSettings(t, map[string]string{
		"OPERATOR_WEBHOOK_URL": webhook.URL, "OPERATOR_WEBHOOK_TIMEOUT": "1h", "OUTBOX_LEASE": "1h", "WORKER_CONCURRENCY": "1",
	})
	user := server.AddSubscriber(fixture.Subscription{})
	user.PayIntent(user.BuildVoucherRecharge(5000))
	renewal := user.PayIntent(user.BuildRenewal())

	workerErrors := make(chan error, 1)
	go func() { workerErrors <- server.App.RunWorker(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-workerErrors) })

	assert.Eventually(t, func() bool {
		_, isSubmitted := server.Ordering.Records.Get(renewal.Reference)
		return isSubmitted
	}, 20*time.Second, 20*time.Millisecond, "the order was not submitted")
}
