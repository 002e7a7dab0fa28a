export const lightPalette = {
  background: '#EDF0F5',
  surface: '#FFFFFF',
  card: '#FFFFFF',
  surfaceVariant: '#EEF1F6',
  /** Fill of controls that sit directly on the background gradient. */
  translucentSurface: 'rgba(255, 255, 255, 0.66)',
  outline: '#DCE1EB',
  onSurface: '#1B2940',
  onSurfaceVariant: '#424F68',
  placeholder: '#5F6B82',
  primary: '#2D4263',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0E7F2',
  success: '#13704F',
  successContainer: '#DDF3E9',
  warning: '#7A5B0C',
  warningContainer: '#F6EDD3',
  error: '#B23E26',
  onError: '#FFFFFF',
  errorContainer: '#F9E4DE',
  metricsCardStart: '#1E2E47',
  metricsCard: '#2D4263',
  metricsCardEnd: '#445C87',
  metricsCardDivider: 'rgba(255, 255, 255, 0.18)',
  onMetricsCard: '#FFFFFF',
  onMetricsCardVariant: '#DCE3EF',
  tabBar: '#F7F9FC',
  primaryGlow: '#FFFFFF',
  secondaryGlow: '#7A94C4',
  shadow: 'rgba(27, 41, 64, 0.14)',
  scrim: '#04050A',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#04050A',
  surface: '#0E1118',
  card: '#151922',
  surfaceVariant: '#1D222E',
  translucentSurface: 'rgba(255, 255, 255, 0.08)',
  outline: '#2A3040',
  onSurface: '#EFF1F5',
  onSurfaceVariant: '#A6ACBA',
  placeholder: '#969DAD',
  primary: '#ECDFC4',
  onPrimary: '#10131B',
  primaryContainer: '#2D2E30',
  success: '#7FDDB4',
  successContainer: '#14322A',
  warning: '#E8C46A',
  warningContainer: '#3A3320',
  error: '#F5876B',
  onError: '#10131B',
  errorContainer: '#3A2622',
  metricsCardStart: '#181C26',
  metricsCard: '#181C26',
  metricsCardEnd: '#181C26',
  metricsCardDivider: 'rgba(255, 255, 255, 0.18)',
  onMetricsCard: '#FFFFFF',
  onMetricsCardVariant: '#DCE3EF',
  tabBar: '#090B10',
  primaryGlow: '#2D4263',
  secondaryGlow: '#4A6390',
  shadow: 'rgba(0, 0, 0, 0.5)',
  scrim: '#000000',
};

/** Logo backgrounds for brands without a logo; the same in both colour schemes. */
export const categoryColors = {
  app: '#1D5FC7',
  product: '#15803D',
  service: '#6D3FC0',
  subscription: '#B45309',
  local: '#A81D5B',
} as const;

export const onCategoryColor = '#FFFFFF';

/** Scanners need dark modules on a light ground, so QR codes ignore the colour scheme. */
export const qrCodeColors = { foreground: '#04050A', background: '#FFFFFF' } as const;
