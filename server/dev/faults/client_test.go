//go:build faults

package faults_test

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/samber/lo"

	"sila/server/api"
)

const (
	maxAttemptCount = 50
	retryDelay      = 50 * time.Millisecond
)

var httpClient = &http.Client{Timeout: 15 * time.Second, Transport: &http.Transport{MaxIdleConnsPerHost: 2 * clientCount}}

// refusalError is the problem code of a request that a business rule refused.
type refusalError string

func (code refusalError) Error() string { return string(code) }

type request struct {
	method, path, token, idempotencyKey string
	body                                any
}

// retryingClient alternates between the replicas of one API.
type retryingClient struct {
	baseURLs     []string
	faults       *counter
	attemptCount atomic.Int64
}

// sendRequest repeats the request unchanged until a status below 500 arrives, and decodes it into result.
func (c *retryingClient) sendRequest(ctx context.Context, r request, result any) error {
	var lastError error
	for range maxAttemptCount {
		status, body, err := c.sendAttempt(ctx, r)
		if err == nil {
			return decodeResponse(status, body, result)
		}
		lastError = err
		c.faults.incrementCount("client: retry after an error or a 5xx")
		time.Sleep(retryDelay)
	}
	return fmt.Errorf("%s %s failed %d times: %w", r.method, r.path, maxAttemptCount, lastError)
}

func (c *retryingClient) sendAttempt(ctx context.Context, r request) (status int, body []byte, err error) {
	var encoded []byte
	if r.body != nil {
		encoded = lo.Must(json.Marshal(r.body))
	}
	baseURL := c.baseURLs[int(c.attemptCount.Add(1))%len(c.baseURLs)]
	httpRequest := lo.Must(http.NewRequestWithContext(ctx, r.method, baseURL+r.path, bytes.NewReader(encoded)))
	httpRequest.Header.Set("Authorization", "Bearer "+r.token)
	httpRequest.Header.Set("Content-Type", "application/json")
	if r.idempotencyKey != "" {
		httpRequest.Header.Set("Idempotency-Key", r.idempotencyKey)
	}
	response, err := httpClient.Do(httpRequest)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusInternalServerError {
		return 0, nil, fmt.Errorf("status %d", response.StatusCode)
	}
	body, err = io.ReadAll(response.Body)
	return response.StatusCode, body, err
}

func decodeResponse(status int, body []byte, result any) error {
	if status < http.StatusMultipleChoices {
		return json.Unmarshal(body, result)
	}
	var problem api.Problem
	if err := json.Unmarshal(body, &problem); err != nil {
		return fmt.Errorf("decode problem with status %d: %w", status, err)
	}
	if status == http.StatusConflict || status == http.StatusUnprocessableEntity || problem.Code == "voucher_locked" {
		return refusalError(problem.Code)
	}
	return fmt.Errorf("unexpected status %d: %s", status, body)
}
