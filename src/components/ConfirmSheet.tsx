import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { spacing } from '@/themes';

import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the caller closes it, so that it can show `error`. */
  onConfirm: () => void;
  /** Also keeps the sheet open: closing it would not cancel the request, only hide its result. */
  isLoading?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
  requiresConnection?: boolean;
  /** The error of the failed request, if any. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading = false,
  isDestructive = false,
  error,
  children,
  ...confirmButtonProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} isDismissible={!isLoading} title={title}>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
      {error ? <Banner tone="error" message={getErrorMessage(error)} /> : null}
      <ButtonRow>
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          isDisabled={isLoading}
          onPress={onClose}
        />
        <Button
          {...confirmButtonProps}
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </ButtonRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.sm, marginBottom: spacing.sm },
});
