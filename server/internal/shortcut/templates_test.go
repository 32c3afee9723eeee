package shortcut_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/simulator/gateway"
)

const templatesPath = "/v1/voice-shortcuts"

type payer struct {
	apptest.Subscriber
	cardID uuid.UUID
}

func startServerWithPayer(t *testing.T) (*apptest.Server, payer) {
	server := apptest.StartServer(t)
	subscriber := server.AddSubscriber(fixture.Subscription{BalanceFils: 20_000})
	return server, payer{Subscriber: subscriber, cardID: subscriber.AddCard(gateway.ApprovedCard)}
}

func (p payer) rechargeLine() uuid.UUID {
	return p.RechargeNumber(p.Line.Msisdn, p.cardID).ID
}

func (p payer) addTemplate(phrase string) api.VoiceShortcut {
	return apptest.Decode[api.VoiceShortcut](createTemplate(p.User, p.rechargeLine(), phrase))
}

func (p payer) listTemplates() []api.VoiceShortcut {
	return apptest.Decode[[]api.VoiceShortcut](p.Get(templatesPath))
}

func createTemplate(user apptest.User, transactionID uuid.UUID, phrase string) apptest.Response {
	return user.Post(templatesPath, api.CreateVoiceShortcutJSONBody{TransactionID: transactionID, Phrase: phrase})
}

func buildPath(template api.VoiceShortcut) string {
	return templatesPath + "/" + template.ID.String()
}

func setPhrase(user apptest.User, template api.VoiceShortcut, phrase string) apptest.Response {
	return user.Send(http.MethodPatch, buildPath(template), api.UpdateVoiceShortcutJSONBody{Phrase: phrase})
}

func TestTemplateRepeatsItsTransaction(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t)
	template := apptest.Decode[api.VoiceShortcut](user.Get(buildPath(user.addTemplate("Top-up"))))

	user.PayIntent(*template.TransactionTemplate)

	assert.EqualValues(t, 30_000, user.GetCurrentLine().BalanceFils)
}

func TestSavingATransactionAgainReturnsItsTemplate(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t)
	expected := user.addTemplate("Top-up")

	actual := apptest.Decode[api.VoiceShortcut](createTemplate(user.User, expected.Transaction.ID, "Top-up"))

	assert.Equal(t, expected, actual)
	assert.Len(t, user.listTemplates(), 1)
}

func TestVoucherRechargeCannotBeSaved(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t)
	transaction := user.PayIntent(user.BuildVoucherRecharge(5000))

	assert.Equal(t, "transaction_not_repeatable", createTemplate(user.User, transaction.ID, "Voucher").DecodeProblem().Code)
}

func TestConcurrentRequestsSaveAtMostTenTemplates(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t)
	transactionIDs := lo.Times(11, func(int) uuid.UUID { return user.rechargeLine() })

	responses := apptest.RunConcurrently(11, func(index int) apptest.Response {
		return createTemplate(user.User, transactionIDs[index], strconv.Itoa(index))
	})

	refusals := lo.Reject(responses, func(response apptest.Response, _ int) bool { return response.Status == http.StatusOK })
	require.Len(t, refusals, 1)
	assert.Equal(t, "template_limit_reached", refusals[0].DecodeProblem().Code)
}

func TestPhraseIsStoredWithoutExtraSpacesAndDirectionMarks(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t)

	setPhrase(user.User, user.addTemplate("Top-up"), " \u200fرصيد \n أمي ")

	assert.Equal(t, "رصيد أمي", user.listTemplates()[0].Phrase)
}

func TestUnusablePhraseIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t)
	user.addTemplate("Top-up")
	template := user.addTemplate("Weekly credit")

	for phrase, expected := range map[string]string{"  ": "phrase_empty", "TOP-UP ": "phrase_taken"} {
		assert.Equal(t, expected, setPhrase(user.User, template, phrase).DecodeProblem().Code)
	}
}

func TestTemplateDoesNotConflictWithItsOwnPhrase(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t)

	assert.Equal(t, http.StatusOK, setPhrase(user.User, user.addTemplate("top-up"), "Top-up").Status)
}

func TestDeletedTemplateIsNotListed(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t)
	deleted, kept := user.addTemplate("Top-up"), user.addTemplate("Weekly credit")

	user.Send(http.MethodDelete, buildPath(deleted), nil)

	assert.Equal(t, []api.VoiceShortcut{kept}, user.listTemplates())
}

func TestAnotherUsersTemplateIsNotFound(t *testing.T) {
	t.Parallel()
	server, owner := startServerWithPayer(t)
	template := owner.addTemplate("Top-up")
	otherUser := server.AddUser()

	for operation, response := range map[string]apptest.Response{
		"get":    otherUser.Get(buildPath(template)),
		"create": createTemplate(otherUser, template.Transaction.ID, "Mine"),
		"update": setPhrase(otherUser, template, "Mine"),
		"delete": otherUser.Send(http.MethodDelete, buildPath(template), nil),
	} {
		assert.Equal(t, http.StatusNotFound, response.Status, operation)
	}
	assert.Equal(t, []api.VoiceShortcut{template}, owner.listTemplates())
}

func TestTemplateOfARemovedCardIsListedAndItsQuoteNamesTheCause(t *testing.T) {
	t.Parallel()
	_, user := startServerWithPayer(t)
	user.addTemplate("Top-up")

	user.Send(http.MethodDelete, "/v1/cards/"+user.cardID.String(), nil)

	assert.Equal(t, "card_removed", user.GetQuoteRefusalCode(*user.listTemplates()[0].TransactionTemplate))
}

func TestTemplateOfARemovedLineIsListedWithoutAnIntent(t *testing.T) {
	t.Parallel()
	server, user := startServerWithPayer(t)
	renewal := user.PayIntent(user.BuildRenewal())
	server.ProcessOrders()
	createTemplate(user.User, renewal.ID, "My plan")

	user.Send(http.MethodDelete, "/v1/lines/"+user.Line.ID.String(), nil)

	templates := user.listTemplates()
	require.Len(t, templates, 1)
	assert.Nil(t, templates[0].TransactionTemplate)
}
