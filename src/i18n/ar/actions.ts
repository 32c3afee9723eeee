export const actions = {
  recharge: {
    label: 'شحن',
    title: 'شحن الرصيد',
    subtitle: 'اشحن خطك أو أي رقم صلة',
  },
  redeem_voucher: {
    label: 'بطاقة',
    title: 'إدخال بطاقة شحن',
    subtitle: 'أدخل رمز البطاقة المكوّن من 14 رقماً',
  },
  pay_bill: {
    label: 'دفع',
    title: 'دفع الفاتورة',
    subtitle: 'سدّد المبلغ المستحق على خطك',
  },
  view_bills: {
    label: 'الفواتير',
    title: 'عرض الفواتير',
    subtitle: 'فواتيرك الشهرية وتفاصيلها',
  },
  payment_history: {
    label: 'السجل',
    title: 'سجل الدفعات',
    subtitle: 'جميع حركاتك وعملياتك السابقة',
  },
  export_statement: {
    label: 'الكشف',
    title: 'تصدير كشف حساب',
    subtitle: 'احفظ حركاتك في ملف أو شاركها',
  },
  renew_plan: {
    label: 'تجديد',
    title: 'تجديد الاشتراك',
    subtitle: 'جدّد باقتك الآن، أو جدّد وادفع لاحقاً',
  },
  check_units: {
    label: 'الوحدات',
    title: 'الوحدات المتبقية',
    subtitle: 'رصيدك وما تبقّى من الدقائق والرسائل والإنترنت',
  },
  manage_services: {
    label: 'الخدمات',
    title: 'إدارة الخدمات',
    subtitle: 'تفعيل الحزم والخدمات أو إلغاؤها',
  },
  send_gift: {
    label: 'الهدايا',
    title: 'إرسال هدية',
    subtitle: 'أهدِ من تحب رصيداً أو إنترنت، أو ادفع فاتورته أو اشتراكه',
  },
  received_gifts: {
    label: 'المستلمة',
    title: 'الهدايا المستلمة',
    subtitle: 'اطّلع على الهدايا التي وصلتك',
  },
  add_line: {
    label: 'خط جديد',
    title: 'إضافة خط',
    subtitle: 'اربط رقماً آخر بحسابك',
  },
  switch_line: {
    label: 'تبديل',
    title: 'تبديل الخط',
    subtitle: 'تنقّل بين خطوطك أو غيّر أسماءها أو أزِلها',
  },
  open_shop: {
    label: 'المتجر',
    title: 'المتجر الإلكتروني',
    subtitle: 'اشترِ خطاً جديداً أو جهازاً أو خدمة',
  },
  view_offers: {
    label: 'العروض',
    title: 'عروض الأجهزة',
    subtitle: 'خصومات على الهواتف وغيرها لخطوط الفواتير',
  },
  find_store: {
    label: 'المعارض',
    title: 'البحث عن معرض',
    subtitle: 'أقرب المعارض وأوقات الدوام والاتجاهات',
  },
  saved_cards: {
    label: 'البطاقات',
    title: 'البطاقات المحفوظة',
    subtitle: 'إدارة بطاقاتك البنكية',
  },
  voice_shortcuts: {
    label: 'المفضلة',
    title: 'الاختصارات الصوتية',
    subtitle: 'كرّر عملياتك عبر المساعد الصوتي',
  },
  edit_shortcuts: {
    label: 'ترتيب',
    title: 'تعديل الاختصارات',
    subtitle: 'اختر اختصارات الشاشة الرئيسية ورتّبها',
  },
  change_language: {
    label: 'اللغة',
    title: 'تغيير اللغة',
    subtitle: 'العربية أو الإنجليزية',
  },
  biometric_login: {
    label: 'البصمة',
    title: 'الدخول بالبصمة',
    subtitle: 'سجّل دخولك ببصمة الإصبع أو الوجه',
  },
  notification_settings: {
    label: 'التنبيهات',
    title: 'إعدادات الإشعارات',
    subtitle: 'اختر التنبيهات التي تصلك',
  },
  open_help: {
    label: 'المساعدة',
    title: 'المساعدة والدعم',
    subtitle: 'إجابات الأسئلة الشائعة وطرق التواصل معنا',
  },
  open_settings: {
    label: 'الإعدادات',
    title: 'الإعدادات',
    subtitle: 'المظهر وكلمة المرور والأجهزة وحسابك',
  },
  view_lines: {
    label: 'الخطوط',
    title: 'خطوطك',
    subtitle: 'كل الأرقام المرتبطة بحسابك',
  },
};
