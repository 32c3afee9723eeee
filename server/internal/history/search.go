package history

import (
	"regexp"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"sila/server/internal/usertext"
)

var (
	amountDecorationPattern = regexp.MustCompile(`^[+-]|JO?D|د\.?[أا]|دينار|دنانير|\s`)
	amountPattern           = regexp.MustCompile(`^(\d{0,6})(?:\.(\d{0,3}))?$`)
	separatorPattern        = regexp.MustCompile(`^TEL:|%2B|[\s()./#+-]`)
	countryCodePattern      = regexp.MustCompile(`^(?:00)?9620?(7\d+)$`)
	fullReferencePattern    = regexp.MustCompile(`(?:SL|^)([2-9A-KM-Z]{4})([2-9A-KM-Z]{4})$`)
	// Shorter runs of digits are amounts only, since most numbers and references contain them.
	numberPartPattern    = regexp.MustCompile(`^(?:07\d*|\d{4,})$`)
	referencePartPattern = regexp.MustCompile(`^(?:[2-9]{4,}|\d*[A-Z][\dA-Z]*)$`)
)

// searchTerms are the readings of a search text. A transaction matches when any of them does.
type searchTerms struct {
	amountFils    *int64
	numberPart    string // Digits of a number as it is dialled in Jordan.
	reference     string
	referencePart string // Without hyphens.
}

// parseSearch reads text as an amount in JOD, a phone number and a reference, whole or in part.
func parseSearch(text string) searchTerms {
	terms := searchTerms{amountFils: parseAmountFils(text)}
	if terms.amountFils != nil && strings.ContainsAny(text, ".,") {
		return terms
	}
	compact := separatorPattern.ReplaceAllString(text, "")
	if digits := countryCodePattern.ReplaceAllString(compact, "0$1"); numberPartPattern.MatchString(digits) {
		terms.numberPart = digits
	}
	if match := fullReferencePattern.FindStringSubmatch(compact); match != nil {
		terms.reference = "SL-" + match[1] + "-" + match[2]
	} else if referencePartPattern.MatchString(compact) {
		terms.referencePart = compact
	}
	return terms
}

func parseAmountFils(text string) *int64 {
	text = amountDecorationPattern.ReplaceAllString(text, "")
	// A comma groups thousands beside a point, and is otherwise the decimal mark.
	text = strings.ReplaceAll(text, ",", lo.Ternary(strings.Contains(text, "."), "", "."))
	match := amountPattern.FindStringSubmatch(text)
	if match == nil || match[1]+match[2] == "" {
		return nil
	}
	dinars, decimals := match[1], (match[2] + "000")[:3]
	return new(lo.Must(strconv.ParseInt(dinars+decimals, 10, 64)))
}

// normalizeSearch converts digits, marks and spaces to ASCII and letters to upper case.
func normalizeSearch(text string) string {
	text = strings.ReplaceAll(usertext.ToASCII(text), "،", ",")
	return strings.ToUpper(strings.TrimSpace(text))
}
