package catalog

import (
	"context"
	"encoding/json"
	"fmt"
	"regexp"
	"time"

	"github.com/samber/lo"

	"sila/server/internal/postgres"
	"sila/server/internal/validation"
)

// WeekdayFields names the hours of each day in the operator's records. Day 0 is Sunday.
var WeekdayFields = []string{"sun", "mon", "tue", "wed", "thu", "fri", "sat"}

var (
	facilities = []string{
		"sim_swap", "esim", "device_sales", "device_repair", "bill_payment", "fiber_desk", "wheelchair_access", "parking",
	}
	phonePattern     = regexp.MustCompile(`^\+?[0-9]{3,15}$`)
	timeOfDayPattern = regexp.MustCompile(`^([01][0-9]|2[0-3]):[0-5][0-9]$`)
)

// Interval is an opening interval in "HH:mm". It runs past midnight when Close <= Open.
type Interval struct {
	Open  string `json:"open"`
	Close string `json:"close"`
}

// WeeklyInterval is an interval that starts on one day of every week.
type WeeklyInterval struct {
	Day time.Weekday `json:"day"`
	Interval
}

// ToWeeklyHours flattens the intervals of each day, from Sunday.
func ToWeeklyHours(days [][]Interval) []WeeklyInterval {
	weeklyHours := []WeeklyInterval{}
	for day, intervals := range days {
		for _, interval := range intervals {
			weeklyHours = append(weeklyHours, WeeklyInterval{Day: time.Weekday(day), Interval: interval})
		}
	}
	return weeklyHours
}

// Store is a store row with its Hours column decoded.
type Store struct {
	postgres.Store
	WeeklyHours []WeeklyInterval
}

// StoreSchedule is a store with what the app needs to tell whether it is open.
type StoreSchedule struct {
	Store
	UTCOffsetMinutes int
	SpecialHours     []SpecialHours // Sorted and non-overlapping.
}

// ListStores returns every store with its current and future special hours.
func (s *Service) ListStores(ctx context.Context) ([]StoreSchedule, error) {
	rows, err := s.DB.ListStores(ctx)
	if err != nil {
		return nil, fmt.Errorf("list stores: %w", err)
	}
	entries, err := s.listSpecialHours(ctx)
	if err != nil {
		return nil, err
	}
	return lo.MapErr(rows, func(row postgres.Store, _ int) (StoreSchedule, error) {
		return buildSchedule(row, entries, s.Now())
	})
}

func buildSchedule(row postgres.Store, entries []SpecialHours, now time.Time) (StoreSchedule, error) {
	store := Store{Store: row}
	if err := json.Unmarshal(row.Hours, &store.WeeklyHours); err != nil {
		return StoreSchedule{}, fmt.Errorf("decode hours of store %q: %w", row.Code, err)
	}
	zone, err := time.LoadLocation(row.TimeZone)
	if err != nil {
		return StoreSchedule{}, fmt.Errorf("load time zone of store %q: %w", row.Code, err)
	}
	localTime := now.In(zone)
	_, offsetSeconds := localTime.Zone()
	// An interval that started yesterday may still be running.
	yesterday := time.Date(localTime.Year(), localTime.Month(), localTime.Day()-1, 0, 0, 0, 0, time.UTC)
	specialHours := lo.Reject(resolveSpecialHours(store, entries), func(resolved SpecialHours, _ int) bool {
		return resolved.EndDate.Before(yesterday)
	})
	return StoreSchedule{Store: store, UTCOffsetMinutes: offsetSeconds / 60, SpecialHours: specialHours}, nil
}

// ReplaceStores deletes every store that is not in stores, with its special hours.
func ReplaceStores(ctx context.Context, tx *postgres.Tx, stores []Store) error {
	if err := validation.CheckRecords(stores, checkStore); err != nil {
		return err
	}
	deleteOtherStores := func(ctx context.Context) error {
		return tx.DeleteOtherStores(ctx, lo.Map(stores, func(store Store, _ int) string { return store.Code }))
	}
	return replaceList(ctx, tx, stores, deleteOtherStores, func(_ int32, store Store) error {
		store.Facilities = lo.Uniq(store.Facilities)
		store.Hours = lo.Must(json.Marshal(store.WeeklyHours))
		return tx.UpsertStore(ctx, postgres.UpsertStoreParams(store.Store))
	})
}

func checkStore(c *validation.Checker, store Store) {
	c.RequireKey("code", store.Code)
	c.RequireTranslations("name", store.NameEn, store.NameAr)
	c.RequireTranslations("city", store.CityEn, store.CityAr)
	c.RequireTranslations("address", store.AddressEn, store.AddressAr)
	c.Require(store.Phone == nil || phonePattern.MatchString(*store.Phone), "phone", `must be 3 to 15 digits after an optional "+"`)
	validation.RequireRange(c, "lat", store.Lat, -90, 90)
	validation.RequireRange(c, "lng", store.Lng, -180, 180)
	_, err := time.LoadLocation(store.TimeZone)
	c.Require(err == nil && store.TimeZone != "" && store.TimeZone != "Local", "timeZone", "must be an IANA time zone, such as Asia/Amman")
	for _, facility := range store.Facilities {
		validation.RequireOneOf(c, "facilities", facility, facilities...)
	}
	for _, weekly := range store.WeeklyHours {
		checkInterval(c, WeekdayFields[weekly.Day], weekly.Interval)
	}
}

func checkInterval(c *validation.Checker, field string, interval Interval) {
	c.Require(timeOfDayPattern.MatchString(interval.Open), field, "must open at a time from 00:00 to 23:59")
	c.Require(timeOfDayPattern.MatchString(interval.Close) || interval.Close == "24:00", field, "must close at a time from 00:00 to 24:00")
}
