import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, useTheme } from '@/themes';

export const MAX_FONT_SCALE = 2;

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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
