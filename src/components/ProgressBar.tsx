import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, radii, type Tone, tones, useStyles, useTheme } from '@/themes';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** Where a lighter bar behind the first ends, from 0 to 1. */
  secondaryProgress?: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  progress,
  secondaryProgress = 0,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const backgroundColor = useTheme().colors[tones[tone].foreground];
  const percent = convertToPercent(progress);
  const secondaryPercent = convertToPercent(secondaryProgress);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          styles.secondaryBar,
          { backgroundColor, width: `${secondaryPercent}%` },
        ]}
      />
      <View style={[styles.bar, { backgroundColor, width: `${percent}%` }]} />
    </View>
  );
}

function convertToPercent(fraction: number): number {
  return Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
}

const createStyles = defineStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.surfaceVariant },
  bar: { position: 'absolute', height: '100%', borderRadius: radii.round },
  secondaryBar: { opacity: 0.3 },
}));
