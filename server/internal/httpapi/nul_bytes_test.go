package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sila/server/dev/apptest"
)

func TestTextThatSpellsANULEscapeIsAccepted(t *testing.T) {
	t.Parallel()
	response := apptest.StartServer(t).NewClient().Post("/v1/sign-ups", apptest.Object{"email": "user@example.com", "password": `literal\u0000`})

	assert.Equal(t, http.StatusCreated, response.Status)
}
