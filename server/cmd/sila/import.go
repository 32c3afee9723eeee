package main

import (
	"context"
	"fmt"
	"maps"
	"os"
	"slices"
	"strings"

	"github.com/spf13/cobra"

	"sila/server/internal/app"
	"sila/server/internal/importer"
	"sila/server/internal/postgres"
)

const progressIntervalRows = 10_000

// serviceFormats holds the formats that need the application's services, and so every setting.
var serviceFormats = map[string]func(*app.App) importer.Format{
	"subscriptions": func(a *app.App) importer.Format { return importer.NewSubscriptionFormat(a.Lines) },
	"invoices":      func(a *app.App) importer.Format { return importer.NewInvoiceFormat(a.Invoices) },
	"vouchers":      func(a *app.App) importer.Format { return importer.NewVoucherFormat(a.Payments) },
}

func newImportCommand() *cobra.Command {
	kindList := strings.Join(slices.Concat(importer.CatalogKinds, slices.Sorted(maps.Keys(serviceFormats))), ", ")
	var isDryRun bool
	command := &cobra.Command{
		Use:   "import KIND FILE",
		Short: "Apply a CSV file, whole or not at all",
		Long:  "Apply a CSV file, whole or not at all. KIND is one of " + kindList + ".",
		Args:  cobra.ExactArgs(2),
		RunE: func(command *cobra.Command, args []string) error {
			ctx, kind, path := command.Context(), args[0], args[1]
			if format, isCatalog := importer.CatalogFormats[kind]; isCatalog {
				db, err := connectDatabase(ctx)
				if err != nil {
					return err
				}
				defer db.Pool.Close()
				return importFile(ctx, db, format, path, isDryRun)
			}
			if newFormat, isKnown := serviceFormats[kind]; isKnown {
				return runWithApp(ctx, func(ctx context.Context, application *app.App) error {
					return importFile(ctx, application.DB, newFormat(application), path, isDryRun)
				})
			}
			return fmt.Errorf("KIND is %q, expected one of %s", kind, kindList)
		},
	}
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "run every check and save nothing")
	return command
}

func importFile(ctx context.Context, db *postgres.Database, format importer.Format, path string, isDryRun bool) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	result, err := importer.ImportFile(ctx, db, format, file, importer.Options{IsDryRun: isDryRun, OnRowRead: printProgress})
	if err != nil {
		return fmt.Errorf("%s was not imported:\n%w", path, err)
	}
	if len(result.IgnoredColumns) > 0 {
		fmt.Fprintf(os.Stderr, "Warning: ignored unknown columns %q\n", result.IgnoredColumns)
	}
	if isDryRun {
		fmt.Printf("Dry run, nothing saved. Valid rows: %d\n", result.RowCount)
	} else {
		fmt.Printf("Imported rows: %d\n", result.RowCount)
	}
	return nil
}

func printProgress(rowCount int) {
	if rowCount%progressIntervalRows == 0 {
		fmt.Fprintf(os.Stderr, "%d rows read\n", rowCount)
	}
}
