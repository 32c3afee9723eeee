export const shell = {
  appName: 'Sila',
  tabs: {
    home: 'Home',
    history: 'History',
    bills: 'Bills',
    offers: 'Offers',
    stores: 'Stores',
    more: 'More',
  },
  notFoundTitle: "This page isn't here",
  notFoundMessage: 'The link may be old or incomplete.',
  goHome: 'Go to Home',
  crashTitle: 'Something went wrong',
  crashMessage: 'This screen stopped working. Your balance and payments are safe.',
};
