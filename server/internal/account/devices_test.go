package account_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func addDevice(server *apptest.Server, user apptest.User) apptest.Client {
	authentication := apptest.Decode[api.Authentication](signIn(server, user.Email, fixture.Password))
	return server.NewClient().WithToken(authentication.Token)
}

func listSessions(client apptest.Client) []api.Session {
	return apptest.Decode[[]api.Session](client.Get("/v1/sessions"))
}

func getSessionPath(client apptest.Client) string {
	session, _ := lo.Find(listSessions(client), func(session api.Session) bool { return session.Current })
	return "/v1/sessions/" + session.ID.String()
}

func TestSessionListMarksTheCurrentDevice(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	addDevice(server, user)

	actual := lo.Associate(listSessions(user.Client), func(session api.Session) (string, bool) { return session.DeviceName, session.Current })

	assert.Equal(t, map[string]bool{"Test phone": true, "Phone": false}, actual)
}

func TestSessionListOmitsIdleSessions(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()

	server.Clock.AdvanceTime(30 * day)

	assert.Len(t, listSessions(addDevice(server, user)), 1)
}

func TestEndingAnotherSessionRevokesOnlyItsToken(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	otherDevice := addDevice(server, user)

	user.Send(http.MethodDelete, getSessionPath(otherDevice), nil)

	assert.Equal(t, http.StatusUnauthorized, otherDevice.Get("/v1/me").Status)
	assert.Equal(t, http.StatusOK, user.Get("/v1/me").Status)
}

func TestAnotherUsersSessionIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	response := server.AddUser().Send(http.MethodDelete, getSessionPath(server.AddUser().Client), nil)

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestBiometricLoginIsPerDevice(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()

	user.Send(http.MethodPatch, "/v1/me", apptest.Object{"biometricEnabled": true})

	assert.True(t, apptest.Decode[api.User](user.Get("/v1/me")).BiometricEnabled)
	assert.False(t, apptest.Decode[api.User](addDevice(server, user).Get("/v1/me")).BiometricEnabled)
}

func TestPushTokenWithANulCharacterIsRefused(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()

	assert.Equal(t, http.StatusBadRequest, user.RegisterPushToken("token\x00").Status)
}
