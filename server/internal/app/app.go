// Package app wires the services by hand. The production and development entry points share it.
package app

import (
	"context"
	"fmt"
	"net"
	"time"

	"github.com/redis/go-redis/v9"

	"sila/server/internal/config"
	"sila/server/internal/events"
	"sila/server/internal/httpapi"
	"sila/server/internal/httpserver"
	"sila/server/internal/postgres"
)

// App holds the connections and services of one process.
type App struct {
	httpapi.Services
	Settings config.Config
	Now      func() time.Time
	DB       *postgres.Database
	Redis    *redis.Client
}

// New connects to PostgreSQL, checks its schema and builds the services.
func New(ctx context.Context, settings config.Config, now func() time.Time) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	db, err := postgres.Connect(ctx, settings.Database.URL, settings.Database.MaxConnections)
	if err != nil {
		return nil, err
	}
	a := &App{Settings: settings, Now: now, DB: db, Redis: redis.NewClient(redisOptions)}
	a.buildServices()
	return a, nil
}

// ServeAPI serves the app API on listener until ctx is cancelled.
func (a *App) ServeAPI(ctx context.Context, listener net.Listener) error {
	hub := events.StartHub(ctx, a.Redis)
	defer hub.Close()
	router, err := httpapi.NewRouter(&httpapi.Handlers{
		Services: a.Services,
		Settings: a.Settings,
		Now:      a.Now,
		Hub:      hub,
		// Redis is not checked: requests succeed without it.
		CheckReadiness: a.DB.Pool.Ping,
	})
	if err != nil {
		return err
	}
	return httpserver.Serve(ctx, listener, router)
}

// Close releases the connections.
func (a *App) Close() error {
	a.DB.Pool.Close()
	return a.Redis.Close()
}
