export const SPACING = { x1: 4, x2: 8, x3: 12, x4: 16, x6: 24, x8: 32 } as const;

export const CORNER_RADIUS = { badge: 12, control: 18, panel: 24, full: 999 } as const;

export const TARGET_SIZE = { minimum: 44, option: 48, field: 56, button: 58 } as const;

export const SCREEN_GUTTER = SPACING.x6;

export const PANEL_PADDING = 20;

/** Width of the centred content column on a wide window, gutters included. */
export const MAX_COLUMN_WIDTH = 520;

export const TAB_BAR_HEIGHT = 68;

export const TRANSITION_MS = { in: 220, out: 160 } as const;
