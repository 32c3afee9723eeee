package seed

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"sila/server/dev/fixture"
	"sila/server/internal/catalog"
	"sila/server/internal/importer"
	"sila/server/internal/postgres"
)

// importCatalog imports the sample plans, services, offers, FAQs, gift tariff and stores.
func importCatalog(ctx context.Context, factory fixture.Factory) error {
	for _, kind := range importer.CatalogKinds {
		if err := importSampleFile(ctx, factory.App.DB, kind); err != nil {
			return fmt.Errorf("import %s.csv: %w", kind, err)
		}
	}
	return extendOffers(ctx, factory)
}

func importSampleFile(ctx context.Context, db *postgres.Database, kind string) error {
	file, err := os.Open(filepath.Join(SampleDataDirectory, kind+".csv"))
	if err != nil {
		return err
	}
	defer file.Close()
	_, err = importer.ImportFile(ctx, db, importer.CatalogFormats[kind], file, importer.Options{})
	return err
}

// extendOffers adds whole years to the fixed dates of the sample offers until they are a month away.
func extendOffers(ctx context.Context, factory fixture.Factory) error {
	return factory.App.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		offers, err := tx.ListOffers(ctx, time.Time{})
		if err != nil {
			return fmt.Errorf("list offers: %w", err)
		}
		for index := range offers {
			for offers[index].ValidUntil.Before(factory.Clock.Now().AddDate(0, 1, 0)) {
				offers[index].ValidUntil = offers[index].ValidUntil.AddDate(1, 0, 0)
			}
		}
		return catalog.ReplaceOffers(ctx, tx, offers)
	})
}
