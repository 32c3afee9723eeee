// Package seed fills a new development database through the services.
package seed

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"

	"sila/server/dev/fixture"
	"sila/server/internal/payment"
)

// SampleDataDirectory is relative to the server module, where the development server runs.
const SampleDataDirectory = "../dev/sample-data"

// TestLogin is the content of test-login.json.
type TestLogin struct {
	Email                 string                 `json:"email"`
	Password              string                 `json:"password"`
	Lines                 []fixture.Subscription `json:"lines"`           // One of each type, with its opening balance.
	RecipientMsisdn       string                 `json:"recipientMsisdn"` // Receives the gifts that the user has sent.
	UnlinkedSubscriptions []fixture.Subscription `json:"unlinkedSubscriptions"`
	Vouchers              []struct {
		Code       string `json:"code"`
		AmountFils int64  `json:"amountFils"`
	} `json:"vouchers"`
}

// ReadTestLogin reads the test login from the sample data.
func ReadTestLogin() (login TestLogin, err error) {
	content, err := os.ReadFile(filepath.Join(SampleDataDirectory, "test-login.json"))
	if err != nil {
		return login, err
	}
	err = json.Unmarshal(content, &login)
	return login, err
}

// FillDatabase creates the sample records, with dates relative to today. It leaves the clock
// on system time.
func FillDatabase(ctx context.Context, factory fixture.Factory, login TestLogin) error {
	if err := importCatalog(ctx, factory); err != nil {
		return fmt.Errorf("seed catalog: %w", err)
	}
	for _, spec := range login.UnlinkedSubscriptions {
		if _, err := factory.CreateSubscription(ctx, spec); err != nil {
			return fmt.Errorf("seed subscription %s: %w", spec.Msisdn, err)
		}
	}
	for _, voucher := range login.Vouchers {
		if _, err := factory.CreateVoucher(ctx, payment.Voucher{Code: voucher.Code, AmountFils: voucher.AmountFils}); err != nil {
			return fmt.Errorf("seed voucher: %w", err)
		}
	}
	return createTestLogin(ctx, factory, login)
}
