package importer_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
	"sila/server/internal/importer"
)

func readSampleFile(t *testing.T, kind string) string {
	t.Helper()
	content, err := os.ReadFile("../../../dev/sample-data/" + kind + ".csv")
	require.NoError(t, err)
	return string(content)
}

func TestSampleCatalogIsServedWhole(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, kind := range importer.CatalogKinds {
		server.ImportCatalog(kind, readSampleFile(t, kind))
	}

	for list, expectedCount := range map[string]int{"services": 40, "offers": 12, "faqs": 48, "stores": 56, "gift-tariffs": 8} {
		assert.Len(t, apptest.Decode[[]any](server.NewClient().Get("/v1/catalog/"+list)), expectedCount, list)
	}
}

func TestInvalidCatalogValueNamesItsCell(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ImportCatalog("stores", readSampleFile(t, "stores"))
	cases := []struct{ kind, validText, invalidText, expected string }{
		{"plans", ",prepaid,", ",payg,", `row 2, column line_type, value "payg": must be one of [prepaid postpaid 4g fiber]`},
		{"plans", "lamma_5,", "dardasha_3,", `row 3, column code, value "dardasha_3": occurs more than once`},
		{"services", ",data,1024", ",data,", `row 2, column unit_amount, value "": must be positive for a service with a unit kind`},
		{"offers", ",15,24,", ",150%,24,", `row 2, column discount_pct, value "150%": must be from 1 to 100`},
		{"faqs", "link_line,account,", "link_line,,", `row 2, column category, value "": must be 1 to 64`},
		{"gift_tariffs", "data,100,", "data,50,", `row 5, column data_mb, value "50": must be at least 100`},
		{"stores", "Asia/Amman", "Amman", `row 2, column time_zone, value "Amman": must be an IANA time zone`},
		{"stores", "14:00-23:00", "14:00-25:00", `row 2, column fri, value "14:00-25:00": must close at a time from 00:00 to 24:00`},
		{"stores", "14:00-23:00", "", `row 2, column fri, value "": must not be empty`},
		{"store_special_hours", "*,2027-03-09", "*,2027-03-08", `row 3, column start_date, value "2027-03-08": starts a range that overlaps`},
		{"store_special_hours", "2027-03-08", "2027-01-08", `row 2, column end_date, value "2027-01-08": must not be before the start date`},
		{"store_special_hours", "amman_sweileh", "sweileh", `row 13, column store_code, value "sweileh": must be "*" or the code of an existing store`},
	}
	for _, testCase := range cases {
		content := strings.Replace(readSampleFile(t, testCase.kind), testCase.validText, testCase.invalidText, 1)

		assert.ErrorContains(t, server.ImportLines(importer.CatalogFormats[testCase.kind], content), testCase.expected)
	}
}

func TestFileWithoutDataRowsIsRefused(t *testing.T) {
	t.Parallel()
	err := apptest.StartServer(t).ImportLines(importer.CatalogFormats["gift_tariffs"], "gift_type,data_mb,price,fee,validity_days")

	assert.EqualError(t, err, "the file has no data rows")
}
