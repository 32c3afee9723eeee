package seed

import (
	"context"
	"time"

	"github.com/samber/lo"

	"sila/server/dev/fixture"
	"sila/server/internal/calendar"
)

const (
	invoiceCount  = 24
	dueDayOfMonth = 15
	// The newest invoice is due no sooner than this, so that it is not overdue on any date.
	minDaysUntilDue = 6
	// Older invoices have no operator PDF.
	invoiceWithPDFCount = 6
)

// Both maps are keyed by the age of the invoice's period in months.
var (
	postpaidExtraItemCodes = map[int][]string{
		1:  {"gulf_roaming", "roaming_calls"},
		3:  {"international_calls"},
		5:  {"extra_data", "international_calls"},
		6:  {"gulf_roaming"},
		9:  {"loyalty_discount"},
		10: {"loyalty_discount", "extra_data"},
		11: {"loyalty_discount"},
		14: {"international_calls"},
		17: {"gulf_roaming", "roaming_calls", "extra_data"},
		21: {"extra_data"},
	}
	fiberExtraItemCodes = map[int][]string{
		1:  {"mesh_instalment", "loyalty_discount"},
		2:  {"mesh_instalment"},
		3:  {"mesh_instalment"},
		4:  {"mesh_instalment", "technician_visit"},
		10: {"static_ip"},
		11: {"static_ip"},
		24: {"technician_visit"},
	}
)

// addPostpaidHistory leaves the newest invoice unpaid.
func (t *timeline) addPostpaidHistory(line linkedLine) {
	t.addEvents(t.getTimeDaysAgo(historyDayCount-1), t.orderService(line, "roaming_access"))
	for monthsAgo := invoiceCount; monthsAgo >= 1; monthsAgo-- {
		issueDate := t.addInvoice(line, monthsAgo, postpaidExtraItemCodes[monthsAgo])
		paidAt := getDaytime(issueDate.AddDate(0, 0, 2+monthsAgo*5%7))
		switch monthsAgo {
		case 1:
		case 4:
			t.addEvents(paidAt, t.declinePayment(t.payBill(line, nil)))
			t.addEvents(paidAt.AddDate(0, 0, 1), t.payBill(line, nil))
		case 6:
			t.addEvents(paidAt, t.payBill(line, new(int64(20_000))))
			t.addEvents(paidAt.AddDate(0, 0, 5), t.payBill(line, nil))
		case 8:
			t.addEvents(paidAt, t.payAndRefundBill(line))
			t.addEvents(paidAt.AddDate(0, 0, 2), t.payExternally(line, 29_000, bankChannel))
		default:
			t.addEvents(paidAt, t.payBill(line, nil))
		}
	}
}

// addFiberHistory leaves the newest invoice unpaid, and the one before it part paid and overdue.
func (t *timeline) addFiberHistory(line linkedLine) {
	for monthsAgo := invoiceCount; monthsAgo >= 1; monthsAgo-- {
		issueDate := t.addInvoice(line, monthsAgo, fiberExtraItemCodes[monthsAgo])
		paidAt := getDaytime(issueDate.AddDate(0, 0, 6+monthsAgo*3%8))
		switch monthsAgo {
		case 1:
		case 2:
			t.addEvents(paidAt, t.payBill(line, new(int64(15_000))))
		case 6, 14: // The cash exceeds the invoice, and the excess is credit for the next one.
			t.addEvents(paidAt, t.payExternally(line, 25_000, storeChannel))
		case 9, 18, 19:
			t.addEvents(paidAt, t.payExternally(line, 24_360, bankChannel))
		default:
			t.addEvents(paidAt, t.payBill(line, nil))
		}
	}
}

// addInvoice schedules an invoice for the first day after its period, and returns that date.
func (t *timeline) addInvoice(line linkedLine, monthsAgo int, itemCodes []string) time.Time {
	today := calendar.ToDate(t.now)
	issueDate := today.AddDate(0, 1-monthsAgo, 1-today.Day())
	dueDay := dueDayOfMonth
	if monthsAgo == 1 {
		dueDay = max(dueDay, today.Day()+minDaysUntilDue)
	}
	spec := fixture.Invoice{Msisdn: line.msisdn, DaysUntilDue: new(dueDay - 1), ItemCodes: itemCodes, HasPDF: monthsAgo <= invoiceWithPDFCount}
	t.addEvents(lo.Earliest(getDaytime(issueDate), t.now), func(ctx context.Context) error {
		return dropResult(t.CreateInvoice(ctx, spec))
	})
	return issueDate
}
