package api_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/internal/account"
)

func assertPrivateOperationsAreRefused(t *testing.T, client apptest.Client, values samples) {
	for _, operation := range listPrivateOperations(t) {
		assert.Equal(t, http.StatusUnauthorized, operation.sendRequest(t, client, values, nil).Status, operation.id)
	}
}

func TestOnlyTheListedOperationsArePublic(t *testing.T) {
	t.Parallel()
	publicIDs := lo.FilterMap(listOperations(t, api.AppDocument), func(o operation, _ int) (string, bool) { return o.id, o.isPublic })

	assert.ElementsMatch(t, []string{
		"startSignUp", "verifySignUp", "startPasswordReset", "verifyPasswordReset", "signIn", "getConfiguration",
		"listServices", "listOffers", "listFaqs", "listStores", "listGiftTariffs", "getOfferTerms",
	}, publicIDs)
}

func TestPrivateOperationsRefuseAMissingToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	_, values := createAccount(t, server)

	assertPrivateOperationsAreRefused(t, server.NewClient(), values)
}

func TestPrivateOperationsRefuseAnExpiredToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	client, values := createAccount(t, server)

	server.Clock.AdvanceTime(account.SessionIdleTimeout)

	assertPrivateOperationsAreRefused(t, client, values)
}

func TestPrivateOperationsRefuseARevokedToken(t *testing.T) {
	t.Parallel()
	client, values := createAccount(t, startServer(t))

	client.Send(http.MethodDelete, "/v1/session", nil).RequireNoContent()

	assertPrivateOperationsAreRefused(t, client, values)
}
