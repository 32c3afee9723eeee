import type { DeviceAdapters } from '../adapters';
import { cardPage } from './cardPage';
import { contacts } from './contacts';
import { layoutDirection } from './layoutDirection';
import { tokenStorage } from './tokenStorage';

export const nativeAdapters: DeviceAdapters = {
  cardPage,
  contacts,
  layoutDirection,
  tokenStorage,
};
