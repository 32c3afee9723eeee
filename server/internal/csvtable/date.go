package csvtable

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"time"
)

var (
	serialNumberPattern  = regexp.MustCompile(`^\d{5}$`)
	midnightPattern      = regexp.MustCompile(`[ t]0?0:00(:00)?$`)
	dateSeparatorPattern = regexp.MustCompile(`[-/., ]+`)

	dateLayouts = []string{
		"2006-1-2", "20060102", "2-1-2006", "1-2-2006", "2-Jan-2006", "2-January-2006", "Jan-2-2006", "January-2-2006",
	}
)

// ParseDate parses a date with a four-digit year. It refuses one that reads differently with the
// day first and with the month first.
func ParseDate(text string) (time.Time, error) {
	if serialNumberPattern.MatchString(text) {
		return time.Time{}, errors.New("is a spreadsheet's day number: format the column as YYYY-MM-DD")
	}
	text = dateSeparatorPattern.ReplaceAllString(midnightPattern.ReplaceAllString(text, ""), "-")
	var dates []time.Time
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, text); err == nil && !slices.Contains(dates, date) {
			dates = append(dates, date)
		}
	}
	switch len(dates) {
	case 0:
		return time.Time{}, errors.New("must be a date in the form YYYY-MM-DD")
	case 1:
		return dates[0], nil
	default:
		return time.Time{}, fmt.Errorf("is ambiguous, because either the day or the month may be first: write %s or %s",
			dates[0].Format(time.DateOnly), dates[1].Format(time.DateOnly))
	}
}
