export const shell = {
  appName: 'صلة',
  tabs: {
    home: 'الرئيسية',
    history: 'السجل',
    bills: 'الفواتير',
    offers: 'العروض',
    stores: 'المعارض',
    more: 'المزيد',
  },
  notFoundTitle: 'الصفحة غير موجودة',
  notFoundMessage: 'قد يكون الرابط قديماً أو غير مكتمل.',
  goHome: 'إلى الرئيسية',
  crashTitle: 'حدث خطأ ما',
  crashMessage: 'توقفت هذه الشاشة عن العمل. رصيدك ودفعاتك بأمان.',
};
