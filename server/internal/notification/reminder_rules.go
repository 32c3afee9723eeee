package notification

import (
	"context"

	"github.com/samber/lo"

	"sila/server/internal/postgres"
)

// The reminder queries share these shapes.
type (
	reminderQuery  = postgres.ListUnpaidInvoiceRemindersParams
	reminderTarget = postgres.ListUnpaidInvoiceRemindersRow
)

// reminderRule selects the targets whose date is from firstDayOffset to lastDayOffset days after
// today. A range of several days reaches lines linked late and survives a day without a worker.
type reminderRule struct {
	category       postgres.NotificationCategory
	firstDayOffset int
	lastDayOffset  int
	listTargets    func(ctx context.Context, tx *postgres.Tx, query reminderQuery) ([]reminderTarget, error)
	buildLink      func(target reminderTarget) string
}

// reminderRules is keyed by Draft.Name.
var reminderRules = map[string]reminderRule{
	"bill_due": {
		category:       postgres.NotificationCategoryBills,
		firstDayOffset: 0,
		lastDayOffset:  3,
		listTargets:    listUnpaidInvoices,
		buildLink:      buildTargetInvoiceLink,
	},
	"bill_overdue": {
		category:       postgres.NotificationCategoryBills,
		firstDayOffset: -3,
		lastDayOffset:  -1,
		listTargets:    listUnpaidInvoices,
		buildLink:      buildTargetInvoiceLink,
	},
	"plan_expiring": {
		category:       postgres.NotificationCategoryPlan,
		firstDayOffset: 0,
		lastDayOffset:  2,
		listTargets:    listExpiringPlans,
		buildLink:      buildTargetLineLink,
	},
	"debt_due": {
		category:       postgres.NotificationCategoryPlan,
		firstDayOffset: 0,
		lastDayOffset:  1,
		listTargets:    listDebts,
		buildLink:      buildTargetLineLink,
	},
}

func buildTargetInvoiceLink(target reminderTarget) string {
	return BuildInvoiceLink(target.ID)
}

func buildTargetLineLink(target reminderTarget) string {
	return BuildLineLink(target.Line.ID)
}

func listUnpaidInvoices(ctx context.Context, tx *postgres.Tx, query reminderQuery) ([]reminderTarget, error) {
	return tx.ListUnpaidInvoiceReminders(ctx, query)
}

func listExpiringPlans(ctx context.Context, tx *postgres.Tx, query reminderQuery) ([]reminderTarget, error) {
	rows, err := tx.ListPlanExpiryReminders(ctx, postgres.ListPlanExpiryRemindersParams(query))
	return lo.Map(rows, func(row postgres.ListPlanExpiryRemindersRow, _ int) reminderTarget { return reminderTarget(row) }), err
}

func listDebts(ctx context.Context, tx *postgres.Tx, query reminderQuery) ([]reminderTarget, error) {
	rows, err := tx.ListDebtReminders(ctx, postgres.ListDebtRemindersParams(query))
	return lo.Map(rows, func(row postgres.ListDebtRemindersRow, _ int) reminderTarget { return reminderTarget(row) }), err
}
