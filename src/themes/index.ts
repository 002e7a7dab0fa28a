export { createNavigationTheme } from './libraryThemes';
export { categoryColors, type ColorName, onCategoryColor, qrCodeColors } from './palettes';
export { ThemeProvider, useAppearance, useTheme } from './ThemeProvider';
export { durations, radii, sizes, spacing } from './tokens';
export { type Tone, tones } from './tones';
export type { TextVariant } from './typography';
export { useAppFonts } from './useAppFonts';
export { type Appearance, APPEARANCES } from './useStoredAppearance';
export { defineStyles, useStyles } from './useStyles';
