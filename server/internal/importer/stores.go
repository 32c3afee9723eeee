package importer

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/samber/lo"

	"sila/server/internal/catalog"
	"sila/server/internal/csvtable"
	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
)

var intervalPattern = regexp.MustCompile(`^ *(\d?\d:\d\d)(?::00)? *- *(\d?\d:\d\d)(?::00)? *$`)

var storeFormat = recordFormat[catalog.Store]{
	requiredColumns: append([]string{
		"code", "name_en", "name_ar", "city_en", "city_ar", "address_en", "address_ar", "lat", "lng", "time_zone", "facilities",
	}, catalog.WeekdayFields...),
	optionalColumns: []string{"phone"},
	parseRow:        parseStore,
	saveBatch:       catalog.ReplaceStores,
}

var specialHoursFormat = recordFormat[catalog.SpecialHours]{
	requiredColumns: []string{"store_code", "start_date", "end_date", "hours", "label_en", "label_ar"},
	parseRow:        parseSpecialHours,
	saveBatch:       catalog.ReplaceSpecialHours,
}

func parseStore(row *csvtable.Row) catalog.Store {
	store := catalog.Store{Store: postgres.Store{
		Code:       row.GetCode("code"),
		NameEn:     row.GetText("name_en"),
		NameAr:     row.GetText("name_ar"),
		CityEn:     row.GetText("city_en"),
		CityAr:     row.GetText("city_ar"),
		AddressEn:  row.GetText("address_en"),
		AddressAr:  row.GetText("address_ar"),
		Phone:      csvtable.ParseOptionalCell(row, "phone", csvtable.ParsePhone),
		Lat:        csvtable.ParseCell(row, "lat", csvtable.ParseDegrees),
		Lng:        csvtable.ParseCell(row, "lng", csvtable.ParseDegrees),
		TimeZone:   row.GetCode("time_zone"),
		Facilities: row.GetEnumList("facilities"),
	}}
	store.WeeklyHours = catalog.ToWeeklyHours(lo.Map(catalog.WeekdayFields, func(column string, _ int) []catalog.Interval {
		return csvtable.ParseCell(row, column, parseIntervals)
	}))
	return store
}

func parseSpecialHours(row *csvtable.Row) catalog.SpecialHours {
	return catalog.SpecialHours{
		StoreCode: row.GetCode("store_code"),
		StartDate: csvtable.ParseCell(row, "start_date", csvtable.ParseDate),
		EndDate:   csvtable.ParseCell(row, "end_date", csvtable.ParseDate),
		Intervals: csvtable.ParseCell(row, "hours", parseIntervals),
		Label:     i18n.Text{En: row.GetText("label_en"), Ar: row.GetText("label_ar")},
	}
}

func parseIntervals(text string) ([]catalog.Interval, error) {
	intervals := []catalog.Interval{}
	if text == "closed" || text == "مغلق" {
		return intervals, nil
	}
	for part := range strings.SplitSeq(text, "|") {
		match := intervalPattern.FindStringSubmatch(part)
		if match == nil {
			return nil, errors.New(`must be "closed" or 24-hour intervals, such as 09:00-13:00|16:00-21:00`)
		}
		intervals = append(intervals, catalog.Interval{Open: fmt.Sprintf("%05s", match[1]), Close: fmt.Sprintf("%05s", match[2])})
	}
	return intervals, nil
}
