package history_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

// readColumn returns the cells under a heading of a CSV response.
func readColumn(response apptest.Response, heading string) []string {
	records := lo.Must(csv.NewReader(bytes.NewReader(response.Body)).ReadAll())
	columnIndex := lo.IndexOf(records[0], heading)
	return lo.Map(records[1:], func(record []string, _ int) string { return record[columnIndex] })
}

func TestStatementIsUTF8CSVWithAByteOrderMark(t *testing.T) {
	t.Parallel()
	user := addSubscriber(apptest.StartServer(t), fixture.Subscription{Msisdn: "790000101", Nickname: "خطي"})
	recharge := user.rechargeNumber(user.line.Msisdn, 7500)

	assert.Equal(t,
		"\ufeffDate,Reference,Type,Details,Line,Line number,Other number,Method,Status,"+
			"Amount (JOD),Fee,Paid,From balance,Pay-later amount settled,New balance\r\n"+
			"2027-01-09 12:00,"+recharge.Reference+",Recharge,,خطي,079-000-0101,,Visa 4242,Successful,"+
			"7.500,0.000,7.500,0.000,0.000,7.500\r\n",
		string(user.Get("/v1/statement").Body))
}

func TestStatementUsesTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.insertRow(row{})

	response := user.WithHeader("Accept-Language", "ar").Get("/v1/statement")

	assert.Equal(t, []string{"شحن رصيد"}, readColumn(response, "نوع العملية"))
}

func TestStatementKeepsANicknameAsText(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.insertRow(row{})

	for nickname, expected := range map[string]string{
		"=1+1":        "'=1+1",
		"@SUM(A1)":    "'@SUM(A1)",
		"-A1":         "'-A1",
		"a;=1+1":      "a;'=1+1",
		"007":         "'007",
		`Home, "old"`: `Home, "old"`,
		"4G router":   "4G router",
	} {
		user.Send(http.MethodPatch, "/v1/lines/"+user.line.ID.String(), apptest.Object{"nickname": nickname})

		assert.Equal(t, []string{expected}, readColumn(user.Get("/v1/statement"), "Line"))
	}
}

func TestStatementHidesTheBalanceOfAnUnlinkedNumber(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	user.rechargeNumber(server.AddSubscription(fixture.Subscription{}).Msisdn, 5000)

	assert.Equal(t, []string{""}, readColumn(user.Get("/v1/statement"), "New balance"))
}

func TestStatementMarksARefundedPayment(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.insertRefundedRecharge()

	assert.Equal(t, []string{"Refunded"}, readColumn(user.Get("/v1/statement?type=recharge"), "Status"))
}

func TestStatementWithoutDatesCoversTheLast24Months(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.insertRow(row{reference: "SL-2222-2222", createdAt: parseAmmanTime("2025-01-09 23:59")})
	user.insertRow(row{reference: "SL-3333-3333", createdAt: parseAmmanTime("2025-01-10 00:00")})

	assert.Equal(t, []string{"SL-3333-3333"}, readColumn(user.Get("/v1/statement"), "Reference"))
}

func TestStatementIsRefusedBeyond24Months(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)

	assert.Equal(t, http.StatusOK, user.Get("/v1/statement?from=2025-01-01&to=2026-12-31").Status)
	assert.Equal(t, "statement_too_long", user.Get("/v1/statement?from=2024-12-31&to=2026-12-31").DecodeProblem().Code)
}

func TestStatementListsEveryRowOnceAcrossBatches(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.insertMixedRows(2500)

	references := readColumn(user.Get("/v1/statement"), "Reference")

	assert.Len(t, references, 2500)
	assert.Empty(t, lo.FindDuplicates(references))
}
