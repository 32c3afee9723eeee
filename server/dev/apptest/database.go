package apptest

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sila/server/dev/environment"
	"sila/server/internal/postgres"
	"sila/server/internal/secret"
)

// CreateDatabase returns the URL of a migrated database that is dropped when the test ends. It is
// cloned from a template, which is much faster than migrating.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	ctx := context.Background() // t.Context ends before the clean-up runs.
	server, err := environment.ConnectToServer(ctx)
	require.NoError(t, err)
	databaseName := "sila_test_" + secret.GenerateDigits(12)
	t.Cleanup(func() {
		require.NoError(t, environment.DropDatabase(ctx, server, databaseName))
		require.NoError(t, server.Close(ctx))
	})
	_, err = server.Exec(ctx, "CREATE DATABASE "+databaseName+" TEMPLATE "+ensureTemplate(t, server))
	require.NoError(t, err)
	databaseURL, err := environment.GetDatabaseURL(databaseName)
	require.NoError(t, err)
	return databaseURL
}

func ensureTemplate(t testing.TB, server *pgx.Conn) string {
	t.Helper()
	ctx := t.Context()
	templateName := "sila_template_" + environment.HashMigrations()
	// Test packages run as concurrent processes, so the lock is in PostgreSQL.
	_, err := server.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", templateName)
	require.NoError(t, err)

	isReady, err := environment.IsDatabaseReady(ctx, server, templateName)
	require.NoError(t, err)
	if !isReady {
		templateURL, err := environment.GetDatabaseURL(templateName)
		require.NoError(t, err)
		require.NoError(t, environment.RecreateDatabase(ctx, server, templateName))
		require.NoError(t, postgres.Migrate(templateURL))
		require.NoError(t, environment.MarkDatabaseReady(ctx, server, templateName))
	}

	_, err = server.Exec(ctx, "SELECT pg_advisory_unlock_all()")
	require.NoError(t, err)
	return templateName
}

// BlockDatabase makes the server's database unreachable until unblock is called.
func (s *Server) BlockDatabase() (unblock func()) {
	s.t.Helper()
	setAllowConnections := func(value string) {
		server, err := environment.ConnectToServer(s.t.Context())
		require.NoError(s.t, err)
		defer server.Close(s.t.Context())
		_, err = server.Exec(s.t.Context(), "ALTER DATABASE "+s.App.DB.Pool.Config().ConnConfig.Database+" ALLOW_CONNECTIONS "+value)
		require.NoError(s.t, err)
	}
	setAllowConnections("false")
	s.App.DB.Pool.Reset()
	return func() { setAllowConnections("true") }
}
