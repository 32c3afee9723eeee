/** Lines, calls, data, roaming and the home network. The format is described in concepts.ts. */
export const NETWORK_CONCEPTS = {
  line: `line
    خط خطوط لاين خطاً`,
  number: `number msisdn
    رقم أرقام نمرة`,
  sim: `sim chip sim-card nano usim micro
    شريحة شرائح شرايح سيم سيم-كارد`,
  esim: `esim e-sim digital-sim virtual-sim embedded-sim electronic-sim qr
    شريحة-إلكترونية شرائح-إلكترونية شرايح-إلكترونية شريحة-رقمية شريحة-مدمجة شريحة-افتراضية اي-سيم
    باركود`,
  puk: `puk
    بوك باك بي-يو-كي`,
  pin: `pin
    رقم-سري`,
  internet: `internet data net browsing surf web connection connectivity
    إنترنت نت بيانات داتا تصفح`,
  gigabyte: `gb gig giga gigabyte mb mega megabyte
    جيجا جيجابايت جيغا غيغا قيقا جيقا غيغابايت ميجا ميغا ميجابايت جيجات`,
  bundle: `bundle package pack pass addon bolt-on
    حزمة حزم باقة باكج بكج`,
  service: `service add-on extras vas feature subscriptions add-ons
    خدمة إضافات اشتراكات ميزة`,
  call: `call talk dial rang ring phoned dialing
    مكالمة اتصال اتصل تصل احكي حكي كلم رن يرن برن رنة كول تلفن مهاتفة`,
  caller: `caller
    متصل`,
  minute: `minute min talk-time voice-bundle voice-package
    دقيقة دقائق دقايق`,
  message: `sms message text txt msg
    رسالة رسائل رسايل مسج مسجات نصية اس-ام-اس`,
  local: `local domestic landline off-net all-networks other-networks zain orange umniah national
    nationwide
    محلي أرضي كل-الشبكات جميع-الشبكات باقي-الشبكات زين أورنج أمنية داخلي داخل-الأردن`,
  unlimited: `unlimited limitless on-net same-network infinite endless free
    بلا-حدود غير-محدود لا-محدود نفس-الشبكة مفتوحة مجاني ببلاش`,
  international: `international overseas long-distance idd call-abroad calling-abroad
    دولي انترناشونال خارجي احكي-برا اتصل-برا`,
  world: `world worldwide global countries anywhere
    عالم عالمي دول بلدان`,
  roaming: `roaming roam abroad travel traveller trip vacation holiday overseas outside-jordan
    another-country out-of-country flying landed foreign journey tour cruise
    تجوال رومنج رومينج رومنغ سفر سافر مسافر برا برة خارج غربة رحلة سياحة خارج-الأردن برا-الأردن
    برا-البلد سفرة مغترب`,
  gulf: `gulf gcc saudi ksa arabia uae emirates dubai abu-dhabi sharjah kuwait qatar doha bahrain
    oman muscat riyadh jeddah dammam
    خليج سعودية إمارات دبي أبو-ظبي شارقة كويت قطر دوحة بحرين مسقط سلطنة-عمان رياض جدة دمام`,
  pilgrimage: `hajj haj umrah umra omra pilgrim pilgrimage makkah mecca madinah medina
    حج عمرة معتمر اعتمر حجاج مكة الحرم مدينة-منورة`,
  palestine: `palestine west-bank gaza jerusalem ramallah nablus hebron
    فلسطين الضفة غزة القدس رام-الله نابلس الخليل جنين`,
  egypt: `egypt egyptian cairo alexandria
    مصر القاهرة إسكندرية`,
  europe: `europe european eu turkey turkiye istanbul antalya trabzon uk britain england london
    germany berlin france paris italy spain greece cyprus sweden netherlands switzerland austria
    schengen
    أوروبا أوروبي تركيا إسطنبول أنطاليا طرابزون بريطانيا لندن ألمانيا فرنسا باريس إيطاليا إسبانيا
    اليونان قبرص السويد هولندا سويسرا النمسا`,
  america: `usa america american states canada
    أمريكا أميركا كندا الولايات-المتحدة`,
  otherCountry: `china japan malaysia thailand india indonesia australia russia georgia morocco
    tunisia lebanon iraq syria asia africa
    الصين اليابان ماليزيا تايلاند الهند إندونيسيا أستراليا روسيا جورجيا المغرب تونس لبنان العراق
    سوريا آسيا`,
  signal: `signal coverage reception network bars no-service 5g bar antenna tower
    emergency-calls-only
    إشارة تغطية شبكة إرسال أبراج لقط سيجنال برج طوارئ-فقط`,
  weak: `weak poor bad low drop choppy patchy unstable terrible faint spotty flaky awful horrible
    intermittent breaking-up keeps-cutting
    ضعيف ضعف سيء سيئة زفت تعبان بقطع بتقطع بيقطع يقطع تقطيع خفيف رديء معدوم بتروح`,
  slow: `slow sluggish lag laggy buffering ping latency slowness crawling forever throttled
    throttling freezing loading snail
    بطيء بطء بطي بطيئة ثقيل تقيل بعلق بيعلق يعلق تعليق سلحفاة سلحفة بطيئ لاق بلقلق`,
  speed: `speed fast turbo mbps bandwidth quick quicker accelerate
    سرعة سريع أسرع تسريع تيربو`,
  boost: `boost increase upgrade improve strengthen stronger
    مضاعفة ضاعف زيادة زود زيد تقوية قوي رفع ترقية`,
  extender: `extender repeater mesh booster amplifier range dead-zone dead-spot powerline
    extension
    مقوي موسع توسيع ريبيتر اكستندر معزز مكرر موزع`,
  room: `room bedroom upstairs kitchen
    غرفة غرف طابق أوضة مطبخ سطح`,
  outage: `outage down disconnect dead cut los blackout downtime interruption interrupted offline
    انقطع انقطاع مقطوع قاطع قطع فاصل فصل عطل واقف طافي واقع بفصل بيفصل مفصول معطل`,
  fiber: `fiber fibre ftth broadband optic adsl
    فايبر ألياف ضوئية`,
  wifi: `wifi wi-fi wireless wlan ssid
    واي-فاي وايرلس لاسلكي`,
  router: `router modem
    راوتر روتر مودم`,
  portable: `portable mifi pocket hotspot dongle mini travel-router
    متنقل محمول ماي-فاي جيب هوت-سبوت صغير`,
  fourG: `4g lte
    فور-جي`,
  redLight: `red light blinking flashing orange-light led
    أحمر حمرا حمراء ضوء ضو لمبة ضوي برمش بغمز`,
  apn: `apn access-point mms
    نقطة-وصول نقاط-وصول اي-بي-ان`,
  staticIp: `ip static fixed port-forwarding cctv camera vpn dvr nvr server
    ثابت اي-بي كاميرا كاميرات سيرفر`,
  technician: `technician engineer tech installer maintenance wiring handyman repairman
    installation install
    فني مهندس تقني صيانة تمديدات تركيب فنيين مصلح`,
  repair: `repair fix
    تصليح إصلاح صلح صيانة`,
  voicemail: `voicemail voice-mail voice-message answering-machine answerphone mailbox
    leave-message leave-a-message voicebox recorded-message greeting voice-inbox
    بريد-صوتي رسالة-صوتية رسائل-صوتية رسايل-صوتية فويس-ميل مجيب رد-آلي يترك-رسالة صندوق-صوتي`,
  forward: `forward divert diversion redirect reroute follow-me
    تحويل حول توجيه تحويلة`,
  waiting: `waiting wait hold busy
    انتظار ويتنج مشغول`,
  missed: `missed miss who-called unanswered unreachable who-rang who-phoned unreached mca
    who-tried
    فائتة فايتة فاتني فاتتني مسد مس-كول مين-اتصل مين-رن مغلق لم-يرد ما-رديت مفقودة راحت-علي
    حكى-معي مين-حاول`,
  tone: `tone tune ringtone ringback ring-back rbt melody jingle hello-tune
    نغمة رنة رنين توت كول-تون`,
  hide: `hide hidden private anonymous conceal withhold mask caller-id clir unknown incognito
    unlisted invisible secret withheld restricted blocked-id
    إخفاء خفي مخفي خاص برايفت مجهول خبي سري استر`,
  block: `block blacklist ban barring blocklist filter restrict reject bar blocker blacklisting
    حظر حجب منع بلوك قائمة-سوداء فلترة حضر حاظر محظور بلك رفض`,
  annoying: `annoying annoy unwanted harass harassment nuisance bother prank spam stalker
    robocall pester irritating disturb scam keeps-calling
    مزعج إزعاج زعج معاكسة عاكس ضايق غلب بضل-يرن بضل-يتصل مضايقة تحرش زهقت`,
  advertising: `ad ads advert advertising advertisement promotional marketing spam junk
    commercial promo-sms promo-message promo-text telemarketing bulk unsolicited newsletters
    إعلان إعلانية دعاية دعائية ترويجية تسويقية سبام دعايات ترويج`,
  ownership: `ownership owner waive holder hand-over sign-over cede reassign
    ملكية مالك تنازل باسم عاسمي باسمي صاحب-الخط أتنازل`,
};
