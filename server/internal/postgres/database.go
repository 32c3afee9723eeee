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

	"sila/server/internal/problem"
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

// Tx is an open database transaction.
type Tx struct {
	*Queries
	commitCallbacks []func()
}

// AfterCommit schedules callback to run once the transaction has committed.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

type committedError struct{ error }

// CommitIfRefused makes RunInTransaction commit before it returns err, if err is a refusal, so that
// the refusal keeps its attempt counter. Any other error still rolls back.
func CommitIfRefused(err error) error {
	if _, isRefusal := problem.As(err); isRefusal {
		return committedError{err}
	}
	return err
}

// RunInTransaction commits when run returns nil or a refusal marked by CommitIfRefused.
func (db *Database) RunInTransaction(ctx context.Context, run func(tx *Tx) error) error {
	var tx Tx
	var refusal committedError
	err := pgx.BeginFunc(ctx, db.Pool, func(pgxTx pgx.Tx) error {
		tx.Queries = New(pgxTx)
		if err := run(&tx); !errors.As(err, &refusal) {
			return err
		}
		return nil
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return refusal.error
}

// IsNoRows reports whether a single-row query found nothing.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// NewID returns a time-ordered id, which keeps index inserts local.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
