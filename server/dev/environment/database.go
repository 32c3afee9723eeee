package environment

import (
	"cmp"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/url"
	"os"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"sila/server/migrations"
)

const connectionHelp = `cannot reach PostgreSQL: %w

Start PostgreSQL and give your OS user a role:

    sudo -u postgres createuser --createdb "$USER"

or set DATABASE_URL to a server where you may create databases:

    export DATABASE_URL=postgres://user:password@localhost:5432/postgres`

// GetDatabaseURL returns the URL of a database on the server that DATABASE_URL names. Without that
// setting it is the local server and the current OS user, as for `psql postgres`.
func GetDatabaseURL(databaseName string) (string, error) {
	parsed, err := url.Parse(getServerURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	parsed.Path = "/" + databaseName
	return parsed.String(), nil
}

// ConnectToServer opens the connection that creates and drops databases.
func ConnectToServer(ctx context.Context) (*pgx.Conn, error) {
	connection, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return nil, fmt.Errorf(connectionHelp, err)
	}
	return connection, nil
}

// RecreateDatabase replaces the database with an empty one.
func RecreateDatabase(ctx context.Context, server *pgx.Conn, databaseName string) error {
	if err := DropDatabase(ctx, server, databaseName); err != nil {
		return err
	}
	if _, err := server.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()); err != nil {
		return fmt.Errorf(connectionHelp, err)
	}
	return nil
}

// DropDatabase drops the database if it exists, and ends its connections.
func DropDatabase(ctx context.Context, server *pgx.Conn, databaseName string) error {
	// WITH (FORCE) fails for an unprivileged role while autovacuum runs. A plain DROP stops autovacuum.
	const terminateClients = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = $1 AND backend_type = 'client backend'`
	if _, err := server.Exec(ctx, terminateClients, databaseName); err != nil {
		return err
	}
	_, err := server.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{databaseName}.Sanitize())
	return err
}

// MarkDatabaseReady records that the set-up of the database ran to its end.
func MarkDatabaseReady(ctx context.Context, server *pgx.Conn, databaseName string) error {
	_, err := server.Exec(ctx, "COMMENT ON DATABASE "+pgx.Identifier{databaseName}.Sanitize()+" IS 'ready'")
	return err
}

// IsDatabaseReady reports whether MarkDatabaseReady has run for the database.
func IsDatabaseReady(ctx context.Context, server *pgx.Conn, databaseName string) (isReady bool, err error) {
	const query = `SELECT EXISTS (
		SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = 'ready')`
	err = server.QueryRow(ctx, query, databaseName).Scan(&isReady)
	return isReady, err
}

// HashMigrations returns a short hash that changes with any migration.
func HashMigrations() string {
	hash := sha256.New()
	for _, file := range lo.Must(migrations.Files.ReadDir(".")) {
		hash.Write(lo.Must(migrations.Files.ReadFile(file.Name())))
	}
	return hex.EncodeToString(hash.Sum(nil)[:6])
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres")
}
