package invoice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
	"sila/server/internal/calendar"
)

func TestInvoicesAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	for _, monthsAgo := range []int{2, 1, 3} {
		user.addInvoice(monthsAgo, 20_000)
	}

	months := lo.Map(user.listInvoices(), func(invoice api.Invoice, _ int) string { return invoice.Month })

	assert.Equal(t, []string{"2026-12", "2026-11", "2026-10"}, months)
}

func TestInvoiceIsOverdueFromMidnightInAmmanAfterItsDueDate(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	invoiceID := server.AddInvoice(fixture.Invoice{Msisdn: user.line.Msisdn, DaysUntilDue: new(0)}).ID
	server.Clock.SetTime(time.Date(2027, time.January, 9, 23, 59, 59, 0, calendar.Zone))
	require.EqualValues(t, "unpaid", user.GetInvoice(invoiceID).Invoice.Status)

	server.Clock.AdvanceTime(time.Second)

	assert.EqualValues(t, "overdue", user.GetInvoice(invoiceID).Invoice.Status)
}

func TestDiffComparesWithThePreviousPeriod(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 32_850)
	user.addInvoice(2, 24_150)
	user.addInvoice(3, 10_000)

	diff := user.GetInvoice(invoiceID).Diff

	assert.Equal(t, "2026-11", diff.PreviousMonth)
	assert.EqualValues(t, 8700, diff.DifferenceFils)
}

func TestFirstInvoiceHasNoDiff(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)

	assert.Nil(t, user.GetInvoice(user.addInvoice(1, 20_000)).Diff)
}

func TestAppliedPaymentHidesAnotherPayersCard(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	invoiceID := user.addInvoice(1, 20_000)
	payer := addSubscriber(server)

	payer.PayIntent(payer.buildNumberPayment(user.line.Msisdn, 5000))

	assert.Nil(t, user.GetInvoice(invoiceID).Payments[0].Transaction.Card)
}

func TestAnotherUsersInvoicesAndPDFAreNotFound(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	invoicePath := "/v1/invoices/" + server.AddInvoice(fixture.Invoice{Msisdn: user.line.Msisdn, HasPDF: true}).ID.String()
	otherUser := server.AddUser()

	for _, path := range []string{invoicePath, invoicePath + "/pdf", "/v1/lines/" + user.line.ID.String() + "/invoices"} {
		require.Equal(t, http.StatusOK, user.Get(path).Status, path)
		assert.Equal(t, http.StatusNotFound, otherUser.Get(path).Status, path)
	}
}

func TestLatestStoredPDFIsServed(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	invoice := server.AddInvoice(fixture.Invoice{Msisdn: user.line.Msisdn, HasPDF: true})
	require.NoError(t, server.App.Invoices.StorePDF(t.Context(), invoice.Number, []byte("%PDF-1.7 \xff\x00")))

	response := user.Get("/v1/invoices/" + invoice.ID.String() + "/pdf")

	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	assert.Equal(t, []byte("%PDF-1.7 \xff\x00"), response.Body)
}

func TestInvoiceWithoutAPDFAnswersNotFound(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)

	assert.Equal(t, http.StatusNotFound, user.Get("/v1/invoices/"+user.addInvoice(1, 20_000).String()+"/pdf").Status)
}

func TestContentThatIsNotAPDFIsRefused(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	invoice := server.AddInvoice(fixture.Invoice{Msisdn: user.line.Msisdn})

	err := server.App.Invoices.StorePDF(t.Context(), invoice.Number, []byte("<html>"))

	assert.Equal(t, "malformed_request", getProblemCode(t, err))
}

func TestObjectStoreFailureIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	invoice := server.AddInvoice(fixture.Invoice{Msisdn: user.line.Msisdn, HasPDF: true})
	server.Storage.SetMode(simulator.Refusal)

	response := user.Get("/v1/invoices/" + invoice.ID.String() + "/pdf")

	assert.Equal(t, "invoice_pdf_unavailable", response.DecodeProblem().Code)
}
