package httpapi

import (
	"errors"
	"io"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStatementThatFailsMidwayBreaksTheDownload(t *testing.T) {
	failingStatement := statementResponse{func(output io.Writer) error {
		_, err := output.Write(make([]byte, 64<<10))
		return errors.Join(err, errors.New("database is unavailable"))
	}}
	engine := gin.New()
	engine.GET("/", func(c *gin.Context) { assert.Error(t, failingStatement.VisitGetStatementResponse(c.Writer)) })
	server := httptest.NewServer(engine)
	defer server.Close()

	response, err := server.Client().Get(server.URL)
	require.NoError(t, err)
	defer response.Body.Close()
	_, err = io.ReadAll(response.Body)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
