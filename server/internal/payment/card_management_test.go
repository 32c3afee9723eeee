package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/simulator/gateway"
)

func listSavedCards(user apptest.User) []api.SavedCard {
	return apptest.Decode[[]api.SavedCard](user.Get("/v1/cards"))
}

func setDefaultCard(user apptest.User, cardID uuid.UUID) apptest.Response {
	return user.Put("/v1/cards/"+cardID.String()+"/default", nil)
}

func removeCard(user apptest.User, cardID uuid.UUID) apptest.Response {
	return user.Send(http.MethodDelete, "/v1/cards/"+cardID.String(), nil)
}

func TestLatestChoiceIsTheDefaultCard(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()
	firstID, secondID := user.AddCard(gateway.ApprovedCard), user.AddCard(gateway.SlowCard)

	setDefaultCard(user, firstID)
	setDefaultCard(user, secondID)

	cards := listSavedCards(user)
	assert.Equal(t, secondID, cards[0].ID)
	assert.Equal(t, []bool{true, false}, []bool{cards[0].IsDefault, cards[1].IsDefault})
}

func TestExpiredCardCannotBecomeTheDefault(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	cardID := user.AddCard(gateway.ApprovedCard)
	server.ExecSQL("UPDATE saved_cards SET expiry_year = 2026")

	assert.Equal(t, "card_expired", setDefaultCard(user, cardID).DecodeProblem().Code)
}

func TestRemovingTheDefaultCardPromotesTheNext(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()
	firstID, secondID := user.AddCard(gateway.ApprovedCard), user.AddCard(gateway.SlowCard)

	removeCard(user, firstID)

	cards := listSavedCards(user)
	require.Len(t, cards, 1)
	assert.Equal(t, secondID, cards[0].ID)
	assert.True(t, cards[0].IsDefault)
}

func TestRemovingACardKeepsItsPendingPayment(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t, gateway.SlowCard)
	user.PayIntent(user.buildRecharge(5000))

	require.Equal(t, http.StatusNoContent, removeCard(user.User, listSavedCards(user.User)[0].ID).Status)
	server.RunJobsAfter(2 * time.Minute)

	assert.Equal(t, 5000, user.getBalanceFils())
}

func TestAnotherUsersCardCannotBeChanged(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	cardID, otherUser := server.AddUser().AddCard(gateway.ApprovedCard), server.AddUser()

	assert.Equal(t, http.StatusNotFound, setDefaultCard(otherUser, cardID).Status)
	assert.Equal(t, http.StatusNotFound, removeCard(otherUser, cardID).Status)
}
