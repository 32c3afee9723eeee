package notification

import "github.com/google/uuid"

// BuildTransactionLink returns the app's route of a transaction.
func BuildTransactionLink(transactionID uuid.UUID) string {
	return "/transactions/" + transactionID.String()
}

// BuildInvoiceLink returns the app's route of an invoice.
func BuildInvoiceLink(invoiceID uuid.UUID) string {
	return "/invoices/" + invoiceID.String()
}

// BuildLineLink returns the app's route of a line.
func BuildLineLink(lineID uuid.UUID) string {
	return "/line?lineId=" + lineID.String()
}
