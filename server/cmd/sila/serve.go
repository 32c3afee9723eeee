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

	"sila/server/internal/app"
	"sila/server/internal/config"
)

func newServeCommand() *cobra.Command {
	return newAppCommand("serve", "Serve the HTTP API", func(ctx context.Context, application *app.App) error {
		listener, err := net.Listen("tcp", application.Settings.HTTPAddress)
		if err != nil {
			return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
		}
		slog.InfoContext(ctx, "listening", "address", listener.Addr().String())
		return application.ServeAPI(ctx, listener)
	})
}

func newWorkerCommand() *cobra.Command {
	return newAppCommand("worker", "Process the outbox and periodic jobs", func(ctx context.Context, application *app.App) error {
		return application.RunWorker(ctx)
	})
}

// newAppCommand returns a command that needs every setting.
func newAppCommand(name, summary string, run func(context.Context, *app.App) error) *cobra.Command {
	return &cobra.Command{Use: name, Short: summary, Args: cobra.NoArgs, RunE: func(command *cobra.Command, _ []string) error {
		settings, err := config.Parse(env.ToMap(os.Environ()))
		if err != nil {
			return err
		}
		application, err := app.New(command.Context(), settings, time.Now)
		if err != nil {
			return err
		}
		defer application.Close()
		return run(command.Context(), application)
	}}
}
