package operatorapi

import "github.com/samber/lo"

func mapSlice[From, To any](items []From, convert func(From) To) []To {
	return lo.Map(items, func(item From, _ int) To { return convert(item) })
}

func toStrings[Enum ~string](values []Enum) []string {
	return mapSlice(values, func(value Enum) string { return string(value) })
}
