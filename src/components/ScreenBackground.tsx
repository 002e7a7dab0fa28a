import { memo, type PropsWithChildren, type ReactElement, useId } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { type ColorName, defineStyles, useStyles, useTheme } from '@/themes';

/** An ellipse that fades outwards. Its centre and radii are fractions of the window's size. */
interface Glow {
  color: ColorName;
  opacity: number;
  center: [number, number];
  radii: [number, number];
}

const LIGHT_GLOWS: Glow[] = [
  { color: 'secondaryGlow', opacity: 0.45, center: [1, 0.2], radii: [0.85, 0.34] },
  { color: 'secondaryGlow', opacity: 0.4, center: [0, 0.56], radii: [0.95, 0.36] },
  { color: 'secondaryGlow', opacity: 0.4, center: [1, 0.94], radii: [0.8, 0.32] },
  { color: 'primaryGlow', opacity: 1, center: [0.04, 0], radii: [0.75, 0.18] },
];

const DARK_GLOWS: Glow[] = [
  { color: 'secondaryGlow', opacity: 0.36, center: [1, 0.2], radii: [0.8, 0.26] },
  { color: 'primaryGlow', opacity: 0.8, center: [0.1, 0.02], radii: [0.9, 0.32] },
];

/**
 * The glows are drawn this many times smaller and scaled up. Phones rasterize an SVG on the CPU,
 * and at full size each mounted screen would hold a bitmap of about 10 MB.
 */
const GLOW_SCALE = 4;

/** Fills the screen with the soft gradient and lays `children` over it. */
export function ScreenBackground({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.screen}>
      <Glows />
      {children}
    </View>
  );
}

const Glows = memo(function Glows(): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const windowSize = useWindowDimensions();
  const width = Math.ceil(windowSize.width / GLOW_SCALE);
  const height = Math.ceil(windowSize.height / GLOW_SCALE);
  const idPrefix = useId();
  const glows = isDark ? DARK_GLOWS : LIGHT_GLOWS;

  return (
    <View aria-hidden style={styles.glows}>
      <Svg width={width} height={height}>
        <Defs>
          {glows.map(({ color, opacity }, index) => (
            <RadialGradient key={index} id={`${idPrefix}${index}`}>
              <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
              <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map(({ center, radii }, index) => (
          <Ellipse
            key={index}
            cx={center[0] * width}
            cy={center[1] * height}
            rx={radii[0] * width}
            ry={radii[1] * height}
            fill={`url(#${idPrefix}${index})`}
          />
        ))}
      </Svg>
    </View>
  );
});

const createStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  glows: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'left top',
    transform: [{ scale: GLOW_SCALE }],
  },
}));
