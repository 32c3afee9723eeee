package history

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"sila/server/internal/calendar"
	"sila/server/internal/i18n"
	"sila/server/internal/postgres"
)

// Without a byte order mark, Excel reads UTF-8 in the system's legacy code page.
const byteOrderMark = "\ufeff"

var statementColumns = []string{
	"date", "reference", "type", "details", "line", "line_number", "other_number", "method", "status",
	"amount", "fee", "paid", "from_balance", "debt_repaid", "balance_after",
}

// A semicolon starts a new cell where it is the regional list separator.
var formulaStartPattern = regexp.MustCompile(`(^|;)([\s"]*[=+\-@])`)

func buildHeaderRecord(lang i18n.Language) []string {
	record := lo.Map(statementColumns, func(column string, _ int) string {
		return i18n.Translate(lang, "statement.column."+column, nil)
	})
	record[0] = byteOrderMark + record[0]
	return record
}

// buildRecord returns the cells of statementColumns. line is zero for an unlinked number.
func buildRecord(entry Entry, line postgres.ListHistoryLinesRow, lang i18n.Language) []string {
	class := spendingClass{Type: entry.Type, Method: entry.Method, Status: entry.Status, IsRefunded: entry.RefundTransactionID != nil}
	spending := class.getSpending(entry.TotalFils())
	label := i18n.Text{En: lo.FromPtr(entry.LabelEn), Ar: lo.FromPtr(entry.LabelAr)}
	otherMsisdn := lo.Ternary(entry.TargetMsisdn == line.Msisdn, lo.FromPtr(entry.SenderMsisdn), entry.TargetMsisdn)
	return []string{
		entry.CreatedAt.In(calendar.Zone).Format("2006-01-02 15:04"),
		entry.Reference,
		i18n.Translate(lang, "statement.type."+string(entry.Type), nil),
		escapeText(label.In(lang)),
		escapeText(line.Nickname),
		formatNumber(line.Msisdn),
		formatNumber(otherMsisdn),
		describeMethod(entry, lang),
		describeStatus(class, lang),
		i18n.FormatFils(entry.AmountFils),
		i18n.FormatFils(entry.FeeFils),
		i18n.FormatFils(spending.PaidFils),
		i18n.FormatFils(spending.FromBalanceFils),
		formatOptionalFils(entry.DebtRepaidFils),
		formatOptionalFils(entry.BalanceAfterFils),
	}
}

func describeMethod(entry Entry, lang i18n.Language) string {
	if entry.Type == postgres.TransactionTypeGiftReceived || entry.Type == postgres.TransactionTypeOpeningBalance {
		return ""
	}
	if entry.CardBrand != nil && entry.CardLast4 != nil {
		return escapeText(*entry.CardBrand + " " + *entry.CardLast4)
	}
	return i18n.Translate(lang, "statement.method."+string(entry.Method), nil)
}

func describeStatus(class spendingClass, lang i18n.Language) string {
	if class.IsRefunded && class.Status == postgres.TransactionStatusSucceeded {
		return i18n.Translate(lang, "statement.status.refunded", nil)
	}
	return i18n.Translate(lang, "statement.status."+string(class.Status), nil)
}

// escapeText puts an apostrophe before text that a spreadsheet would read as a formula, a number or
// a date.
func escapeText(text string) string {
	escaped := formulaStartPattern.ReplaceAllString(text, "$1'$2")
	isNumeric := strings.ContainsFunc(text, unicode.IsDigit) && !strings.ContainsFunc(text, unicode.IsLetter)
	if isNumeric && !strings.HasPrefix(escaped, "'") {
		return "'" + escaped
	}
	return escaped
}

// formatNumber adds hyphens, which make the cell text and so keep its leading zero.
func formatNumber(msisdn string) string {
	if msisdn == "" {
		return ""
	}
	return "0" + msisdn[:2] + "-" + msisdn[2:5] + "-" + msisdn[5:]
}

func formatOptionalFils(fils *int64) string {
	if fils == nil {
		return ""
	}
	return i18n.FormatFils(*fils)
}
