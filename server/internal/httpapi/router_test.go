package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sila/server/dev/apptest"
)

func TestProblemDetailFollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).NewClient()
	cases := map[string]string{
		"en-GB,en;q=0.9": "You were signed out. Sign in again.",
		"ar-JO":          "انتهت جلستك. سجّل دخولك من جديد.",
		"":               "انتهت جلستك. سجّل دخولك من جديد.",
	}
	for acceptLanguage, expected := range cases {
		assert.Equal(t, expected, client.WithHeader("Accept-Language", acceptLanguage).Get("/v1/home").DecodeProblem().Detail)
	}
}

func TestBodyOver64KiBIsRefused(t *testing.T) {
	t.Parallel()
	response := apptest.StartServer(t).NewClient().Post("/v1/sessions", apptest.Object{"email": strings.Repeat("a", 64<<10)})

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
}

func TestContractViolationNamesTheFieldWithoutItsValue(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()

	refusal := user.Post("/v1/quotes", apptest.Object{"type": "recharge", "method": "voucher", "voucherCode": "98765"}).DecodeProblem()

	assert.Contains(t, *refusal.Cause, "voucherCode")
	assert.NotContains(t, *refusal.Cause, "98765")
}

func TestOnlyReadinessFailsWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.NewClient()
	assert.Equal(t, http.StatusNoContent, client.Get("/readyz").Status)

	defer server.BlockDatabase()()

	assert.Equal(t, http.StatusServiceUnavailable, client.Get("/readyz").Status)
	assert.Equal(t, http.StatusNoContent, client.Get("/healthz").Status)
}
