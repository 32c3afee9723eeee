package line

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

const usageRateDays = 7

// Status is the state of a line as its user sees it.
type Status string

// The statuses of a linked line.
const (
	StatusActive    Status = "active"
	StatusSuspended Status = "suspended"
	StatusExpired   Status = "expired"
)

// Summary is a line with the figures that Home shows.
type Summary struct {
	Line            postgres.Line
	Subscription    postgres.Subscription
	Plan            postgres.Plan
	Status          Status
	Units           []UnitBalance
	DataUsageRateMB int64
	AmountDueFils   int64
	DueDate         *time.Time
	IsOverdue       bool
	IsPartPaid      bool
	ReadAt          time.Time
}

// UnitBalance sums the unexpired bundles of one kind.
type UnitBalance struct {
	Kind        postgres.UnitKind
	IsUnlimited bool
	Remaining   int64
	Total       int64
	ExpiresAt   *time.Time // When the last of the bundles expires.
}

// GetStatus derives a subscription's status at now.
func GetStatus(subscription postgres.Subscription, now time.Time) Status {
	switch {
	case subscription.Status == postgres.SubscriptionStatusSuspended:
		return StatusSuspended
	case subscription.ExpiryDate != nil && subscription.ExpiryDate.Before(calendar.ToDate(now)):
		return StatusExpired
	default:
		return StatusActive
	}
}

// NewRowsParams selects the rows that BuildSummaries needs.
func NewRowsParams(userID uuid.UUID, now time.Time) postgres.LineRowsParams {
	today := calendar.ToDate(now)
	return postgres.LineRowsParams{UserID: userID, UsageStartDate: today.AddDate(0, 0, -usageRateDays), Today: today, Now: now}
}

// BuildSummaries returns a user's lines in the order in which they were linked.
func BuildSummaries(rows postgres.LineRows, now time.Time) []Summary {
	today := calendar.ToDate(now)
	bundlesBySubscription := lo.GroupBy(rows.Bundles, func(bundle postgres.ListLineBundlesRow) uuid.UUID { return bundle.SubscriptionID })
	invoicesBySubscription := lo.GroupBy(rows.OpenInvoices, func(invoice postgres.Invoice) uuid.UUID { return invoice.SubscriptionID })

	return lo.Map(rows.Lines, func(row postgres.LineRow, _ int) Summary {
		summary := Summary{
			Line:            row.Line,
			Subscription:    row.Subscription,
			Plan:            row.Plan,
			Status:          GetStatus(row.Subscription, now),
			Units:           sumBundles(bundlesBySubscription[row.Subscription.ID]),
			DataUsageRateMB: row.RecentDataMB / usageRateDays,
			ReadAt:          now,
		}
		for _, invoice := range invoicesBySubscription[row.Subscription.ID] {
			summary.addOpenInvoice(invoice, today)
		}
		return summary
	})
}

// GetSummary returns one of the user's lines.
func (s *Service) GetSummary(ctx context.Context, userID, lineID uuid.UUID) (Summary, error) {
	now := s.Now()
	rows, err := s.DB.ReadLineRows(ctx, NewRowsParams(userID, now))
	if err != nil {
		return Summary{}, fmt.Errorf("read lines of user %s: %w", userID, err)
	}
	summary, isFound := lo.Find(BuildSummaries(rows, now), func(summary Summary) bool { return summary.Line.ID == lineID })
	if !isFound {
		return Summary{}, problem.ErrNotFound
	}
	return summary, nil
}

func (summary *Summary) addOpenInvoice(invoice postgres.Invoice, today time.Time) {
	summary.AmountDueFils += invoice.RemainingFils()
	summary.IsOverdue = summary.IsOverdue || invoice.DueDate.Before(today)
	summary.IsPartPaid = summary.IsPartPaid || invoice.PaidFils > 0
	if summary.DueDate == nil || invoice.DueDate.Before(*summary.DueDate) {
		summary.DueDate = &invoice.DueDate
	}
}

// sumBundles expects bundles in order of expiry.
func sumBundles(bundles []postgres.ListLineBundlesRow) []UnitBalance {
	return lo.Map(postgres.UnitKinds, func(kind postgres.UnitKind, _ int) UnitBalance {
		balance := UnitBalance{Kind: kind}
		for _, bundle := range bundles {
			if bundle.Kind == kind {
				balance.IsUnlimited = balance.IsUnlimited || bundle.Unlimited
				balance.Remaining += bundle.Remaining
				balance.Total += bundle.Total
				balance.ExpiresAt = &bundle.ExpiresAt
			}
		}
		return balance
	})
}
