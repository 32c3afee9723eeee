package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

// openSocket returns the error of reading the first event, which confirms the authentication.
func openSocket(t *testing.T, server *apptest.Server, token string) (*websocket.Conn, error) {
	socket, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.APIURL, "http", "ws", 1)+"/v1/events", nil)
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(30*time.Second)))
	require.NoError(t, socket.WriteJSON(apptest.Object{"token": token}))
	return socket, socket.ReadJSON(&api.Event{})
}

func TestSocketAnnouncesARechargeByAnotherUser(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	line := user.AddLine(fixture.Subscription{})
	socket, err := openSocket(t, server, user.Token)
	require.NoError(t, err)

	server.AddUser().PayIntent(api.PaymentIntent{Type: "recharge", TargetMsisdn: &line.Msisdn, Method: "voucher", VoucherCode: new(server.AddVoucher(5000))})

	var event api.Event
	for !slices.Contains(event.Topics, api.EventTopicTransactions) {
		require.NoError(t, socket.ReadJSON(&event))
	}
	assert.Contains(t, event.Topics, api.EventTopicLines)
}

func TestSocketClosesForAnInvalidToken(t *testing.T) {
	t.Parallel()
	_, err := openSocket(t, apptest.StartServer(t), "invalid")

	assert.True(t, websocket.IsUnexpectedCloseError(err))
}

func TestSocketClosesWithItsSession(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	user := server.AddUser()
	socket, err := openSocket(t, server, user.Token)
	require.NoError(t, err)

	user.Send(http.MethodDelete, "/v1/session", nil)

	assert.True(t, websocket.IsUnexpectedCloseError(socket.ReadJSON(&api.Event{})))
}

func TestSocketAnnouncesAGiftToBothSides(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerWithTariffs(t)
	sender, recipient := server.AddSubscriber(fixture.Subscription{BalanceFils: 5000}), server.AddSubscriber(fixture.Subscription{})
	senderSocket, err := openSocket(t, server, sender.Token)
	require.NoError(t, err)
	recipientSocket, err := openSocket(t, server, recipient.Token)
	require.NoError(t, err)

	sender.PayIntent(sender.BuildGift(recipient.Line.Msisdn, "credit", 1000))
	server.ProcessOrders()

	for _, socket := range []*websocket.Conn{senderSocket, recipientSocket} {
		var event api.Event
		for !slices.Contains(event.Topics, api.EventTopicGifts) {
			require.NoError(t, socket.ReadJSON(&event))
		}
	}
}
