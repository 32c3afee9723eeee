package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

const day = 24 * time.Hour

func signIn(server *apptest.Server, email, password string) apptest.Response {
	return server.NewClient().Post("/v1/sessions", apptest.Object{"email": email, "password": password, "deviceName": "Phone"})
}

func exhaustSignInLimit(server *apptest.Server, email string) {
	for range 10 {
		signIn(server, email, "wrong-password")
	}
}

func resetPassword(server *apptest.Server, email, password string) apptest.Response {
	client := server.NewClient()
	reset := apptest.Decode[api.StartPasswordReset201JSONResponse](client.Post("/v1/password-resets", apptest.Object{"email": email}))
	return client.Post("/v1/password-resets/"+reset.PasswordResetID.String()+"/verification",
		apptest.Object{"code": server.Inbox.FindLatestCode(email), "password": password, "deviceName": "Phone"})
}

func TestSignInIgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()

	assert.Equal(t, http.StatusCreated, signIn(server, " "+strings.ToUpper(user.Email)+" ", fixture.Password).Status)
}

func TestSignInAnswersUnknownAddressLikeWrongPassword(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()

	assert.Equal(t, signIn(server, user.Email, "wrong-password").DecodeProblem(), signIn(server, email, "wrong-password").DecodeProblem())
}

func TestSignInIsLimitedAfterTenFailures(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	exhaustSignInLimit(server, user.Email)

	response := signIn(server, user.Email, fixture.Password)

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestSuccessfulSignInsDoNotCountTowardsTheLimit(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()

	for range 12 {
		assert.Equal(t, http.StatusCreated, signIn(server, user.Email, fixture.Password).Status)
	}
}

func TestPasswordResetSignsInDespiteTheSignInLimit(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	exhaustSignInLimit(server, user.Email)

	authentication := apptest.Decode[api.Authentication](resetPassword(server, user.Email, "new-password"))

	assert.Equal(t, http.StatusOK, server.NewClient().WithToken(authentication.Token).Get("/v1/me").Status)
}

func TestPasswordResetEndsOtherSessions(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()

	resetPassword(server, user.Email, "new-password")

	assert.Equal(t, http.StatusUnauthorized, user.Get("/v1/me").Status)
}

func TestSignOutRevokesTheToken(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()

	user.Send(http.MethodDelete, "/v1/session", nil)

	assert.Equal(t, http.StatusUnauthorized, user.Get("/v1/me").Status)
}

func TestSessionEndsAfterThirtyIdleDays(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()

	server.Clock.AdvanceTime(30 * day)

	assert.Equal(t, http.StatusUnauthorized, user.Get("/v1/me").Status)
}

func TestRequestRestartsTheIdleTimeout(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()

	server.Clock.AdvanceTime(29 * day)
	user.Get("/v1/me")
	server.Clock.AdvanceTime(29 * day)

	assert.Equal(t, http.StatusOK, user.Get("/v1/me").Status)
}
