package shortcut_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
)

func buildShortcuts(actionKeys ...string) []api.Shortcut {
	return lo.Map(actionKeys, func(actionKey string, position int) api.Shortcut {
		return api.Shortcut{ActionKey: actionKey, Position: position}
	})
}

func setShortcuts(user apptest.User, shortcuts []api.Shortcut) apptest.Response {
	return user.Put("/v1/me/shortcuts", api.SetShortcutsJSONBody{Shortcuts: shortcuts})
}

func TestHomeReturnsShortcutsByPosition(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()

	setShortcuts(user, []api.Shortcut{{ActionKey: "recharge", Position: 4}, {ActionKey: "send_gift", Position: 0}})

	assert.Equal(t, new(buildShortcuts("send_gift", "recharge")), user.GetHome().Shortcuts)
}

func TestEmptyShortcutBarDiffersFromTheDefault(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user, otherUser := server.AddUser(), server.AddUser()

	setShortcuts(user, buildShortcuts())

	assert.Equal(t, &[]api.Shortcut{}, user.GetHome().Shortcuts)
	assert.Nil(t, otherUser.GetHome().Shortcuts)
}

func TestInvalidShortcutBarIsRefused(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()

	for name, actionKeys := range map[string][]string{
		"seven actions": {"a", "b", "c", "d", "e", "f", "g"},
		"duplicate key": {"recharge", "recharge"},
	} {
		assert.Equal(t, "malformed_request", setShortcuts(user, buildShortcuts(actionKeys...)).DecodeProblem().Code, name)
	}
}
