package payment_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/simulator"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/secret"
)

func (p payer) startNewCardPayment(saveCard bool) api.Transaction {
	intent := p.buildRecharge(5000)
	intent.SavedCardID, intent.SaveCard = nil, &saveCard
	return p.PayIntent(intent)
}

func (p payer) cancelPayment(transaction api.Transaction) api.Transaction {
	return apptest.Decode[api.Transaction](p.Post("/v1/transactions/"+transaction.ID.String()+"/cancellation", nil))
}

func sendCallback(server *apptest.Server, key secret.Key, reference string, signedAt time.Time) apptest.Response {
	body := []byte(`{"reference":"` + reference + `"}`)
	return server.NewClient().WithHeader(secret.SignatureHeader, key.SignBody(body, signedAt)).Post("/webhooks/card-gateway", body)
}

func TestDeclinedCardFailsWithItsReason(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t, gateway.DeclinedCard)

	transaction := user.PayIntent(user.buildRecharge(5000))

	assert.Equal(t, "The card doesn't have enough funds.", transaction.FailureReason.En)
	assert.Zero(t, user.getBalanceFils())
}

func TestNewCardIsSavedOnlyOnRequest(t *testing.T) {
	t.Parallel()
	for saveCard, expectedCardCount := range map[bool]int{false: 1, true: 2} {
		server, user := startServerWithPayer(t, gateway.SlowCard)

		server.EnterCard(user.startNewCardPayment(saveCard).ActionURL, gateway.ApprovedCard)
		server.RunJobsAfter(2 * time.Second)

		require.Equal(t, 5000, user.getBalanceFils())
		assert.Len(t, apptest.Decode[[]api.SavedCard](user.Get("/v1/cards")), expectedCardCount)
	}
}

func TestThreeDSecureDecisionSettlesThePayment(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ThreeDSecureCard)

	for decision, expected := range map[string]api.TransactionStatus{"approve": "succeeded", "reject": "failed"} {
		transaction := user.PayIntent(user.buildRecharge(5000))
		server.SubmitCardPage(transaction.ActionURL, url.Values{"decision": {decision}})
		server.RunJobsAfter(2 * time.Second)

		assert.Equal(t, expected, user.GetTransaction(transaction.ID).Status)
	}
}

func TestCancelledPaymentCannotBeChargedLater(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)
	transaction := user.startNewCardPayment(false)

	cancelled := user.cancelPayment(transaction)
	server.EnterCard(transaction.ActionURL, gateway.ApprovedCard)

	assert.Equal(t, api.TransactionStatusFailed, cancelled.Status)
	assert.Empty(t, server.Gateway.ListSucceededCharges())
}

func TestCancellingACapturedChargeSettlesIt(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.SlowCard)
	transaction := user.PayIntent(user.buildRecharge(5000))
	server.Clock.AdvanceTime(2 * time.Minute)

	assert.Equal(t, api.TransactionStatusSucceeded, user.cancelPayment(transaction).Status)
}

func TestAbandonedCardPageFailsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)
	transaction := user.startNewCardPayment(false)

	server.RunJobsAfter(14 * time.Minute)
	assert.Equal(t, api.TransactionStatusPending, user.GetTransaction(transaction.ID).Status)
	server.RunJobsAfter(time.Minute)
	assert.Equal(t, api.TransactionStatusFailed, user.GetTransaction(transaction.ID).Status)
}

func TestGatewayOutageLeavesThePaymentPendingUntilTheRetry(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)
	server.Gateway.SetMode(simulator.Outage)
	assert.Equal(t, api.TransactionStatusPending, user.PayIntent(user.buildRecharge(5000)).Status)

	server.Gateway.SetMode(simulator.Success)
	server.RunJobsAfter(2 * time.Second)

	assert.Equal(t, 5000, user.getBalanceFils())
}

func TestRepeatedCallbacksCreditOnce(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.SlowCard)
	transaction := user.PayIntent(user.buildRecharge(5000))
	server.Clock.AdvanceTime(2 * time.Minute)

	apptest.RunConcurrently(10, func(int) apptest.Response {
		return sendCallback(server, server.Gateway.WebhookSecret, transaction.Reference, server.Clock.Now())
	})

	assert.Equal(t, 5000, user.getBalanceFils())
}

func TestCallbackWithoutAValidRecentSignatureChangesNothing(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.SlowCard)
	reference := user.PayIntent(user.buildRecharge(5000)).Reference
	server.Clock.AdvanceTime(6 * time.Minute)

	unsigned := server.NewClient().Post("/webhooks/card-gateway", apptest.Object{"reference": reference})
	wronglySigned := sendCallback(server, "another-key", reference, server.Clock.Now())
	replayed := sendCallback(server, server.Gateway.WebhookSecret, reference, apptest.StartTime)

	for _, response := range []apptest.Response{unsigned, wronglySigned, replayed} {
		assert.Equal(t, http.StatusUnauthorized, response.Status)
	}
	assert.Zero(t, user.getBalanceFils())
}

func TestChargeForATerminatedSubscriptionIsRefunded(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.SlowCard)
	transaction := user.PayIntent(user.buildRecharge(5000))
	server.ExecSQL("UPDATE subscriptions SET status = 'terminated'")

	server.RunJobsAfter(2 * time.Minute)

	refundID := user.GetTransaction(transaction.ID).RefundTransactionID
	assert.Equal(t, api.TransactionStatusSucceeded, user.GetTransaction(*refundID).Status)
	assert.True(t, server.Gateway.ListSucceededCharges()[0].Refunded)
}
