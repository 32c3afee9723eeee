package api_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
)

// maxRefusalDuration detects unbounded work, and is far above what a busy machine adds.
const maxRefusalDuration = 10 * time.Second

// endpoint is an operation with a client that may call it.
type endpoint struct {
	operation
	t            *testing.T
	client       apptest.Client
	values       samples
	maxBodyBytes int
}

// runOnEveryEndpoint runs check as a subtest for each operation of both APIs.
func runOnEveryEndpoint(t *testing.T, check func(endpoint)) {
	server := startServer(t)
	documents := []struct {
		name         string
		source       []byte
		createClient func(*testing.T, *apptest.Server) (apptest.Client, samples)
		maxBodyBytes int
	}{
		{"app", api.AppDocument, createAccount, 64 << 10},
		{"operator", api.OperatorDocument, createOperator, 16 << 20},
	}
	for _, document := range documents {
		client, values := document.createClient(t, server)
		for _, operation := range listOperations(t, document.source) {
			t.Run(document.name+" "+operation.id, func(t *testing.T) {
				check(endpoint{operation: operation, t: t, client: client, values: values, maxBodyBytes: document.maxBodyBytes})
			})
		}
	}
}

func (e endpoint) sendValue(location string, value any) (status int, description string) {
	response := e.sendRequest(e.t, e.client, e.values, overrides{location: value})
	return response.Status, fmt.Sprintf("%s = %.40q: status %d, %.200s", location, value, response.Status, response.Body)
}

func (e endpoint) assertRefused(location string, value any) {
	startedAt := time.Now()
	status, description := e.sendValue(location, value)
	assert.Less(e.t, time.Since(startedAt), maxRefusalDuration, description)
	assert.Contains(e.t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, status, description)
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	runOnEveryEndpoint(t, func(e endpoint) {
		if e.bodySchema == nil {
			return
		}
		for _, body := range []string{"", "{", `{"a":`, "null", "1", `"text"`, "[null]", "\x00", "\xff\xfe"} {
			e.assertRefused(bodyLocation, []byte(body))
		}
	})
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	runOnEveryEndpoint(t, func(e endpoint) {
		if e.bodySchema != nil {
			status, description := e.sendValue(bodyLocation, []byte(strings.Repeat(" ", e.maxBodyBytes+1)))
			assert.Equal(e.t, http.StatusRequestEntityTooLarge, status, description)
		}
	})
}

func TestDeeplyNestedBodyIsRefused(t *testing.T) {
	t.Parallel()
	runOnEveryEndpoint(t, func(e endpoint) {
		if e.bodySchema == nil {
			return
		}
		for _, depth := range []int{9000, 30_000} { // Below and above the limit of encoding/json.
			e.assertRefused(bodyLocation, []byte(strings.Repeat("[", depth)+strings.Repeat("]", depth)))
		}
	})
}

func TestNULByteInAnyFieldIsRefused(t *testing.T) {
	t.Parallel()
	runOnEveryEndpoint(t, func(e endpoint) {
		for _, field := range e.listFields() {
			e.assertRefused(field.location, "before\x00after")
		}
	})
}

func TestNumberBeyondInt64IsRefused(t *testing.T) {
	t.Parallel()
	runOnEveryEndpoint(t, func(e endpoint) {
		for _, field := range e.listFields() {
			if !field.schema.Type.Is("integer") && !field.schema.Type.Is("number") {
				continue
			}
			for _, number := range []json.Number{"9223372036854775808", "-9223372036854775809", "1e308", "1e999999999"} {
				e.assertRefused(field.location, number)
			}
		}
	})
}

func TestBoundaryValueInAnyFieldCausesNoServerError(t *testing.T) {
	t.Parallel()
	boundaryValues := []any{
		json.Number("9223372036854775807"), json.Number("-9223372036854775808"), json.Number("2147483647"),
		json.Number("-1"), json.Number("0"), json.Number("0.5"), nil, "", "\xff", strings.Repeat("a", 10_000),
		"0000-01-01", "9999-12-31", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59",
	}
	runOnEveryEndpoint(t, func(e endpoint) {
		for _, field := range e.listFields() {
			for _, value := range boundaryValues {
				status, description := e.sendValue(field.location, value)
				assert.Less(e.t, status, http.StatusInternalServerError, description)
			}
		}
	})
}
