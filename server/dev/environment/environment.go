// Package environment runs the production wiring against loopback simulators. The development
// server and the tests share it.
package environment

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"

	"github.com/alicebob/miniredis/v2"
	"github.com/samber/lo"
	"golang.org/x/sync/semaphore"

	"sila/server/internal/app"
	"sila/server/internal/config"
)

// Options configure an environment. A port of 0 selects a free one.
type Options struct {
	DatabaseURL    string
	RedisURL       string // Empty starts miniredis.
	StateDirectory string
	APIPort        int
	SimulatorPort  int
	// LANHost is this machine's address for a phone. Without it, only loopback is served.
	LANHost string
	// Settings override environment variables of the server.
	Settings map[string]string
}

// Environment is the application with its simulators and its clock.
type Environment struct {
	*Simulators
	App         *app.App
	Clock       *Clock
	APIListener net.Listener
	APIURL      string

	embeddedRedis *miniredis.Miniredis
}

// New builds an environment on a migrated database. Nothing is served yet.
func New(ctx context.Context, options Options) (*Environment, error) {
	apiListener, err := options.listen(options.APIPort)
	if err != nil {
		return nil, err
	}
	e := &Environment{Clock: &Clock{}, APIListener: apiListener, APIURL: getLoopbackURL(apiListener)}
	if e.Simulators, err = NewSimulators(options, e.APIURL, e.Clock.Now); err != nil {
		return nil, err
	}
	if options.RedisURL == "" {
		if e.embeddedRedis, err = miniredis.Run(); err != nil {
			return nil, fmt.Errorf("start miniredis: %w", err)
		}
		options.RedisURL = "redis://" + e.embeddedRedis.Addr()
	}
	connections := map[string]string{"DATABASE_URL": options.DatabaseURL, "REDIS_URL": options.RedisURL}
	settings, err := config.Parse(lo.Assign(e.Settings, connections, options.Settings))
	if err != nil {
		return nil, err
	}
	e.App, err = app.New(ctx, settings, e.Clock.Now)
	return e, err
}

// ProcessOutbox runs every due outbox message, and those that they enqueue, without the worker.
func (e *Environment) ProcessOutbox(ctx context.Context) error {
	dispatcher := e.App.NewDispatcher()
	for {
		messages, err := dispatcher.ClaimMessages(ctx, 100)
		if err != nil || len(messages) == 0 {
			return err
		}
		if err := dispatcher.ProcessMessages(ctx, messages, semaphore.NewWeighted(1)); err != nil {
			return err
		}
	}
}

// Close stops the simulators and releases the connections.
func (e *Environment) Close() error {
	if e.embeddedRedis != nil {
		defer e.embeddedRedis.Close()
	}
	return errors.Join(e.Simulators.Close(), e.App.Close())
}

func (options Options) listen(port int) (net.Listener, error) {
	host := "127.0.0.1"
	if options.LANHost != "" {
		host = ""
	}
	return net.Listen("tcp", fmt.Sprintf("%s:%d", host, port))
}

func (options Options) getPublicURL(listener net.Listener) string {
	return fmt.Sprintf("http://%s:%d", cmp.Or(options.LANHost, "localhost"), getPort(listener))
}
