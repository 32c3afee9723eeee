// Package installation runs the production binary on loopback, with a database and a redis-server
// of its own and the simulators. The integration test, the fault test and the benchmarks share it.
package installation

import (
	"context"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sila/server/dev/environment"
	"sila/server/internal/importer"
	"sila/server/internal/secret"
)

// Installation is removed when its test ends. Its methods must run on the test's goroutine.
type Installation struct {
	*environment.Simulators
	Redis       *Redis
	DatabaseURL string
	// DatabaseSettings are enough for `migrate`, `reconcile` and the catalog imports.
	DatabaseSettings map[string]string
	// AllSettings are read when a server or a worker first starts.
	AllSettings map[string]string

	t          testing.TB
	binaryPath string
}

// Create opens an installation on an empty database whose name starts with databasePrefix.
func Create(t testing.TB, databasePrefix string) *Installation {
	t.Helper()
	return Open(t, CreateEmptyDatabase(t, databasePrefix+secret.GenerateDigits(12)))
}

// Open builds the binary, and starts Redis and the simulators. The database outlives the test.
func Open(t testing.TB, databaseURL string) *Installation {
	t.Helper()
	sila := &Installation{
		Redis:       startRedis(t),
		DatabaseURL: databaseURL,
		t:           t,
		binaryPath:  filepath.Join(t.TempDir(), "sila"),
	}
	output, err := exec.Command("go", "build", "-race=false", "-o", sila.binaryPath, "sila/server/cmd/sila").CombinedOutput()
	require.NoError(t, err, string(output))

	// StartServer sets the address of the callbacks.
	sila.Simulators, err = environment.NewSimulators(environment.Options{StateDirectory: t.TempDir()}, "", time.Now)
	require.NoError(t, err)
	sila.Serve()
	t.Cleanup(func() { require.NoError(t, sila.Close()) })

	sila.DatabaseSettings = map[string]string{"DATABASE_URL": sila.DatabaseURL}
	sila.AllSettings = lo.Assign(sila.Settings, sila.DatabaseSettings, map[string]string{"REDIS_URL": "redis://" + sila.Redis.Address})
	return sila
}

// CreateEmptyDatabase returns the URL of a new database that is dropped when the test ends.
func CreateEmptyDatabase(t testing.TB, databaseName string) string {
	ctx := context.WithoutCancel(t.Context()) // The clean-up outlives t.Context.
	server, err := environment.ConnectToServer(ctx)
	require.NoError(t, err)
	require.NoError(t, environment.RecreateDatabase(ctx, server, databaseName))
	t.Cleanup(func() {
		defer server.Close(ctx)
		require.NoError(t, environment.DropDatabase(ctx, server, databaseName))
	})
	return lo.Must(environment.GetDatabaseURL(databaseName))
}

// NewCommand returns `sila args` with settings as environment variables.
func (sila *Installation) NewCommand(settings map[string]string, args ...string) *exec.Cmd {
	command := exec.Command(sila.binaryPath, args...)
	command.Env = append(os.Environ(), lo.MapToSlice(settings, func(name, value string) string { return name + "=" + value })...)
	return command
}

// RunCommand runs `sila args` and requires the exit status 0.
func (sila *Installation) RunCommand(settings map[string]string, args ...string) *os.ProcessState {
	sila.t.Helper()
	command := sila.NewCommand(settings, args...)
	output, err := command.CombinedOutput()
	require.NoError(sila.t, err, string(output))
	return command.ProcessState
}

// ImportSampleCatalog imports the plans, services, gift tariffs and other catalog files of
// dev/sample-data into the migrated database.
func (sila *Installation) ImportSampleCatalog() {
	sila.t.Helper()
	moduleDirectory, err := exec.Command("go", "list", "-m", "-f", "{{.Dir}}").Output()
	require.NoError(sila.t, err)
	for _, kind := range importer.CatalogKinds {
		path := filepath.Join(strings.TrimSpace(string(moduleDirectory)), "../dev/sample-data", kind+".csv")
		sila.RunCommand(sila.DatabaseSettings, "import", kind, path)
	}
}
