// Package csvtable reads CSV files as spreadsheets save them, and parses their cells as people
// type them.
package csvtable

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// The header must be within this many bytes of the start of the file.
const headerSearchBytes = 16 << 10

var errNotUTF8 = errors.New(`the file is not UTF-8 text: save it as "CSV UTF-8"`)

// Columns names the columns of a table. Headers match in any order, case and spacing.
type Columns struct {
	Required []string
	Optional []string
}

// Reader streams the data rows of a table.
type Reader struct {
	// IgnoredColumns are the headers that name no known column.
	IgnoredColumns []string

	csv           *csv.Reader
	columnByKey   map[string]string
	header        []string
	indexByColumn map[string]int
}

// NewReader reads source up to its header, which may follow title rows.
func NewReader(source io.Reader, columns Columns) (*Reader, error) {
	decoded := transform.NewReader(source, transform.Chain(encoding.UTF8Validator, unicode.UTF8BOM.NewDecoder()))
	buffered := bufio.NewReaderSize(&newlineReader{source: decoded}, headerSearchBytes)
	prefix, err := buffered.Peek(headerSearchBytes)
	if errors.Is(err, encoding.ErrInvalidUTF8) || bytes.ContainsRune(prefix, 0) {
		return nil, errNotUTF8
	}
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	reader := &Reader{columnByKey: lo.KeyBy(slices.Concat(columns.Required, columns.Optional), toColumnKey)}
	delimiter, headerIndex, isFound := reader.findHeader(prefix)
	if !isFound {
		return nil, fmt.Errorf("no header row found: expected the columns %s", strings.Join(columns.Required, ", "))
	}
	reader.csv = newLenientReader(buffered, delimiter)
	for range headerIndex + 1 {
		if reader.header, err = reader.readRecord(); err != nil {
			return nil, err
		}
	}
	// In a data row, a lazily read unclosed quote would swallow the rows after it.
	reader.csv.LazyQuotes = false
	return reader, reader.indexColumns(columns.Required)
}

// ReadRow returns the next row that is neither empty nor a repeated header, or io.EOF.
func (r *Reader) ReadRow() (*Row, error) {
	for {
		cells, err := r.readRecord()
		if err != nil {
			return nil, err
		}
		if len(cells) == 0 || slices.Equal(cells, r.header) {
			continue
		}
		rowNumber, _ := r.csv.FieldPos(0)
		if len(cells) > len(r.header) {
			return nil, fmt.Errorf("row %d has %d cells and the header has %d: put quotes around a value that contains %q",
				rowNumber, len(cells), len(r.header), string(r.csv.Comma))
		}
		return &Row{Number: rowNumber, cells: cells, reader: r}, nil
	}
}

// findHeader returns the delimiter and the record index with which the most known columns appear.
func (r *Reader) findHeader(prefix []byte) (delimiter rune, headerIndex int, isFound bool) {
	bestMatchCount := 0
	for _, candidate := range ",;\t" {
		// Lenient reading of bytes in memory cannot fail.
		records, _ := newLenientReader(bytes.NewReader(prefix), candidate).ReadAll()
		for index, record := range records {
			matchCount := lo.CountBy(record, func(cell string) bool { return lo.HasKey(r.columnByKey, toColumnKey(cell)) })
			if matchCount > bestMatchCount {
				delimiter, headerIndex, bestMatchCount = candidate, index, matchCount
			}
		}
	}
	return delimiter, headerIndex, bestMatchCount > 0
}

func (r *Reader) indexColumns(requiredColumns []string) error {
	rowNumber, _ := r.csv.FieldPos(0)
	r.indexByColumn = map[string]int{}
	for index, cell := range r.header {
		column, isKnown := r.columnByKey[toColumnKey(cell)]
		switch {
		case lo.HasKey(r.indexByColumn, column):
			return fmt.Errorf("row %d: the header has the column %s twice", rowNumber, column)
		case isKnown:
			r.indexByColumn[column] = index
		case cell != "":
			r.IgnoredColumns = append(r.IgnoredColumns, cell)
		}
	}
	if missingColumns := lo.Without(requiredColumns, lo.Keys(r.indexByColumn)...); len(missingColumns) > 0 {
		return fmt.Errorf("row %d: the header lacks the columns %s", rowNumber, strings.Join(missingColumns, ", "))
	}
	return nil
}

// readRecord returns the next record with trimmed cells and without trailing empty ones.
func (r *Reader) readRecord() ([]string, error) {
	record, err := r.csv.Read()
	if errors.Is(err, encoding.ErrInvalidUTF8) {
		return nil, errNotUTF8
	}
	if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
		return nil, fmt.Errorf("row %d: %w: put quotes around the whole value and double each quote inside it", parseError.StartLine, parseError.Err)
	}
	for index, cell := range record {
		record[index] = trimCell(cell)
	}
	return lo.DropRightWhile(record, lo.IsEmpty), err
}

func newLenientReader(source io.Reader, delimiter rune) *csv.Reader {
	reader := csv.NewReader(source)
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true
	reader.TrimLeadingSpace = delimiter != '\t' // It would drop the empty cells between tabs.
	return reader
}
