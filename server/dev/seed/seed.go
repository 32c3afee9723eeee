// Package seed fills a new development database through the services.
package seed

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"

	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
	"sila/server/internal/payment"
)

// SampleDataDirectory is relative to the server module, where the development server runs.
const SampleDataDirectory = "../dev/sample-data"

// TestLogin is the content of test-login.json.
type TestLogin struct {
	Email                 string                 `json:"email"`
	Password              string                 `json:"password"`
	Lines                 []fixture.Subscription `json:"lines"`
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

// FillDatabase creates the sample records, with dates relative to today.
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

func createTestLogin(ctx context.Context, factory fixture.Factory, login TestLogin) error {
	authentication, err := factory.CreateUser(ctx, login.Email, login.Password)
	if err != nil {
		return fmt.Errorf("seed test login: %w", err)
	}
	userID := authentication.User.ID
	if _, err := factory.CreateSavedCard(ctx, userID, gateway.ApprovedCard); err != nil {
		return fmt.Errorf("seed saved card: %w", err)
	}
	for _, spec := range login.Lines {
		if _, err := factory.CreateLine(ctx, userID, spec); err != nil {
			return fmt.Errorf("seed line %s: %w", spec.Msisdn, err)
		}
	}
	return nil
}
