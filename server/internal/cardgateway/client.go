// Package cardgateway is the client of the contract in api/card-gateway.yaml. Every error leaves
// the outcome unknown; only a returned Charge states one.
package cardgateway

import (
	"context"
	"net/http"

	"sila/server/internal/config"
	"sila/server/internal/jsonclient"
)

// Client calls the card gateway.
type Client struct {
	jsonClient *jsonclient.Client
	returnURL  string
}

// NewClient returns a client for the configured gateway.
func NewClient(settings config.CardGateway) *Client {
	return &Client{
		jsonClient: jsonclient.New(settings.URL, settings.APIKey, settings.RequestTimeout),
		returnURL:  settings.ReturnURL,
	}
}

// CreateCharge creates a charge, or returns the one that already has request.Reference.
func (c *Client) CreateCharge(ctx context.Context, request ChargeRequest) (Charge, error) {
	request.ReturnURL = c.returnURL
	return c.requestCharge(ctx, http.MethodPost, "/charges", request)
}

// GetCharge returns the current state of a charge.
func (c *Client) GetCharge(ctx context.Context, reference string) (Charge, error) {
	return c.requestCharge(ctx, http.MethodGet, "/charges/"+reference, nil)
}

// CancelCharge returns a processing or final charge unchanged, and otherwise blocks reference.
func (c *Client) CancelCharge(ctx context.Context, reference string) (Charge, error) {
	return c.requestCharge(ctx, http.MethodPost, "/charges/"+reference+"/cancel", nil)
}

// RefundCharge refunds a succeeded charge in full, once.
func (c *Client) RefundCharge(ctx context.Context, reference string) (Charge, error) {
	return c.requestCharge(ctx, http.MethodPost, "/charges/"+reference+"/refund", nil)
}

func (c *Client) requestCharge(ctx context.Context, method, path string, body any) (Charge, error) {
	var charge Charge
	err := c.jsonClient.Call(ctx, method, path, body, &charge)
	return charge, err
}
