import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAllSessionsMutation } from '@/api/account';
import { showErrorToast } from '@/api/errorMessages';
import { useSession } from '@/auth';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { useDisclosure } from '@/hooks/useDisclosure';

export function SignOutEverywhereRow(): ReactElement {
  const { t } = useTranslation();
  const { clearSession } = useSession();
  const sheet = useDisclosure();
  const { mutateAsync: deleteAllSessions, isPending } = useDeleteAllSessionsMutation();

  return (
    <>
      <ListRow icon="devices" title={t('settings.signOutEverywhere.action')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('settings.signOutEverywhere.title')}
        message={t('settings.signOutEverywhere.message')}
        confirmLabel={t('settings.signOut.action')}
        isDestructive
        requiresConnection
        isLoading={isPending}
        onConfirm={() => void deleteAllSessions().then(clearSession, showErrorToast)}
      />
    </>
  );
}
