// Package calendar converts between instants and the operator's calendar dates. A date is a
// time.Time at midnight UTC, as pgx scans a PostgreSQL date.
package calendar

import (
	"time"
	_ "time/tzdata" // The zone must load in a container without system zone data.

	"github.com/samber/lo"
)

// Zone is the time zone of due dates, expiry dates, day filters and month groups.
var Zone = lo.Must(time.LoadLocation("Asia/Amman"))

// ToDate returns the date of instant in Zone.
func ToDate(instant time.Time) time.Time {
	year, month, day := instant.In(Zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// StartOfDay returns the first instant of date in Zone.
func StartOfDay(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, Zone)
}

// EndOfDay returns the first instant after date in Zone.
func EndOfDay(date time.Time) time.Time {
	return StartOfDay(date.AddDate(0, 0, 1))
}
