package payment

import (
	"context"
	"fmt"
	"regexp"

	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
	"sila/server/internal/validation"
)

var voucherCodePattern = regexp.MustCompile(`^[0-9]{14}$`)

// SaveVouchers issues vouchers. A known code stays as it is, and is refused with another amount.
func (s *Service) SaveVouchers(ctx context.Context, tx *postgres.Tx, vouchers []Voucher) error {
	err := validation.CheckRecords(vouchers, func(c *validation.Checker, voucher Voucher) {
		c.Require(voucherCodePattern.MatchString(voucher.Code), "code", "must be 14 digits, including any leading zeros")
		c.RequireCode("batchId", voucher.BatchID)
		c.Require(voucher.AmountFils > 0, "amountFils", "must be positive")
	})
	if err != nil {
		return err
	}
	for index, voucher := range vouchers {
		isNew, err := InsertVoucher(ctx, tx, s.HashSecret, voucher)
		if err != nil {
			return err
		}
		if isNew {
			continue
		}
		storedFils, err := tx.GetVoucherAmount(ctx, hashVoucherCode(s.HashSecret, voucher.Code))
		if err != nil {
			return fmt.Errorf("get voucher of batch %s: %w", voucher.BatchID, err)
		}
		if storedFils != voucher.AmountFils {
			return validation.NewError(index, "amountFils", "differs from the "+i18n.FormatFils(storedFils)+" JOD that this code was issued with")
		}
	}
	return nil
}
