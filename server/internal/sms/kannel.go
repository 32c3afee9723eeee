// Package sms sends text messages through Kannel's sendsms HTTP interface.
package sms

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
	"unicode/utf8"

	"sila/server/internal/config"
)

const requestTimeout = 8 * time.Second

// Client sends SMS to Jordanian numbers.
type Client struct {
	Settings config.SMS
}

// SendSMS submits text for delivery to msisdn.
func (c *Client) SendSMS(ctx context.Context, msisdn, text string) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.Settings.URL, nil)
	if err != nil {
		return fmt.Errorf("parse KANNEL_URL: %w", err)
	}
	query := url.Values{
		"username": {c.Settings.Username},
		"password": {c.Settings.Password},
		"from":     {c.Settings.Sender},
		"to":       {"+962" + msisdn},
		"text":     {text},
		"charset":  {"UTF-8"},
	}
	if isASCII := utf8.RuneCountInString(text) == len(text); !isASCII {
		query.Set("coding", "2") // UCS-2. Without it Kannel accepts Arabic and corrupts it.
	}
	request.URL.RawQuery = query.Encode()

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		// The *url.Error is unwrapped because its text holds the password and the message.
		return fmt.Errorf("call Kannel: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusAccepted {
		return fmt.Errorf("call Kannel: status %d, expected 202", response.StatusCode)
	}
	return nil
}
