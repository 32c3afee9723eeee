package line

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/postgres"
)

const dailyUsageDays = 14

// Detail is what Line detail shows beyond the Summary.
type Detail struct {
	PlanAllowances []Allowance
	Bundles        []postgres.Bundle
	DailyUsage     []DailyUsage // Oldest first, ending today.
	Services       []postgres.ListLineServicesRow
}

// DailyUsage is the usage of one calendar day.
type DailyUsage struct {
	Date       time.Time
	Quantities map[postgres.UnitKind]int64
}

// GetDetail returns the bundles, usage and services of the user's line.
func (s *Service) GetDetail(ctx context.Context, userID, lineID uuid.UUID) (Detail, error) {
	summary, err := s.GetSummary(ctx, userID, lineID)
	if err != nil {
		return Detail{}, err
	}
	subscriptionID := summary.Subscription.ID
	bundles, err := s.DB.ListUnexpiredBundles(ctx, []uuid.UUID{subscriptionID}, summary.ReadAt)
	if err != nil {
		return Detail{}, fmt.Errorf("list bundles of line %s: %w", lineID, err)
	}
	services, err := s.DB.ListLineServices(ctx, subscriptionID)
	if err != nil {
		return Detail{}, fmt.Errorf("list services of line %s: %w", lineID, err)
	}
	startDate := calendar.ToDate(summary.ReadAt).AddDate(0, 0, 1-dailyUsageDays)
	totals, err := s.DB.ListDailyUsageTotals(ctx, subscriptionID, startDate)
	if err != nil {
		return Detail{}, fmt.Errorf("list daily usage of line %s: %w", lineID, err)
	}
	return Detail{
		PlanAllowances: listAllowances(summary.Plan),
		Bundles:        bundles,
		DailyUsage:     buildDailyUsage(totals, startDate),
		Services:       services,
	}, nil
}

func buildDailyUsage(totals []postgres.DailyUsageTotal, startDate time.Time) []DailyUsage {
	return lo.Times(dailyUsageDays, func(index int) DailyUsage {
		day := DailyUsage{Date: startDate.AddDate(0, 0, index), Quantities: map[postgres.UnitKind]int64{}}
		for _, total := range totals {
			if total.UsageDate.Equal(day.Date) {
				day.Quantities[total.Kind] = total.Quantity
			}
		}
		return day
	})
}
