package csvtable_test

import (
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/internal/csvtable"
)

var columns = csvtable.Columns{Required: []string{"code", "name_ar"}, Optional: []string{"phone"}}

func readTable(content string) (rows [][]string, err error) {
	reader, err := csvtable.NewReader(strings.NewReader(content), columns)
	if err != nil {
		return nil, err
	}
	for {
		row, err := reader.ReadRow()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, err
		}
		rows = append(rows, []string{row.GetText("code"), row.GetText("name_ar")})
	}
}

func TestSpreadsheetFormsGiveTheSameRows(t *testing.T) {
	cases := map[string]string{
		"clean":                  "code,name_ar\na,إربد\nb,\n",
		"byte-order mark":        "\ufeff\"code\",name_ar\na,إربد\nb,",
		"CRLF":                   "code,name_ar\r\na,إربد\r\nb,\r\n",
		"CR":                     "code,name_ar\ra,إربد\rb,\r",
		"semicolons":             "code;name_ar\na;إربد\nb;",
		"tabs":                   "code\tphone\tname_ar\na\t\tإربد\nb\t\t",
		"separator hint":         "sep=;\ncode;name_ar\na;إربد\nb;",
		"header case and order":  "Name AR,CODE\nإربد,a\n,b",
		"spaces":                 " code , name_ar \n a\u00a0, \"إربد \"\nb , ",
		"direction marks":        "code,name_ar\n\u200ea,\u200fإربد\u200f\nb,",
		"empty rows and columns": "\n,,\n,code,name_ar,,\n\n,a,إربد,,\n,,,,\n,b\n,,",
		"title rows":             "Stores, \"final\" copy\nCode\ncode;name_ar\na;إربد\nb;",
		"repeated header":        "code,name_ar\na,إربد\ncode,name_ar\nb,",
		"unknown column":         "code,notes,name_ar\na,new,إربد\nb,old,",
	}
	for name, content := range cases {
		t.Run(name, func(t *testing.T) {
			actual, err := readTable(content)

			require.NoError(t, err)
			assert.Equal(t, [][]string{{"a", "إربد"}, {"b", ""}}, actual)
		})
	}
}

func TestUnreadableFileNamesTheCause(t *testing.T) {
	cases := map[string]struct{ content, expected string }{
		"empty file":         {"", "no header row found: expected the columns code, name_ar"},
		"Windows-1256":       {"code,name_ar\na,\xc5\xd1\xc8\xcf", "not UTF-8"},
		"late Windows-1256":  {"code,name_ar\n" + strings.Repeat("a,b\n", 10_000) + "a,\xc5\xd1", "not UTF-8"},
		"UTF-16":             {"c\x00o\x00d\x00e\x00", "not UTF-8"},
		"missing column":     {"code,name\na,b", "row 1: the header lacks the columns name_ar"},
		"duplicate column":   {"code,name_ar,Code\na,b,c", "row 1: the header has the column code twice"},
		"unquoted delimiter": {"code,name_ar\r\na,b,c", "row 2 has 3 cells and the header has 2"},
		"unclosed quote":     {"code,name_ar\na,\"b\nc,d", `row 2: extraneous or missing "`},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := readTable(testCase.content)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestUnknownColumnsAreReported(t *testing.T) {
	reader, err := csvtable.NewReader(strings.NewReader("code,name_ar,fone"), columns)

	require.NoError(t, err)
	assert.Equal(t, []string{"fone"}, reader.IgnoredColumns)
}
