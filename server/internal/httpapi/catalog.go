package httpapi

import (
	"bytes"
	"context"
	"fmt"
	"net/url"

	"github.com/oapi-codegen/runtime/types"

	"sila/server/api"
	"sila/server/internal/catalog"
	"sila/server/internal/httpserver"
	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
)

func (h *Handlers) ListServices(ctx context.Context, _ api.ListServicesRequestObject) (api.ListServicesResponseObject, error) {
	return getCatalogResponse(ctx, h, h.Catalog.ListServices, toCatalogService)
}

func (h *Handlers) ListOffers(ctx context.Context, _ api.ListOffersRequestObject) (api.ListOffersResponseObject, error) {
	shopURL, err := url.Parse(h.Settings.App.ShopURL)
	if err != nil {
		return nil, fmt.Errorf("parse SHOP_URL: %w", err)
	}
	return getCatalogResponse(ctx, h, h.Catalog.ListOffers, func(offer postgres.Offer) api.Offer { return toOffer(offer, *shopURL) })
}

func (h *Handlers) ListFaqs(ctx context.Context, _ api.ListFaqsRequestObject) (api.ListFaqsResponseObject, error) {
	return getCatalogResponse(ctx, h, h.Catalog.ListFAQs, toFAQ)
}

func (h *Handlers) ListStores(ctx context.Context, _ api.ListStoresRequestObject) (api.ListStoresResponseObject, error) {
	return getCatalogResponse(ctx, h, h.Catalog.ListStores, toStore)
}

func (h *Handlers) ListGiftTariffs(ctx context.Context, _ api.ListGiftTariffsRequestObject) (api.ListGiftTariffsResponseObject, error) {
	return getCatalogResponse(ctx, h, h.Catalog.ListGiftTariffs, toGiftTariff)
}

func (h *Handlers) GetOfferTerms(ctx context.Context, request api.GetOfferTermsRequestObject) (api.GetOfferTermsResponseObject, error) {
	page, err := h.Catalog.RenderOfferTerms(ctx, request.Code, i18n.Language(request.Params.Language))
	return api.GetOfferTerms200TextHTMLResponse{Body: bytes.NewReader(page), ContentLength: int64(len(page))}, err
}

func toCatalogService(service postgres.Service) api.Service {
	return api.Service{
		ID:          service.Code,
		Category:    service.Category,
		Name:        api.LocalizedText{En: service.NameEn, Ar: service.NameAr},
		Description: api.LocalizedText{En: service.DescriptionEn, Ar: service.DescriptionAr},
		PriceFils:   service.PriceFils,
		Period:      api.ServicePeriod(service.Period),
		LineTypes:   httpserver.MapSlice(service.LineTypes, func(lineType string) api.LineType { return api.LineType(lineType) }),
		UnitKind:    convertEnum[api.UnitKind](service.UnitKind),
		UnitAmount:  service.UnitAmount,
		Keywords:    service.Keywords,
	}
}

func toOffer(offer postgres.Offer, shopURL url.URL) api.Offer {
	query := shopURL.Query()
	query.Set("device", offer.Code)
	shopURL.RawQuery = query.Encode()
	return api.Offer{
		ID:                  offer.Code,
		DeviceName:          api.LocalizedText{En: offer.DeviceNameEn, Ar: offer.DeviceNameAr},
		DeviceKind:          api.OfferDeviceKind(offer.DeviceKind),
		ListPriceFils:       offer.ListPriceFils,
		DiscountedPriceFils: catalog.GetDiscountedPriceFils(offer),
		DiscountPct:         int(offer.DiscountPct),
		CommitmentMonths:    int(offer.CommitmentMonths),
		PostpaidOnly:        offer.PostpaidOnly,
		ValidUntil:          types.Date{Time: offer.ValidUntil},
		TermsText:           api.LocalizedText{En: offer.TermsEn, Ar: offer.TermsAr},
		ShopURL:             shopURL.String(),
		Keywords:            offer.Keywords,
	}
}

func toFAQ(faq postgres.FAQ) api.Faq {
	return api.Faq{
		ID:        faq.Code,
		Category:  faq.Category,
		Question:  api.LocalizedText{En: faq.QuestionEn, Ar: faq.QuestionAr},
		Answer:    api.LocalizedText{En: faq.AnswerEn, Ar: faq.AnswerAr},
		ActionKey: faq.ActionKey,
		Keywords:  faq.Keywords,
	}
}

func toStore(store catalog.StoreSchedule) api.Store {
	return api.Store{
		ID:               store.Code,
		Name:             api.LocalizedText{En: store.NameEn, Ar: store.NameAr},
		City:             api.LocalizedText{En: store.CityEn, Ar: store.CityAr},
		Address:          api.LocalizedText{En: store.AddressEn, Ar: store.AddressAr},
		Phone:            store.Phone,
		Lat:              store.Lat,
		Lng:              store.Lng,
		Facilities:       httpserver.MapSlice(store.Facilities, func(facility string) api.Facility { return api.Facility(facility) }),
		UtcOffsetMinutes: store.UTCOffsetMinutes,
		SpecialHours:     httpserver.MapSlice(store.SpecialHours, toSpecialHours),
		Hours: httpserver.MapSlice(store.WeeklyHours, func(weekly catalog.WeeklyInterval) api.WeeklyHours {
			return api.WeeklyHours{Day: int(weekly.Day), Open: weekly.Open, Close: weekly.Close}
		}),
	}
}

func toSpecialHours(hours catalog.SpecialHours) api.SpecialHours {
	return api.SpecialHours{
		StartDate: types.Date{Time: hours.StartDate},
		EndDate:   types.Date{Time: hours.EndDate},
		Label:     api.LocalizedText(hours.Label),
		Intervals: httpserver.MapSlice(hours.Intervals, func(interval catalog.Interval) api.OpeningInterval {
			return api.OpeningInterval{Open: interval.Open, Close: interval.Close}
		}),
	}
}

func toGiftTariff(tariff postgres.GiftTariff) api.GiftTariff {
	converted := api.GiftTariff{GiftType: api.GiftType(tariff.GiftType), FeeFils: tariff.FeeFils}
	if tariff.GiftType == postgres.GiftTypeData {
		converted.DataMB = &tariff.DataMB
		converted.PriceFils = &tariff.PriceFils
		converted.ValidityDays = new(int(tariff.ValidityDays))
	}
	return converted
}
