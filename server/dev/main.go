// Command dev runs the server, the worker, the simulators and the console in one process.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"sila/server/dev/console"
	"sila/server/dev/environment"
	"sila/server/dev/fixture"
	"sila/server/dev/seed"
	"sila/server/internal/postgres"
)

var (
	apiPort          = flag.Int("port", 8080, "API port; the preview uses the next port and the console the one after")
	databaseName     = flag.String("database", "sila_dev", "database to create on the server that DATABASE_URL names")
	lanHost          = flag.String("lan-host", "", "this machine's LAN address; serves all interfaces, for a phone")
	previewDirectory = flag.String("preview-directory", "", "exported preview to serve on the preview's port")
	shouldReset      = flag.Bool("reset", false, "discard the database and the simulators' state")
)

func main() {
	flag.Parse()
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	login, err := seed.ReadTestLogin()
	if err != nil {
		return err
	}
	server, err := environment.ConnectToServer(ctx)
	if err != nil {
		return err
	}
	defer server.Close(ctx)
	options := environment.Options{
		RedisURL:       os.Getenv("REDIS_URL"),
		StateDirectory: filepath.Join("..", ".dev-data", *databaseName),
		APIPort:        *apiPort,
		SimulatorPort:  *apiPort + 2,
		LANHost:        *lanHost,
		Settings:       map[string]string{"CORS_ALLOWED_ORIGINS": "*"},
	}
	if options.DatabaseURL, err = environment.GetDatabaseURL(*databaseName); err != nil {
		return err
	}
	needsSeed, err := prepareDatabase(ctx, server, options)
	if err != nil {
		return err
	}

	env, err := environment.New(ctx, options)
	if err != nil {
		return err
	}
	defer env.Close()
	factory := fixture.Factory{Environment: env}
	instructions := formatInstructions(env, login)
	console.RegisterRoutes(factory, instructions)
	env.Serve()
	if needsSeed {
		if err := seed.FillDatabase(ctx, factory, login); err != nil {
			return err
		}
		if err := environment.MarkDatabaseReady(ctx, server, *databaseName); err != nil {
			return err
		}
	}
	fmt.Print("\n" + instructions + "\n")

	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() error { return env.App.ServeAPI(groupCtx, env.APIListener) })
	group.Go(func() error { return env.App.RunWorker(groupCtx) })
	if *previewDirectory != "" {
		group.Go(func() error { return servePreview(groupCtx, *previewDirectory, *apiPort+1) })
	}
	return group.Wait()
}

// prepareDatabase migrates the database. One whose seed was interrupted starts over.
func prepareDatabase(ctx context.Context, server *pgx.Conn, options environment.Options) (needsSeed bool, err error) {
	isSeeded, err := environment.IsDatabaseReady(ctx, server, *databaseName)
	if err != nil {
		return false, err
	}
	needsSeed = !isSeeded || *shouldReset
	if needsSeed {
		if err := environment.RecreateDatabase(ctx, server, *databaseName); err != nil {
			return false, err
		}
		if err := os.RemoveAll(options.StateDirectory); err != nil {
			return false, err
		}
	}
	if err := os.MkdirAll(options.StateDirectory, 0o750); err != nil {
		return false, err
	}
	return needsSeed, postgres.Migrate(options.DatabaseURL)
}
