import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { sizes, spacing } from '@/themes';

import { Icon } from './Icon';
import { type SelectOption, SelectSheet } from './SelectSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectButtonProps<Value> {
  /** The sheet's title and the screen reader label. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `section` makes the button the heading of what it controls. */
  variant?: 'chip' | 'section';
}

/** The current choice as text with a chevron, which opens a sheet of the options. */
export function SelectButton<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'chip',
}: SelectButtonProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedLabel}
        onPress={sheet.open}
        style={styles.button}
      >
        <Text variant={variant} color={variant === 'chip' ? 'onSurfaceVariant' : 'onSurface'}>
          {selectedLabel}
        </Text>
        <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
      </Touchable>
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
