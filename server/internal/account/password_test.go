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

func changePassword(user apptest.User, currentPassword, newPassword string) apptest.Response {
	return user.Put("/v1/me/password", apptest.Object{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestPasswordChangeReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()

	changePassword(user, fixture.Password, "new-password")

	assert.Equal(t, http.StatusCreated, signIn(server, user.Email, "new-password").Status)
	assert.Equal(t, "credentials_incorrect", signIn(server, user.Email, fixture.Password).DecodeProblem().Code)
}

func TestPasswordChangeEndsOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	otherDevice := addDevice(server, user)

	changePassword(user, fixture.Password, "new-password")

	assert.Equal(t, http.StatusOK, user.Get("/v1/me").Status)
	assert.Equal(t, http.StatusUnauthorized, otherDevice.Get("/v1/me").Status)
}

func TestPasswordChangeRefusesInvalidPasswords(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()

	assert.Equal(t, "password_incorrect", changePassword(user, "wrong-password", "new-password").DecodeProblem().Code)
	assert.Equal(t, "password_too_short", changePassword(user, fixture.Password, "1234567").DecodeProblem().Code)
}

func TestPasswordChangeAndDeletionShareOneGuessLimit(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()
	for range 5 {
		changePassword(user, "wrong-password", "new-password")
		user.DeleteAccount("wrong-password")
	}

	assert.Equal(t, http.StatusTooManyRequests, changePassword(user, fixture.Password, "new-password").Status)
	assert.Equal(t, http.StatusTooManyRequests, user.DeleteAccount(fixture.Password).Status)
}

func TestPasswordOf72BytesMatchesOnlyExactly(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	password := strings.Repeat("ص", 36)

	changePassword(user, fixture.Password, password)

	assert.Equal(t, http.StatusCreated, signIn(server, user.Email, password).Status)
	assert.Equal(t, http.StatusUnprocessableEntity, signIn(server, user.Email, password+"x").Status)
}

func TestPasswordResetForUnknownAddressSucceedsButMailsNoCode(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	response := server.NewClient().Post("/v1/password-resets", apptest.Object{"email": email})

	assert.Equal(t, http.StatusCreated, response.Status)
	assert.Empty(t, server.Inbox.ListMessages(email)[0].Code)
}

func TestPasswordResetCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	reset := apptest.Decode[api.StartPasswordReset201JSONResponse](user.Post("/v1/password-resets", apptest.Object{"email": user.Email}))

	server.Clock.AdvanceTime(10 * time.Minute)

	response := user.Post("/v1/password-resets/"+reset.PasswordResetID.String()+"/verification",
		apptest.Object{"code": server.Inbox.FindLatestCode(user.Email), "password": "new-password", "deviceName": "Phone"})
	assert.Equal(t, "code_expired", response.DecodeProblem().Code)
}
