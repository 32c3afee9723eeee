/** The account, the app and stores. The format is described in concepts.ts. */
export const ACCOUNT_CONCEPTS = {
  account: `account profile
    حساب بروفايل`,
  code: `code
    رمز رموز كود`,
  verification: `verification verify otp one-time-password confirmation-code activation-code 2fa
    one-time-pin one-time-code authentication security-code sms-code
    تحقق رمز-تأكيد رمز-تفعيل كود-تفعيل كود-تأكيد توثيق`,
  password: `password passcode passphrase pwd pass key
    كلمة-سر كلمة-مرور باسورد باسوورد رقم-سري`,
  login: `login log-in sign-in
    دخول تسجيل-دخول أفوت`,
  logout: `logout log-out sign-out
    خروج تسجيل-خروج`,
  biometric: `biometric fingerprint finger thumb face face-id touch-id facial thumbprint
    faceprint passwordless
    بصمة إصبع وجه فيس-اي-دي بيومتري`,
  locked: `lock blocked unlock unblock attempts tries too-many-wrong too-many-times
    قفل مقفل مقفول انقفل مسكر تسكر سكر محظور محاولات انحظر`,
  suspended: `suspend suspension barred disconnect cut cut-off reconnect restore frozen
    deactivated reactivate terminated disabled
    فصل مفصول فاصل انفصل موقوف متوقف مقطوع انقطع قطع واقف مسكر سكروا`,
  lost: `lost lose stolen steal stole theft robbed misplaced cant-find-my-phone snatched thief
    ضاع ضايع ضيع ضائع فقد فقدان مفقود فاقد سرق سرقة مسروق انسرق نشل حرامي`,
  damaged: `damaged broken broke faulty cracked defective detected unreadable bent
    تالف تلف خربان خرب مكسور انكسر محروق انحرق معطل قارية بتقرا عطلان`,
  replace: `replace replacement swap duplicate exchange
    استبدال استبدل بدل تبديل`,
  document: `document id passport paper paperwork requirement required identity tourist foreigner
    وثائق وثيقة أوراق ورق هوية جواز جواز-سفر مستندات متطلبات إثبات سائح`,
  safe: `safe secure security safety privacy trust encrypted fraud hacked scam worried
    آمن أمان خصوصية مضمون سرية خايف`,
  protect: `protect protection guard preserve saver
    حماية احمي حافظ`,
  save: `save stored store on-file
    حفظ محفوظ مخزن خزن بطاقاتي`,
  language: `language arabic english translate locale lang
    لغة عربي إنجليزي إنكليزي انجلش انقليزي ترجمة عربية إنجليزية`,
  notification: `notification notify alert push reminder popup pop-up do-not-disturb dnd banners
    silence mute
    إشعار تنبيه نوتيفيكيشن تذكير كتم`,
  settings: `settings setting preferences config configuration configure setup
    إعدادات ضبط سيتنج برمجة`,
  appearance: `appearance theme dark dark-mode night-mode light-mode
    مظهر ثيم داكن دارك وضع-ليلي`,
  shortcut: `shortcut quick-actions quick-access quick-links widget icon button tile quick
    toolbar pinned favorites-bar
    اختصار شورت-كت أيقونة أزرار شريط`,
  homeScreen: `home-screen home-page main-screen dashboard
    شاشة-رئيسية صفحة-رئيسية واجهة`,
  voice: `voice audio speak
    صوت صوتي فويس`,
  assistant: `assistant siri alexa bixby google command speech hands-free dictation
    مساعد سيري جوجل قوقل أليكسا أوامر`,
  repeat: `repeat recurring
    تكرار كرر متكرر`,
  favorite: `favorite favourite fav loved-ones closest-numbers
    مفضل مميزة مقربين`,
  help: `help support faq contact complaint complain hotline agent customer-service customer-care
    call-center assistance helpdesk live-chat representative
    مساعدة ساعدني دعم شكوى شكاوى اشتكي استفسار أسئلة موظف خدمة-عملاء خدمة-زبائن`,
  store: `store branch showroom outlet shop office location dealer kiosk service-center center
    centre retail customer-center boutique
    معرض معارض فرع فروع أفرع محل مركز مراكز مكتب وكيل موقع مكان بلاقيكم موقعكم نقاط-بيع الشركة`,
  shop: `shop eshop e-shop webshop estore online-store web-store ecommerce e-commerce marketplace
    catalog catalogue cart accessories
    متجر متاجر شوب ستور اكسسوارات`,
  online: `online electronic
    إلكتروني أونلاين اون-لاين`,
  hours: `hours opening closing close working-hours open timing working-times weekend friday
    saturday shut
    دوام داوم أوقات مواعيد ساعات فاتح مفتوح بتفتح بفتح بتسكر بسكر إغلاق أي-ساعة لأي-ساعة مسكرين
    تفتح تسكر الجمعة السبت`,
  parking: `parking
    مواقف مصف`,
  wheelchair: `wheelchair accessible step-free
    كرسي-متحرك إعاقة`,
  offline: `offline without-internet without-data without-connection no-connection
    أوفلاين اوف-لاين بدون-نت بدون-إنترنت دون-إنترنت دون-نت بلا-نت غير-نت دون-اتصال بدون-اتصال`,
  downtown: `downtown city-center city-centre balad down-town
    وسط-بلد البلد`,
  airport: `airport qaia
    مطار`,
  circle: `circle roundabout
    دوار`,
  seventh: `seventh 7th
    سابع`,
  ninth: `ninth 9th
    تاسعة`,
  petra: `petra
    البترا البتراء`,
};
