package ledger

import (
	"context"
	"errors"
	"fmt"

	"sila/server/internal/postgres"
)

// Reconcile recomputes every balance, debt and paid amount from the entries, and checks that each
// transaction sums to zero. The error lists every difference.
func Reconcile(ctx context.Context, db *postgres.Database) error {
	rows, err := db.ListLedgerDifferences(ctx)
	if err != nil {
		return fmt.Errorf("list ledger differences: %w", err)
	}
	var differences []error
	for _, row := range rows {
		differences = append(differences,
			fmt.Errorf("%s %s: stored %d fils, ledger %d fils", row.Kind, row.ID, row.StoredFils, row.LedgerFils))
	}
	return errors.Join(differences...)
}
