export const SCREEN_MARGIN = 16;

/** Height that the tab bar and its raised Scan button cover, with a margin. */
export const TAB_BAR_CLEARANCE = 112;

/** Height of the Save button's row in Tag edit. */
export const FORM_FOOTER_CLEARANCE = 62;

/** Font scale limit for text in a fixed grid: tab bar labels and calendar days. */
export const GRID_MAX_FONT_SCALE = 1.3;

/** A longer name or title is expected to wrap. */
export const LONG_NAME_LENGTH = 24;

export const TRANSITION_MS = 220;
