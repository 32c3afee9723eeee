package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sila/server/internal/calendar"
	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
	"sila/server/internal/ratelimit"
	"sila/server/internal/secret"
)

var errVoucherRedeemed = problem.New(problem.Conflict, "voucher_redeemed")

var voucherLockout = ratelimit.Lockout{
	Name:            "voucher",
	Window:          time.Hour,
	FailuresPerLock: 5,
	Durations:       []time.Duration{time.Hour},
	Failure:         problem.New(problem.Invalid, "voucher_invalid"),
	Locked:          problem.New(problem.RateLimited, "voucher_locked"),
}

// Voucher is a prepaid card that the operator has issued.
type Voucher struct {
	Code       string
	BatchID    string
	AmountFils int64
	ExpiryDate *time.Time
}

// InsertVoucher stores a voucher as a keyed hash. A known code is left unchanged.
func InsertVoucher(ctx context.Context, tx *postgres.Tx, hashSecret secret.Key, voucher Voucher) (isNew bool, err error) {
	rowCount, err := tx.InsertVoucher(ctx, postgres.InsertVoucherParams{
		CodeHash:   hashVoucherCode(hashSecret, voucher.Code),
		BatchID:    voucher.BatchID,
		AmountFils: voucher.AmountFils,
		ExpiryDate: voucher.ExpiryDate,
	})
	if err != nil {
		return false, fmt.Errorf("insert voucher of batch %s: %w", voucher.BatchID, err)
	}
	return rowCount > 0, nil
}

func (s *Service) buildVoucherLookup(userID uuid.UUID, code string, now time.Time) *postgres.VoucherLookup {
	return &postgres.VoucherLookup{
		LockoutKey: voucherLockout.BuildKey(userID.String()),
		CodeHash:   hashVoucherCode(s.HashSecret, code),
		Today:      calendar.ToDate(now),
	}
}

// selectVoucher counts an unknown, expired or redeemed code towards the user's lockout.
func selectVoucher(ctx context.Context, tx *postgres.Tx, rows postgres.QuoteRows, userID uuid.UUID, now time.Time) (postgres.Voucher, error) {
	if err := voucherLockout.CheckRows(rows.Lockouts, now); err != nil {
		return postgres.Voucher{}, err
	}
	if len(rows.Vouchers) == 0 {
		return postgres.Voucher{}, voucherLockout.RecordFailure(ctx, tx, now, userID.String())
	}
	return rows.Vouchers[0], nil
}

// redeemVoucher fails, and so rolls the payment back, when another user redeemed the code first.
func (s *Service) redeemVoucher(ctx context.Context, journal *ledger.Journal, code string) error {
	rowCount, err := journal.Tx.RedeemVoucher(ctx, journal.Transaction.ID, hashVoucherCode(s.HashSecret, code))
	if err != nil {
		return fmt.Errorf("redeem voucher for transaction %s: %w", journal.Transaction.ID, err)
	}
	if rowCount == 0 {
		return errVoucherRedeemed
	}
	return nil
}

func hashVoucherCode(hashSecret secret.Key, code string) []byte {
	return hashSecret.Hash("voucher", code)
}
