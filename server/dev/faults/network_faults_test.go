//go:build faults

package faults_test

import (
	"bytes"
	"io"
	"math/rand/v2"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/samber/lo"
)

// networkDelay exceeds the request timeouts of settingOverrides.
const networkDelay = 2 * time.Second

// exchange is one proxied request. forwardTo sends it upstream and writes the response to its argument.
type exchange struct {
	response  http.ResponseWriter
	forwardTo func(http.ResponseWriter)
}

type networkFault struct {
	name    string
	percent int
	inject  func(exchange)
}

var requestFaults = []networkFault{
	{"500 before acting", 3, func(e exchange) { e.response.WriteHeader(http.StatusInternalServerError) }},
	{"500 after acting", 3, func(e exchange) {
		e.forwardTo(httptest.NewRecorder())
		e.response.WriteHeader(http.StatusInternalServerError)
	}},
	{"timeout after acting", 3, func(e exchange) {
		e.forwardTo(httptest.NewRecorder())
		time.Sleep(networkDelay)
		e.response.WriteHeader(http.StatusGatewayTimeout)
	}},
	{"timeout before acting", 2, forwardAfterDelay},
}

var callbackFaults = []networkFault{
	{"dropped", 25, func(exchange) {}},
	{"reordered", 25, forwardAfterDelay},
	{"repeated", 25, func(e exchange) {
		var copies sync.WaitGroup
		for range 3 {
			copies.Go(func() { e.forwardTo(httptest.NewRecorder()) })
		}
		copies.Wait()
	}},
}

func forwardAfterDelay(e exchange) {
	time.Sleep(networkDelay)
	e.forwardTo(e.response)
}

// faultyNetwork is the set of proxies between the production processes and the simulators.
type faultyNetwork struct {
	t         *testing.T
	faults    *counter
	isEnabled atomic.Bool
	mutex     sync.Mutex
	random    *rand.Rand
}

func newFaultyNetwork(t *testing.T, faults *counter) *faultyNetwork {
	return &faultyNetwork{t: t, faults: faults, random: newRandom(0)}
}

func (n *faultyNetwork) startRequestProxy(system, upstreamURL string) string {
	return n.startProxy(system, upstreamURL, requestFaults)
}

func (n *faultyNetwork) startCallbackProxy(upstreamURL string) string {
	return n.startProxy("gateway callback", upstreamURL, callbackFaults)
}

// startProxy returns the URL that replaces upstreamURL.
func (n *faultyNetwork) startProxy(system, upstreamURL string, faults []networkFault) string {
	upstream := lo.Must(url.Parse(upstreamURL))
	proxy := httputil.NewSingleHostReverseProxy(&url.URL{Scheme: upstream.Scheme, Host: upstream.Host})
	proxy.Transport = &http.Transport{MaxIdleConnsPerHost: 64}
	proxy.ErrorHandler = func(response http.ResponseWriter, _ *http.Request, _ error) {
		response.WriteHeader(http.StatusBadGateway)
	}
	server := httptest.NewServer(http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		if err != nil {
			response.WriteHeader(http.StatusBadRequest)
			return
		}
		forwardTo := func(destination http.ResponseWriter) {
			// The upstream acts even after the caller has timed out.
			forwarded := request.Clone(n.t.Context())
			forwarded.Body = io.NopCloser(bytes.NewReader(body))
			proxy.ServeHTTP(destination, forwarded)
		}
		if fault, isSelected := n.selectFault(faults); isSelected {
			n.faults.incrementCount(system + ": " + fault.name)
			fault.inject(exchange{response: response, forwardTo: forwardTo})
		} else {
			forwardTo(response)
		}
	}))
	n.t.Cleanup(server.Close)
	return server.URL + upstream.Path
}

func (n *faultyNetwork) selectFault(faults []networkFault) (networkFault, bool) {
	if !n.isEnabled.Load() {
		return networkFault{}, false
	}
	n.mutex.Lock()
	defer n.mutex.Unlock()
	return selectByPercent(n.random, faults, func(fault networkFault) int { return fault.percent })
}

// selectByPercent returns each item with its probability, and none with the remaining probability.
func selectByPercent[Item any](random *rand.Rand, items []Item, getPercent func(Item) int) (Item, bool) {
	remainingPercent := random.IntN(100)
	return lo.Find(items, func(item Item) bool {
		remainingPercent -= getPercent(item)
		return remainingPercent < 0
	})
}
