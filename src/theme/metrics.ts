export const PAGE_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
/** Forms and lists do not grow past this width on a tablet. */
export const CONTENT_MAX_WIDTH = 760;

export const radii = { input: 8, card: 12, largeCard: 16, pill: 999 };
