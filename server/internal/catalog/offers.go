package catalog

import (
	"context"

	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/postgres"
	"sila/server/internal/validation"
)

// ListOffers returns the offers that are valid today, in the operator's order.
func (s *Service) ListOffers(ctx context.Context) ([]postgres.Offer, error) {
	return s.DB.ListOffers(ctx, calendar.ToDate(s.Now()))
}

// GetDiscountedPriceFils returns the price after the discount, rounded down to a fils.
func GetDiscountedPriceFils(offer postgres.Offer) int64 {
	return offer.ListPriceFils * int64(100-offer.DiscountPct) / 100
}

// ReplaceOffers replaces every offer.
func ReplaceOffers(ctx context.Context, tx *postgres.Tx, offers []postgres.Offer) error {
	if err := validation.CheckRecords(offers, checkOffer); err != nil {
		return err
	}
	return replaceList(ctx, tx, offers, tx.DeleteOffers, func(position int32, offer postgres.Offer) error {
		offer.Position = position
		offer.Keywords = lo.Uniq(offer.Keywords)
		return tx.InsertOffer(ctx, postgres.InsertOfferParams(offer))
	})
}

func checkOffer(c *validation.Checker, offer postgres.Offer) {
	c.RequireKey("code", offer.Code)
	c.RequireText("deviceName", offer.DeviceNameEn)
	c.RequireText("deviceNameAr", offer.DeviceNameAr)
	validation.RequireOneOf(c, "deviceKind", offer.DeviceKind, "phone", "tablet", "watch", "router", "earbuds")
	c.Require(offer.ListPriceFils > 0, "listPriceFils", "must be positive")
	validation.RequireRange(c, "discountPct", offer.DiscountPct, 1, 100)
	validation.RequireRange(c, "commitmentMonths", offer.CommitmentMonths, 0, 120)
	c.RequireTranslations("terms", offer.TermsEn, offer.TermsAr)
}
