package storage_test

import (
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/simulator/storage"
	"sila/server/internal/config"
	"sila/server/internal/objectstore"
)

func startSimulator(t *testing.T, directory string) *objectstore.Client {
	simulator, err := storage.OpenSimulator(directory)
	require.NoError(t, err)
	engine := gin.New()
	simulator.RegisterRoutes(engine)
	server := httptest.NewServer(engine)
	t.Cleanup(server.Close)
	return objectstore.NewClient(config.ObjectStore{
		Endpoint: server.URL, Region: "local", Bucket: storage.Bucket, AccessKeyID: "test", SecretAccessKey: "test",
	})
}

func TestObjectsSurviveARestart(t *testing.T) {
	directory := t.TempDir()
	require.NoError(t, startSimulator(t, directory).PutObject(t.Context(), "invoices/1.pdf", "application/pdf", []byte("content")))

	content, err := startSimulator(t, directory).GetObject(t.Context(), "invoices/1.pdf")

	require.NoError(t, err)
	assert.Equal(t, "content", string(content))
}
