package history_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/fixture"
)

func (s subscriber) listIDsInPages(afterPage func()) []uuid.UUID {
	page := s.getPage("limit=3")
	ids := getIDs(page)
	for page.NextCursor != nil {
		afterPage()
		page = s.getPage("limit=3&cursor=" + *page.NextCursor)
		ids = append(ids, getIDs(page)...)
	}
	return ids
}

func TestPagingReturnsRowsWithOneTimestampOnce(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	expected := lo.Times(10, func(int) uuid.UUID { return user.insertRow(row{}) })

	assert.ElementsMatch(t, expected, user.listIDsInPages(func() {}))
}

func TestPagingIsNotShiftedByRowsThatArriveMeanwhile(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	expected := lo.Times(10, func(int) uuid.UUID { return user.insertRow(row{}) })

	actual := user.listIDsInPages(func() {
		server.Clock.AdvanceTime(time.Second)
		user.insertRow(row{})
	})

	assert.ElementsMatch(t, expected, actual)
}

func TestListMergesOwnPaymentsAndOwnLinesNewestFirst(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	otherUser := addSubscriber(server, fixture.Subscription{})
	toOwnLine := user.rechargeNumber(user.line.Msisdn, 1000)
	server.Clock.AdvanceTime(time.Minute)
	toOtherLine := user.rechargeNumber(otherUser.line.Msisdn, 2000)
	server.Clock.AdvanceTime(time.Minute)
	fromOtherUser := otherUser.rechargeNumber(user.line.Msisdn, 3000)
	otherUser.rechargeNumber(otherUser.line.Msisdn, 4000)

	assert.Equal(t, []uuid.UUID{fromOtherUser.ID, toOtherLine.ID, toOwnLine.ID}, user.listIDs(""))
}

func TestListHidesTheBalanceOfAnUnlinkedNumber(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	user.rechargeNumber(server.AddSubscription(fixture.Subscription{DebtFils: 1000}).Msisdn, 5000)

	items := user.getPage("").Items

	require.Len(t, items, 1)
	assert.Nil(t, items[0].BalanceAfterFils)
	assert.Nil(t, items[0].DebtRepaidFils)
}

func TestListHidesTheCardOfAnotherPayer(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	addSubscriber(server, fixture.Subscription{}).rechargeNumber(user.line.Msisdn, 5000)

	items := user.getPage("").Items

	require.Len(t, items, 1)
	assert.Nil(t, items[0].Card)
}

func TestFiltersSelectTheirRows(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	secondLine := user
	secondLine.line = user.AddLine(fixture.Subscription{})
	onSecondLine := secondLine.insertRow(row{})
	renewal := user.insertRow(row{transactionType: "renewal"})
	failedGift := user.insertRow(row{transactionType: "gift_sent", status: "failed"})

	for query, expected := range map[string][]uuid.UUID{
		"type=renewal":                          {renewal},
		"type=renewal&type=gift_sent":           {renewal, failedGift},
		"status=failed":                         {failedGift},
		"type=renewal&status=failed":            {},
		"lineId=" + secondLine.line.ID.String(): {onSecondLine},
	} {
		assert.ElementsMatch(t, expected, user.listIDs(query), query)
	}
}

func TestDateFilterIncludesWholeDaysInAmman(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.insertRow(row{createdAt: parseAmmanTime("2026-11-30 23:59")})
	first := user.insertRow(row{createdAt: parseAmmanTime("2026-12-01 00:00")})
	last := user.insertRow(row{createdAt: parseAmmanTime("2026-12-31 23:59")})
	user.insertRow(row{createdAt: parseAmmanTime("2027-01-01 00:00")})

	assert.Equal(t, []uuid.UUID{last, first}, user.listIDs("from=2026-12-01&to=2026-12-31"))
}

func TestSearchReadsTextAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	textsByRow := map[uuid.UUID][]string{
		user.insertRow(row{reference: "SL-7K2M-9QX4"}): {
			"SL-7K2M-9QX4", "sl7k2m9qx4", "7k2m 9qx4", "9QX4", "sl-7k", "SL-7K2M-9Q", "\u2066SL–7K2M–9QX4\u2069 ",
			"Reference: SL-7K2M-9QX4.", "٧K٢M",
		},
		user.insertRow(row{targetMsisdn: "781234567"}): {
			"0781234567", "781234567", "+962 78 123 4567", "00962781234567", "+962 (0)78-123-4567", "tel:+962781234567",
			"078.123.4567", "٠٧٨١٢٣٤٥٦٧", "۰۷۸۱۲۳۴۵۶۷", "\u2066078\u00a0123\u00a04567\u2069", "4567", "078",
		},
		user.insertRow(row{senderMsisdn: new("779998888")}): {"0779998888"},
		user.insertRow(row{amountFils: 12_500}): {
			"12.5", "12.500", "12,5", "١٢٫٥", "١٢،٥", "12.500 JOD", "12.5jd", "12.500 د.أ", "+12.500", "−12.500",
		},
		user.insertRow(row{amountFils: 10_000, feeFils: 100}): {"10", "10.", "١٠ دنانير", "10.1"},
		user.insertRow(row{amountFils: 500}):                  {".5", "0.5"},
		user.insertRow(row{amountFils: 1_250_000}):            {"1,250.000", "1250"},
	}

	for expected, texts := range textsByRow {
		for _, text := range texts {
			assert.Equal(t, []uuid.UUID{expected}, user.listIDs("search="+url.QueryEscape(text)), text)
		}
	}
}

func TestSearchForOtherTextFindsNothing(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.insertRow(row{reference: "SL-7K2M-9QX4"})

	for _, text := range []string{"%", "_", ".", "شحن", "' OR true --", "99999999999999999999"} {
		assert.Empty(t, user.listIDs("search="+url.QueryEscape(text)), text)
	}
}

func TestBlankSearchSelectsEverything(t *testing.T) {
	t.Parallel()
	_, user := startServerWithSubscriber(t)
	user.insertRow(row{})

	assert.Len(t, user.listIDs("search="+url.QueryEscape(" \u200f")), 1)
}

func TestSearchDoesNotFindAnotherUsersReference(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	addSubscriber(server, fixture.Subscription{}).insertRow(row{reference: "SL-7K2M-9QX4"})

	assert.Empty(t, user.listIDs("search=SL-7K2M-9QX4"))
}

func TestFilterByAnotherUsersLineIsNotFound(t *testing.T) {
	t.Parallel()
	server, user := startServerWithSubscriber(t)
	otherUser := server.AddUser()

	for _, path := range []string{"/v1/transactions", "/v1/transaction-summary", "/v1/statement"} {
		assert.Equal(t, http.StatusNotFound, otherUser.Get(path+"?lineId="+user.line.ID.String()).Status, path)
	}
}
