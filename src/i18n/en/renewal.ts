export const renewal = {
  title: 'Renew {{plan}}',
  period: 'for {{days}}',
  line: 'Line',
  balance: 'Your balance',
  price: 'Plan price',
  covered: 'Your balance covers it.',
  shortfall: 'Your balance is {{amount}} short.',
  owed: 'You will owe',
  dueDate: 'Due by',
  validUntil: 'Valid until',
  payLaterNotice: 'No fee. What you owe comes out of your next recharge first.',
  renewNow: 'Renew now',
  payLater: 'Renew and pay later',
  recharge: 'Recharge {{amount}}',
  rechargeInstead: 'Recharge {{amount}} instead',
  reasons: {
    suspended: "A suspended line can't be renewed. You can still recharge it.",
    in_debt:
      "You still owe {{amount}}, so you can't pay later again. A recharge settles that first.",
    ineligible: "Pay later isn't available on this line. Recharge it to renew.",
  },
  openAttempt:
    "We haven't confirmed your last renewal yet. Check it first, so you don't pay twice.",
  viewAttempt: 'Check that renewal',
};
