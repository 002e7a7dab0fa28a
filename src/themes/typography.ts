import { Platform, type TextStyle } from 'react-native';

export type TextVariant =
  | 'figure'
  | 'figureSmall'
  | 'title'
  | 'section'
  | 'row'
  | 'body'
  | 'bodyStrong'
  | 'chip'
  | 'caption'
  | 'badge'
  | 'code'
  | 'label';

export type Typography = Record<TextVariant, TextStyle & { fontSize: number; lineHeight: number }>;

type FontSet = Record<'display' | 'regular' | 'medium' | 'semibold', TextStyle>;

// No fontWeight here: each family name is one weight, and Android would fall back to Roboto.
const brandFonts: FontSet = {
  display: { fontFamily: 'Unbounded_500Medium' },
  regular: { fontFamily: 'Outfit_400Regular' },
  medium: { fontFamily: 'Outfit_500Medium' },
  semibold: { fontFamily: 'Outfit_600SemiBold' },
};

// Named explicitly because SVG text, as in charts, does not share the default font of Text.
export const SYSTEM_FONT_FAMILY = Platform.select({ ios: 'System', default: 'sans-serif' });

const systemFonts: FontSet = {
  display: { fontFamily: SYSTEM_FONT_FAMILY, fontWeight: '500' },
  regular: { fontFamily: SYSTEM_FONT_FAMILY, fontWeight: '400' },
  medium: { fontFamily: SYSTEM_FONT_FAMILY, fontWeight: '500' },
  semibold: { fontFamily: SYSTEM_FONT_FAMILY, fontWeight: '600' },
};

/** Builds the type scale. Outfit and Unbounded have no Japanese or Chinese glyphs. */
export function createTypography(language: string): Typography {
  const fonts = /^(ja|zh)\b/.test(language) ? systemFonts : brandFonts;
  // Figures are digits and currency signs in every language, so they keep the brand font.
  const figureFont: TextStyle = { ...brandFonts.display, fontVariant: ['tabular-nums'] };

  return {
    figure: { ...figureFont, fontSize: 38, lineHeight: 48, letterSpacing: -1.2 },
    figureSmall: { ...figureFont, fontSize: 18, lineHeight: 24, letterSpacing: -0.4 },
    title: { ...fonts.display, fontSize: 27, lineHeight: 35, letterSpacing: -0.8 },
    section: { ...fonts.semibold, fontSize: 19, lineHeight: 24 },
    row: { ...fonts.semibold, fontSize: 16, lineHeight: 21 },
    body: { ...fonts.regular, fontSize: 15, lineHeight: 22 },
    bodyStrong: { ...fonts.semibold, fontSize: 15, lineHeight: 22 },
    chip: { ...fonts.medium, fontSize: 14, lineHeight: 18 },
    caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
    badge: { ...fonts.semibold, fontSize: 12, lineHeight: 16 },
    code: {
      fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
      fontSize: 12,
      lineHeight: 18,
    },
    label: {
      ...fonts.semibold,
      fontSize: 12,
      lineHeight: 16,
      letterSpacing: 1,
      textTransform: 'uppercase',
    },
  };
}
