import type { DeviceAdapters } from '@/device/adapters';
import { cardPage } from './cardPage';
import { contacts } from './contacts';
import { documents } from './documents';
import { layoutDirection } from './layoutDirection';
import { tokenStorage } from './tokenStorage';

export const browserAdapters: DeviceAdapters = {
  cardPage,
  contacts,
  documents,
  layoutDirection,
  tokenStorage,
};
