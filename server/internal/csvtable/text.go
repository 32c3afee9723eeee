package csvtable

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// trimCell removes the spaces and invisible formatting characters around a value.
func trimCell(cell string) string {
	return strings.TrimFunc(cell, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
	})
}

// toColumnKey gives "Name EN", "name_en" and "nameEn" the same key.
func toColumnKey(header string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, header)
}

// toASCII converts Arabic-Indic and Persian digits, Arabic number separators, full-width forms,
// dashes and spaces to ASCII, and drops direction marks. Other characters stay as they are.
func toASCII(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character >= '٠' && character <= '٩':
			return character - '٠' + '0'
		case character >= '۰' && character <= '۹':
			return character - '۰' + '0'
		case character == '٫':
			return '.'
		case character == '٬':
			return ','
		case unicode.Is(unicode.Dash, character):
			return '-'
		case unicode.IsSpace(character):
			return ' '
		case unicode.Is(unicode.Cf, character):
			return -1
		default:
			return character
		}
	}, norm.NFKC.String(text))
}

// toEnumValue converts "SIM swap" to "sim_swap".
func toEnumValue(text string) string {
	return strings.Join(strings.Fields(strings.ToLower(toASCII(text))), "_")
}
