//go:build faults

package faults_test

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sila/server/api"
	"sila/server/dev/apptest"
)

const duplicateRequestPercent = 15

// acknowledgement is a transaction as a 2xx response reported it.
type acknowledgement struct {
	key        string // The idempotency key or the source key.
	reference  string // Empty when the response has none.
	status     string
	amountFils int64
}

// workload runs operations and records what the clients were told.
type workload struct {
	app, operator             *retryingClient
	operatorKey               string
	subscribers               []subscriber
	accepted, refused, faults *counter

	mutex            sync.Mutex
	acknowledgements []acknowledgement
}

// operation is one action of a subscriber or the operator. Its choices depend only on the seed and its index.
type operation struct {
	*workload
	index            int
	random           *rand.Rand
	payer, recipient subscriber
}

func (c *cluster) createWorkload(subscriberCount int) *workload {
	c.createVouchers()
	return &workload{
		app:         &retryingClient{baseURLs: []string{c.servers[0].APIURL, c.servers[1].APIURL}, faults: c.faults},
		operator:    &retryingClient{baseURLs: []string{c.servers[0].OperatorURL, c.servers[1].OperatorURL}, faults: c.faults},
		operatorKey: c.AllSettings["OPERATOR_API_KEYS"],
		subscribers: lo.Times(subscriberCount, c.createSubscriber),
		accepted:    newCounter(),
		refused:     newCounter(),
		faults:      c.faults,
	}
}

func (w *workload) runOperation(ctx context.Context, index int) error {
	random := newRandom(index)
	// Concurrent operations draw on the same few subscribers, so that they contend for row locks.
	selectSubscriber := func() subscriber {
		return w.subscribers[(index/clientCount+random.IntN(clientCount))%len(w.subscribers)]
	}
	kind := lo.Must(selectByPercent(random, operationKinds, func(kind operationKind) int { return kind.percent }))
	err := kind.run(&operation{workload: w, index: index, random: random, payer: selectSubscriber(), recipient: selectSubscriber()}, ctx)
	switch {
	case err == nil:
		w.accepted.incrementCount(kind.name)
	case isRefusal(err):
		w.refused.incrementCount(err.Error())
	default:
		return fmt.Errorf("operation %d (%s): %w", index, kind.name, err)
	}
	return nil
}

func (w *workload) recordAcknowledgement(acknowledged acknowledgement) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.acknowledgements = append(w.acknowledgements, acknowledged)
}

// payIntent quotes intent and pays it with one idempotency key for all attempts.
func (o *operation) payIntent(ctx context.Context, intent api.PaymentIntent) (api.Transaction, error) {
	var quote api.Quote
	if err := o.app.sendRequest(ctx, request{method: http.MethodPost, path: "/v1/quotes", token: o.payer.token, body: intent}, &quote); err != nil {
		return api.Transaction{}, err
	}
	key := uuid.NewString()
	transactions, err := sendWithDuplicate[api.Transaction](ctx, o, o.app, request{
		method: http.MethodPost, path: "/v1/transactions", token: o.payer.token, idempotencyKey: key,
		body: api.PaymentRequest{Intent: intent, QuotedTotalFils: quote.TotalFils},
	})
	for _, transaction := range transactions {
		o.recordAcknowledgement(acknowledgement{key, transaction.Reference, string(transaction.Status), quote.AmountFils})
	}
	return lo.FirstOrEmpty(transactions), err
}

// sendWithDuplicate sometimes sends r twice concurrently. It returns every accepted response, and a
// refusal only when there is none.
func sendWithDuplicate[Body any](ctx context.Context, o *operation, client *retryingClient, r request) ([]Body, error) {
	copyCount := 1
	if o.random.IntN(100) < duplicateRequestPercent {
		copyCount = 2
		o.faults.incrementCount("client: concurrent duplicate request")
	}
	bodies := make([]Body, copyCount)
	sendErrors := apptest.RunConcurrently(copyCount, func(index int) error { return client.sendRequest(ctx, r, &bodies[index]) })
	if failure, isFound := lo.Find(sendErrors, func(err error) bool { return err != nil && !isRefusal(err) }); isFound {
		return nil, failure
	}
	if !slices.Contains(sendErrors, nil) {
		return nil, sendErrors[0]
	}
	return lo.Filter(bodies, func(_ Body, index int) bool { return sendErrors[index] == nil }), nil
}

func isRefusal(err error) bool {
	return errors.As(err, new(refusalError))
}
