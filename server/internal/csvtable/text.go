package csvtable

import (
	"strings"
	"unicode"

	"sila/server/internal/usertext"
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

// toEnumValue converts "SIM swap" to "sim_swap".
func toEnumValue(text string) string {
	return strings.Join(strings.Fields(strings.ToLower(usertext.ToASCII(text))), "_")
}
