package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"

	"sila/server/migrations"
)

// Migrate applies the pending migrations.
func Migrate(databaseURL string) error {
	connection, err := sql.Open("pgx", databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	defer connection.Close()
	driver, err := migratepgx.WithInstance(connection, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	defer driver.Close()
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// checkSchema fails when a migration is pending. A newer schema passes, so that old replicas keep
// serving during a rolling upgrade.
func checkSchema(ctx context.Context, pool *pgxpool.Pool) error {
	if err := pool.Ping(ctx); err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	files, err := migrations.Files.ReadDir(".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	var version int
	row := pool.QueryRow(ctx, "SELECT version FROM schema_migrations WHERE NOT dirty")
	if err := row.Scan(&version); err != nil {
		return fmt.Errorf("read schema version (run `sila migrate`): %w", err)
	}
	if version < len(files) {
		return fmt.Errorf("schema version is %d, expected %d: run `sila migrate`", version, len(files))
	}
	return nil
}
