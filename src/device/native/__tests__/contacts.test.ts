import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { contacts } from '../contacts';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

it('returns the numbers of the picked contact', async () => {
  Contact.presentPicker.mockResolvedValue({
    getPhones: async () => [{ number: '079 123 4567' }, {}],
  });

  expect(await contacts.pickPhoneNumbers()).toEqual(['079 123 4567']);
});

it('reports a closed picker', async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await contacts.pickPhoneNumbers()).toBe('cancelled');
});

it('reports a denied permission', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await contacts.pickPhoneNumbers()).toBe('denied');
});
