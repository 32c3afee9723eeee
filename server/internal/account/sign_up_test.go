package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/simulator"
)

const email = "subscriber@example.com"

func requestSignUp(server *apptest.Server, email, password string) apptest.Response {
	return server.NewClient().Post("/v1/sign-ups", apptest.Object{"email": email, "password": password})
}

func startSignUp(server *apptest.Server, password string) (signUpID, code string) {
	signUp := apptest.Decode[api.StartSignUp201JSONResponse](requestSignUp(server, email, password))
	return signUp.SignUpID.String(), server.Inbox.FindLatestCode(email)
}

func verifySignUp(server *apptest.Server, signUpID, code string) apptest.Response {
	return server.NewClient().Post("/v1/sign-ups/"+signUpID+"/verification", apptest.Object{"code": code, "deviceName": "Phone"})
}

func TestSignUpWithEmailedCodeSignsIn(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	signUpID, code := startSignUp(server, "first-password")

	authentication := apptest.Decode[api.Authentication](verifySignUp(server, signUpID, code))

	user := apptest.Decode[api.User](server.NewClient().WithToken(authentication.Token).Get("/v1/me"))
	assert.Equal(t, email, user.AuthSubject)
}

func TestSignUpKeepsThePasswordOfTheVerifiedAttempt(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	signUpID, code := startSignUp(server, "first-password")
	startSignUp(server, "second-password")

	verifySignUp(server, signUpID, code)

	assert.Equal(t, http.StatusCreated, signIn(server, email, "first-password").Status)
	assert.Equal(t, "credentials_incorrect", signIn(server, email, "second-password").DecodeProblem().Code)
}

func TestUnverifiedSignUpDoesNotReserveTheAddress(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	firstID, firstCode := startSignUp(server, "first-password")
	secondID, secondCode := startSignUp(server, "second-password")

	apptest.Decode[api.Authentication](verifySignUp(server, secondID, secondCode))

	assert.Equal(t, "email_registered", verifySignUp(server, firstID, firstCode).DecodeProblem().Code)
}

func TestSignUpWithRegisteredAddressSucceedsButMailsNoCode(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()

	response := requestSignUp(server, user.Email, "other-password")

	assert.Equal(t, http.StatusCreated, response.Status)
	assert.Empty(t, server.Inbox.ListMessages(user.Email)[0].Code)
}

func TestEmailCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	signUpID, code := startSignUp(server, "first-password")

	server.Clock.AdvanceTime(10 * time.Minute)

	assert.Equal(t, "code_expired", verifySignUp(server, signUpID, code).DecodeProblem().Code)
}

func TestCorrectEmailCodeIsRefusedAfterFiveWrongOnes(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	signUpID, code := startSignUp(server, "first-password")
	for range 5 {
		verifySignUp(server, signUpID, apptest.AlterCode(code))
	}

	assert.Equal(t, "code_attempts_exhausted", verifySignUp(server, signUpID, code).DecodeProblem().Code)
}

func TestSignUpRefusesInvalidCredentials(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	cases := []struct{ email, password, expected string }{
		{"not-an-address", "first-password", "email_invalid"},
		{"a@example.com\r\nBcc: b@example.com", "first-password", "email_invalid"},
		{email, "1234567", "password_too_short"},
		{email, strings.Repeat("ص", 37), "password_too_long"},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, requestSignUp(server, testCase.email, testCase.password).DecodeProblem().Code)
	}
}

func TestSignUpReportsMailOutage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Mail.SetMode(simulator.Outage)

	assert.Equal(t, "mail_unavailable", requestSignUp(server, email, "first-password").DecodeProblem().Code)
}
