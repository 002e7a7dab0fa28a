import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/api/errorMessages';
import { useDeletePasskeyMutation } from '@/api/passkeys';
import type { Passkey } from '@/api/types';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatters } from '@/i18n';
import { showToast } from '@/utils/toast';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const { mutateAsync: deletePasskey, isPending } = useDeletePasskeyMutation(passkey.id);
  const date = formatDate(passkey.createdAt);

  function handleDeleted(): void {
    sheet.close();
    showToast({ message: t('settings.passkeys.removed') });
  }

  return (
    <>
      <ListRow
        icon="key-outline"
        title={passkey.name ?? t('settings.passkeys.name', { date })}
        subtitle={
          passkey.lastUsedAt
            ? t('settings.passkeys.lastUsed', { date: formatDate(passkey.lastUsedAt) })
            : t('settings.passkeys.neverUsed')
        }
        trailing={
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('settings.passkeys.removeLabel', { date })}
            isDisabled={!isOnline}
            onPress={sheet.open}
          />
        }
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('settings.passkeys.removeTitle')}
        message={t('settings.passkeys.removeMessage')}
        confirmLabel={t('settings.passkeys.remove')}
        isDestructive
        requiresConnection
        isLoading={isPending}
        onConfirm={() => void deletePasskey().then(handleDeleted, showErrorToast)}
      />
    </>
  );
}
