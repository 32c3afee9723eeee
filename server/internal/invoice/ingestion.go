package invoice

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/calendar"
	"sila/server/internal/events"
	"sila/server/internal/i18n"
	"sila/server/internal/ledger"
	"sila/server/internal/line"
	"sila/server/internal/notification"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

var (
	errInvoiceInvalid     = problem.New(problem.Invalid, "invoice_invalid")
	errInvoiceNumberTaken = problem.New(problem.Conflict, "invoice_number_taken")
	errInvoiceHasPayments = problem.New(problem.Conflict, "invoice_has_payments")
)

// Input is the operator's record of an invoice. Number identifies it.
type Input struct {
	ExternalSubscriptionID string
	Number                 string
	PeriodStart            time.Time
	PeriodEnd              time.Time
	DueDate                time.Time
	AmountFils             int64
	Items                  []Item
}

// IngestInvoice creates or corrects an invoice and pays it from the subscription's credit. The same
// input again changes nothing. Once the invoice has payments, only its dates can change. The caller
// rolls tx back on any error.
func (s *Service) IngestInvoice(ctx context.Context, tx *postgres.Tx, input Input) (invoice postgres.Invoice, err error) {
	subscription, err := line.LockSubscriptionByExternalID(ctx, tx, input.ExternalSubscriptionID)
	if err != nil {
		return invoice, err
	}
	if err := validateInput(input, subscription); err != nil {
		return invoice, errInvoiceInvalid.WithCause(err.Error())
	}
	invoice, isNew, err := s.upsertInvoice(ctx, tx, subscription.ID, input)
	if err != nil {
		return invoice, err
	}
	storedItems, err := listItems(ctx, tx.Queries, invoice.ID)
	if err != nil {
		return invoice, err
	}
	if !slices.Equal(storedItems, input.Items) {
		if err := replaceItems(ctx, tx, invoice, input.Items); err != nil {
			return invoice, err
		}
		if invoice, err = tx.SetInvoiceAmount(ctx, invoice.ID, input.AmountFils); err != nil {
			return invoice, fmt.Errorf("set amount of invoice %q: %w", input.Number, err)
		}
		if invoice, err = s.applyCredit(ctx, tx, subscription, invoice); err != nil {
			return invoice, err
		}
	}
	// An invoice that arrives after its due date is imported history, not news.
	if isNew && !invoice.DueDate.Before(calendar.ToDate(s.Now())) {
		if err := s.Notifications.NotifyLinkedUser(ctx, tx, buildIssueNotification(subscription, invoice)); err != nil {
			return invoice, err
		}
	}
	return invoice, s.Notifications.PublishToLinkedUser(ctx, tx, subscription.ID, events.Lines, events.Invoices)
}

func validateInput(input Input, subscription postgres.Subscription) error {
	switch sumFils := SumItems(input.Items); {
	case !subscription.LineType.IsBilled():
		return fmt.Errorf("subscription %q is %s, expected postpaid or fiber", subscription.ExternalID, subscription.LineType)
	case input.PeriodEnd.Before(input.PeriodStart):
		return fmt.Errorf("periodEnd %s is before periodStart %s", input.PeriodEnd.Format(time.DateOnly), input.PeriodStart.Format(time.DateOnly))
	case input.AmountFils < 0:
		return fmt.Errorf("amountFils is %d, expected at least 0", input.AmountFils)
	case sumFils != input.AmountFils:
		return fmt.Errorf("items sum to %d fils, expected amountFils %d", sumFils, input.AmountFils)
	default:
		return nil
	}
}

func (s *Service) upsertInvoice(ctx context.Context, tx *postgres.Tx, subscriptionID uuid.UUID, input Input) (invoice postgres.Invoice, isNew bool, err error) {
	newID := postgres.NewID()
	invoice, err = tx.UpsertInvoice(ctx, postgres.UpsertInvoiceParams{
		ID:             newID,
		SubscriptionID: subscriptionID,
		Number:         input.Number,
		PeriodStart:    input.PeriodStart,
		PeriodEnd:      input.PeriodEnd,
		DueDate:        input.DueDate,
		AmountFils:     input.AmountFils,
		CreatedAt:      s.Now(),
	})
	if postgres.IsNoRows(err) {
		return invoice, false, errInvoiceNumberTaken.WithCause(fmt.Sprintf("invoice %q belongs to another subscription", input.Number))
	}
	if err != nil {
		return invoice, false, fmt.Errorf("upsert invoice %q: %w", input.Number, err)
	}
	return invoice, invoice.ID == newID, nil
}

func replaceItems(ctx context.Context, tx *postgres.Tx, invoice postgres.Invoice, items []Item) error {
	hasPayments, err := tx.HasInvoicePayments(ctx, invoice.ID)
	if err != nil {
		return fmt.Errorf("check payments of invoice %q: %w", invoice.Number, err)
	}
	if hasPayments {
		return errInvoiceHasPayments.WithCause(fmt.Sprintf("items of invoice %q differ from the stored items", invoice.Number))
	}
	if err := tx.DeleteInvoiceItems(ctx, invoice.ID); err != nil {
		return fmt.Errorf("delete items of invoice %q: %w", invoice.Number, err)
	}
	for index, item := range items {
		err := tx.InsertInvoiceItem(ctx, postgres.InsertInvoiceItemParams{
			InvoiceID:  invoice.ID,
			Position:   int32(index),
			Code:       item.Code,
			Category:   item.Category,
			LabelEn:    item.Label.En,
			LabelAr:    item.Label.Ar,
			AmountFils: item.AmountFils,
		})
		if err != nil {
			return fmt.Errorf("insert item %q of invoice %q: %w", item.Code, invoice.Number, err)
		}
	}
	return nil
}

// applyCredit pays invoice from the subscription's balance and returns its new state.
func (s *Service) applyCredit(ctx context.Context, tx *postgres.Tx, subscription postgres.Subscription, invoice postgres.Invoice) (postgres.Invoice, error) {
	amountFils := min(subscription.BalanceFils, invoice.RemainingFils())
	if amountFils == 0 {
		return invoice, nil
	}
	label := formatTitle(invoice)
	journal, err := ledger.CreateJournal(ctx, tx, subscription, postgres.InsertTransactionParams{
		SourceKey:  new("invoice_credit:" + invoice.ID.String()),
		Type:       postgres.TransactionTypeBillPayment,
		Method:     postgres.PaymentMethodBalance,
		AmountFils: amountFils,
		LabelEn:    &label.En,
		LabelAr:    &label.Ar,
		InvoiceID:  &invoice.ID,
		CreatedAt:  s.Now(),
	})
	if err != nil {
		return invoice, err
	}
	err = journal.PostEntries(ctx,
		ledger.Entry{Account: postgres.LedgerAccountBalance, AmountFils: -amountFils},
		ledger.Entry{Account: postgres.LedgerAccountInvoice, InvoiceID: invoice.ID, AmountFils: amountFils})
	if err != nil {
		return invoice, err
	}
	journal.MarkSucceeded()
	if err := s.Payments.SaveTransaction(ctx, journal); err != nil {
		return invoice, err
	}
	return tx.GetInvoice(ctx, invoice.ID)
}

func buildIssueNotification(subscription postgres.Subscription, invoice postgres.Invoice) notification.Draft {
	draft := notification.Draft{
		Name:           "invoice_issued",
		Subject:        invoice.ID.String(),
		Category:       postgres.NotificationCategoryBills,
		SubscriptionID: subscription.ID,
		Link:           notification.BuildInvoiceLink(invoice.ID),
		Params: i18n.Params{
			"Title":   formatTitle(invoice),
			"Amount":  i18n.FormatFils(invoice.RemainingFils()),
			"Number":  i18n.FormatMsisdn(subscription.Msisdn),
			"DueDate": i18n.FormatDayAndMonth(invoice.DueDate),
		},
	}
	if invoice.RemainingFils() == 0 {
		draft.Name = "invoice_issued_paid"
	}
	return draft
}
