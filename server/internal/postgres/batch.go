package postgres

import "github.com/jackc/pgx/v5"

// The *_batch.go files send several of sqlc's queries in one round trip. sqlc itself can batch only
// repetitions of one query.

// queueList stores the query's rows in target once batch has been sent.
func queueList[Row any](batch *pgx.Batch, target *[]Row, query string, arguments ...any) {
	batch.Queue(query, arguments...).Query(func(rows pgx.Rows) (err error) {
		*target, err = pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
		return err
	})
}

// queueRow is queueList for a query that must return one row.
func queueRow[Row any](batch *pgx.Batch, target *Row, query string, arguments ...any) {
	batch.Queue(query, arguments...).Query(func(rows pgx.Rows) (err error) {
		*target, err = pgx.CollectOneRow(rows, pgx.RowToStructByPos[Row])
		return err
	})
}
