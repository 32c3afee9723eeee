package httpserver

import "github.com/samber/lo"

// MapSlice converts each item. It never returns nil, so an empty list is encoded as [].
func MapSlice[From, To any](items []From, convert func(From) To) []To {
	return lo.Map(items, func(item From, _ int) To { return convert(item) })
}
