package catalog

import (
	"context"

	"github.com/samber/lo"

	"sila/server/internal/postgres"
	"sila/server/internal/validation"
)

// ListServices returns the services on sale, in the operator's order.
func (s *Service) ListServices(ctx context.Context) ([]postgres.Service, error) {
	return s.DB.ListCatalogServices(ctx)
}

// ReplaceServices withdraws every service that is not in services. Lines that have one keep it.
func ReplaceServices(ctx context.Context, tx *postgres.Tx, services []postgres.Service) error {
	if err := validation.CheckRecords(services, checkService); err != nil {
		return err
	}
	return replaceList(ctx, tx, services, tx.WithdrawCatalogServices, func(position int32, service postgres.Service) error {
		service.Position = position
		service.Keywords = lo.Uniq(service.Keywords)
		return tx.UpsertCatalogService(ctx, postgres.UpsertCatalogServiceParams(service))
	})
}

func checkService(c *validation.Checker, service postgres.Service) {
	c.RequireKey("code", service.Code)
	c.RequireCode("category", service.Category)
	c.RequireTranslations("name", service.NameEn, service.NameAr)
	c.RequireTranslations("description", service.DescriptionEn, service.DescriptionAr)
	c.RequireNonNegative("priceFils", service.PriceFils)
	validation.RequireOneOf(c, "period", service.Period, postgres.ServicePeriods...)
	c.Require(len(service.LineTypes) > 0, "lineTypes", "must not be empty")
	for _, lineType := range service.LineTypes {
		validation.RequireOneOf(c, "lineTypes", postgres.LineType(lineType), postgres.LineTypes...)
	}
	if service.UnitKind != nil || service.UnitAmount != nil {
		validation.RequireOneOf(c, "unitKind", lo.FromPtr(service.UnitKind), postgres.UnitKinds...)
		c.Require(lo.FromPtr(service.UnitAmount) > 0, "unitAmount", "must be positive for a service with a unit kind")
	}
}
