package apptest

import (
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sila/server/api"
)

var getOperatorContractRouter = sync.OnceValue(func() routers.Router {
	return lo.Must(legacy.NewRouter(lo.Must(openapi3.NewLoader().LoadFromData(api.OperatorDocument))))
})

// NewOperatorClient starts the operator listener and returns a client with a valid key.
func (s *Server) NewOperatorClient() Client {
	s.t.Helper()
	router, err := s.App.NewOperatorRouter()
	require.NoError(s.t, err)
	listener := httptest.NewServer(router)
	s.t.Cleanup(listener.Close)
	client := s.NewClient().WithToken(s.App.Settings.OperatorAPI.Keys[0])
	client.baseURL, client.contract = listener.URL, getOperatorContractRouter()
	return client
}

// NewRemoteClient returns a signed-out client for a server that runs in another process.
func NewRemoteClient(t testing.TB, baseURL string) Client {
	return newClient(&Server{t: t, httpClient: http.DefaultClient}, baseURL)
}
