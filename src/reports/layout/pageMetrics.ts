// In CSS pixels. An A4 page is 744 × 1052 on iOS and 794 × 1123 on Android, and the layout
// assumes the smaller one.
export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = 744 - 2 * PAGE_MARGIN;
export const COLUMN_GAP = 32;
export const HALF_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
export const CELL_GAP = 12;
export const PANEL_PADDING = 20;
export const FONT_SIZES = { body: 14, caption: 12 } as const;

/** The 20-pixel lines between a page's header and its footer. */
export const PAGE_LINE_COUNT = 40;
