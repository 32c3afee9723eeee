package httpapi_test

import (
	"slices"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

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
