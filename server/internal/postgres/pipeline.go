package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// pipeline is the DBTX of a database transaction. It sends the queued statements in the same round
// trip as the next statement whose result is read, so the server receives all in the order of the
// calls.
type pipeline struct {
	connection *pgx.Conn
	queue      pgx.Batch
	// err fails every later statement and the commit, because a failed batch may not have been sent.
	err error
}

// sendQueue returns the first error of the queued statements and their callbacks.
func (p *pipeline) sendQueue(ctx context.Context) error {
	batch := p.queue
	p.queue = pgx.Batch{}
	if p.err == nil && batch.Len() > 0 {
		p.err = p.connection.SendBatch(ctx, &batch).Close()
	}
	return p.err
}

func (p *pipeline) Exec(ctx context.Context, sql string, arguments ...any) (commandTag pgconn.CommandTag, err error) {
	p.queue.Queue(sql, arguments...).Exec(func(result pgconn.CommandTag) error {
		commandTag = result
		return nil
	})
	err = p.sendQueue(ctx)
	return commandTag, err
}

func (p *pipeline) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	return scanFunc(func(targets ...any) error {
		var noRowsError error
		p.queue.Queue(sql, arguments...).QueryRow(func(row pgx.Row) error {
			err := row.Scan(targets...)
			if IsNoRows(err) {
				// Finding no row must not fail the batch.
				noRowsError = err
				return nil
			}
			return err
		})
		if err := p.sendQueue(ctx); err != nil {
			return err
		}
		return noRowsError
	})
}

// Query needs a round trip of its own, because its rows are read after it returns.
func (p *pipeline) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	if err := p.sendQueue(ctx); err != nil {
		return nil, err
	}
	return p.connection.Query(ctx, sql, arguments...)
}

// CopyFrom needs a round trip of its own, because COPY cannot be part of a batch.
func (p *pipeline) CopyFrom(ctx context.Context, table pgx.Identifier, columns []string, source pgx.CopyFromSource) (int64, error) {
	if err := p.sendQueue(ctx); err != nil {
		return 0, err
	}
	return p.connection.CopyFrom(ctx, table, columns, source)
}

type scanFunc func(targets ...any) error

func (scan scanFunc) Scan(targets ...any) error {
	return scan(targets...)
}

// deferringPipeline is a pipeline whose Exec only queues its statement.
type deferringPipeline struct{ *pipeline }

func (p deferringPipeline) Exec(_ context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	p.queue.Queue(sql, arguments...)
	return pgconn.CommandTag{}, nil
}
