import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
// React Native's own ScrollView loses its gesture to an enclosing sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '@/themes';
import { playSelectionHaptic } from '@/utils/haptics';

import { CHIP_TOUCH_PADDING, FilterChip } from './FilterChip';
import type { IconName } from './Icon';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `scroll` is one line that runs to the screen's edges; `wrap` suits forms and sheets. */
  layout?: 'scroll' | 'wrap';
  isDisabled?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
  isDisabled,
}: ChipGroupProps<Value>): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = chipCenters[String(value)];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, styles[layout]]}>
      {options.map((option) => (
        <FilterChip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCenters((centers) => ({
              ...centers,
              [String(option.value)]: layout.x + layout.width / 2,
            }))
          }
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );

  if (layout === 'wrap') return chips;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap', flexShrink: 1, marginVertical: -CHIP_TOUCH_PADDING },
  scroll: { paddingHorizontal: spacing.screen },
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -spacing.screen,
    marginVertical: -CHIP_TOUCH_PADDING,
  },
});
