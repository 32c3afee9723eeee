package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"sila/server/internal/app"
	"sila/server/internal/config"
)

func newServeCommand() *cobra.Command {
	return newAppCommand("serve", "Serve the app API and the operator API", func(ctx context.Context, application *app.App) error {
		settings := application.Settings
		group, ctx := errgroup.WithContext(ctx)
		group.Go(func() error { return listenAndServe(ctx, "HTTP_ADDRESS", settings.HTTPAddress, application.ServeAPI) })
		group.Go(func() error {
			return listenAndServe(ctx, "OPERATOR_ADDRESS", settings.OperatorAPI.Address, application.ServeOperatorAPI)
		})
		return group.Wait()
	})
}

func newWorkerCommand() *cobra.Command {
	return newAppCommand("worker", "Process the outbox and periodic jobs", func(ctx context.Context, application *app.App) error {
		group, ctx := errgroup.WithContext(ctx)
		group.Go(func() error { return application.RunWorker(ctx) })
		group.Go(func() error {
			return listenAndServe(ctx, "WORKER_METRICS_ADDRESS", application.Settings.Worker.MetricsAddress, application.ServeMetrics)
		})
		return group.Wait()
	})
}

// newAppCommand returns a command that needs every setting.
func newAppCommand(name, summary string, run func(context.Context, *app.App) error) *cobra.Command {
	return &cobra.Command{Use: name, Short: summary, Args: cobra.NoArgs, RunE: func(command *cobra.Command, _ []string) error {
		return runWithApp(command.Context(), run)
	}}
}

func runWithApp(ctx context.Context, run func(context.Context, *app.App) error) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	application, err := app.New(ctx, settings, time.Now)
	if err != nil {
		return err
	}
	defer application.Close()
	return run(ctx, application)
}

func listenAndServe(ctx context.Context, settingName, address string, serve func(context.Context, net.Listener) error) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", settingName, err)
	}
	slog.InfoContext(ctx, "listening", "setting", settingName, "address", listener.Addr().String())
	return serve(ctx, listener)
}
