package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/simulator"
	"sila/server/dev/simulator/gateway"
)

type openCardSetup struct {
	api.CardSetup
	server *apptest.Server
	user   apptest.User
}

func startCardSetup(t *testing.T) openCardSetup {
	server := apptest.StartServer(t)
	user := server.AddUser()
	return openCardSetup{CardSetup: apptest.Decode[api.CardSetup](user.Post("/v1/card-setups", nil)), server: server, user: user}
}

func (s openCardSetup) submitCard(cardNumber string) {
	s.server.EnterCard(s.ActionURL, cardNumber)
}

func (s openCardSetup) requestCompletion(user apptest.User) apptest.Response {
	return user.Post("/v1/card-setups/"+s.ID.String()+"/completion", nil)
}

func (s openCardSetup) completeSetup() api.CardSetup {
	return apptest.Decode[api.CardSetup](s.requestCompletion(s.user))
}

func TestCardSetupSavesTheCardWithoutChargingIt(t *testing.T) {
	t.Parallel()
	setup := startCardSetup(t)

	setup.submitCard(gateway.ApprovedCard)

	assert.EqualValues(t, "succeeded", setup.completeSetup().Status)
	assert.Equal(t, "08/30", listSavedCards(setup.user)[0].Expiry)
	assert.Zero(t, setup.server.Gateway.ListSucceededCharges()[0].AmountFils)
}

func TestDeclinedCardSetupGivesTheReason(t *testing.T) {
	t.Parallel()
	setup := startCardSetup(t)

	setup.submitCard(gateway.DeclinedCard)

	assert.Equal(t, "The card doesn't have enough funds.", setup.completeSetup().FailureReason.En)
	assert.Empty(t, listSavedCards(setup.user))
}

func TestClosingTheCardPageCancelsTheSetupWithoutAReason(t *testing.T) {
	t.Parallel()
	setup := startCardSetup(t)

	assert.Equal(t, api.CardSetup{ID: setup.ID, Status: "failed"}, setup.completeSetup())
}

func TestSlowCardSetupIsSavedByTheJob(t *testing.T) {
	t.Parallel()
	setup := startCardSetup(t)
	setup.submitCard(gateway.SlowCard)
	require.EqualValues(t, "pending", setup.completeSetup().Status)

	setup.server.RunJobsAfter(2 * time.Minute)

	assert.Len(t, listSavedCards(setup.user), 1)
}

func TestAbandonedCardSetupIsCancelledAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	setup := startCardSetup(t)

	setup.server.RunJobsAfter(15 * time.Minute)
	setup.submitCard(gateway.ApprovedCard)

	assert.EqualValues(t, "failed", setup.completeSetup().Status)
}

func TestRepeatedCompletionDoesNotRestoreARemovedCard(t *testing.T) {
	t.Parallel()
	setup := startCardSetup(t)
	setup.submitCard(gateway.ApprovedCard)
	setup.completeSetup()
	removeCard(setup.user, listSavedCards(setup.user)[0].ID)

	setup.completeSetup()

	assert.Empty(t, listSavedCards(setup.user))
}

func TestAnotherUsersCardSetupIsNotFound(t *testing.T) {
	t.Parallel()
	setup := startCardSetup(t)

	assert.Equal(t, http.StatusNotFound, setup.requestCompletion(setup.server.AddUser()).Status)
}

func TestEleventhCardSetupInAnHourIsRefused(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()
	for range 10 {
		require.Equal(t, http.StatusCreated, user.Post("/v1/card-setups", nil).Status)
	}

	assert.Equal(t, http.StatusTooManyRequests, user.Post("/v1/card-setups", nil).Status)
}

func TestCardSetupReportsAGatewayOutage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Gateway.SetMode(simulator.Outage)

	assert.Equal(t, "gateway_unavailable", server.AddUser().Post("/v1/card-setups", nil).DecodeProblem().Code)
}
