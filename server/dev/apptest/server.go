// Package apptest starts the real application for a test: its own database, the HTTP API, the
// simulators and a stopped clock. Every test ends by reconciling the ledger.
package apptest

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sila/server/dev/environment"
	"sila/server/dev/fixture"
	"sila/server/internal/calendar"
	"sila/server/internal/ledger"
	"sila/server/internal/payment"
	"sila/server/internal/postgres"
)

// StartTime is the initial time of the clock.
var StartTime = time.Date(2027, time.January, 9, 12, 0, 0, 0, calendar.Zone)

// Server is a running application. The worker does not run; call RunJobs.
type Server struct {
	fixture.Factory
	t          testing.TB
	httpClient *http.Client
}

// StartServer starts a server with the default settings.
func StartServer(t testing.TB) *Server {
	t.Helper()
	return StartServerWithSettings(t, nil)
}

// StartServerWithSettings starts a server with overridden environment variables.
func StartServerWithSettings(t testing.TB, settings map[string]string) *Server {
	t.Helper()
	slog.SetLogLoggerLevel(slog.LevelError)
	env, err := environment.New(t.Context(), environment.Options{DatabaseURL: CreateDatabase(t), StateDirectory: t.TempDir(), Settings: settings})
	require.NoError(t, err)
	env.Clock.SetTime(StartTime)
	env.Serve()
	server := &Server{Factory: fixture.Factory{Environment: env}, t: t, httpClient: &http.Client{Transport: &http.Transport{}}}

	serveCtx, stopServing := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- env.App.ServeAPI(serveCtx, env.APIListener) }()
	t.Cleanup(func() {
		defer env.Close()
		server.httpClient.CloseIdleConnections()
		stopServing()
		require.NoError(t, <-serveErrors)
		require.NoError(t, ledger.Reconcile(context.Background(), env.App.DB))
	})
	require.NoError(t, server.CreatePlans(t.Context()))
	return server
}

// RunJobs processes the outbox messages that are due.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.ProcessOutbox(s.t.Context()))
}

// RunJobsAfter advances the clock and then processes the outbox.
func (s *Server) RunJobsAfter(duration time.Duration) {
	s.t.Helper()
	s.Clock.AdvanceTime(duration)
	s.RunJobs()
}

// AddSubscription creates a subscription that no user has linked.
func (s *Server) AddSubscription(spec fixture.Subscription) postgres.Subscription {
	s.t.Helper()
	subscription, err := s.CreateSubscription(s.t.Context(), spec)
	require.NoError(s.t, err)
	return subscription
}

// AddVoucher issues a voucher and returns its code.
func (s *Server) AddVoucher(amountFils int64) string {
	s.t.Helper()
	code, err := s.CreateVoucher(s.t.Context(), payment.Voucher{AmountFils: amountFils})
	require.NoError(s.t, err)
	return code
}

// ExecSQL runs a statement, for a state that no service produces.
func (s *Server) ExecSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.App.DB.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// RunConcurrently calls run count times at once and returns the results by index.
func RunConcurrently[Result any](count int, run func(index int) Result) []Result {
	results := make([]Result, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = run(index) })
	}
	group.Wait()
	return results
}

// AlterCode returns a code of the same length that differs from code.
func AlterCode(code string) string {
	if code[0] == '0' {
		return "1" + code[1:]
	}
	return "0" + code[1:]
}
