package catalog

import (
	"context"
	"strconv"

	"sila/server/internal/postgres"
	"sila/server/internal/validation"
)

// ListGiftTariffs returns the tariff by gift type, and data bundles from the smallest.
func (s *Service) ListGiftTariffs(ctx context.Context) ([]postgres.GiftTariff, error) {
	return s.DB.ListCatalogGiftTariffs(ctx)
}

// ReplaceGiftTariffs replaces the whole gift tariff.
func ReplaceGiftTariffs(ctx context.Context, tx *postgres.Tx, tariffs []postgres.GiftTariff) error {
	if err := validation.CheckRecords(tariffs, checkGiftTariff); err != nil {
		return err
	}
	return replaceList(ctx, tx, tariffs, tx.DeleteCatalogGiftTariffs, func(_ int32, tariff postgres.GiftTariff) error {
		return tx.InsertCatalogGiftTariff(ctx, postgres.InsertCatalogGiftTariffParams(tariff))
	})
}

func checkGiftTariff(c *validation.Checker, tariff postgres.GiftTariff) {
	validation.RequireOneOf(c, "giftType", tariff.GiftType, postgres.GiftTypes...)
	c.RequireNonNegative("feeFils", tariff.FeeFils)
	if tariff.GiftType == postgres.GiftTypeData {
		c.Require(tariff.DataMB >= 100, "dataMB", "must be at least 100")
		c.RequireUnique("dataMB", strconv.FormatInt(tariff.DataMB, 10))
		c.Require(tariff.PriceFils > 0, "priceFils", "must be positive")
		c.Require(tariff.ValidityDays > 0, "validityDays", "must be positive")
		return
	}
	const reason = "applies only to data gifts"
	c.RequireUnique("giftType", string(tariff.GiftType))
	c.Require(tariff.DataMB == 0, "dataMB", reason)
	c.Require(tariff.PriceFils == 0, "priceFils", reason)
	c.Require(tariff.ValidityDays == 0, "validityDays", reason)
}
