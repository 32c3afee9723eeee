package seed

import (
	"sila/server/dev/fixture"
	"sila/server/internal/postgres"
)

const planPeriodDays = 30

// addPrepaidHistory takes an opening balance of 1.250 JOD to 7.250 JOD, 12 days before expiry.
func (t *timeline) addPrepaidHistory(line linkedLine, recipientMsisdn string) {
	const planPriceFils = 5000
	for period := 1; period*planPeriodDays < historyDayCount; period++ {
		renewedAt := t.getTimeDaysAgo(historyDayCount - period*planPeriodDays)
		switch period {
		case 3, 9, 15, 22:
			t.addEvents(renewedAt, t.rechargeByVoucher(line, planPriceFils), t.renewFromBalance(line))
		case 6, 12:
			t.addEvents(renewedAt, t.payExternally(line, planPriceFils, storeChannel), t.renewFromBalance(line))
		case 20:
			t.addEvents(renewedAt, t.renewAndPayLater(line))
			t.addEvents(renewedAt.AddDate(0, 0, 3), t.rechargeByCard(line.msisdn, planPriceFils+1000))
		default:
			t.addEvents(renewedAt, t.rechargeByCard(line.msisdn, planPriceFils), t.renewFromBalance(line))
		}
	}

	for daysAgo, actions := range map[int][]action{
		400: {t.rechargeByCard(line.msisdn, 2000), t.orderGift(line, fixture.Gift{Msisdn: recipientMsisdn, AmountFils: 2000})},
		300: {t.orderService(line, "call_waiting")},
		265: {t.rechargeByCard(line.msisdn, 12_000), t.orderService(line, "roaming_umrah")},
		62:  {t.rechargeByCard(recipientMsisdn, 3000)},
		50:  {t.consumeUnits(fixture.Usage{Msisdn: line.msisdn, Kind: postgres.UnitKindSMS, Quantity: 210, UnitPriceFils: 30})},
		12:  {t.orderService(line, "missed_call_alerts")},
		5:   {t.declinePayment(t.rechargeByCard(line.msisdn, 5000))},
		4:   {t.orderGift(line, fixture.Gift{Msisdn: recipientMsisdn, GiftType: postgres.GiftTypeData, DataMB: 500})},
		2:   {t.receiveGift(fixture.Gift{Msisdn: line.msisdn, AmountFils: 2000})},
		1:   {t.rechargeByCard(line.msisdn, 5000)},
	} {
		t.addEvents(t.getTimeDaysAgo(daysAgo), actions...)
	}
}

// addRouterHistory renews the line occasionally. Its last period ended 7 days ago.
func (t *timeline) addRouterHistory(line linkedLine) {
	const planPriceFils = 10_000
	for _, daysAgo := range []int{520, 215, 185, planPeriodDays + 7} {
		t.addEvents(t.getTimeDaysAgo(daysAgo), t.rechargeByCard(line.msisdn, planPriceFils), t.renewFromBalance(line))
	}
}
