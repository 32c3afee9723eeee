package importer

import (
	"cmp"
	"context"

	"github.com/samber/lo"

	"sila/server/internal/csvtable"
	"sila/server/internal/i18n"
	"sila/server/internal/invoice"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/validation"
)

// invoiceRow is one item with the fields of its invoice, which every row of the invoice repeats.
type invoiceRow struct {
	header invoice.Input
	item   invoice.Item
}

// NewInvoiceFormat returns the format of an invoices file, which has one row per item.
func NewInvoiceFormat(invoices *invoice.Service) Format {
	return recordFormat[invoiceRow]{
		requiredColumns: []string{
			"number", "external_subscription_id", "period_start", "period_end", "due_date", "amount",
			"item_code", "item_category", "item_label_en", "item_label_ar", "item_amount",
		},
		keyColumn: "number",
		parseRow:  parseInvoiceRow,
		saveBatch: func(ctx context.Context, tx *postgres.Tx, rows []invoiceRow) error {
			if err := checkInvoiceRows(rows); err != nil {
				return err
			}
			return ingestInvoiceRows(ctx, tx, invoices, rows)
		},
	}
}

func parseInvoiceRow(row *csvtable.Row) invoiceRow {
	return invoiceRow{
		header: invoice.Input{
			Number:                 row.GetCode("number"),
			ExternalSubscriptionID: row.GetCode("external_subscription_id"),
			PeriodStart:            csvtable.ParseCell(row, "period_start", csvtable.ParseDate),
			PeriodEnd:              csvtable.ParseCell(row, "period_end", csvtable.ParseDate),
			DueDate:                csvtable.ParseCell(row, "due_date", csvtable.ParseDate),
			AmountFils:             csvtable.ParseCell(row, "amount", csvtable.ParseFils),
		},
		item: invoice.Item{
			Code:       row.GetEnum("item_code"),
			Category:   postgres.InvoiceCategory(row.GetEnum("item_category")),
			Label:      i18n.Text{En: row.GetText("item_label_en"), Ar: row.GetText("item_label_ar")},
			AmountFils: csvtable.ParseCell(row, "item_amount", csvtable.ParseFils),
		},
	}
}

func checkInvoiceRows(rows []invoiceRow) error {
	var first invoice.Input
	return validation.CheckRecords(rows, func(c *validation.Checker, row invoiceRow) {
		c.RequireCode("number", row.header.Number)
		c.RequireCode("itemCode", row.item.Code)
		validation.RequireOneOf(c, "itemCategory", row.item.Category, postgres.InvoiceCategories...)
		c.RequireTranslations("itemLabel", row.item.Label.En, row.item.Label.Ar)

		if row.header.Number != first.Number || first.Number == "" {
			first = row.header
		}
		const reason = "differs from the first row of its invoice"
		c.Require(row.header.ExternalSubscriptionID == first.ExternalSubscriptionID, "externalSubscriptionId", reason)
		c.Require(row.header.PeriodStart.Equal(first.PeriodStart), "periodStart", reason)
		c.Require(row.header.PeriodEnd.Equal(first.PeriodEnd), "periodEnd", reason)
		c.Require(row.header.DueDate.Equal(first.DueDate), "dueDate", reason)
		c.Require(row.header.AmountFils == first.AmountFils, "amountFils", reason)
	})
}

func ingestInvoiceRows(ctx context.Context, tx *postgres.Tx, invoices *invoice.Service, rows []invoiceRow) error {
	firstRowIndex := 0
	for _, invoiceRows := range lo.PartitionBy(rows, func(row invoiceRow) string { return row.header.Number }) {
		input := invoiceRows[0].header
		input.Items = lo.Map(invoiceRows, func(row invoiceRow, _ int) invoice.Item { return row.item })
		_, err := invoices.IngestInvoice(ctx, tx, input)
		if refusal, isRefusal := problem.As(err); isRefusal {
			return validation.NewError(firstRowIndex, "number", cmp.Or(refusal.Cause, refusal.Code))
		}
		if err != nil {
			return err
		}
		firstRowIndex += len(invoiceRows)
	}
	return nil
}
