export const recharge = {
  title: 'Recharge',
  redeem: 'Redeem voucher',
  chooseTarget: 'Who is it for?',
  chooseNumber: 'Choose a number',
  otherNumber: 'Another number',
  useNumber: 'Use this number',
  balance: 'balance {{amount}}',
  due: 'due {{amount}}',
  newBalance: 'New balance {{amount}}',
  repaysDebt: 'What you owe ({{amount}}) is settled first',
  paysBills: 'Pays your oldest bills first',
};
