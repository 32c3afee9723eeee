package importer

import (
	"github.com/samber/lo"

	"sila/server/internal/csvtable"
	"sila/server/internal/line"
	"sila/server/internal/postgres"
)

// NewSubscriptionFormat returns the format of a subscriptions file. Every column is required,
// because a misspelled optional one would open subscriptions without their balances.
func NewSubscriptionFormat(lines *line.Service) Format {
	return recordFormat[line.SubscriptionInput]{
		requiredColumns: []string{
			"external_subscription_id", "msisdn", "contact_msisdn", "plan_code", "status", "pay_later_eligible",
			"period_end_date", "opening_balance", "opening_debt",
		},
		keyColumn: "external_subscription_id",
		parseRow:  parseSubscription,
		saveBatch: lines.SaveSubscriptions,
	}
}

func parseSubscription(row *csvtable.Row) line.SubscriptionInput {
	return line.SubscriptionInput{
		ExternalID:         row.GetCode("external_subscription_id"),
		Msisdn:             csvtable.ParseCell(row, "msisdn", csvtable.ParseMsisdn),
		ContactMsisdn:      csvtable.ParseOptionalCell(row, "contact_msisdn", csvtable.ParseMsisdn),
		PlanCode:           row.GetCode("plan_code"),
		Status:             postgres.SubscriptionStatus(row.GetEnum("status")),
		PayLaterEligible:   csvtable.ParseCell(row, "pay_later_eligible", csvtable.ParseBoolean),
		PeriodEndDate:      csvtable.ParseCell(row, "period_end_date", csvtable.ParseDate),
		OpeningBalanceFils: csvtable.ParseCell(row, "opening_balance", csvtable.ParseFils),
		OpeningDebtFils:    lo.FromPtr(csvtable.ParseOptionalCell(row, "opening_debt", csvtable.ParseFils)),
	}
}
