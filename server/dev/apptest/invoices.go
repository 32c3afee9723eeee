package apptest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/fixture"
	"sila/server/internal/postgres"
)

// AddInvoice ingests an invoice.
func (s *Server) AddInvoice(spec fixture.Invoice) postgres.Invoice {
	s.t.Helper()
	invoice, err := s.CreateInvoice(s.t.Context(), spec)
	require.NoError(s.t, err)
	return invoice
}

// AddExternalPayment records a payment made at a store.
func (s *Server) AddExternalPayment(msisdn string, amountFils int64) postgres.Transaction {
	s.t.Helper()
	transaction, err := s.CreateExternalPayment(s.t.Context(), fixture.ExternalPayment{Msisdn: msisdn, AmountFils: amountFils})
	require.NoError(s.t, err)
	return transaction
}

// GetInvoice returns the current state of one of the user's invoices.
func (u User) GetInvoice(invoiceID uuid.UUID) api.InvoiceDetail {
	u.server.t.Helper()
	return Decode[api.InvoiceDetail](u.Get("/v1/invoices/" + invoiceID.String()))
}
