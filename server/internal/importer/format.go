package importer

import (
	"context"
	"errors"
	"io"
	"strings"

	"github.com/samber/lo"

	"sila/server/internal/csvtable"
	"sila/server/internal/postgres"
	"sila/server/internal/validation"
)

const batchSize = 1000

// recordFormat parses each row to a Record and saves the records in batches.
type recordFormat[Record any] struct {
	requiredColumns []string
	optionalColumns []string
	parseRow        func(row *csvtable.Row) Record
	saveBatch       func(ctx context.Context, tx *postgres.Tx, batch []Record) error
	// keyColumn identifies a record of a file that may be long. Consecutive rows with one key stay
	// in one batch. Without keyColumn, the whole file is one batch.
	keyColumn string
}

func (f recordFormat[Record]) getColumns() csvtable.Columns {
	return csvtable.Columns{Required: f.requiredColumns, Optional: f.optionalColumns}
}

// After a cell fails to parse, applyRows saves nothing more and reads on to report further errors.
func (f recordFormat[Record]) applyRows(ctx context.Context, tx *postgres.Tx, readRow func() (*csvtable.Row, error)) error {
	var rows []*csvtable.Row
	var batch []Record
	var cellErrors []error
	keys := keyIndex{column: f.keyColumn, firstRowNumbers: map[string]int{}}
	for len(cellErrors) < validation.MaxViolations {
		row, err := readRow()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return errors.Join(append(cellErrors, err)...)
		}
		record := f.parseRow(row)
		isNewKey := keys.addRow(row)
		if cellErrors = append(cellErrors, row.Errors...); len(cellErrors) > 0 {
			continue
		}
		if isNewKey && len(batch) >= batchSize {
			if err := f.saveBatch(ctx, tx, batch); err != nil {
				return locateViolations(err, rows)
			}
			rows, batch = nil, nil
		}
		rows, batch = append(rows, row), append(batch, record)
	}
	if len(cellErrors) > 0 {
		return errors.Join(cellErrors...)
	}
	return locateViolations(f.saveBatch(ctx, tx, batch), rows)
}

// locateViolations restates a validation error by row and column. Other errors pass through.
func locateViolations(err error, rows []*csvtable.Row) error {
	validationError, isValidationError := errors.AsType[*validation.Error](err)
	if !isValidationError {
		return err
	}
	return errors.Join(lo.Map(validationError.Violations, func(violation validation.Violation, _ int) error {
		// A file has amounts in JOD, so the field priceFils is the column price.
		return rows[violation.Index].NewError(strings.TrimSuffix(violation.Field, "Fils"), errors.New(violation.Reason))
	})...)
}
