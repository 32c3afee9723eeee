package operatorapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sila/server/dev/apptest"
)

// Special hours refer to the store, so the cases run in order.
var catalogCases = []struct{ kind, operatorList, appList, csv, json string }{
	{
		kind: "services", operatorList: "services", appList: "services",
		csv: "code,category,name_en,name_ar,description_en,description_ar,price,period,line_types,unit_kind,unit_amount,keywords\n" +
			"daily,data,Daily,يومية,One day,يوم واحد,0.500,day,prepaid|4g,data,1024,net",
		json: `[{"code": "daily", "category": "data", "nameEn": "Daily", "nameAr": "يومية", "descriptionEn": "One day",
			"descriptionAr": "يوم واحد", "priceFils": 500, "period": "day", "lineTypes": ["prepaid", "4g"],
			"unitKind": "data", "unitAmount": 1024, "keywords": ["net"]}]`,
	},
	{
		kind: "offers", operatorList: "offers", appList: "offers",
		csv: "code,device_name,device_name_ar,device_kind,list_price,discount_pct,commitment_months,postpaid_only,valid_until,terms_en,terms_ar\n" +
			"tab,Tab,لوحي,tablet,200,15,24,true,2027-12-31,Terms,شروط",
		json: `[{"code": "tab", "deviceName": "Tab", "deviceNameAr": "لوحي", "deviceKind": "tablet", "listPriceFils": 200000,
			"discountPct": 15, "commitmentMonths": 24, "postpaidOnly": true, "validUntil": "2027-12-31",
			"termsEn": "Terms", "termsAr": "شروط"}]`,
	},
	{
		kind: "faqs", operatorList: "faqs", appList: "faqs",
		csv: "code,category,question_en,question_ar,answer_en,answer_ar,action_key\nhow,app,How?,كيف؟,So.,هكذا.,recharge",
		json: `[{"code": "how", "category": "app", "questionEn": "How?", "questionAr": "كيف؟", "answerEn": "So.",
			"answerAr": "هكذا.", "actionKey": "recharge"}]`,
	},
	{
		kind: "gift_tariffs", operatorList: "gift-tariffs", appList: "gift-tariffs",
		csv:  "gift_type,data_mb,price,fee,validity_days\ndata,500,1.000,0.100,7",
		json: `[{"giftType": "data", "dataMB": 500, "priceFils": 1000, "feeFils": 100, "validityDays": 7}]`,
	},
	{
		kind: "stores", operatorList: "stores", appList: "stores",
		csv: "code,name_en,name_ar,city_en,city_ar,address_en,address_ar,phone,lat,lng,time_zone,facilities,sun,mon,tue,wed,thu,fri,sat\n" +
			"irbid,Store,معرض,Irbid,إربد,Street,شارع,020000101,32.5,35.8,Asia/Amman,esim,closed,closed,closed,closed,09:00-01:00,closed,closed",
		json: `[{"code": "irbid", "nameEn": "Store", "nameAr": "معرض", "cityEn": "Irbid", "cityAr": "إربد", "addressEn": "Street",
			"addressAr": "شارع", "phone": "020000101", "lat": 32.5, "lng": 35.8, "timeZone": "Asia/Amman", "facilities": ["esim"],
			"sun": [], "mon": [], "tue": [], "wed": [], "thu": [{"open": "09:00", "close": "01:00"}], "fri": [], "sat": []}]`,
	},
	{
		kind: "store_special_hours", operatorList: "store-special-hours", appList: "stores",
		csv: "store_code,start_date,end_date,hours,label_en,label_ar\nirbid,2027-03-09,2027-03-11,10:00-14:00,Eid,العيد",
		json: `[{"storeCode": "irbid", "startDate": "2027-03-09", "endDate": "2027-03-11",
			"hours": [{"open": "10:00", "close": "14:00"}], "labelEn": "Eid", "labelAr": "العيد"}]`,
	},
}

func TestAPIAndImportPublishTheSameCatalog(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	operator, app := server.NewOperatorClient(), server.NewClient()
	for _, testCase := range catalogCases {
		operatorPath, appPath := "/v1/catalog/"+testCase.operatorList, "/v1/catalog/"+testCase.appList
		server.ImportCatalog(testCase.kind, testCase.csv)
		expected := string(app.Get(appPath).Body)
		operator.Put(operatorPath, []any{}).RequireNoContent()
		require.NotEqual(t, expected, string(app.Get(appPath).Body), testCase.kind)

		for range 2 {
			operator.Put(operatorPath, []byte(testCase.json)).RequireNoContent()
		}

		assert.JSONEq(t, expected, string(app.Get(appPath).Body), testCase.kind)
	}
}
