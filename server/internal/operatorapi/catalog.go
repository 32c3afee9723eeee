package operatorapi

import (
	"context"

	"github.com/samber/lo"

	"sila/server/internal/catalog"
	"sila/server/internal/httpserver"
	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
)

func (h *Handlers) ReplaceServices(ctx context.Context, request ReplaceServicesRequestObject) (ReplaceServicesResponseObject, error) {
	return ReplaceServices204Response{}, saveBatch(ctx, h.DB, *request.Body, toService, catalog.ReplaceServices)
}

func (h *Handlers) ReplaceOffers(ctx context.Context, request ReplaceOffersRequestObject) (ReplaceOffersResponseObject, error) {
	return ReplaceOffers204Response{}, saveBatch(ctx, h.DB, *request.Body, toOffer, catalog.ReplaceOffers)
}

func (h *Handlers) ReplaceFaqs(ctx context.Context, request ReplaceFaqsRequestObject) (ReplaceFaqsResponseObject, error) {
	return ReplaceFaqs204Response{}, saveBatch(ctx, h.DB, *request.Body, toFAQ, catalog.ReplaceFAQs)
}

func (h *Handlers) ReplaceGiftTariffs(ctx context.Context, request ReplaceGiftTariffsRequestObject) (ReplaceGiftTariffsResponseObject, error) {
	return ReplaceGiftTariffs204Response{}, saveBatch(ctx, h.DB, *request.Body, toGiftTariff, catalog.ReplaceGiftTariffs)
}

func (h *Handlers) ReplaceStores(ctx context.Context, request ReplaceStoresRequestObject) (ReplaceStoresResponseObject, error) {
	return ReplaceStores204Response{}, saveBatch(ctx, h.DB, *request.Body, toStore, catalog.ReplaceStores)
}

func (h *Handlers) ReplaceSpecialHours(ctx context.Context, request ReplaceSpecialHoursRequestObject) (ReplaceSpecialHoursResponseObject, error) {
	return ReplaceSpecialHours204Response{}, saveBatch(ctx, h.DB, *request.Body, toSpecialHours, catalog.ReplaceSpecialHours)
}

func toService(service Service) postgres.Service {
	return postgres.Service{
		Code:          service.Code,
		Category:      service.Category,
		NameEn:        service.NameEn,
		NameAr:        service.NameAr,
		DescriptionEn: service.DescriptionEn,
		DescriptionAr: service.DescriptionAr,
		PriceFils:     service.PriceFils,
		Period:        postgres.ServicePeriod(service.Period),
		LineTypes:     toStrings(service.LineTypes),
		UnitKind:      (*postgres.UnitKind)(service.UnitKind),
		UnitAmount:    service.UnitAmount,
		Keywords:      lo.FromPtr(service.Keywords),
	}
}

func toOffer(offer Offer) postgres.Offer {
	return postgres.Offer{
		Code:             offer.Code,
		DeviceNameEn:     offer.DeviceName,
		DeviceNameAr:     offer.DeviceNameAr,
		DeviceKind:       string(offer.DeviceKind),
		ListPriceFils:    offer.ListPriceFils,
		DiscountPct:      offer.DiscountPct,
		CommitmentMonths: offer.CommitmentMonths,
		PostpaidOnly:     offer.PostpaidOnly,
		ValidUntil:       offer.ValidUntil.Time,
		TermsEn:          offer.TermsEn,
		TermsAr:          offer.TermsAr,
		Keywords:         lo.FromPtr(offer.Keywords),
	}
}

func toFAQ(faq Faq) postgres.FAQ {
	return postgres.FAQ{
		Code:       faq.Code,
		Category:   faq.Category,
		QuestionEn: faq.QuestionEn,
		QuestionAr: faq.QuestionAr,
		AnswerEn:   faq.AnswerEn,
		AnswerAr:   faq.AnswerAr,
		ActionKey:  faq.ActionKey,
		Keywords:   lo.FromPtr(faq.Keywords),
	}
}

func toGiftTariff(tariff GiftTariff) postgres.GiftTariff {
	return postgres.GiftTariff{
		GiftType:     postgres.GiftType(tariff.GiftType),
		DataMB:       lo.FromPtr(tariff.DataMB),
		PriceFils:    lo.FromPtr(tariff.PriceFils),
		FeeFils:      tariff.FeeFils,
		ValidityDays: lo.FromPtr(tariff.ValidityDays),
	}
}

func toStore(store Store) catalog.Store {
	days := []Intervals{store.Sun, store.Mon, store.Tue, store.Wed, store.Thu, store.Fri, store.Sat}
	return catalog.Store{
		WeeklyHours: catalog.ToWeeklyHours(httpserver.MapSlice(days, toIntervals)),
		Store: postgres.Store{
			Code:       store.Code,
			NameEn:     store.NameEn,
			NameAr:     store.NameAr,
			CityEn:     store.CityEn,
			CityAr:     store.CityAr,
			AddressEn:  store.AddressEn,
			AddressAr:  store.AddressAr,
			Phone:      store.Phone,
			Lat:        store.Lat,
			Lng:        store.Lng,
			TimeZone:   store.TimeZone,
			Facilities: toStrings(store.Facilities),
		},
	}
}

func toSpecialHours(entry SpecialHours) catalog.SpecialHours {
	return catalog.SpecialHours{
		StoreCode: entry.StoreCode,
		StartDate: entry.StartDate.Time,
		EndDate:   entry.EndDate.Time,
		Intervals: toIntervals(entry.Hours),
		Label:     i18n.Text{En: entry.LabelEn, Ar: entry.LabelAr},
	}
}

func toIntervals(intervals Intervals) []catalog.Interval {
	return httpserver.MapSlice(intervals, func(interval Interval) catalog.Interval {
		return catalog.Interval{Open: interval.Open, Close: interval.Close}
	})
}
