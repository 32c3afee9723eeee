package postgres

// IsBilled reports whether lines of this type receive invoices. The others hold a balance.
func (lineType LineType) IsBilled() bool {
	return lineType == LineTypePostpaid || lineType == LineTypeFiber
}

// TotalFils is what the payer gives: the amount and its fee.
func (transaction Transaction) TotalFils() int64 {
	return transaction.AmountFils + transaction.FeeFils
}

// RemainingFils is the unpaid part of the invoice.
func (invoice Invoice) RemainingFils() int64 {
	return invoice.AmountFils - invoice.PaidFils
}
