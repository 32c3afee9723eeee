package main

import (
	"context"
	"fmt"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"sila/server/internal/config"
	"sila/server/internal/ledger"
	"sila/server/internal/postgres"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations",
		Args:  cobra.NoArgs,
		RunE: func(*cobra.Command, []string) error {
			settings, err := env.ParseAs[config.Database]()
			if err != nil {
				return err
			}
			if err := postgres.Migrate(settings.URL); err != nil {
				return err
			}
			fmt.Println("The schema is up to date.")
			return nil
		},
	}
}

func newReconcileCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "reconcile",
		Short: "Recompute balances, debts and paid amounts from the ledger; exit 1 on a difference",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			db, err := connectDatabase(command.Context())
			if err != nil {
				return err
			}
			defer db.Pool.Close()
			if err := ledger.Reconcile(command.Context(), db); err != nil {
				return err
			}
			fmt.Println("The ledger reconciles: 0 differences.")
			return nil
		},
	}
}

// connectDatabase serves the commands that need only DATABASE_URL.
func connectDatabase(ctx context.Context) (*postgres.Database, error) {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return nil, err
	}
	return postgres.Connect(ctx, settings.URL, settings.MaxConnections)
}
