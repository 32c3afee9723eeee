import { Contact, requestPermissionsAsync, type ContactsPermissionResponse } from 'expo-contacts';

import { contacts } from '../contacts';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

it('returns the numbers of the picked contact', async () => {
  jest.mocked(Contact.presentPicker).mockResolvedValue({
    getPhones: async () => [{ number: '079 123 4567' }, {}],
  } as Contact);

  expect(await contacts.pickPhoneNumbers()).toEqual(['079 123 4567']);
});

it('reports a closed picker', async () => {
  jest.mocked(Contact.presentPicker).mockResolvedValue(null);

  expect(await contacts.pickPhoneNumbers()).toBe('cancelled');
});

it('reports a denied permission', async () => {
  jest
    .mocked(requestPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as ContactsPermissionResponse);

  expect(await contacts.pickPhoneNumbers()).toBe('denied');
});
