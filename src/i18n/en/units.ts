export const units = {
  days: {
    one: '{{count}} day',
    other: '{{count}} days',
  },
  months: {
    one: '{{count}} month',
    other: '{{count}} months',
  },
  minutes: {
    one: '{{quantity}} minute',
    other: '{{quantity}} minutes',
  },
  sms: {
    one: '{{quantity}} SMS',
    other: '{{quantity}} SMS',
  },
  unlimited: {
    data: 'Unlimited data',
    minutes: 'Unlimited minutes',
    sms: 'Unlimited SMS',
  },
};
