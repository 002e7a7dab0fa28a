import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes';

import { IconButton } from './IconButton';
import { Input } from './Input';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder and the screen reader label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Input
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      trailing={
        value ? (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('components.clearSearch')}
              onPress={() => onChangeText('')}
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
