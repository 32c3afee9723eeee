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

// UnitKinds lists the kinds of unit in display order.
var UnitKinds = []postgres.UnitKind{postgres.UnitKindData, postgres.UnitKindMinutes, postgres.UnitKindSMS}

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

// ListSummaries returns the user's lines in the order in which they were linked.
func (s *Service) ListSummaries(ctx context.Context, userID uuid.UUID) ([]Summary, error) {
	now := s.Now()
	today := calendar.ToDate(now)
	rows, err := s.DB.ListLines(ctx, today.AddDate(0, 0, -usageRateDays), today, userID)
	if err != nil {
		return nil, fmt.Errorf("list lines of user %s: %w", userID, err)
	}
	subscriptionIDs := lo.Map(rows, func(row postgres.ListLinesRow, _ int) uuid.UUID { return row.Subscription.ID })
	bundles, err := s.DB.ListUnexpiredBundles(ctx, subscriptionIDs, now)
	if err != nil {
		return nil, fmt.Errorf("list bundles of user %s: %w", userID, err)
	}
	invoices, err := s.DB.ListOpenInvoices(ctx, subscriptionIDs)
	if err != nil {
		return nil, fmt.Errorf("list open invoices of user %s: %w", userID, err)
	}
	bundlesBySubscription := lo.GroupBy(bundles, func(bundle postgres.Bundle) uuid.UUID { return bundle.SubscriptionID })
	invoicesBySubscription := lo.GroupBy(invoices, func(invoice postgres.Invoice) uuid.UUID { return invoice.SubscriptionID })

	return lo.Map(rows, func(row postgres.ListLinesRow, _ int) Summary {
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
	}), nil
}

// GetSummary returns one of the user's lines.
func (s *Service) GetSummary(ctx context.Context, userID, lineID uuid.UUID) (Summary, error) {
	summaries, err := s.ListSummaries(ctx, userID)
	if err != nil {
		return Summary{}, err
	}
	summary, isFound := lo.Find(summaries, func(summary Summary) bool { return summary.Line.ID == lineID })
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
func sumBundles(bundles []postgres.Bundle) []UnitBalance {
	return lo.Map(UnitKinds, func(kind postgres.UnitKind, _ int) UnitBalance {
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
