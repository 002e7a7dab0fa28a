import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, useTheme } from '@/themes';

export const MAX_FONT_SCALE = 2;
/** For titles, which are large already, and for bars, which take their height from the content. */
export const HEADER_FONT_SCALE = 1.3;

/** How far the system's text size may enlarge the `Text` inside. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, typography } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
        textProps.adjustsFontSizeToFit && styles.fitted,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // iOS does not shrink a fixed line height. When rounding makes the frame shorter than the line,
  // no font size fits and the text is drawn at 4 points.
  fitted: { lineHeight: undefined, includeFontPadding: false },
});
