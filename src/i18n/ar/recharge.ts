export const recharge = {
  title: 'شحن الرصيد',
  redeem: 'استخدم بطاقة الشحن',
  chooseTarget: 'لمن الشحن؟',
  chooseNumber: 'اختر رقماً',
  otherNumber: 'رقم آخر',
  useNumber: 'استخدم هذا الرقم',
  balance: 'الرصيد {{amount}}',
  due: 'المستحق {{amount}}',
  newBalance: 'الرصيد الجديد {{amount}}',
  repaysDebt: 'يُسدَّد المبلغ المؤجل ({{amount}}) أولاً',
  paysBills: 'تُسدَّد أقدم الفواتير أولاً',
};
