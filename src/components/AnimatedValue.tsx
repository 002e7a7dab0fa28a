import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations, spacing } from '@/themes';

import { Text, type TextProps } from './Text';

interface AnimatedValueProps extends Omit<TextProps, 'children'> {
  value: string;
}

/** One line of text that rises into place when `value` changes. Reanimated honours Reduce Motion. */
export function AnimatedValue({ value, ...textProps }: AnimatedValueProps): ReactElement {
  const previousValue = useRef(value);
  const progress = useSharedValue(1);

  useEffect(() => {
    if (previousValue.current === value) return;
    previousValue.current = value;
    progress.set(0);
    progress.set(withTiming(1, { duration: durations.long }));
  }, [progress, value]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [0.25, 1], 'clamp'),
    transform: [{ translateY: interpolate(progress.get(), [0, 1], [spacing.sm, 0], 'clamp') }],
  }));

  return (
    <Animated.View style={[styles.container, animatedStyle]}>
      <Text numberOfLines={1} adjustsFontSizeToFit {...textProps}>
        {value}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
});
