package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"sila/server/internal/problem"
)

// Tx is an open database transaction.
type Tx struct {
	*Queries
	// Deferred saves the round trip of an :exec query. The query is sent ahead of the transaction's
	// next statement or commit, which returns its error. Its arguments must not change until then.
	Deferred *Queries

	pipeline        *pipeline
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
	// The pool closes a connection that is still in a transaction, such as after a panic or a failed
	// ROLLBACK, and the server then rolls back.
	err := db.Pool.AcquireFunc(ctx, func(connection *pgxpool.Conn) error {
		tx.pipeline = &pipeline{connection: connection.Conn()}
		tx.Queries, tx.Deferred = New(tx.pipeline), New(deferringPipeline{tx.pipeline})
		tx.pipeline.queue.Queue("BEGIN")
		err := run(&tx)
		if err == nil || errors.As(err, &refusal) {
			err = tx.commit(ctx)
		}
		if err != nil {
			_, _ = connection.Exec(ctx, "ROLLBACK")
		}
		return err
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return refusal.error
}

func (tx *Tx) commit(ctx context.Context) error {
	commandTag, err := tx.pipeline.Exec(ctx, "COMMIT")
	if err != nil {
		return fmt.Errorf("commit: %w", err)
	}
	// After a failed statement, the server answers COMMIT with ROLLBACK and no error.
	if commandTag.String() != "COMMIT" {
		return pgx.ErrTxCommitRollback
	}
	return nil
}
