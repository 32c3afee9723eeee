package i18n

import (
	"fmt"
	"strings"
)

const megabytesPerGigabyte = 1024

// FormatDataSize formats megabytes as MB or, from 1 GB, as GB rounded down to one decimal.
func FormatDataSize(megabytes int64) Text {
	if megabytes < megabytesPerGigabyte {
		return TranslateAll("data_size.megabytes", Params{"Size": megabytes})
	}
	tenths := megabytes * 10 / megabytesPerGigabyte
	size := strings.TrimSuffix(fmt.Sprintf("%d.%d", tenths/10, tenths%10), ".0")
	return TranslateAll("data_size.gigabytes", Params{"Size": size})
}
