package i18n

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormatDataSizeNeverRoundsUp(t *testing.T) {
	for megabytes, expected := range map[int64]string{0: "0 MB", 1023: "1023 MB", 1024: "1 GB", 2047: "1.9 GB", 10_240: "10 GB"} {
		assert.Equal(t, expected, FormatDataSize(megabytes).En)
	}
}
