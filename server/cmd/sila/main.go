// Command sila is the production server, its worker and its maintenance commands.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	root := &cobra.Command{
		Use:          "sila",
		Short:        "The server of the Sila app. Settings come from environment variables.",
		SilenceUsage: true,
	}
	root.AddCommand(newServeCommand(), newWorkerCommand(), newMigrateCommand(), newImportCommand(), newReconcileCommand())

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := root.ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}
