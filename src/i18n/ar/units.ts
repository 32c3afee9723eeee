export const units = {
  days: {
    zero: '{{count}} يوم',
    one: 'يوم واحد',
    two: 'يومين',
    few: '{{count}} أيام',
    many: '{{count}} يوماً',
    other: '{{count}} يوم',
  },
  months: {
    zero: '{{count}} شهر',
    one: 'شهر واحد',
    two: 'شهرين',
    few: '{{count}} أشهر',
    many: '{{count}} شهراً',
    other: '{{count}} شهر',
  },
  minutes: {
    zero: '{{quantity}} دقيقة',
    one: 'دقيقة واحدة',
    two: 'دقيقتان',
    few: '{{quantity}} دقائق',
    many: '{{quantity}} دقيقة',
    other: '{{quantity}} دقيقة',
  },
  sms: {
    zero: '{{quantity}} رسالة',
    one: 'رسالة واحدة',
    two: 'رسالتان',
    few: '{{quantity}} رسائل',
    many: '{{quantity}} رسالة',
    other: '{{quantity}} رسالة',
  },
  unlimited: {
    data: 'إنترنت بلا حدود',
    minutes: 'دقائق بلا حدود',
    sms: 'رسائل بلا حدود',
  },
};
