import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { spacing } from '@/themes';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { type SelectOption, SelectSheet } from './SelectSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> {
  /** The name of a value in the enclosing Formik form. */
  name: string;
  label: string;
  options: readonly SelectOption<Value>[];
  placeholder?: string;
  hint?: string;
  isDisabled?: boolean;
  onChange?: (value: Value) => void;
}

export function SelectField<Value>({
  name,
  label,
  options,
  placeholder,
  hint,
  isDisabled,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [field, meta, { setValue }] = useField<Value>(name);
  const sheet = useDisclosure();

  const selectedOption = options.find((option) => option.value === field.value);
  const text = selectedOption?.label ?? placeholder ?? t('components.choose');

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={meta.touched ? meta.error : undefined}
      isDisabled={isDisabled}
    >
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        disabled={isDisabled}
        onPress={sheet.open}
        style={styles.button}
      >
        <Text color={selectedOption ? 'onSurface' : 'placeholder'} style={styles.text}>
          {text}
        </Text>
        <Icon
          name={isDisabled ? 'lock-outline' : 'chevron-down'}
          size={20}
          color="onSurfaceVariant"
        />
      </Touchable>
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={options}
        value={field.value}
        onSelect={(value) => {
          void setValue(value);
          onChange?.(value);
        }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.card,
  },
  text: { flex: 1, fontSize: 16 },
});
