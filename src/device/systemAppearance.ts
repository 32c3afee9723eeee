export type AppearanceMode = 'system' | 'light' | 'dark';

/** The colour scheme of what the system draws for the app: keyboard, dialogs and pickers. */
export interface SystemAppearance {
  setMode(mode: AppearanceMode): void;
}
