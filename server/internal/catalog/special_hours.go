package catalog

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/samber/lo"

	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
	"sila/server/internal/validation"
)

// AllStores is the store code of an entry that applies to every store.
const AllStores = "*"

// SpecialHours replace the weekly intervals that start from StartDate to EndDate inclusive.
type SpecialHours struct {
	StoreCode string
	StartDate time.Time
	EndDate   time.Time
	Intervals []Interval // Empty means closed.
	Label     i18n.Text
}

// ReplaceSpecialHours replaces the special hours of every store.
func ReplaceSpecialHours(ctx context.Context, tx *postgres.Tx, entries []SpecialHours) error {
	stores, err := tx.ListStores(ctx)
	if err != nil {
		return fmt.Errorf("list stores: %w", err)
	}
	if err := checkSpecialHours(entries, stores); err != nil {
		return err
	}
	return replaceList(ctx, tx, entries, tx.DeleteSpecialHours, func(_ int32, entry SpecialHours) error {
		return tx.InsertSpecialHours(ctx, postgres.InsertSpecialHoursParams{
			StoreCode: lo.Ternary(entry.StoreCode == AllStores, nil, &entry.StoreCode),
			StartDate: entry.StartDate,
			EndDate:   entry.EndDate,
			Intervals: lo.Must(json.Marshal(entry.Intervals)),
			LabelEn:   entry.Label.En,
			LabelAr:   entry.Label.Ar,
		})
	})
}

func checkSpecialHours(entries []SpecialHours, stores []postgres.Store) error {
	storesByCode := lo.KeyBy(stores, func(store postgres.Store) string { return store.Code })
	earlierEntries := map[string][]SpecialHours{}
	return validation.CheckRecords(entries, func(c *validation.Checker, entry SpecialHours) {
		c.Require(entry.StoreCode == AllStores || lo.HasKey(storesByCode, entry.StoreCode), "storeCode", `must be "*" or the code of an existing store`)
		c.Require(!entry.EndDate.Before(entry.StartDate), "endDate", "must not be before the start date")
		c.Require(entry.EndDate.Before(entry.StartDate.AddDate(1, 0, 0)), "endDate", "must be less than a year after the start date")
		isOverlapping := slices.ContainsFunc(earlierEntries[entry.StoreCode], func(earlier SpecialHours) bool {
			return !entry.StartDate.After(earlier.EndDate) && !earlier.StartDate.After(entry.EndDate)
		})
		c.Require(!isOverlapping, "startDate", "starts a range that overlaps an earlier one with the same store code")
		earlierEntries[entry.StoreCode] = append(earlierEntries[entry.StoreCode], entry)
		for _, interval := range entry.Intervals {
			checkInterval(c, "hours", interval)
		}
		c.RequireTranslations("label", entry.Label.En, entry.Label.Ar)
	})
}

func (s *Service) listSpecialHours(ctx context.Context) ([]SpecialHours, error) {
	rows, err := s.DB.ListSpecialHours(ctx)
	if err != nil {
		return nil, fmt.Errorf("list special hours: %w", err)
	}
	return lo.MapErr(rows, func(row postgres.StoreSpecialHour, _ int) (SpecialHours, error) {
		entry := SpecialHours{
			StoreCode: lo.FromPtrOr(row.StoreCode, AllStores),
			StartDate: row.StartDate,
			EndDate:   row.EndDate,
			Label:     i18n.Text{En: row.LabelEn, Ar: row.LabelAr},
		}
		if err := json.Unmarshal(row.Intervals, &entry.Intervals); err != nil {
			return entry, fmt.Errorf("decode intervals of special hours %d: %w", row.ID, err)
		}
		return entry, nil
	})
}

// resolveSpecialHours returns the sorted, non-overlapping ranges that apply to store.
func resolveSpecialHours(store Store, entries []SpecialHours) []SpecialHours {
	entryByDate := selectEntryByDate(store, entries)
	var ranges []SpecialHours
	for _, date := range slices.SortedFunc(maps.Keys(entryByDate), time.Time.Compare) {
		entry := entryByDate[date]
		if entry == entryByDate[date.AddDate(0, 0, -1)] {
			ranges[len(ranges)-1].EndDate = date
			continue
		}
		ranges = append(ranges, SpecialHours{StoreCode: store.Code, StartDate: date, EndDate: date, Intervals: entry.Intervals, Label: entry.Label})
	}
	return ranges
}

// selectEntryByDate prefers the store's own entry to an all-stores entry, which never opens the
// store on a weekday when it is normally closed.
func selectEntryByDate(store Store, entries []SpecialHours) map[time.Time]*SpecialHours {
	isOpenOn := map[time.Weekday]bool{}
	for _, weekly := range store.WeeklyHours {
		isOpenOn[weekly.Day] = true
	}
	entryByDate := map[time.Time]*SpecialHours{}
	for _, entry := range entries {
		for date := entry.StartDate; !date.After(entry.EndDate); date = date.AddDate(0, 0, 1) {
			opensClosedDay := len(entry.Intervals) > 0 && !isOpenOn[date.Weekday()]
			isInherited := entry.StoreCode == AllStores && entryByDate[date] == nil && !opensClosedDay
			if entry.StoreCode == store.Code || isInherited {
				entryByDate[date] = &entry
			}
		}
	}
	return entryByDate
}
