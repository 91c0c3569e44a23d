export const SPACING = { tiny: 4, small: 8, medium: 12, large: 16, margin: 20, section: 28 };
export const RADIUS = { card: 16, tile: 8, pill: 999 };
export const CARD_PADDING = 18;
export const CARD_GAP = 10;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 500;
/** Height of the tab bar plus its margin, above the bottom safe-area inset. */
export const TAB_BAR_CLEARANCE = 84;
