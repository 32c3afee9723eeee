package line_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator"
)

const msisdn = "790000101"

type linkAttempt struct {
	user apptest.User
	path string
	code string
}

func startServerWithSubscription(t *testing.T) *apptest.Server {
	server := apptest.StartServer(t)
	server.AddSubscription(fixture.Subscription{Msisdn: msisdn, BalanceFils: 7250})
	return server
}

func requestLink(user apptest.User, msisdn string) apptest.Response {
	return user.Post("/v1/link-requests", apptest.Object{"msisdn": msisdn})
}

func startLink(server *apptest.Server, user apptest.User) linkAttempt {
	request := apptest.Decode[api.LinkRequest](requestLink(user, msisdn))
	return linkAttempt{user, "/v1/link-requests/" + request.ID.String() + "/verification", server.Inbox.FindLatestCode(msisdn)}
}

func (attempt linkAttempt) sendCorrectCode() apptest.Response {
	return attempt.user.Post(attempt.path, apptest.Object{"code": attempt.code})
}

func (attempt linkAttempt) sendWrongCodes(count int) (lastProblem api.Problem) {
	for range count {
		lastProblem = attempt.user.Post(attempt.path, apptest.Object{"code": apptest.AlterCode(attempt.code)}).DecodeProblem()
	}
	return lastProblem
}

func TestCorrectCodeLinksTheLine(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)

	line := apptest.Decode[api.Line](startLink(server, server.AddUser()).sendCorrectCode())

	assert.EqualValues(t, 7250, line.BalanceFils)
}

func TestPendingLinkExposesNoLine(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	user := server.AddUser()

	startLink(server, user)

	assert.Empty(t, user.GetHome().Lines)
}

func TestLinkIsAnnouncedBySMS(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)

	startLink(server, server.AddUser()).sendCorrectCode()
	server.RunJobs()

	assert.Contains(t, server.Inbox.ListMessages(msisdn)[0].Text, "0790000101 was linked")
}

func TestCodeGoesToTheContactNumber(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.AddSubscription(fixture.Subscription{Msisdn: msisdn, PlanCode: fixture.FiberPlan, ContactMsisdn: "780000204"})

	requestLink(server.AddUser(), msisdn)

	assert.Len(t, server.Inbox.FindLatestCode("780000204"), 4)
	assert.Empty(t, server.Inbox.ListMessages(msisdn))
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	attempt := startLink(server, server.AddUser())

	server.Clock.AdvanceTime(5 * time.Minute)

	assert.Equal(t, "code_expired", attempt.sendCorrectCode().DecodeProblem().Code)
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	attempt := startLink(server, server.AddUser())
	line := apptest.Decode[api.Line](attempt.sendCorrectCode())
	attempt.user.Send(http.MethodDelete, "/v1/lines/"+line.ID.String(), nil)

	assert.Equal(t, http.StatusNotFound, attempt.sendCorrectCode().Status)
}

func TestCodeIsBoundToTheRequestingUser(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	attempt := startLink(server, server.AddUser())

	attempt.user = server.AddUser()

	assert.Equal(t, http.StatusNotFound, attempt.sendCorrectCode().Status)
}

func TestResendDoesNotResetTheWrongCodeCount(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	user := server.AddUser()
	startLink(server, user).sendWrongCodes(4)
	server.Clock.AdvanceTime(time.Minute)

	refusal := startLink(server, user).sendWrongCodes(1)

	assert.Equal(t, "linking_locked", refusal.Code)
	assert.Equal(t, 1800, *refusal.RetryAfterSeconds)
}

func TestLockRefusesTheCorrectCode(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	attempt := startLink(server, server.AddUser())
	attempt.sendWrongCodes(5)

	assert.Equal(t, "linking_locked", attempt.sendCorrectCode().DecodeProblem().Code)
}

func TestLockEndsAfterThirtyMinutes(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	user := server.AddUser()
	startLink(server, user).sendWrongCodes(5)

	server.Clock.AdvanceTime(30 * time.Minute)

	assert.Equal(t, http.StatusCreated, startLink(server, user).sendCorrectCode().Status)
}

func TestTenthWrongCodeLocksForADay(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	user := server.AddUser()
	startLink(server, user).sendWrongCodes(5)
	server.Clock.AdvanceTime(30 * time.Minute)

	assert.Equal(t, 86_400, *startLink(server, user).sendWrongCodes(5).RetryAfterSeconds)
}

func TestWrongCodesCountPerNumberAcrossUsers(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	startLink(server, server.AddUser()).sendWrongCodes(3)

	assert.Equal(t, "linking_locked", startLink(server, server.AddUser()).sendWrongCodes(2).Code)
}

func TestLockAppliesToTheUsersOtherNumbers(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	user := server.AddUser()
	startLink(server, user).sendWrongCodes(5)

	response := requestLink(user, server.AddSubscription(fixture.Subscription{}).Msisdn)

	assert.Equal(t, "linking_locked", response.DecodeProblem().Code)
}

func TestConcurrentWrongCodesShareFiveAttempts(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	attempt := startLink(server, server.AddUser())

	codes := apptest.RunConcurrently(20, func(int) string { return attempt.sendWrongCodes(1).Code })

	assert.Equal(t, map[string]int{"code_incorrect": 4, "linking_locked": 16}, lo.CountValues(codes))
}

func TestRequestWithinAMinuteSendsNoSecondSMS(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	user := server.AddUser()
	startLink(server, user)
	server.Clock.AdvanceTime(59 * time.Second)

	startLink(server, user)

	assert.Len(t, server.Inbox.ListMessages(msisdn), 1)
}

func TestSixthResendInADayIsRefused(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	user := server.AddUser()
	for range 6 {
		startLink(server, user)
		server.Clock.AdvanceTime(time.Minute)
	}

	assert.Equal(t, "rate_limited", requestLink(user, msisdn).DecodeProblem().Code)
}

func TestFailedSMSCanBeRequestedAgainAtOnce(t *testing.T) {
	t.Parallel()
	server := startServerWithSubscription(t)
	user := server.AddUser()
	server.SMS.SetMode(simulator.Outage)
	assert.Equal(t, "sms_unavailable", requestLink(user, msisdn).DecodeProblem().Code)

	server.SMS.SetMode(simulator.Success)

	assert.Equal(t, http.StatusCreated, startLink(server, user).sendCorrectCode().Status)
}

func TestOwnLineIsReportedAsAlreadyAdded(t *testing.T) {
	t.Parallel()
	user := apptest.StartServer(t).AddUser()
	line := user.AddLine(fixture.Subscription{})

	assert.Equal(t, "line_already_added", requestLink(user, line.Msisdn).DecodeProblem().Code)
}

func TestLinkElsewhereIsRevealedOnlyAfterTheCorrectCode(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.AddUser().AddLine(fixture.Subscription{Msisdn: msisdn})

	attempt := startLink(server, server.AddUser())

	assert.Equal(t, "code_incorrect", attempt.sendWrongCodes(1).Code)
	assert.Equal(t, "line_linked_elsewhere", attempt.sendCorrectCode().DecodeProblem().Code)
}

func TestEleventhLineIsRefused(t *testing.T) {
	t.Parallel()
	user := startServerWithSubscription(t).AddUser()
	for range 10 {
		user.AddLine(fixture.Subscription{})
	}

	assert.Equal(t, "line_limit_reached", requestLink(user, msisdn).DecodeProblem().Code)
}
