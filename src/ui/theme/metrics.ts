export const SCREEN_MARGIN = 16;
export const CARD_PADDING = 16;
export const CARD_GAP = 12;
export const MIN_TARGET_SIZE = 44;
export const FORM_WIDTH = 560;
export const MOTION_DURATION_MS = 220;

export const RADII = { card: 20, button: 16, tile: 12, sheet: 28, pill: 999 };
