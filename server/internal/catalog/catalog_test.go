package catalog_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/api"
	"sila/server/dev/apptest"
)

const (
	faqHeader     = "code,category,question_en,question_ar,answer_en,answer_ar,keywords"
	serviceHeader = "code,category,name_en,name_ar,description_en,description_ar,price,period,line_types,unit_kind,unit_amount"
	offerHeader   = "code,device_name,device_name_ar,device_kind,list_price,discount_pct,commitment_months,postpaid_only,valid_until,terms_en,terms_ar"
	offerRow      = "phone_a,Phone A,هاتف أ,phone,749.999,15,24,true,2027-01-09,One <b>per</b> line.,هاتف لكل خط."
)

func TestUnchangedListAnswers304(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for _, list := range []string{"services", "offers", "faqs", "stores", "gift-tariffs"} {
		etag := server.NewClient().Get("/v1/catalog/" + list).Header.Get("ETag")
		server.Clock.AdvanceTime(time.Hour)

		response := server.NewClient().WithHeader("If-None-Match", etag).Get("/v1/catalog/" + list)

		assert.Equal(t, http.StatusNotModified, response.Status, list)
		assert.Equal(t, "no-cache", response.Header.Get("Cache-Control"), list)
	}
}

func TestReplacedListIsServedAtOnce(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ImportCatalog("faqs", faqHeader, "old,app,Old?,قديم؟,Yes,نعم")
	etag := server.NewClient().Get("/v1/catalog/faqs").Header.Get("ETag")

	server.ImportCatalog("faqs", faqHeader, "new,app,New?,جديد؟,Yes,نعم,latest | أحدث")

	actual := apptest.Decode[[]api.Faq](server.NewClient().WithHeader("If-None-Match", etag).Get("/v1/catalog/faqs"))
	assert.Equal(t, []api.Faq{{
		ID: "new", Category: "app", Keywords: []string{"latest", "أحدث"},
		Question: api.LocalizedText{En: "New?", Ar: "جديد؟"}, Answer: api.LocalizedText{En: "Yes", Ar: "نعم"},
	}}, actual)
}

func TestListIsGzippedOnRequest(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ImportCatalog("offers", offerHeader, offerRow)
	expected := server.NewClient().WithHeader("Accept-Encoding", "identity").Get("/v1/catalog/offers").Body

	response := server.NewClient().WithHeader("Accept-Encoding", "gzip").Get("/v1/catalog/offers")

	require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.Equal(t, expected, lo.Must(io.ReadAll(lo.Must(gzip.NewReader(bytes.NewReader(response.Body))))))
}

func TestServicesFollowTheLatestFile(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	const cells = ",data,Name,اسم,Text,نص,0.500,day,prepaid|4g,data,1024"
	server.ImportCatalog("services", serviceHeader, "first"+cells, "withdrawn"+cells, "last"+cells)

	server.ImportCatalog("services", serviceHeader, "last"+cells, "first"+cells)

	services := apptest.Decode[[]api.Service](server.NewClient().Get("/v1/catalog/services"))
	assert.Equal(t, []string{"last", "first"}, lo.Map(services, func(service api.Service, _ int) string { return service.ID }))
}

func TestOnlyDataGiftsHaveAPrice(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.ImportCatalog("gift_tariffs", "gift_type,data_mb,price,fee,validity_days", "data,500,1.000,0.100,7", "credit,,,0.050,")

	assert.JSONEq(t, `[{"giftType": "credit", "feeFils": 50},
		{"giftType": "data", "feeFils": 100, "dataMB": 500, "priceFils": 1000, "validityDays": 7}]`,
		string(server.NewClient().Get("/v1/catalog/gift-tariffs").Body))
}

func TestDiscountedPriceRoundsDown(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ImportCatalog("offers", offerHeader, offerRow)

	offers := apptest.Decode[[]api.Offer](server.NewClient().Get("/v1/catalog/offers"))

	assert.EqualValues(t, 637_499, offers[0].DiscountedPriceFils)
}

func TestOfferLinksToItsDeviceInTheShop(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerWithSettings(t, map[string]string{"SHOP_URL": "https://shop.example.com/store?source=app"})
	server.ImportCatalog("offers", offerHeader, offerRow)

	offers := apptest.Decode[[]api.Offer](server.NewClient().Get("/v1/catalog/offers"))

	assert.Equal(t, "https://shop.example.com/store?device=phone_a&source=app", offers[0].ShopURL)
}

func TestOfferEndsAfterItsLastDayInAmman(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ImportCatalog("offers", offerHeader, offerRow)
	server.Clock.AdvanceTime(12*time.Hour - time.Second)
	require.Len(t, apptest.Decode[[]api.Offer](server.NewClient().Get("/v1/catalog/offers")), 1)

	server.Clock.AdvanceTime(time.Second)

	assert.Empty(t, apptest.Decode[[]api.Offer](server.NewClient().Get("/v1/catalog/offers")))
}

func TestOfferTermsPage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ImportCatalog("offers", offerHeader, offerRow)
	client := server.NewClient()

	t.Run("is right to left in Arabic", func(t *testing.T) {
		page := string(client.Get("/v1/catalog/offers/phone_a/terms?language=ar").Body)
		assert.Contains(t, page, `<html lang="ar" dir="rtl">`)
		assert.Contains(t, page, "24 شهراً")
		assert.Contains(t, page, "9 كانون الثاني 2027")
	})
	t.Run("escapes the operator's text", func(t *testing.T) {
		assert.Contains(t, string(client.Get("/v1/catalog/offers/phone_a/terms?language=en").Body), "One &lt;b&gt;per&lt;/b&gt; line.")
	})
	t.Run("is not found for an unknown offer", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, client.Get("/v1/catalog/offers/unknown/terms?language=en").Status)
	})
}
