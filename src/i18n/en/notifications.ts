export const notifications = {
  title: 'Notifications',
  channelName: 'Your lines and payments',
  bellLabel: 'Notifications, {{total}} unread',
  unread: 'Unread',
  showOlder: 'Show older',
  markAllRead: 'Mark all as read',
  emptyTitle: "You're all caught up",
  emptyMessage: 'Payment results, bills, gifts and reminders will show here.',
  chooseCategories: 'Choose what you get',
  permission: {
    undetermined: 'Hear about payments, bills and low data even when Sila is closed.',
    denied: "Notifications are off for Sila on this phone. You'll still find them in the app.",
  },
  turnOn: 'Turn on',
  categoriesTitle: 'Tell me about',
  categoriesHint:
    'These apply to the inbox and to all your devices. If a payment takes over a minute, we always email you its result.',
  categories: {
    payments: {
      title: 'Payments',
      subtitle: 'Results, refunds and recharges from others',
    },
    bills: {
      title: 'Bills',
      subtitle: 'New, due soon and overdue',
    },
    plan: {
      title: 'Plan',
      subtitle: 'About to expire, and pay-later amounts due',
    },
    usage: {
      title: 'Data use',
      subtitle: 'At 80% and when it runs out',
    },
    gifts: {
      title: 'Gifts',
      subtitle: 'Received, delivered and accepted',
    },
    services: {
      title: 'Services',
      subtitle: 'Turned on, turned off or not renewed',
    },
  },
};
