export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 24,
  row: 10,
} as const;

export const radius = { sm: 10, md: 16, lg: 22, xl: 30, pill: 999 } as const;

/** `column` is the widest that a screen's content gets, on a tablet. */
export const size = { touch: 48, control: 52, row: 56, column: 600 } as const;

/** Milliseconds. */
export const motion = { quick: 120, steady: 220, slow: 320 } as const;
