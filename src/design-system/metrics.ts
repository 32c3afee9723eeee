export const RADII = { field: 12, card: 16, sheet: 24, full: 999 };

export const SCREEN_PADDING = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;

export const PRESS_DURATION_MS = 100;
export const GROW_DURATION_MS = 600;
