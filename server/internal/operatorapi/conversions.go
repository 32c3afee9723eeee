package operatorapi

import "sila/server/internal/httpserver"

func toStrings[Enum ~string](values []Enum) []string {
	return httpserver.MapSlice(values, func(value Enum) string { return string(value) })
}
