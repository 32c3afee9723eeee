import type { Coordinates } from '@/domain/stores/coordinates';

/** 'requestable' means that the system will show its prompt; after 'denied' only Settings helps. */
export type LocationAccess = 'granted' | 'requestable' | 'denied' | 'servicesOff';

export interface LocationProvider {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the prompt or the settings screen that can change `access`. */
  requestAccess(access: Exclude<LocationAccess, 'granted'>): Promise<void>;
  /** Resolves to null when there is no fix. Call it only with access granted. */
  getPosition(): Promise<Coordinates | null>;
}
