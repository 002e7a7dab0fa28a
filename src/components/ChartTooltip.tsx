import type { ReactElement } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { spacing, useTheme } from '@/themes';
import { estimateTextWidth } from '@/utils/textWidth';

const HEIGHT = 26;

interface ChartTooltipProps {
  text: string;
  point: { x: number; y: number };
  chartWidth: number;
}

/** A pill above `point`, drawn inside the chart's SVG. */
export function ChartTooltip({ text, point, chartWidth }: ChartTooltipProps): ReactElement {
  const { colors, typography } = useTheme();
  const { fontFamily, fontSize } = typography.badge;

  // SVG text cannot be measured before it is drawn.
  const width = estimateTextWidth(text) * fontSize + 2 * spacing.md;
  const x = Math.max(spacing.md, Math.min(point.x - width / 2, chartWidth - width - spacing.xs));
  const y = Math.max(0, point.y - HEIGHT - spacing.md);

  return (
    <G>
      <Rect x={x} y={y} width={width} height={HEIGHT} rx={HEIGHT / 2} fill={colors.primary} />
      <SvgText
        x={x + width / 2}
        y={y + HEIGHT / 2 + fontSize / 3}
        fill={colors.onPrimary}
        fontFamily={fontFamily}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {text}
      </SvgText>
    </G>
  );
}
