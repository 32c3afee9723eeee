package i18n

import (
	"fmt"
	"strings"
	"time"
)

const megabytesPerGigabyte = 1024

var levantineMonthNames = [...]string{
	"كانون الثاني", "شباط", "آذار", "نيسان", "أيار", "حزيران",
	"تموز", "آب", "أيلول", "تشرين الأول", "تشرين الثاني", "كانون الأول",
}

// FormatMonth returns the name of the month of date.
func FormatMonth(date time.Time) Text {
	return Text{Ar: levantineMonthNames[date.Month()-1], En: date.Month().String()}
}

// FormatDayAndMonth formats a calendar date as "21 January".
func FormatDayAndMonth(date time.Time) Text {
	return Text{Ar: fmt.Sprintf("%d %s", date.Day(), FormatMonth(date).Ar), En: date.Format("2 January")}
}

// FormatDataSize formats megabytes as MB or, from 1 GB, as GB rounded down to one decimal.
func FormatDataSize(megabytes int64) Text {
	if megabytes < megabytesPerGigabyte {
		return TranslateAll("data_size.megabytes", Params{"Size": megabytes})
	}
	tenths := megabytes * 10 / megabytesPerGigabyte
	size := strings.TrimSuffix(fmt.Sprintf("%d.%d", tenths/10, tenths%10), ".0")
	return TranslateAll("data_size.gigabytes", Params{"Size": size})
}

// FormatFils formats an amount as JOD with three decimals.
func FormatFils(fils int64) string {
	if fils < 0 {
		return "-" + FormatFils(-fils)
	}
	return fmt.Sprintf("%d.%03d", fils/1000, fils%1000)
}

// FormatMsisdn formats a number as it is dialled. It has no spaces, so Arabic text keeps its order.
func FormatMsisdn(msisdn string) string {
	return "0" + msisdn
}
