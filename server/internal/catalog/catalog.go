// Package catalog stores what the operator publishes: services, offers, FAQs, the gift tariff,
// stores and special hours. Each write replaces one whole list, so repeating it changes nothing.
package catalog

import (
	"context"
	"fmt"
	"time"

	"sila/server/internal/postgres"
)

// Service reads the catalog.
type Service struct {
	DB  *postgres.Database
	Now func() time.Time
}

// Version is equal for two reads only if every list is the same in both.
type Version struct {
	revision      int64
	intervalStart int64
}

// GetVersion returns the current version. The lists also depend on the date and on UTC offsets,
// which change only on a quarter hour.
func (s *Service) GetVersion(ctx context.Context) (Version, error) {
	revision, err := s.DB.GetCatalogRevision(ctx)
	if err != nil {
		return Version{}, fmt.Errorf("get catalog revision: %w", err)
	}
	return Version{revision: revision, intervalStart: s.Now().Truncate(15 * time.Minute).Unix()}, nil
}

// replaceList runs removeOld and then store for each record. Incrementing the revision locks its
// row, which serializes concurrent replacements.
func replaceList[Record any](ctx context.Context, tx *postgres.Tx, records []Record, removeOld func(context.Context) error, store func(position int32, record Record) error) error {
	if err := tx.IncrementCatalogRevision(ctx); err != nil {
		return fmt.Errorf("increment catalog revision: %w", err)
	}
	if err := removeOld(ctx); err != nil {
		return fmt.Errorf("remove old catalog records: %w", err)
	}
	for index, record := range records {
		if err := store(int32(index), record); err != nil {
			return fmt.Errorf("store %T at index %d: %w", record, index, err)
		}
	}
	return nil
}
