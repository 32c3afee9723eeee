package line_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func renameLine(user apptest.User, line api.Line, nickname string) apptest.Response {
	return user.Send(http.MethodPatch, "/v1/lines/"+line.ID.String(), apptest.Object{"nickname": nickname})
}

func TestNicknameLimitCountsCharactersNotBytes(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()
	line := user.AddLine(fixture.Subscription{})

	for _, character := range []string{"a", "ص", "مّ", "🇯🇴"} {
		assert.Equal(t, http.StatusOK, renameLine(user, line, strings.Repeat(character, 20)).Status)
		assert.Equal(t, "nickname_too_long", renameLine(user, line, strings.Repeat(character, 21)).DecodeProblem().Code)
	}
}

func TestNicknameDropsExtraSpacesAndDirectionMarks(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()
	line := user.AddLine(fixture.Subscription{})

	assert.Equal(t, "My line", apptest.Decode[api.Line](renameLine(user, line, " \u202eMy \n line ")).Nickname)
}

func TestAnotherUsersLineIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	line := server.AddUser().AddLine(fixture.Subscription{})
	otherUser := server.AddUser()

	assert.Equal(t, http.StatusNotFound, renameLine(otherUser, line, "Mine").Status)
	assert.Equal(t, http.StatusNotFound, otherUser.Send(http.MethodDelete, "/v1/lines/"+line.ID.String(), nil).Status)
}

func TestRemovingALineKeepsItsBalance(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	line := user.AddLine(fixture.Subscription{Msisdn: msisdn, BalanceFils: 7250})

	user.Send(http.MethodDelete, "/v1/lines/"+line.ID.String(), nil)

	assert.EqualValues(t, 7250, apptest.Decode[api.Line](startLink(server, user).sendCorrectCode()).BalanceFils)
}
