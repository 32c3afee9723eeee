package operatorwebhook_test

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/config"
	"sila/server/internal/operatorwebhook"
)

func sendEventTo(t *testing.T, handler http.HandlerFunc) error {
	endpoint := httptest.NewServer(handler)
	defer endpoint.Close()
	getTime := func() time.Time { return time.Unix(1_800_000_000, 0) }
	client := operatorwebhook.NewClient(config.OperatorWebhook{URL: endpoint.URL, Secret: "shared-secret"}, getTime)
	return client.SendEvent(t.Context(), operatorwebhook.Event{})
}

func TestSignatureIsTheHMACOfTimestampAndBody(t *testing.T) {
	t.Parallel()
	err := sendEventTo(t, func(_ http.ResponseWriter, request *http.Request) {
		mac := hmac.New(sha256.New, []byte("shared-secret"))
		fmt.Fprintf(mac, "1800000000.%s", lo.Must(io.ReadAll(request.Body)))
		assert.Equal(t, fmt.Sprintf("t=1800000000,v1=%x", mac.Sum(nil)), request.Header.Get("Sila-Signature"))
	})

	assert.NoError(t, err)
}

func TestRedirectIsNotADelivery(t *testing.T) {
	t.Parallel()
	err := sendEventTo(t, http.RedirectHandler("/moved", http.StatusFound).ServeHTTP)

	assert.ErrorContains(t, err, "status 302")
}

func TestSettledTransactionIsSentOnceAfterAnOutage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	subscription := server.AddSubscription(fixture.Subscription{DebtFils: 2000})
	server.Webhook.SetMode(simulator.Outage)
	transaction := user.RechargeNumber(subscription.Msisdn, user.AddCard(gateway.ApprovedCard))
	server.RunJobs()

	server.Webhook.SetMode(simulator.Success)
	server.RunJobsAfter(time.Minute)
	server.RunJobsAfter(time.Hour)

	assert.Equal(t, []operatorwebhook.Event{{
		ID:         transaction.ID,
		Type:       "transaction.settled",
		OccurredAt: apptest.StartTime.UTC(),
		Transaction: &operatorwebhook.Transaction{
			Reference:              transaction.Reference,
			Type:                   "recharge",
			Status:                 "succeeded",
			Method:                 "card",
			ExternalSubscriptionID: subscription.ExternalID,
			TargetMsisdn:           subscription.Msisdn,
			AmountFils:             5000,
			DebtRepaidFils:         new(int64(2000)),
			CreditedFils:           new(int64(3000)),
			BalanceAfterFils:       new(int64(3000)),
		},
	}}, server.Webhook.ListEvents(""))
}

func TestPendingTransactionIsNotSent(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()

	user.RechargeNumber(user.AddLine(fixture.Subscription{}).Msisdn, user.AddCard(gateway.SlowCard))
	server.RunJobsAfter(time.Minute)

	assert.Empty(t, server.Webhook.ListEvents(""))
}
