//go:build faults

package faults_test

import (
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

const processDowntime = 300 * time.Millisecond

type processFault struct {
	name   string
	inject func()
}

// injectProcessFaults injects one fault per signal. Each round has every fault once, in random order.
func (c *cluster) injectProcessFaults(signals <-chan struct{}) {
	faults := []processFault{
		{"Redis: FLUSHALL", c.flushRedis},
		{"Redis: SIGKILL", func() { c.Redis.RestartProcess(processDowntime) }},
		{"PostgreSQL: all connections terminated", c.terminateDatabaseConnections},
	}
	for _, server := range c.servers {
		faults = append(faults, processFault{"server: SIGKILL", func() { server.RestartProcess(processDowntime) }})
	}
	for _, worker := range c.workers {
		faults = append(faults, processFault{"worker: SIGKILL", func() { worker.RestartProcess(processDowntime) }})
	}
	random := newRandom(0)
	var remainingIndexes []int
	for range signals {
		if len(remainingIndexes) == 0 {
			remainingIndexes = random.Perm(len(faults))
		}
		fault := faults[remainingIndexes[0]]
		remainingIndexes = remainingIndexes[1:]
		fault.inject()
		c.faults.incrementCount(fault.name)
	}
}

func (c *cluster) flushRedis() {
	client := redis.NewClient(&redis.Options{Addr: c.Redis.Address})
	defer client.Close()
	require.NoError(c.t, client.FlushAll(c.t.Context()).Err())
}

// terminateDatabaseConnections leaves the other databases of the PostgreSQL server alone.
func (c *cluster) terminateDatabaseConnections() {
	result, err := c.db.Exec(c.t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`)
	require.NoError(c.t, err)
	require.NotZero(c.t, result.RowsAffected(), "terminated connections")
}
