package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// LineRowsParams selects a user's lines, and their data usage from UsageStartDate until Today.
type LineRowsParams struct {
	UserID                     uuid.UUID
	UsageStartDate, Today, Now time.Time
}

// LineRow is ListLinesRow with embedded fields, which pgx can scan by position.
type LineRow struct {
	Line
	Subscription
	Plan
	RecentDataMB int64
}

// LineRows holds what the summaries of a user's lines are computed from.
type LineRows struct {
	Lines        []LineRow
	Bundles      []ListLineBundlesRow
	OpenInvoices []Invoice
}

// HomeRows holds what Home is computed from.
type HomeRows struct {
	LineRows
	Account            GetHomeAccountSummaryRow
	RecentTransactions []Transaction
}

// ReadLineRows needs one round trip.
func (db *Database) ReadLineRows(ctx context.Context, params LineRowsParams) (rows LineRows, err error) {
	err = db.Pool.SendBatch(ctx, buildLineBatch(&rows, params)).Close()
	return rows, err
}

// ReadHomeRows needs one round trip.
func (db *Database) ReadHomeRows(ctx context.Context, params LineRowsParams) (rows HomeRows, err error) {
	batch := buildLineBatch(&rows.LineRows, params)
	queueList(batch, &rows.RecentTransactions, listRecentTransactions, params.UserID)
	queueRow(batch, &rows.Account, getHomeAccountSummary, params.UserID)
	err = db.Pool.SendBatch(ctx, batch).Close()
	return rows, err
}

func buildLineBatch(target *LineRows, params LineRowsParams) *pgx.Batch {
	batch := &pgx.Batch{}
	queueList(batch, &target.Lines, listLines, params.UsageStartDate, params.Today, params.UserID)
	queueList(batch, &target.Bundles, listLineBundles, params.UserID, params.Now)
	queueList(batch, &target.OpenInvoices, listLineOpenInvoices, params.UserID)
	return batch
}
