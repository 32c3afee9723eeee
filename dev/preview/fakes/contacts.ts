import type { ContactPicker } from '@/device/adapters';
import { showSystemDialog } from './systemDialog';

const NUMBERS_BY_CONTACT: Record<string, string[]> = {
  'One mobile number': ['+962 78 000 0204'],
  'Two mobile numbers': ['078-000-0204', '00962770000311'],
  'Landline only': ['06 000 0000'],
};

export const contacts: ContactPicker = {
  async pickPhoneNumbers() {
    const name = await showSystemDialog('Contacts', [...Object.keys(NUMBERS_BY_CONTACT), 'Cancel']);
    return NUMBERS_BY_CONTACT[name] ?? 'cancelled';
  },
};
