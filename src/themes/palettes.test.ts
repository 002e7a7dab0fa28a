import {
  categoryColors,
  type ColorName,
  darkPalette,
  lightPalette,
  onCategoryColor,
} from './palettes';
import { tones } from './tones';

const MINIMUM_CONTRAST_RATIO = 4.5;

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  const linearizeChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linearizeChannel(1) + 0.7152 * linearizeChannel(3) + 0.0722 * linearizeChannel(5);
}

function calculateContrastRatio(foreground: string, background: string) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const surfaces: ColorName[] = ['background', 'surface', 'card', 'surfaceVariant', 'tabBar'];
const textColors: ColorName[] = [
  'onSurface',
  'onSurfaceVariant',
  'placeholder',
  'primary',
  'success',
  'warning',
  'error',
];
const colorPairs: { foreground: ColorName; background: ColorName }[] = [
  ...surfaces.flatMap((background) => textColors.map((foreground) => ({ foreground, background }))),
  ...Object.values(tones),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onError', background: 'error' },
  { foreground: 'onMetricsCard', background: 'metricsCardEnd' },
  { foreground: 'onMetricsCardVariant', background: 'metricsCardEnd' },
];

test('black on white has the maximum contrast ratio', () => {
  expect(calculateContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('every text colour of the %s palette reaches 4.5:1 on its backgrounds', (_, palette) => {
  const failingPairs = colorPairs.filter(
    ({ foreground, background }) =>
      calculateContrastRatio(palette[foreground], palette[background]) < MINIMUM_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

test.each(Object.entries(categoryColors))('a brand initial reaches 4.5:1 on %s', (_, color) => {
  expect(calculateContrastRatio(onCategoryColor, color)).toBeGreaterThan(MINIMUM_CONTRAST_RATIO);
});
