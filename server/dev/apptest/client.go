package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sila/server/api"
)

var getContractRouter = sync.OnceValue(func() routers.Router {
	return lo.Must(legacy.NewRouter(lo.Must(openapi3.NewLoader().LoadFromData(api.AppDocument))))
})

// Object is a JSON request body.
type Object = map[string]any

// Client calls the app API and validates each response against the OpenAPI document.
type Client struct {
	server   *Server
	header   http.Header
	baseURL  string
	contract routers.Router
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a signed-out client that accepts English.
func (s *Server) NewClient() Client {
	return newClient(s, s.APIURL)
}

func newClient(server *Server, baseURL string) Client {
	header := http.Header{"Accept-Language": {"en"}, "Content-Type": {"application/json"}}
	return Client{server: server, header: header, baseURL: baseURL, contract: getContractRouter()}
}

// WithHeader returns a copy that sends the header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithToken returns a copy that is signed in.
func (c Client) WithToken(token string) Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c Client) Post(path string, body any) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Send sends body as JSON, or unchanged if it is a []byte.
func (c Client) Send(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	encoded, isRaw := body.([]byte)
	if !isRaw && body != nil {
		encoded = lo.Must(json.Marshal(body))
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.baseURL+path, bytes.NewReader(encoded))
	require.NoError(t, err)
	request.Header = c.header.Clone()
	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, t: t}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, c.validateResponse(request, response))
	return response
}

func (c Client) validateResponse(request *http.Request, response Response) error {
	route, _, _ := c.contract.FindRoute(request)
	if route == nil {
		return nil // Health checks and webhooks are outside the document.
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !json.Valid(response.Body)},
	})
}

// Decode requires a 2xx status and returns the body.
func Decode[Body any](response Response) (body Body) {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, string(response.Body))
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// DecodeProblem requires an error status and returns its problem.
func (r Response) DecodeProblem() (body api.Problem) {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, string(r.Body))
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}

// RequireNoContent requires the status 204.
func (r Response) RequireNoContent() {
	r.t.Helper()
	require.Equal(r.t, http.StatusNoContent, r.Status, string(r.Body))
}
