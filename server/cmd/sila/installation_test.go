//go:build integration

package main_test

import (
	"context"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sila/server/dev/environment"
	"sila/server/dev/testprocess"
	"sila/server/internal/secret"
)

const sampleDataDirectory = "../../../dev/sample-data/"

// installation is the production binary with an empty database, a real Redis and the simulators.
type installation struct {
	*environment.Simulators
	t                                  testing.TB
	binaryPath                         string
	databaseSettings, allSettings      map[string]string
	apiPort, operatorPort, metricsPort string
}

func createInstallation(t testing.TB) *installation {
	sila := &installation{
		t:                t,
		binaryPath:       filepath.Join(t.TempDir(), "sila"),
		databaseSettings: map[string]string{"DATABASE_URL": createEmptyDatabase(t)},
	}
	output, err := exec.Command("go", "build", "-race=false", "-o", sila.binaryPath, ".").CombinedOutput()
	require.NoError(t, err, string(output))

	redisPort := testprocess.FindFreePort(t)
	testprocess.StartProcess(t, exec.Command("redis-server", "--bind", "127.0.0.1", "--port", redisPort, "--save", "")).WaitUntilListening(redisPort)

	sila.apiPort, sila.operatorPort, sila.metricsPort = testprocess.FindFreePort(t), testprocess.FindFreePort(t), testprocess.FindFreePort(t)
	sila.Simulators, err = environment.NewSimulators(environment.Options{StateDirectory: t.TempDir()}, "http://127.0.0.1:"+sila.apiPort, time.Now)
	require.NoError(t, err)
	sila.Serve()
	t.Cleanup(func() { require.NoError(t, sila.Close()) })

	sila.allSettings = lo.Assign(sila.Settings, sila.databaseSettings, map[string]string{
		"REDIS_URL":              "redis://127.0.0.1:" + redisPort,
		"HTTP_ADDRESS":           "127.0.0.1:" + sila.apiPort,
		"OPERATOR_ADDRESS":       "127.0.0.1:" + sila.operatorPort,
		"WORKER_METRICS_ADDRESS": "127.0.0.1:" + sila.metricsPort,
	})
	return sila
}

func createEmptyDatabase(t testing.TB) string {
	ctx := context.WithoutCancel(t.Context()) // The clean-up outlives t.Context.
	server, err := environment.ConnectToServer(ctx)
	require.NoError(t, err)
	databaseName := "sila_test_" + secret.GenerateDigits(12)
	require.NoError(t, environment.RecreateDatabase(ctx, server, databaseName))
	t.Cleanup(func() {
		defer server.Close(ctx)
		require.NoError(t, environment.DropDatabase(ctx, server, databaseName))
	})
	return lo.Must(environment.GetDatabaseURL(databaseName))
}

func (sila *installation) newCommand(settings map[string]string, args ...string) *exec.Cmd {
	command := exec.Command(sila.binaryPath, args...)
	command.Env = append(os.Environ(), lo.MapToSlice(settings, func(name, value string) string { return name + "=" + value })...)
	return command
}

// runCommand requires the exit status 0.
func (sila *installation) runCommand(settings map[string]string, args ...string) *os.ProcessState {
	sila.t.Helper()
	command := sila.newCommand(settings, args...)
	output, err := command.CombinedOutput()
	require.NoError(sila.t, err, string(output))
	return command.ProcessState
}
