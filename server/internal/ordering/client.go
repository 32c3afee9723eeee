// Package ordering is the client of the operator's TMF622 v4 product ordering API. Every error
// leaves the outcome unknown; only a returned State states one.
package ordering

import (
	"context"
	"fmt"
	"net/http"
	"net/url"

	"sila/server/internal/config"
	"sila/server/internal/jsonclient"
)

// Client calls the product ordering API.
type Client struct {
	jsonClient *jsonclient.Client
}

// NewClient returns a client for the configured API.
func NewClient(settings config.Ordering) *Client {
	return &Client{jsonClient: jsonclient.New(settings.URL, settings.APIKey, settings.RequestTimeout)}
}

// CreateOrder submits order. The operator returns the existing order for a known ExternalID.
func (c *Client) CreateOrder(ctx context.Context, order ProductOrder) (ProductOrder, error) {
	return c.requestOrder(ctx, http.MethodPost, "/productOrder", order)
}

// GetOrder returns the current state of the order with the operator's id.
func (c *Client) GetOrder(ctx context.Context, operatorOrderID string) (ProductOrder, error) {
	return c.requestOrder(ctx, http.MethodGet, "/productOrder/"+url.PathEscape(operatorOrderID), nil)
}

func (c *Client) requestOrder(ctx context.Context, method, path string, body any) (ProductOrder, error) {
	var order ProductOrder
	if err := c.jsonClient.Call(ctx, method, path, body, &order); err != nil {
		return ProductOrder{}, err
	}
	if order.ID == "" {
		return ProductOrder{}, fmt.Errorf("%s %s: response has no id", method, path)
	}
	return order, nil
}
