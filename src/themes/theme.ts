import { darkPalette, lightPalette, type Palette } from './palettes';
import { createTypography, type Typography } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  typography: Typography;
}

export function createTheme(isDark: boolean, language: string): Theme {
  return {
    isDark,
    colors: isDark ? darkPalette : lightPalette,
    typography: createTypography(language),
  };
}
