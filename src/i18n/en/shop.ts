export const shop = {
  title: 'Shop',
  offlineTitle: 'Shop needs a connection',
  offlineMessage: "It opens as soon as you're back online.",
  failedTitle: "The shop didn't load",
  failedMessage: 'It may be busy. Try again in a moment.',
};
