package httpapi

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"sila/server/api"
	"sila/server/internal/i18n"
)

// monthLayout formats the API's Month.
const monthLayout = "2006-01"

// convertEnum converts between the API's and the database's types of one optional enum.
func convertEnum[To, From ~string](value *From) *To {
	if value == nil {
		return nil
	}
	return new(To(*value))
}

func toOptionalDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}

func toOptionalText(text *i18n.Text) *api.LocalizedText {
	return (*api.LocalizedText)(text)
}
