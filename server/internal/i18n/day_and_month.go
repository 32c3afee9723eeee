package i18n

import (
	"fmt"
	"time"
)

var levantineMonthNames = [...]string{
	"كانون الثاني", "شباط", "آذار", "نيسان", "أيار", "حزيران",
	"تموز", "آب", "أيلول", "تشرين الأول", "تشرين الثاني", "كانون الأول",
}

// FormatDayAndMonth formats a calendar date as "21 January".
func FormatDayAndMonth(date time.Time) Text {
	return Text{Ar: fmt.Sprintf("%d %s", date.Day(), levantineMonthNames[date.Month()-1]), En: date.Format("2 January")}
}
