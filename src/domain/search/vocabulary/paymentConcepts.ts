/** Money, bills and plans. The format is described in concepts.ts. */
export const PAYMENT_CONCEPTS = {
  recharge: `recharge top-up topped-up topping-up refill reload load replenish charge put-credit
    topups need-credit
    شحن شحنة تعبئة تعباية عبي عبيت عبى ريتشارج أحط-رصيد حط-رصيد بدي-رصيد`,
  balance: `balance credit airtime funds
    رصيد أرصدة كريدت بالانس`,
  money: `money amount cash sum
    مصاري مصريات فلوس مبلغ مبالغ قيمة نقود أموال`,
  dinar: `jod jd dinar piaster
    دينار دنانير ليرة قرش قروش`,
  voucher: `voucher coupon scratch scratch-card recharge-card prepaid-card recharge-code
    recharge-pin topup-card gift-card prepaid-pin top-up-card top-up-code refill-card
    قسيمة قسائم كوبون فاوتشر كشط بطاقة-شحن كرت-شحن كروت-شحن كود-شحن رمز-شحن كرت-تعبئة بطاقة-تعبئة`,
  card: `card
    بطاقة بطائق كرت كروت كارت كارد بطاقاتي`,
  bank: `bank banking visa mastercard debit amex credit-card master-card cvv plastic atm
    بنك بنوك بنكية فيزا ماستر ماستركارد ائتمان ائتمانية صراف مصرفية كريدت-كارد بنكي`,
  wallet: `wallet cliq efawateercom paypal apple-pay google-pay cash
    محفظة محافظ كليك فواتيركوم كاش نقدي نقدا`,
  pay: `pay payment paid settle settlement payments checkout payoff cover
    دفع دفعة مدفوعات سدد تسديد سداد دفعات حاسب`,
  bill: `bill invoice billing itemized itemised breakdown
    فاتورة فواتير فوترة`,
  due: `due owe outstanding unpaid overdue arrears late payable
    مستحق مستحقات استحقاق ذمم ذمة متأخرات متأخرة مترتب مكسور مطلوب-مني كم-علي قديش-علي شو-علي`,
  tax: `tax vat fee gst levy surcharge duty stamp government excise tariff-fee
    ضريبة ضرائب ضرايب رسوم طوابع حكومية عمولة جمرك`,
  deduct: `deduct deduction charge took taken debited withdrawn eaten drained swallowed eat drain
    charges charged
    خصم انخصم سحب انسحب اقتطاع اقتطع أكل بوكل بياكل أخذوا أخدوا خصموا ياكل أكلتوا بسحب شفط`,
  missing: `missing disappear vanish gone less decrease evaporated
    اختفى اختفت مختفي راح طار نقص ناقص تبخر بروح بطير بنقص`,
  history: `history transaction activity log record past previous earlier spending spent expenses
    reference archive payments ledger recent timeline paid-before did-i-pay
    سجل حركة عملية سابقة أرشيف معاملة مصاريف صرفت مرجعي هيستوري دفعات مدفوعات شو-دفعت آخر-شحنات
    مشترياتي تاريخ-الدفعات`,
  receipt: `receipt proof
    إيصال وصولات سند وصل-دفع`,
  statement: `statement report pdf csv excel spreadsheet file summary xls xlsx
    كشف كشوف تقرير تقارير ملف إكسل ملخص`,
  download: `download export print
    تصدير تنزيل تحميل نزل حمل طباعة اطبع`,
  plan: `plan subscription tariff membership
    اشتراك باقة خطة برنامج-اشتراك`,
  renew: `renew renewal extend resubscribe reactivate prolong rollover roll-over
    تجديد جدد تمديد مدد`,
  later: `later loan borrow lend advance defer deferred postpone emergency overdraft iou grace
    bnpl sos on-credit pay-afterwards
    لاحقا بعدين سلفة سلف استلف تسليف قرض مؤجل تأجيل أجل طوارئ اتدين داين بالدين عالدين سلفني ديني
    عالحساب آجل دينوني دينني`,
  debt: `debt
    دين ديون مديون مديونية`,
  expire: `expire expiry expiration validity valid end lapse how-long last-until how-many-days
    صلاحية انتهاء ينتهي انتهى منتهي بنتهي صالح بخلص بتخلص بيخلص يخلص تخلص تنتهي لوقتيش لإمتى مدة
    كم-يوم`,
  remaining: `remaining remain left leftover quota allowance usage consumption consume used meter
    متبقي تبقى باقي بقي ضايل ضل ظل ظايل فاضل استهلاك استهلك كوتا صافي باقيلي ضايلي ضللي ضايللي`,
  unit: `unit
    وحدات`,
  runOut: `ran-out run-out runs-out running-out finish deplete exhausted used-up out-of-data
    out-of-credit empty run-out-of
    خلص خالص خلصان نفد نفاد نفذ نفاذ خلصت فاضي تخلص يخلص`,
  gift: `gift present donate gifting treat surprise
    هدية هدايا إهداء أهدي هدي جيفت عيدية`,
  send: `send sent give share lend pass-credit
    إرسال رسل بعت بعث ودي أعطي`,
  transfer: `transfer move migrate
    تحويل حول حوالة نقل`,
  prepaid: `prepaid pre-paid
    مسبقا مسبق مدفوع-مسبقا`,
  postpaid: `postpaid post-paid
    بوست-بيد`,
  offer: `offer deal discount promotion promo sale bargain special clearance
    عرض عروض عروضات خصم خصومات تخفيض تنزيلات أوفر حملة`,
  installment: `installment instalment commitment contract financing
    تقسيط أقساط قسط التزام عقد`,
  eligible: `eligible eligibility qualify entitled terms conditions
    مؤهل أهلية يستفيد يحق بحقلي بطلعلي شروط`,
  buy: `buy bought purchase order shopping sell
    شراء اشتري شتري شريت تسوق بيع اشتريت أقتني`,
};
