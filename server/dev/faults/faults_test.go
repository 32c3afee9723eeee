//go:build faults

// Package faults_test is `npm run test:faults`, which docs/reliability.md describes.
package faults_test

import (
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sila/server/dev/installation"
)

const (
	clientCount               = 16
	operationsPerProcessFault = 200
	operationsPerSubscriber   = 40
	// minOperationCount is enough for every kind of operation and of fault to occur.
	minOperationCount = 2000
)

var (
	operationCount = flag.Int("operations", 20_000, "number of operations")
	seed           = flag.Uint64("seed", 1, "seed of the operations and the faults")
)

// Short timeouts let recovery happen within the run, and small pools expose pool starvation.
var settingOverrides = map[string]string{
	"CARD_GATEWAY_TIMEOUT":              "500ms",
	"CARD_PENDING_TIMEOUT":              "8s",
	"DATABASE_MAX_CONNECTIONS":          "6",
	"LIMIT_ANONYMOUS_PER_IP_PER_MINUTE": "1000000",
	"LIMIT_PAYMENTS_PER_MINUTE":         "1000000",
	"LIMIT_QUOTES_PER_MINUTE":           "1000000",
	"OPERATOR_WEBHOOK_TIMEOUT":          "500ms",
	"ORDERING_TIMEOUT":                  "500ms",
	"OUTBOX_LEASE":                      "5s",
}

// cluster is the system under test.
type cluster struct {
	*installation.Installation
	t       *testing.T
	servers []installation.Server
	workers []installation.Worker
	db      *pgx.Conn
	faults  *counter
}

func TestNoMoneyIsLostUnderFaults(t *testing.T) {
	require.GreaterOrEqual(t, *operationCount, minOperationCount, "-operations")
	slog.SetLogLoggerLevel(slog.LevelError)
	sila := &cluster{Installation: installation.Create(t, "sila_faults_"), t: t, faults: newCounter()}
	network := newFaultyNetwork(t, sila.faults)
	sila.startProcesses(network)
	load := sila.createWorkload(*operationCount / operationsPerSubscriber)

	startedAt := time.Now()
	network.isEnabled.Store(true)
	sila.runWorkloadWithFaults(load)
	network.isEnabled.Store(false)
	endedAt := time.Now()
	sila.waitUntilSettled()

	fmt.Printf("\n%d operations with seed %d took %.0f s, and settled %.0f s later.\n",
		*operationCount, *seed, endedAt.Sub(startedAt).Seconds(), time.Since(endedAt).Seconds())
	load.accepted.printCounts("Accepted operations")
	load.refused.printCounts("Refused operations")
	sila.faults.printCounts("Faults")
	assert.Len(t, load.accepted.counts, len(operationKinds), "kinds of operation that were accepted at least once")
	reportInvariants(t, sila.checkInvariants(load.acknowledgements))
}

func (c *cluster) startProcesses(network *faultyNetwork) {
	c.RunCommand(c.DatabaseSettings, "migrate")
	c.ImportSampleCatalog()
	maps.Copy(c.AllSettings, settingOverrides)
	for name, system := range map[string]string{"CARD_GATEWAY_URL": "gateway", "ORDERING_URL": "ordering", "OPERATOR_WEBHOOK_URL": "operator webhook"} {
		c.AllSettings[name] = network.startRequestProxy(system, c.AllSettings[name])
	}
	c.servers = []installation.Server{c.StartServer(), c.StartServer()}
	c.workers = []installation.Worker{c.StartWorker(), c.StartWorker()}
	c.Gateway.WebhookURL = network.startCallbackProxy(c.Gateway.WebhookURL)

	var err error
	c.db, err = pgx.Connect(c.t.Context(), c.DatabaseURL) // Dropping the database closes it.
	require.NoError(c.t, err)
}

// runWorkloadWithFaults injects the process faults from the test's goroutine while the clients run.
func (c *cluster) runWorkloadWithFaults(load *workload) {
	clients, ctx := errgroup.WithContext(c.t.Context())
	clients.SetLimit(clientCount)
	faultSignals := make(chan struct{})
	go func() {
		defer close(faultSignals)
		for index := 0; index < *operationCount && ctx.Err() == nil; index++ {
			clients.Go(func() error { return load.runOperation(ctx, index) })
			if index%operationsPerProcessFault == operationsPerProcessFault/2 {
				faultSignals <- struct{}{}
			}
		}
	}()
	c.injectProcessFaults(faultSignals)
	require.NoError(c.t, clients.Wait())
}

// newRandom returns the generator with streamIndex among those of the seed.
func newRandom(streamIndex int) *rand.Rand {
	return rand.New(rand.NewPCG(*seed, uint64(streamIndex)))
}
