package operatorapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
)

type route struct{ method, path string }

func listOperatorRoutes(t *testing.T) (routes []route) {
	document, err := openapi3.NewLoader().LoadFromData(api.OperatorDocument)
	require.NoError(t, err)
	for pattern, item := range document.Paths.Map() {
		for method := range item.Operations() {
			routes = append(routes, route{method, regexp.MustCompile(`{\w+}`).ReplaceAllString(pattern, "1")})
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

func TestSubscriberTokenOpensNoOperatorRoute(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.NewOperatorClient().WithToken(server.AddUser().Token)

	for _, route := range listOperatorRoutes(t) {
		assert.Equal(t, http.StatusUnauthorized, client.Send(route.method, route.path, nil).Status, route)
	}
}

func TestOperatorKeyOpensNothingOnThePublicListener(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.NewClient().WithToken(server.App.Settings.OperatorAPI.Keys[0])

	for _, route := range append(listOperatorRoutes(t), route{http.MethodGet, "/metrics"}) {
		assert.Contains(t, []int{http.StatusUnauthorized, http.StatusNotFound}, client.Send(route.method, route.path, nil).Status, route)
	}
}

func TestEveryListedKeyAndNoOtherIsValid(t *testing.T) {
	t.Parallel()
	oldKey, newKey, retiredKey := strings.Repeat("a", 32), strings.Repeat("b", 32), strings.Repeat("c", 32)
	client := apptest.StartServerWithSettings(t, map[string]string{"OPERATOR_API_KEYS": oldKey + "," + newKey}).NewOperatorClient()

	for key, expectedStatus := range map[string]int{oldKey: 200, newKey: 200, retiredKey: 401, "": 401} {
		assert.Equal(t, expectedStatus, client.WithToken(key).Get("/v1/unresolved-orders").Status, key)
	}
}

func TestResponseHasARequestID(t *testing.T) {
	t.Parallel()
	response := apptest.StartServer(t).NewOperatorClient().Get("/v1/unresolved-orders")

	assert.Len(t, response.Header.Get("X-Request-Id"), 36)
}
