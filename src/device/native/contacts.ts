import { Contact, requestPermissionsAsync } from 'expo-contacts';

import type { ContactPicker } from '../adapters';

export const contacts: ContactPicker = {
  async pickPhoneNumbers() {
    // The picker returns only an id; reading its numbers needs the permission.
    const { granted } = await requestPermissionsAsync();
    if (!granted) return 'denied';
    const contact = await Contact.presentPicker();
    if (!contact) return 'cancelled';
    const phones = await contact.getPhones();
    return phones.flatMap(phone => phone.number ?? []);
  },
};
