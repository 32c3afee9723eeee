package csvtable

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"sila/server/internal/usertext"
)

var scientificPattern = regexp.MustCompile(`^\d([.,]\d+)?[eE][-+]\d\d$`)

// Row is one data row. Reading an invalid cell returns a zero value and adds to Errors.
type Row struct {
	Number int // The line on which the row starts, from 1.
	Errors []error

	cells           []string
	reader          *Reader
	rejectedColumns []string
}

// NewError returns an error that names the row, the column and the cell's value. The column may be
// spelled in any way that a header may.
func (r *Row) NewError(column string, cause error) error {
	knownColumn, isKnown := r.reader.columnByKey[toColumnKey(column)]
	if !isKnown {
		return fmt.Errorf("row %d: %s: %w", r.Number, column, cause)
	}
	return fmt.Errorf("row %d, column %s, value %q: %w", r.Number, knownColumn, lo.Ellipsis(r.GetText(knownColumn), 80), cause)
}

// RejectCell adds to Errors, unless the cell already has an error.
func (r *Row) RejectCell(column string, cause error) {
	if !slices.Contains(r.rejectedColumns, column) {
		r.rejectedColumns = append(r.rejectedColumns, column)
		r.Errors = append(r.Errors, r.NewError(column, cause))
	}
}

// GetText returns a cell's text, which is empty when the row or the file lacks the column.
func (r *Row) GetText(column string) string {
	index, isPresent := r.reader.indexByColumn[column]
	if !isPresent || index >= len(r.cells) {
		return ""
	}
	return norm.NFC.String(strings.ReplaceAll(r.cells[index], "\u00a0", " "))
}

// GetCode returns an identifier with ASCII digits. Its case is significant.
func (r *Row) GetCode(column string) string {
	code := usertext.ToASCII(r.GetText(column))
	if scientificPattern.MatchString(code) {
		r.RejectCell(column, errors.New("is in scientific notation, which loses digits: format the column as text and enter it again"))
	}
	return code
}

// GetEnum returns a cell in lowercase, with underscores between its words.
func (r *Row) GetEnum(column string) string {
	return toEnumValue(r.GetText(column))
}

// GetList returns the values that "|" separates in a cell.
func (r *Row) GetList(column string) []string {
	values := strings.Split(r.GetText(column), "|")
	return lo.Compact(lo.Map(values, func(value string, _ int) string { return trimCell(value) }))
}

// GetEnumList returns the values of GetList in the form of GetEnum.
func (r *Row) GetEnumList(column string) []string {
	return lo.Map(r.GetList(column), func(value string, _ int) string { return toEnumValue(value) })
}

// ParseCell parses a cell that must have a value.
func ParseCell[Value any](row *Row, column string, parse func(text string) (Value, error)) Value {
	value := ParseOptionalCell(row, column, parse)
	if value == nil {
		row.RejectCell(column, errors.New("must not be empty"))
	}
	return lo.FromPtr(value)
}

// ParseOptionalCell returns nil for an empty cell. It passes lowercase text with ASCII digits,
// dashes and spaces to parse.
func ParseOptionalCell[Value any](row *Row, column string, parse func(text string) (Value, error)) *Value {
	text := strings.ToLower(row.GetCode(column))
	if text == "" {
		return nil
	}
	value, err := parse(text)
	if err != nil {
		row.RejectCell(column, err)
	}
	return &value
}
