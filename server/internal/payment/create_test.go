package payment_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
)

func TestFiftyConcurrentRequestsWithOneKeyMakeOneCharge(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)
	key := uuid.New()

	references := apptest.RunConcurrently(50, func(int) string {
		return apptest.Decode[api.Transaction](user.SendPayment(key, user.buildRecharge(5000), 5000)).Reference
	})

	assert.Len(t, lo.Uniq(references), 1)
	assert.Len(t, server.Gateway.ListSucceededCharges(), 1)
	assert.Equal(t, 5000, user.getBalanceFils())
}

func TestSameKeyWithAnotherBodyIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t, gateway.ApprovedCard)
	key := uuid.New()
	user.SendPayment(key, user.buildRecharge(5000), 5000)

	assert.Equal(t, http.StatusUnprocessableEntity, user.SendPayment(key, user.buildRecharge(6000), 6000).Status)
}

func TestKnownKeyIsAnsweredDespiteTheRateLimit(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerWithSettings(t, map[string]string{"LIMIT_PAYMENTS_PER_MINUTE": "1"})
	user := addPayer(server, gateway.ApprovedCard, fixture.Subscription{})
	key := uuid.New()
	user.SendPayment(key, user.buildRecharge(5000), 5000)

	assert.Equal(t, http.StatusTooManyRequests, user.SendPayment(uuid.New(), user.buildRecharge(5000), 5000).Status)
	assert.Equal(t, http.StatusOK, user.SendPayment(key, user.buildRecharge(5000), 5000).Status)
}

func TestTotalThatDiffersFromTheQuoteIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t, gateway.ApprovedCard)

	assert.Equal(t, "quote_changed", user.SendPayment(uuid.New(), user.buildRecharge(5000), 4000).DecodeProblem().Code)
}

func TestRefusalStoresNoKey(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t, gateway.ApprovedCard)
	key := uuid.New()

	user.SendPayment(key, user.buildRecharge(250_000), 250_000)

	assert.Equal(t, http.StatusNotFound, user.Get("/v1/idempotency-keys/"+key.String()).Status)
}

func TestKeyFindsItsTransactionOnlyForThePayer(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.ApprovedCard)
	key := uuid.New()
	expected := apptest.Decode[api.Transaction](user.SendPayment(key, user.buildRecharge(5000), 5000))

	assert.Equal(t, expected.ID, apptest.Decode[api.Transaction](user.Get("/v1/idempotency-keys/"+key.String())).ID)
	assert.Equal(t, http.StatusNotFound, server.AddUser().Get("/v1/idempotency-keys/"+key.String()).Status)
}
