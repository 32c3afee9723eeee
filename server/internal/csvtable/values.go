package csvtable

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
)

var (
	currencyPattern        = regexp.MustCompile(`^(?:jod|jd|د\.أ\.?) ?| ?(?:jod|jd|د\.أ\.?)$`)
	accountingMinusPattern = regexp.MustCompile(`^\((.+)\)$|^(.+)-$`)
	amountPattern          = regexp.MustCompile(`^(-?)(\d{0,9})(?:([.,])(\d{0,3})0*)?$`)
	groupedAmountPattern   = regexp.MustCompile(`^-?\d{1,3}([, ]\d{3})+\.\d+$`)
	integerPattern         = regexp.MustCompile(`^(\d+|\d{1,3}(?:[, ]\d{3})+)(?:[.,]00?)?$`)
	decimalPattern         = regexp.MustCompile(`^[-+]?\d+([.,]\d+)?$`)
	msisdnPattern          = regexp.MustCompile(`^(?:tel:)?(?:(?:\+|00)?962)?0?(7\d{8})$`)
	nationalNumberPattern  = regexp.MustCompile(`^(?:(?:\+|00)?962)?0?([2-6]\d{7}|7\d{8})$`)

	groupSeparatorRemover = strings.NewReplacer(",", "", " ", "")
	digitSeparatorRemover = strings.NewReplacer(" ", "", "-", "", "(", "", ")", "", ".", "", "/", "", "'", "")
)

// ParseFils parses an amount in JOD.
func ParseFils(text string) (int64, error) {
	text = currencyPattern.ReplaceAllString(text, "")
	text = accountingMinusPattern.ReplaceAllString(text, "-$1$2")
	if groupedAmountPattern.MatchString(text) {
		text = groupSeparatorRemover.Replace(text)
	}
	match := amountPattern.FindStringSubmatch(text)
	if match == nil || match[2]+match[4] == "" {
		return 0, errors.New("must be an amount in JOD with at most three decimals, such as 12.500")
	}
	sign, dinars, decimalMark, decimals := match[1], match[2], match[3], match[4]
	if decimalMark == "," && len(decimals) == 3 && strings.Trim(dinars, "0") != "" {
		return 0, errors.New("is ambiguous, because the comma may mark decimals or thousands: use a decimal point")
	}
	return strconv.ParseInt(sign+dinars+(decimals + "000")[:3], 10, 64)
}

// ParseInteger parses a whole number that is not negative.
func ParseInteger[Integer int32 | int64](text string) (Integer, error) {
	match := integerPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, errors.New("must be a whole number, such as 1024")
	}
	value, err := strconv.ParseInt(groupSeparatorRemover.Replace(match[1]), 10, 32)
	if err != nil {
		return 0, errors.New("is too large")
	}
	return Integer(value), nil
}

// ParseDegrees parses a latitude or a longitude.
func ParseDegrees(text string) (float64, error) {
	if !decimalPattern.MatchString(text) {
		return 0, errors.New("must be in decimal degrees, such as 31.9640")
	}
	return strconv.ParseFloat(strings.ReplaceAll(text, ",", "."), 64)
}

// ParseBoolean parses the English and Arabic spellings of true and false.
func ParseBoolean(text string) (bool, error) {
	switch text {
	case "true", "yes", "y", "1", "نعم":
		return true, nil
	case "false", "no", "n", "0", "لا":
		return false, nil
	default:
		return false, errors.New("must be true or false")
	}
}

// ParseMsisdn parses a Jordanian mobile number to its 9 digits.
func ParseMsisdn(text string) (string, error) {
	match := msisdnPattern.FindStringSubmatch(RemoveDigitSeparators(text))
	if match == nil {
		return "", errors.New("must be a Jordanian mobile number, such as 0790000101")
	}
	return match[1], nil
}

// ParsePhone parses a number to dial. A Jordanian one gets the leading zero that spreadsheets drop.
func ParsePhone(text string) (string, error) {
	number := RemoveDigitSeparators(text)
	if match := nationalNumberPattern.FindStringSubmatch(number); match != nil {
		return "0" + match[1], nil
	}
	if _, err := strconv.ParseInt(number, 10, 64); err != nil {
		return "", errors.New("must be a phone number, such as 060000101")
	}
	return number, nil
}

// RemoveDigitSeparators removes the punctuation that people type between groups of digits.
func RemoveDigitSeparators(text string) string {
	return digitSeparatorRemover.Replace(text)
}
