// Package operatorwebhook sends signed events to the operator. docs/notifications.md has the contract.
package operatorwebhook

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"sila/server/internal/config"
	"sila/server/internal/jsonclient"
	"sila/server/internal/secret"
)

// Client posts events to the operator's endpoint.
type Client struct {
	settings   config.OperatorWebhook
	now        func() time.Time
	httpClient *http.Client
}

// NewClient returns a client for the configured endpoint.
func NewClient(settings config.OperatorWebhook, now func() time.Time) *Client {
	httpClient := jsonclient.NewHTTPClient(settings.RequestTimeout)
	// Following a redirect would turn the POST into a GET, whose success would lose the event.
	httpClient.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return &Client{settings: settings, now: now, httpClient: httpClient}
}

// SendEvent succeeds only when the endpoint answers with a 2xx status.
func (c *Client) SendEvent(ctx context.Context, event Event) error {
	body, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode %s event %s: %w", event.Type, event.ID, err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.settings.URL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("parse OPERATOR_WEBHOOK_URL: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set(secret.SignatureHeader, c.settings.Secret.SignBody(body, c.now()))
	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("send %s event %s: %w", event.Type, event.ID, err)
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("send %s event %s: status %d", event.Type, event.ID, response.StatusCode)
	}
	return nil
}
