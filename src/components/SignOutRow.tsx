import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/auth';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ConfirmSheet } from './ConfirmSheet';
import { ListRow } from './ListRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const sheet = useDisclosure();
  const signOutMutation = useMutation({ mutationFn: () => signOut(), networkMode: 'always' });

  return (
    <>
      <ListRow
        icon="logout"
        tone="error"
        title={t('settings.signOut.action')}
        titleColor="error"
        trailing={null}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        isDestructive
        isLoading={signOutMutation.isPending}
        onConfirm={signOutMutation.mutate}
      />
    </>
  );
}
