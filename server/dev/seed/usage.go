package seed

import (
	"sila/server/dev/fixture"
	"sila/server/internal/postgres"
)

// dailyUsagePercents spreads a total over the last 14 days, from yesterday backwards.
var dailyUsagePercents = []int64{8, 5, 11, 7, 4, 9, 6, 10, 5, 7, 12, 6, 4, 6}

// addRecentUsage consumes exactly totalQuantity over the last 14 days.
func (t *timeline) addRecentUsage(line linkedLine, kind postgres.UnitKind, totalQuantity int64) {
	specs := make([]fixture.Usage, len(dailyUsagePercents))
	remainder := totalQuantity
	for index, percent := range dailyUsagePercents {
		specs[index] = fixture.Usage{Msisdn: line.msisdn, Kind: kind, Quantity: totalQuantity * percent / 100, DaysAgo: index + 1}
		remainder -= specs[index].Quantity
	}
	specs[0].Quantity += remainder
	t.addEvents(t.now, t.consumeUnits(specs...))
}
