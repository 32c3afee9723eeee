package catalog_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
)

const (
	storeHeader        = "code,name_en,name_ar,city_en,city_ar,address_en,address_ar,lat,lng,facilities,sun,mon,tue,wed,thu,fri,sat,time_zone"
	specialHoursHeader = "store_code,start_date,end_date,hours,label_en,label_ar"
)

// formatStoreRow returns a store that is closed on Fridays.
func formatStoreRow(code, timeZone string) string {
	return code + ",Store,معرض,Amman,عمّان,Street,شارع,31.9,35.9,,9:00-21:00,9:00-21:00,9:00-21:00,9:00-21:00,9:00-21:00,closed,9:00-21:00," + timeZone
}

func getFirstStore(server *apptest.Server) api.Store {
	return apptest.Decode[[]api.Store](server.NewClient().Get("/v1/catalog/stores"))[0]
}

// The clock is at Saturday 2027-01-09, and 2027-01-15 is a Friday.
func TestSpecialHoursResolution(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ImportCatalog("stores", storeHeader, formatStoreRow("abdali", "Asia/Amman"), formatStoreRow("irbid", "Asia/Amman"))
	cases := map[string]struct{ rows, expected []string }{
		"a store's own entry splits an all-stores entry": {
			rows:     []string{"abdali,2027-01-11,2027-01-12,closed,Own,خاص", "*,2027-01-10,2027-01-14,10:00-16:00,All,عام"},
			expected: []string{"2027-01-10 2027-01-10 All", "2027-01-11 2027-01-12 Own", "2027-01-13 2027-01-14 All"},
		},
		"a store's own entry wins when it comes later in the file": {
			rows:     []string{"*,2027-01-10,2027-01-11,closed,All,عام", "abdali,2027-01-10,2027-01-11,10:00-16:00,Own,خاص"},
			expected: []string{"2027-01-10 2027-01-11 Own"},
		},
		"an all-stores entry does not open a normally closed weekday": {
			rows:     []string{"*,2027-01-13,2027-01-17,10:00-16:00,All,عام"},
			expected: []string{"2027-01-13 2027-01-14 All", "2027-01-16 2027-01-17 All"},
		},
		"an all-stores closure spans a normally closed weekday": {
			rows:     []string{"*,2027-01-13,2027-01-17,closed,All,عام"},
			expected: []string{"2027-01-13 2027-01-17 All"},
		},
		"a store's own entry opens a normally closed weekday": {
			rows:     []string{"abdali,2027-01-15,2027-01-15,10:00-16:00,Own,خاص"},
			expected: []string{"2027-01-15 2027-01-15 Own"},
		},
		"another store's entry does not apply": {
			rows:     []string{"irbid,2027-01-10,2027-01-11,closed,Other,آخر"},
			expected: []string{},
		},
		"a range is sent until the day after it ends": {
			rows:     []string{"abdali,2027-01-01,2027-01-07,closed,Older,أقدم", "abdali,2027-01-08,2027-01-08,20:00-02:00,Yesterday,أمس"},
			expected: []string{"2027-01-08 2027-01-08 Yesterday"},
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			server.ImportCatalog("store_special_hours", append([]string{specialHoursHeader}, testCase.rows...)...)

			actual := lo.Map(getFirstStore(server).SpecialHours, func(hours api.SpecialHours, _ int) string {
				return fmt.Sprintf("%s %s %s", hours.StartDate, hours.EndDate, hours.Label.En)
			})

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestReplacingStoresKeepsTheSpecialHoursOfThoseThatRemain(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ImportCatalog("stores", storeHeader, formatStoreRow("abdali", "Asia/Amman"), formatStoreRow("irbid", "Asia/Amman"))
	server.ImportCatalog("store_special_hours", specialHoursHeader, "irbid,2027-01-10,2027-01-11,9:00-13:00,Own,خاص")

	server.ImportCatalog("stores", storeHeader, formatStoreRow("irbid", "Asia/Amman"))

	assert.Equal(t, []api.OpeningInterval{{Open: "09:00", Close: "13:00"}}, getFirstStore(server).SpecialHours[0].Intervals)
}

func TestUTCOffsetFollowsDaylightSavingTime(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ImportCatalog("stores", storeHeader, formatStoreRow("athens", "Europe/Athens"))
	assert.Equal(t, 120, getFirstStore(server).UtcOffsetMinutes)

	server.Clock.AdvanceTime(180 * 24 * time.Hour)

	assert.Equal(t, 180, getFirstStore(server).UtcOffsetMinutes)
}
