// Package postgres holds the connection pool, the migration runner and the queries that sqlc
// generates from queries/.
package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Database runs each embedded query in its own implicit transaction.
type Database struct {
	*Queries
	Pool *pgxpool.Pool
}

// Connect opens a pool and verifies that the schema is up to date.
func Connect(ctx context.Context, databaseURL string, maxConnections int32) (*Database, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = maxConnections
	poolConfig.AfterConnect = registerUUIDCodec
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := checkSchema(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return &Database{Queries: New(pool), Pool: pool}, nil
}

// IsNoRows reports whether a single-row query found nothing.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// NewID returns a time-ordered id, which keeps index inserts local.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
