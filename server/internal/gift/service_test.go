package gift_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
)

func startServerWithPendingGift(t *testing.T) (server *apptest.Server, sender, recipient apptest.Subscriber, giftID uuid.UUID) {
	server, sender, recipient = startServerWithParties(t,
		fixture.Subscription{Msisdn: "790000001", BalanceFils: 5000}, fixture.Subscription{Msisdn: "790000002"})
	return server, sender, recipient, sender.PayIntent(sender.BuildGift("790000002", "data", 500)).ID
}

func acceptGift(user apptest.User, giftID uuid.UUID) apptest.Response {
	return user.Post("/v1/gifts/"+giftID.String()+"/acceptance", nil)
}

func TestReceivedListNamesTheSenderAndTheRecipientsLine(t *testing.T) {
	t.Parallel()
	server, _, recipient, _ := startServerWithPendingGift(t)
	server.ProcessOrders()

	gifts := listGifts(recipient, "received")

	require.Len(t, gifts, 1)
	assert.Equal(t, "790000001", gifts[0].CounterpartMsisdn)
	assert.Equal(t, recipient.Line.ID, gifts[0].LineID)
	assert.EqualValues(t, 500, *gifts[0].DataMB)
	assert.Nil(t, gifts[0].AcceptedAt)
}

func TestDeliveryNotifiesBothSides(t *testing.T) {
	t.Parallel()
	server, sender, recipient, _ := startServerWithPendingGift(t)

	server.ProcessOrders()

	assert.Equal(t, []apptest.StoredNotification{{Body: "0790000002 received 500 MB of data from you.", Link: "/gifts"}},
		sender.ListStoredNotifications("gifts"))
	assert.Equal(t, []apptest.StoredNotification{{Body: "0790000001 sent 500 MB of data to 0790000002.", Link: "/gifts?tab=received"}},
		recipient.ListStoredNotifications("gifts"))
}

func TestAcceptingTwiceTellsTheSenderOnce(t *testing.T) {
	t.Parallel()
	server, sender, recipient, giftID := startServerWithPendingGift(t)
	server.ProcessOrders()

	first := apptest.Decode[api.Gift](acceptGift(recipient.User, giftID))
	server.Clock.AdvanceTime(time.Minute)
	second := apptest.Decode[api.Gift](acceptGift(recipient.User, giftID))

	require.NotNil(t, first.AcceptedAt)
	assert.Equal(t, first, second)
	assert.Equal(t, first.AcceptedAt, listGifts(sender, "sent")[0].AcceptedAt)
	assert.Equal(t, []apptest.StoredNotification{{Body: "0790000002 accepted 500 MB of data from you.", Link: "/gifts"}},
		sender.ListStoredNotifications("gifts")[1:])
}

func TestPendingGiftCannotBeAccepted(t *testing.T) {
	t.Parallel()
	_, _, recipient, giftID := startServerWithPendingGift(t)

	assert.Equal(t, http.StatusNotFound, acceptGift(recipient.User, giftID).Status)
}

func TestOnlyTheRecipientCanAcceptAGift(t *testing.T) {
	t.Parallel()
	server, sender, _, giftID := startServerWithPendingGift(t)
	server.ProcessOrders()

	assert.Equal(t, http.StatusNotFound, acceptGift(sender.User, giftID).Status)
	assert.Equal(t, http.StatusNotFound, acceptGift(server.AddUser(), giftID).Status)
}

func TestGiftListsOmitOtherUsersGifts(t *testing.T) {
	t.Parallel()
	server, sender, recipient, _ := startServerWithPendingGift(t)
	server.ProcessOrders()

	assert.Empty(t, listGifts(sender, "received"))
	assert.Empty(t, listGifts(recipient, "sent"))
}

func TestGiftsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerWithTariffs(t)
	user := server.AddSubscriber(fixture.Subscription{})
	for _, amountFils := range []int64{1000, 2000, 3000} {
		_, err := server.SendIncomingGift(t.Context(), fixture.Gift{Msisdn: user.Line.Msisdn, AmountFils: amountFils})
		require.NoError(t, err)
	}

	firstPage := apptest.Decode[api.GiftPage](user.Get("/v1/gifts?direction=received&limit=2"))
	secondPage := apptest.Decode[api.GiftPage](user.Get("/v1/gifts?direction=received&limit=2&cursor=" + *firstPage.NextCursor))

	amountsFils := lo.Map(append(firstPage.Items, secondPage.Items...), func(gift api.Gift, _ int) int64 { return *gift.AmountFils })
	assert.Equal(t, []int64{3000, 2000, 1000}, amountsFils)
	assert.Nil(t, secondPage.NextCursor)
}
