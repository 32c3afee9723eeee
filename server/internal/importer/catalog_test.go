package importer_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/internal/importer"
)

func readSampleFile(t *testing.T, kind string) string {
	t.Helper()
	content, err := os.ReadFile("../../../dev/sample-data/" + kind + ".csv")
	require.NoError(t, err)
	return string(content)
}

func TestSampleCatalogIsServedWhole(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, kind := range importer.CatalogKinds {
		server.ImportCatalog(kind, readSampleFile(t, kind))
	}

	for list, expectedCount := range map[string]int{"services": 40, "offers": 12, "faqs": 48, "stores": 56, "gift-tariffs": 8} {
		assert.Len(t, apptest.Decode[[]any](server.NewClient().Get("/v1/catalog/"+list)), expectedCount, list)
	}
}
