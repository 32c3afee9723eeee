// Package jsonclient calls the JSON APIs of outside systems with a bearer key.
package jsonclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"
)

// ErrNotFound is the error for a 404 response.
var ErrNotFound = errors.New("status 404")

// Client calls one outside system.
type Client struct {
	baseURL    string
	apiKey     string
	httpClient *http.Client
}

// New returns a client whose requests end after timeout.
func New(baseURL, apiKey string, timeout time.Duration) *Client {
	return &Client{baseURL: baseURL, apiKey: apiKey, httpClient: NewHTTPClient(timeout)}
}

// NewHTTPClient returns an HTTP client with a connection pool for one outside system.
func NewHTTPClient(timeout time.Duration) *http.Client {
	transport := &http.Transport{
		Proxy:               http.ProxyFromEnvironment,
		MaxIdleConnsPerHost: 64,
		IdleConnTimeout:     time.Minute,
	}
	return &http.Client{Transport: transport, Timeout: timeout}
}

// Call sends requestBody, which may be nil, and decodes a 2xx response into responseBody.
func (c *Client) Call(ctx context.Context, method, path string, requestBody, responseBody any) error {
	var encoded bytes.Buffer
	if requestBody != nil {
		if err := json.NewEncoder(&encoded).Encode(requestBody); err != nil {
			return fmt.Errorf("%s %s: encode request: %w", method, path, err)
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, &encoded)
	if err != nil {
		return fmt.Errorf("%s %s: %w", method, path, err)
	}
	request.Header.Set("Authorization", "Bearer "+c.apiKey)
	request.Header.Set("Content-Type", "application/json")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusNotFound {
		return fmt.Errorf("%s %s: %w", method, path, ErrNotFound)
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("%s %s: status %d", method, path, response.StatusCode)
	}
	if err := json.NewDecoder(response.Body).Decode(responseBody); err != nil {
		return fmt.Errorf("%s %s: decode response: %w", method, path, err)
	}
	return nil
}
