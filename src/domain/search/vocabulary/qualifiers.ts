/** Concepts that refine a topic and mean little without one. The format is described in concepts.ts. */
export const QUALIFIERS = {
  problem: `not no cant cannot wont doesnt dont didnt isnt hasnt havent never unable fail failure
    error problem issue trouble invalid reject refused declined wrong incorrect unsuccessful mesh
    mish mush couldnt wouldnt arent wasnt stopped-working glitch bug already-used already-redeemed
    nothing
    لا لم ما مش مو مب مافي مفيش مشكلة مشاكل خطأ غلط خاطئ فشل تعذر رفض مرفوض بشتغلش بزبطش وصلش
    وصلنيش تعطل رافض`,
  why: `why reason how-come
    لماذا ليش ليه سبب`,
  when: `when date what-time deadline
    متى إمتى إيمتى وقتيش موعد تاريخ لمتى`,
  where: `where
    وين أين فين`,
  howMuch: `how-much how-many check
    كم قديش أديش قديه قد-ايش فحص استعلام شيك`,
  add: `add link register attach connect pair bind associate
    إضافة ضيف أضف ربط دخل`,
  activate: `activate activation enable subscribe turn-on switch-on set-up start active
    تفعيل فعل اشترك تشغيل`,
  cancel: `cancel cancellation stop deactivate disable unsubscribe turn-off switch-off opt-out
    mute silence rid dont-want terminate quit discontinue
    إلغاء لغي إيقاف وقف توقيف تعطيل طفي بطل كتم بديش ما-بدي بكفي فك ألغيت افصل`,
  remove: `remove delete unlink erase forget detach unpair
    حذف إزالة أزيل شيل مسح`,
  change: `change edit modify update reset manage
    تغيير غير تعديل عدل إدارة تحديث`,
  switch: `switch toggle select choose swap between go-to
    تبديل بدل تنقل اختار اختيار اقلب أنتقل`,
  arrange: `customize customise reorder rearrange arrange organize personalize sort personalise
    drag
    تخصيص خصص ترتيب رتب`,
  name: `name rename nickname label alias
    اسم تسمية سمي لقب`,
  redeem: `redeem enter
    إدخال دخل`,
  receive: `receive arrive incoming came coming got getting reach sent-me send-me inbox
    استلام استلم مستلم وصل يصل واصل إجا إجاني إجتني وارد استقبال استقبل بعتلي بعثلي حولولي
    حدا-حولي حدا-بعتلي وصلني وصلتني`,
  appear: `appear showing visible show
    ظهر ظاهر بين مبين يبين ببين يطلع`,
  pending: `pending stuck processing still delayed progress awaiting on-hold unconfirmed hanging
    taking-long too-long
    معلق قيد معالجة عالق علقت لسا لسه زالت تأخر علق بانتظار`,
  twice: `twice double duplicate two-times
    مرتين دبل مكرر مزدوج`,
  high: `high expensive too-much huge big overcharged shock costly unexpected increased went-up
    jumped spike doubled overcharge paying-more so-much
    عالي أعلى غالي مرتفع ارتفاع ارتفعت زايد زادت نار عالية غالية هالقد كبيرة مبالغ-فيها طالعة-كتير
    طالعة-كثير`,
  cost: `cost price rate cheap
    سعر أسعار تكلفة تكاليف كلفة كلف تعرفة بكم أرخص رخيص`,
  avoid: `avoid prevent reduce
    تجنب تفادي تقليل`,
  limit: `limit maximum minimum max most least smallest lowest cap allowed ceiling biggest
    highest largest
    حد أقصى أدنى أقل سقف أكبر مسموح عدد أكثر`,
  method: `method way option accepted accept
    طرق طريقة وسيلة وسائل خيارات بتقبلوا`,
  new: `new
    جديد`,
  other: `another other second additional multiple different two
    آخر أخرى ثاني تاني`,
  extra: `extra more additional
    إضافي زيادة اكسترا`,
  someone: `someone somebody else person friend family brother sister mom mum mother dad father
    wife husband son daughter relative cousin buddy colleague partner grandma grandpa uncle aunt
    شخص حدا واحد صديق أصدقاء صاحب أصحاب صحاب أهل عائلة عيلة أخوي أخي أختي أمي أبوي والدي والدتي
    ماما بابا زوج مرتي جوزي ابني بنتي غيري قرايب حبايب أخ أخت خالي عمي جدي ستي خطيبتي رفيق زميل
    صديقة`,
  without: `without insufficient not-enough zero
    بدون دون بلا غير-كافي ما-معي معيش بكفي مفلس طفران`,
  home: `home house apartment
    بيت منزل منزلي دار شقة`,
  daily: `daily day 24h for-today
    يومي يوم`,
  weekly: `weekly week 7-day seven-day
    أسبوعي أسبوع ٧-أيام سبع-أيام`,
  monthly: `monthly month 30-day
    شهري شهر ٣٠-يوم`,
  old: `old last latest
    قديم ماضي آخر أخير`,
  forgot: `forgot forget forgotten
    نسيت ناسي`,
  app: `app application
    تطبيق برنامج أبلكيشن`,
  street: `street st road
    شارع طريق`,
  sila: `sila
    صلة`,
  nearby: `near nearest nearby closest directions map locate locator address
    أقرب قريب خريطة اتجاهات عنوان عناوين لوكيشن جنبي`,
  visit: `visit appointment come callout
    زيارة يجي ييجي تبعتوا ابعتوا`,
  details: `details detail info information
    تفاصيل تفصيل معلومات بنود`,
};
