export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  /** Padding inside cards and rows. */
  card: 14,
  /** Horizontal margin of every screen and sheet. */
  screen: 22,
} as const;

export const radii = {
  logo: 14,
  field: 18,
  card: 22,
  metricsCard: 26,
  panel: 36,
  round: 999,
} as const;

export const sizes = {
  button: 56,
  field: 52,
  chip: 34,
  tabBar: 64,
  logo: 44,
  touchTarget: 44,
} as const;

/** Animation durations in milliseconds. */
export const durations = {
  short: 180,
  long: 260,
} as const;
