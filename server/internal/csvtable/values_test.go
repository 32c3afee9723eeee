package csvtable_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/internal/csvtable"
)

func parseCell[Value any](text string, parse func(string) (Value, error)) (Value, error) {
	reader := lo.Must(csvtable.NewReader(strings.NewReader("name_ar,code\nاسم,\""+text+`"`), columns))
	row := lo.Must(reader.ReadRow())
	value := csvtable.ParseCell(row, "code", parse)
	return value, errors.Join(row.Errors...)
}

func assertParsedAs[Value any](t *testing.T, parse func(string) (Value, error), expected Value, inputs ...string) {
	t.Helper()
	for _, input := range inputs {
		actual, err := parseCell(input, parse)
		assert.NoError(t, err, input)
		assert.Equal(t, expected, actual, input)
	}
}

func assertRefused[Value any](t *testing.T, parse func(string) (Value, error), expectedMessage string, inputs ...string) {
	t.Helper()
	for _, input := range inputs {
		_, err := parseCell(input, parse)
		assert.ErrorContains(t, err, expectedMessage, input)
	}
}

func TestParseFils(t *testing.T) {
	assertParsedAs(t, csvtable.ParseFils, 500, "0.500", ".5", "0,500", "0,5", "٠٫٥", "۰.۵", "0.5000", "JOD 0.5", "0.500 د.أ")
	assertParsedAs(t, csvtable.ParseFils, 1_149_000, "1149", "1,149.000", "1 149.00", "١٬١٤٩٫٠٠٠")
	assertParsedAs(t, csvtable.ParseFils, -2005, "-2.005", "−2.005", "(2.005)", "2.005-")
	assertRefused(t, csvtable.ParseFils, "is ambiguous", "1,500")
	assertRefused(t, csvtable.ParseFils, "at most three decimals", "1.0005", "1.2.3", "-", "free")
	assertRefused(t, csvtable.ParseFils, "must not be empty", "", " ")
}

func TestParseInteger(t *testing.T) {
	assertParsedAs(t, csvtable.ParseInteger[int32], 8192, "8192", "8,192", "8192.0", "٨١٩٢", "８１９２")
	assertRefused(t, csvtable.ParseInteger[int32], "whole number", "1.000", "1.5", "-1")
	assertRefused(t, csvtable.ParseInteger[int32], "too large", "4294967297")
}

func TestParseDegrees(t *testing.T) {
	assertParsedAs(t, csvtable.ParseDegrees, 31.964, "31.9640", "31,964", "٣١٫٩٦٤")
	assertRefused(t, csvtable.ParseDegrees, "decimal degrees", "NaN", "31°57'")
}

func TestParseBoolean(t *testing.T) {
	assertParsedAs(t, csvtable.ParseBoolean, true, "TRUE", "Yes", "١", "نعم")
	assertParsedAs(t, csvtable.ParseBoolean, false, "FALSE", "n", "0", "لا")
	assertRefused(t, csvtable.ParseBoolean, "true or false", "maybe")
}

func TestParseMsisdn(t *testing.T) {
	assertParsedAs(t, csvtable.ParseMsisdn, "791234567",
		"0791234567", "791234567", "'0791234567", "962791234567", "+962 79 123-4567", "00962 079 1234567", "\u200f٠٧٩١٢٣٤٥٦٧")
	assertRefused(t, csvtable.ParseMsisdn, "Jordanian mobile number", "79123456", "+9647912345678", "065001234")
	assertRefused(t, csvtable.ParseMsisdn, "scientific notation", "9.62791E+11")
}

func TestParsePhone(t *testing.T) {
	assertParsedAs(t, csvtable.ParsePhone, "060000101", "06 000 0101", "60000101", "+962 6 000 0101")
	assertParsedAs(t, csvtable.ParsePhone, "1234", "1234")
	assertRefused(t, csvtable.ParsePhone, "phone number", "none")
}

func TestParseDate(t *testing.T) {
	assertParsedAs(t, csvtable.ParseDate, time.Date(2027, time.January, 25, 0, 0, 0, 0, time.UTC),
		"2027-01-25", "2027/1/25", "25/01/2027", "1/25/2027", "25.01.2027", "25-Jan-2027", "January 25, 2027", "2027-01-25 00:00:00", "٢٠٢٧-٠١-٢٥")
	assertParsedAs(t, csvtable.ParseDate, time.Date(2027, time.May, 5, 0, 0, 0, 0, time.UTC), "05/05/2027")
	assertRefused(t, csvtable.ParseDate, "write 2027-02-01 or 2027-01-02", "01/02/2027")
	assertRefused(t, csvtable.ParseDate, "YYYY-MM-DD", "25/01/27", "2027-02-30")
	assertRefused(t, csvtable.ParseDate, "spreadsheet's day number", "46412")
}
