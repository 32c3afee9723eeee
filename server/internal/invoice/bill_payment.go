package invoice

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"sila/server/internal/i18n"
	"sila/server/internal/ledger"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

const minPartPaymentFils = 500

var (
	errLineNotBilled      = problem.New(problem.Invalid, "line_not_billed")
	errNothingDue         = problem.New(problem.Conflict, "nothing_due")
	errBillPaymentPending = problem.New(problem.Conflict, "bill_payment_pending")
	errBillAmountTooSmall = problem.New(problem.Invalid, "bill_amount_too_small")
	errBillAmountTooLarge = problem.New(problem.Invalid, "bill_amount_too_large")
)

// BillPaymentHandler pays one invoice, or a billed line's amount due, from a card or a voucher.
type BillPaymentHandler struct{}

// paymentTarget is what a bill payment pays: one invoice, or the whole line when invoice is nil.
type paymentTarget struct {
	invoice       *postgres.Invoice
	remainingFils int64
	pendingFils   int64
}

// QuoteIntent implements payment.SettlementHandler.
func (BillPaymentHandler) QuoteIntent(ctx context.Context, tx *postgres.Tx, input payment.QuoteInput) (payment.Quote, error) {
	intent := input.Intent
	switch {
	case intent.Method != postgres.PaymentMethodCard && intent.Method != postgres.PaymentMethodVoucher:
		return payment.Quote{}, payment.ErrMethodNotAccepted
	case !input.Party.LineType.IsBilled():
		return payment.Quote{}, errLineNotBilled
	case input.Party.LineID == nil:
		return quoteUnlinkedPayment(intent)
	}
	target, err := findPaymentTarget(ctx, tx, input)
	if err != nil {
		return payment.Quote{}, err
	}
	quote := payment.Quote{TransactionType: postgres.TransactionTypeBillPayment}
	if quote.AmountFils, err = target.resolveAmount(intent); err != nil {
		return payment.Quote{}, err
	}
	if target.invoice != nil {
		quote.InvoiceID, quote.Label = &target.invoice.ID, new(formatTitle(*target.invoice))
	}
	err = quote.PreviewCredit(ctx, tx, input.Party)
	return quote, err
}

// quoteUnlinkedPayment reads no invoice, so that its answer reveals none.
func quoteUnlinkedPayment(intent payment.Intent) (payment.Quote, error) {
	amountFils := lo.FromPtr(intent.AmountFils)
	if intent.InvoiceID != nil {
		return payment.Quote{}, problem.ErrNotFound
	}
	if intent.Method == postgres.PaymentMethodCard && amountFils < minPartPaymentFils {
		return payment.Quote{}, errBillAmountTooSmall
	}
	return payment.Quote{TransactionType: postgres.TransactionTypeBillPayment, AmountFils: amountFils}, nil
}

func findPaymentTarget(ctx context.Context, tx *postgres.Tx, input payment.QuoteInput) (paymentTarget, error) {
	due, err := loadPayables(ctx, tx.Queries, input.Party.ID)
	if err != nil {
		return paymentTarget{}, err
	}
	if invoiceID := input.Intent.InvoiceID; invoiceID != nil {
		invoice, err := tx.GetInvoice(ctx, *invoiceID)
		if err != nil && !postgres.IsNoRows(err) {
			return paymentTarget{}, fmt.Errorf("get invoice %s: %w", invoiceID, err)
		}
		if invoice.SubscriptionID != input.Party.ID {
			return paymentTarget{}, problem.ErrNotFound
		}
		return paymentTarget{invoice: &invoice, remainingFils: invoice.RemainingFils(), pendingFils: due.pendingFilsByInvoice[invoice.ID]}, nil
	}
	// A billed line has debt only after the refund of credit that it had spent.
	target := paymentTarget{
		remainingFils: input.Party.DebtFils + lo.SumBy(due.openInvoices, postgres.Invoice.RemainingFils),
		pendingFils:   due.totalPendingFils,
	}
	if len(due.openInvoices) == 1 && input.Party.DebtFils == 0 {
		target.invoice = &due.openInvoices[0]
	}
	return target, nil
}

// resolveAmount returns the amount of intent, which is all that can be paid unless it names a part.
func (target paymentTarget) resolveAmount(intent payment.Intent) (int64, error) {
	payableFils := target.remainingFils - target.pendingFils
	amountFils := lo.FromPtrOr(intent.AmountFils, payableFils)
	switch {
	case target.remainingFils == 0:
		return 0, errNothingDue
	case payableFils <= 0:
		return 0, errBillPaymentPending
	case intent.Method == postgres.PaymentMethodVoucher: // Its excess becomes credit.
		return amountFils, nil
	case amountFils > payableFils:
		return 0, errBillAmountTooLarge.WithParams(i18n.Params{"Amount": i18n.FormatFils(payableFils)})
	case amountFils < min(minPartPaymentFils, payableFils):
		return 0, errBillAmountTooSmall
	default:
		return amountFils, nil
	}
}

// SettleTransaction implements payment.SettlementHandler. It refuses, and so refunds, a charge whose
// invoice was paid in full while the charge was pending.
func (BillPaymentHandler) SettleTransaction(ctx context.Context, journal *ledger.Journal) error {
	if invoiceID := journal.Transaction.InvoiceID; invoiceID != nil {
		invoice, err := journal.Tx.GetInvoice(ctx, *invoiceID)
		if err != nil {
			return fmt.Errorf("get invoice %s: %w", invoiceID, err)
		}
		if invoice.RemainingFils() == 0 {
			return errNothingDue
		}
	}
	journal.MarkSucceeded()
	return journal.PostCredit(ctx, journal.FundingAccount())
}
