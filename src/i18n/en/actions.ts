export const actions = {
  recharge: {
    label: 'Recharge',
    title: 'Recharge balance',
    subtitle: 'Add credit to your line or any Sila number',
  },
  redeem_voucher: {
    label: 'Voucher',
    title: 'Redeem a voucher',
    subtitle: 'Enter the 14-digit voucher code',
  },
  pay_bill: {
    label: 'Pay bill',
    title: 'Pay bill',
    subtitle: 'Settle the amount due on your line',
  },
  view_bills: {
    label: 'Bills',
    title: 'View bills',
    subtitle: 'Monthly invoices and their details',
  },
  payment_history: {
    label: 'History',
    title: 'Payment history',
    subtitle: 'All your past transactions',
  },
  export_statement: {
    label: 'Statement',
    title: 'Export statement',
    subtitle: 'Save or share your transactions as a file',
  },
  renew_plan: {
    label: 'Renew',
    title: 'Renew plan',
    subtitle: 'Renew now, or renew and pay later',
  },
  check_units: {
    label: 'Units',
    title: 'Check remaining units',
    subtitle: 'Your balance and the minutes, SMS and data left',
  },
  manage_services: {
    label: 'Services',
    title: 'Manage services',
    subtitle: 'Add or remove bundles and services',
  },
  send_gift: {
    label: 'Gifts',
    title: 'Send a gift',
    subtitle: 'Give someone credit or data, or cover their bill or subscription',
  },
  received_gifts: {
    label: 'Received',
    title: 'Received gifts',
    subtitle: 'See what others have sent you',
  },
  add_line: {
    label: 'Add line',
    title: 'Add a line',
    subtitle: 'Link another number to your account',
  },
  switch_line: {
    label: 'Switch',
    title: 'Switch line',
    subtitle: 'Choose, rename or remove a linked line',
  },
  open_shop: {
    label: 'Shop',
    title: 'Online shop',
    subtitle: 'Buy a new line, device or service',
  },
  view_offers: {
    label: 'Offers',
    title: 'Device offers',
    subtitle: 'Discounts on phones and more for postpaid lines',
  },
  find_store: {
    label: 'Stores',
    title: 'Find a store',
    subtitle: 'Nearest stores, opening hours and directions',
  },
  saved_cards: {
    label: 'Cards',
    title: 'Saved cards',
    subtitle: 'Manage your bank cards',
  },
  voice_shortcuts: {
    label: 'Repeats',
    title: 'Voice shortcuts',
    subtitle: 'Repeat a payment with your voice assistant',
  },
  edit_shortcuts: {
    label: 'Shortcuts',
    title: 'Edit shortcuts',
    subtitle: 'Choose and reorder the actions on Home',
  },
  change_language: {
    label: 'Language',
    title: 'Change language',
    subtitle: 'Arabic or English',
  },
  biometric_login: {
    label: 'Biometrics',
    title: 'Biometric login',
    subtitle: 'Sign in with your fingerprint or face',
  },
  notification_settings: {
    label: 'Alerts',
    title: 'Notification settings',
    subtitle: 'Choose which alerts you receive',
  },
  open_help: {
    label: 'Help',
    title: 'Help and support',
    subtitle: 'Answers to common questions, and how to contact us',
  },
  open_settings: {
    label: 'Settings',
    title: 'Settings',
    subtitle: 'Appearance, password, devices and your account',
  },
  view_lines: {
    label: 'Lines',
    title: 'Your lines',
    subtitle: 'Every number linked to your account',
  },
};
