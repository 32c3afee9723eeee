package importer

import (
	"sila/server/internal/csvtable"
	"sila/server/internal/payment"
)

// NewVoucherFormat returns the format of a vouchers file.
func NewVoucherFormat(payments *payment.Service) Format {
	return recordFormat[payment.Voucher]{
		requiredColumns: []string{"batch_id", "code", "amount", "expiry_date"},
		keyColumn:       "code",
		parseRow:        parseVoucher,
		saveBatch:       payments.SaveVouchers,
	}
}

func parseVoucher(row *csvtable.Row) payment.Voucher {
	return payment.Voucher{
		BatchID:    row.GetCode("batch_id"),
		Code:       csvtable.RemoveDigitSeparators(row.GetCode("code")),
		AmountFils: csvtable.ParseCell(row, "amount", csvtable.ParseFils),
		ExpiryDate: csvtable.ParseOptionalCell(row, "expiry_date", csvtable.ParseDate),
	}
}
