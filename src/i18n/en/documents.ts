export const documents = {
  createdAt: 'Created with the Sila app on {{time}}, Amman time.',
};
