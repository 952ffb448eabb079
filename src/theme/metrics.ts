export const SPACING = { tight: 8, gap: 12, card: 16, gutter: 18 } as const;

export const RADII = { tile: 13, control: 16, card: 22, sheet: 28, pill: 999 } as const;

export const SIZES = { iconTile: 40, touchTarget: 44, control: 52, tabBar: 64 } as const;

/** Window widths in points, at normal text size. */
export const BREAKPOINTS = { regular: 360, wide: 375 } as const;

export const ANIMATION_DURATION_MS = 200;
