import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '@/themes';
import { copyToClipboard } from '@/utils/clipboard';

import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MASKED_VALUE = '•'.repeat(10);

interface CopyFieldProps {
  label: string;
  value: string;
  hint?: string;
  /** Masks the value until the user reveals it. Copy works either way. */
  isSecret?: boolean;
  /** `code` sets commands and snippets in a monospaced font. */
  variant?: 'body' | 'code';
}

export function CopyField({
  label,
  value,
  hint,
  isSecret = false,
  variant = 'body',
}: CopyFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isMasked, setIsMasked] = useState(isSecret);

  const text = (
    <Text variant={variant} selectable={!isMasked} style={styles.value}>
      {isMasked ? MASKED_VALUE : value}
    </Text>
  );

  return (
    <FieldFrame label={label} hint={hint}>
      {/* The lines of a snippet scroll, because wrapping would hide where each ends. */}
      {value.includes('\n') ? (
        <ScrollView horizontal>{text}</ScrollView>
      ) : (
        <View style={styles.fill}>{text}</View>
      )}
      <View style={styles.actions}>
        {isSecret ? (
          <IconButton
            icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
            variant="plain"
            label={t(isMasked ? 'components.showValue' : 'components.hideValue', { label })}
            onPress={() => setIsMasked(!isMasked)}
          />
        ) : null}
        <IconButton
          icon="content-copy"
          variant="plain"
          label={t('components.copyValue', { label })}
          onPress={() => void copyToClipboard(value, t('common.copied'))}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  value: { paddingVertical: spacing.md },
  actions: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    marginTop: 3,
    marginRight: -spacing.md,
  },
});
