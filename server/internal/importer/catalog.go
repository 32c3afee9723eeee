package importer

import (
	"errors"
	"strings"

	"github.com/samber/lo"

	"sila/server/internal/catalog"
	"sila/server/internal/csvtable"
	"sila/server/internal/line"
	"sila/server/internal/postgres"
)

// CatalogKinds lists the keys of CatalogFormats in an order that satisfies their references.
var CatalogKinds = []string{"plans", "services", "offers", "faqs", "gift_tariffs", "stores", "store_special_hours"}

// CatalogFormats holds the formats that need only the database, by kind.
var CatalogFormats = map[string]Format{
	"plans": recordFormat[postgres.Plan]{
		requiredColumns: []string{"code", "name_en", "name_ar", "line_type", "price", "period_days", "minutes", "sms", "data_mb"},
		parseRow:        parsePlan,
		saveBatch:       line.SavePlans,
	},
	"services": recordFormat[postgres.Service]{
		requiredColumns: []string{
			"code", "category", "name_en", "name_ar", "description_en", "description_ar", "price", "period",
			"line_types", "unit_kind", "unit_amount",
		},
		optionalColumns: []string{"keywords"},
		parseRow:        parseService,
		saveBatch:       catalog.ReplaceServices,
	},
	"offers": recordFormat[postgres.Offer]{
		requiredColumns: []string{
			"code", "device_name", "device_name_ar", "device_kind", "list_price", "discount_pct", "commitment_months",
			"postpaid_only", "valid_until", "terms_en", "terms_ar",
		},
		optionalColumns: []string{"keywords"},
		parseRow:        parseOffer,
		saveBatch:       catalog.ReplaceOffers,
	},
	"faqs": recordFormat[postgres.FAQ]{
		requiredColumns: []string{"code", "category", "question_en", "question_ar", "answer_en", "answer_ar"},
		optionalColumns: []string{"action_key", "keywords"},
		parseRow:        parseFAQ,
		saveBatch:       catalog.ReplaceFAQs,
	},
	"gift_tariffs": recordFormat[postgres.GiftTariff]{
		requiredColumns: []string{"gift_type", "data_mb", "price", "fee", "validity_days"},
		parseRow:        parseGiftTariff,
		saveBatch:       catalog.ReplaceGiftTariffs,
	},
	"stores":              storeFormat,
	"store_special_hours": specialHoursFormat,
}

func parsePlan(row *csvtable.Row) postgres.Plan {
	return postgres.Plan{
		Code:       row.GetCode("code"),
		NameEn:     row.GetText("name_en"),
		NameAr:     row.GetText("name_ar"),
		LineType:   postgres.LineType(row.GetEnum("line_type")),
		PriceFils:  csvtable.ParseCell(row, "price", csvtable.ParseFils),
		PeriodDays: csvtable.ParseCell(row, "period_days", csvtable.ParseInteger[int32]),
		Minutes:    csvtable.ParseCell(row, "minutes", parseAllowance),
		SMS:        csvtable.ParseCell(row, "sms", parseAllowance),
		DataMB:     csvtable.ParseCell(row, "data_mb", parseAllowance),
	}
}

func parseService(row *csvtable.Row) postgres.Service {
	return postgres.Service{
		Code:          row.GetCode("code"),
		Category:      row.GetEnum("category"),
		NameEn:        row.GetText("name_en"),
		NameAr:        row.GetText("name_ar"),
		DescriptionEn: row.GetText("description_en"),
		DescriptionAr: row.GetText("description_ar"),
		PriceFils:     csvtable.ParseCell(row, "price", csvtable.ParseFils),
		Period:        postgres.ServicePeriod(row.GetEnum("period")),
		LineTypes:     row.GetEnumList("line_types"),
		UnitKind:      lo.EmptyableToPtr(postgres.UnitKind(row.GetEnum("unit_kind"))),
		UnitAmount:    csvtable.ParseOptionalCell(row, "unit_amount", csvtable.ParseInteger[int64]),
		Keywords:      row.GetList("keywords"),
	}
}

func parseOffer(row *csvtable.Row) postgres.Offer {
	return postgres.Offer{
		Code:             row.GetCode("code"),
		DeviceNameEn:     row.GetText("device_name"),
		DeviceNameAr:     row.GetText("device_name_ar"),
		DeviceKind:       row.GetEnum("device_kind"),
		ListPriceFils:    csvtable.ParseCell(row, "list_price", csvtable.ParseFils),
		DiscountPct:      csvtable.ParseCell(row, "discount_pct", parsePercentage),
		CommitmentMonths: csvtable.ParseCell(row, "commitment_months", csvtable.ParseInteger[int32]),
		PostpaidOnly:     csvtable.ParseCell(row, "postpaid_only", csvtable.ParseBoolean),
		ValidUntil:       csvtable.ParseCell(row, "valid_until", csvtable.ParseDate),
		TermsEn:          row.GetText("terms_en"),
		TermsAr:          row.GetText("terms_ar"),
		Keywords:         row.GetList("keywords"),
	}
}

func parseFAQ(row *csvtable.Row) postgres.FAQ {
	return postgres.FAQ{
		Code:       row.GetCode("code"),
		Category:   row.GetEnum("category"),
		QuestionEn: row.GetText("question_en"),
		QuestionAr: row.GetText("question_ar"),
		AnswerEn:   row.GetText("answer_en"),
		AnswerAr:   row.GetText("answer_ar"),
		ActionKey:  lo.EmptyableToPtr(row.GetEnum("action_key")),
		Keywords:   row.GetList("keywords"),
	}
}

func parseGiftTariff(row *csvtable.Row) postgres.GiftTariff {
	return postgres.GiftTariff{
		GiftType:     postgres.GiftType(row.GetEnum("gift_type")),
		DataMB:       lo.FromPtr(csvtable.ParseOptionalCell(row, "data_mb", csvtable.ParseInteger[int64])),
		PriceFils:    lo.FromPtr(csvtable.ParseOptionalCell(row, "price", csvtable.ParseFils)),
		FeeFils:      csvtable.ParseCell(row, "fee", csvtable.ParseFils),
		ValidityDays: lo.FromPtr(csvtable.ParseOptionalCell(row, "validity_days", csvtable.ParseInteger[int32])),
	}
}

// parseAllowance returns nil for an unlimited allowance, as the plans table stores it.
func parseAllowance(text string) (*int64, error) {
	if text == "unlimited" {
		return nil, nil
	}
	allowance, err := csvtable.ParseInteger[int64](text)
	if err != nil {
		return nil, errors.New(`must be a whole number or "unlimited"`)
	}
	return &allowance, nil
}

func parsePercentage(text string) (int32, error) {
	return csvtable.ParseInteger[int32](strings.TrimRight(text, " %٪"))
}
