package importer

import (
	"fmt"
	"strings"

	"sila/server/internal/csvtable"
)

// keyIndex finds a key that recurs further down a file, which a check of one batch would miss.
type keyIndex struct {
	column          string
	previousKey     string
	firstRowNumbers map[string]int
}

// addRow reports whether the row's key differs from the previous row's. If an earlier row has that
// key, it adds an error to the row.
func (index *keyIndex) addRow(row *csvtable.Row) (isNewKey bool) {
	key := row.GetCode(index.column)
	if key == index.previousKey {
		return false
	}
	index.previousKey = key
	if firstRowNumber, isKnown := index.firstRowNumbers[key]; isKnown {
		row.RejectCell(index.column, fmt.Errorf("already occurs in row %d, with other rows in between", firstRowNumber))
	} else {
		// Without the copy, the key would keep its whole row in memory.
		index.firstRowNumbers[strings.Clone(key)] = row.Number
	}
	return true
}
