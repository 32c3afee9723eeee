// Package importer applies the operator's CSV files through the same code as the operator API.
package importer

import (
	"context"
	"errors"
	"io"

	"sila/server/internal/csvtable"
	"sila/server/internal/postgres"
)

var errDryRun = errors.New("roll back the dry run")

// Format is a kind of file: its columns and how its rows are applied.
type Format interface {
	getColumns() csvtable.Columns
	applyRows(ctx context.Context, tx *postgres.Tx, readRow func() (*csvtable.Row, error)) error
}

// Options adjust one import.
type Options struct {
	// IsDryRun runs every check and then rolls back.
	IsDryRun bool
	// OnRowRead, if set, receives the number of data rows read so far.
	OnRowRead func(rowCount int)
}

// Result describes a valid file.
type Result struct {
	RowCount       int
	IgnoredColumns []string
}

// ImportFile applies source in one database transaction, so a file with an error changes nothing.
func ImportFile(ctx context.Context, db *postgres.Database, format Format, source io.Reader, options Options) (Result, error) {
	reader, err := csvtable.NewReader(source, format.getColumns())
	if err != nil {
		return Result{}, err
	}
	result := Result{IgnoredColumns: reader.IgnoredColumns}
	readRow := func() (*csvtable.Row, error) {
		row, err := reader.ReadRow()
		if errors.Is(err, io.EOF) && result.RowCount == 0 {
			return nil, errors.New("the file has no data rows")
		}
		if err != nil {
			return nil, err
		}
		result.RowCount++
		if options.OnRowRead != nil {
			options.OnRowRead(result.RowCount)
		}
		return row, nil
	}
	err = db.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := format.applyRows(ctx, tx, readRow); err != nil || !options.IsDryRun {
			return err
		}
		return errDryRun
	})
	if err != nil && !errors.Is(err, errDryRun) {
		return Result{}, err
	}
	return result, nil
}
