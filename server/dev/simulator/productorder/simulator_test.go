package productorder_test

import (
	"net/http/httptest"
	"path/filepath"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/simulator/productorder"
	"sila/server/internal/config"
	"sila/server/internal/ordering"
)

func startSimulator(t *testing.T, path string, now time.Time) *ordering.Client {
	orderSimulator, err := productorder.OpenSimulator(path, func() time.Time { return now })
	require.NoError(t, err)
	engine := gin.New()
	orderSimulator.RegisterRoutes(engine.Group("/"))
	server := httptest.NewServer(engine)
	t.Cleanup(server.Close)
	return ordering.NewClient(config.Ordering{URL: server.URL})
}

func TestOrderSurvivesARestartOfTheSimulator(t *testing.T) {
	path, startTime := filepath.Join(t.TempDir(), "orders.jsonl"), time.Unix(0, 0)
	request := ordering.ProductOrder{ExternalID: "SL-2222-2222", Items: []ordering.Item{{ID: "1", Action: "add"}}}
	created, err := startSimulator(t, path, startTime).CreateOrder(t.Context(), request)
	require.NoError(t, err)

	order, err := startSimulator(t, path, startTime.Add(productorder.ProcessingDuration)).GetOrder(t.Context(), created.ID)

	require.NoError(t, err)
	assert.Equal(t, ordering.StateCompleted, order.State)
}
