// Package invoice stores the operator's invoices, explains them and applies payments to them.
package invoice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/internal/i18n"
	"sila/server/internal/notification"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
)

// ObjectStore keeps the operator's PDFs.
type ObjectStore interface {
	PutObject(ctx context.Context, key, contentType string, content []byte) error
	GetObject(ctx context.Context, key string) ([]byte, error)
}

// Service implements the invoice operations.
type Service struct {
	DB            *postgres.Database
	Now           func() time.Time
	Notifications *notification.Service
	Payments      *payment.Service
	Objects       ObjectStore
}

// Item is one charge, discount or tax of an invoice. Code is stable from month to month.
type Item struct {
	Code       string
	Category   postgres.InvoiceCategory
	Label      i18n.Text
	AmountFils int64 // Negative for a discount.
}

// SumItems returns the amount of an invoice with items.
func SumItems(items []Item) int64 {
	return lo.SumBy(items, func(item Item) int64 { return item.AmountFils })
}

func listItems(ctx context.Context, queries *postgres.Queries, invoiceID uuid.UUID) ([]Item, error) {
	rows, err := queries.ListInvoiceItems(ctx, invoiceID)
	if err != nil {
		return nil, fmt.Errorf("list items of invoice %s: %w", invoiceID, err)
	}
	return lo.Map(rows, func(row postgres.InvoiceItem, _ int) Item {
		return Item{Code: row.Code, Category: row.Category, Label: i18n.Text{En: row.LabelEn, Ar: row.LabelAr}, AmountFils: row.AmountFils}
	}), nil
}

// formatTitle names the month in which the invoice's period starts, such as "December 2026 bill".
func formatTitle(invoice postgres.Invoice) i18n.Text {
	return i18n.TranslateAll("invoice.title", i18n.Params{"Month": i18n.FormatMonth(invoice.PeriodStart), "Year": invoice.PeriodStart.Year()})
}
