package catalog

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"html/template"

	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
	"sila/server/internal/problem"
)

//go:embed offer_terms.gohtml
var offerTermsSource string

var offerTermsTemplate = template.Must(template.New("offer_terms").Parse(offerTermsSource))

type offerTermsPage struct {
	Language        i18n.Language
	Title           string
	DeviceName      string
	DiscountedPrice string
	Currency        string
	DiscountTag     string
	Facts           []offerFact
	TermsHeading    string
	Terms           string
}

type offerFact struct {
	Label string
	Value string
}

// RenderOfferTerms returns a self-contained HTML page with the offer's price, conditions and terms.
func (s *Service) RenderOfferTerms(ctx context.Context, code string, lang i18n.Language) ([]byte, error) {
	offer, err := s.DB.GetOffer(ctx, code)
	if postgres.IsNoRows(err) {
		return nil, problem.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get offer %q: %w", code, err)
	}
	var page bytes.Buffer
	if err := offerTermsTemplate.Execute(&page, buildOfferTermsPage(offer, lang)); err != nil {
		return nil, fmt.Errorf("render terms of offer %q: %w", code, err)
	}
	return page.Bytes(), nil
}

func buildOfferTermsPage(offer postgres.Offer, lang i18n.Language) offerTermsPage {
	discountedPriceFils := GetDiscountedPriceFils(offer)
	translate := func(key string) string {
		return i18n.Translate(lang, "offer."+key, i18n.Params{
			"ListPrice": i18n.FormatFils(offer.ListPriceFils),
			"Saving":    i18n.FormatFils(offer.ListPriceFils - discountedPriceFils),
			"Percent":   offer.DiscountPct,
		})
	}
	commitment := translate("no_commitment")
	if offer.CommitmentMonths > 0 {
		commitment = i18n.Translate(lang, "offer.months", i18n.Params{"Count": offer.CommitmentMonths})
	}
	eligibleLines := translate("all_lines")
	if offer.PostpaidOnly {
		eligibleLines = translate("postpaid_lines")
	}
	return offerTermsPage{
		Language:        lang,
		Title:           translate("title"),
		DeviceName:      i18n.Text{En: offer.DeviceNameEn, Ar: offer.DeviceNameAr}.In(lang),
		DiscountedPrice: i18n.FormatFils(discountedPriceFils),
		Currency:        translate("currency"),
		DiscountTag:     translate("discount"),
		Facts: []offerFact{
			{Label: translate("list_price"), Value: translate("list_price_value")},
			{Label: translate("saving"), Value: translate("saving_value")},
			{Label: translate("commitment"), Value: commitment},
			{Label: translate("eligibility"), Value: eligibleLines},
			{Label: translate("valid_until"), Value: i18n.FormatDayAndMonth(offer.ValidUntil).In(lang) + offer.ValidUntil.Format(" 2006")},
		},
		TermsHeading: translate("terms"),
		Terms:        i18n.Text{En: offer.TermsEn, Ar: offer.TermsAr}.In(lang),
	}
}
