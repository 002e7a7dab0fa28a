import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccountMutation, useDeletionPreviewQuery } from '@/api/account';
import { useOwnBrandQuery } from '@/api/brands';
import { showErrorToast } from '@/api/errorMessages';
import { useSession } from '@/auth';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { RowSection } from '@/components/RowSection';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/utils/toast';

import { DeletionAmounts } from './DeletionAmounts';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { clearSession } = useSession();
  const sheet = useDisclosure();
  const brand = useOwnBrandQuery().data;
  const previewQuery = useDeletionPreviewQuery();
  const mutation = useDeleteAccountMutation();
  const preview = previewQuery.data;

  async function deleteAccount(): Promise<void> {
    await mutation.mutateAsync();
    await clearSession();
    showToast({ message: t('settings.deleteAccount.done') });
  }

  return (
    <ScrollScreen
      title={t('settings.deleteAccount.title')}
      onRefresh={previewQuery.refetch}
      footer={
        <Button
          variant="destructive"
          label={t('settings.deleteAccount.action')}
          requiresConnection
          isDisabled={!preview || preview.hasWithdrawalInProgress}
          disabledReason={preview && t('settings.deleteAccount.blocked')}
          onPress={sheet.open}
        />
      }
    >
      <QueryContent query={previewQuery}>
        {(data) => (
          <>
            <DeletionAmounts preview={data} />
            <RowSection label={t('settings.deleteAccount.data.label')}>
              <ListRow
                icon="account-remove-outline"
                tone="error"
                title={t('settings.deleteAccount.data.profile.title')}
                subtitle={t('settings.deleteAccount.data.profile.description')}
              />
              {brand ? (
                <ListRow
                  icon="archive-outline"
                  tone="warning"
                  title={t('settings.deleteAccount.data.campaigns.title')}
                  subtitle={t('settings.deleteAccount.data.campaigns.description')}
                />
              ) : null}
              <ListRow
                icon="incognito"
                title={t('settings.deleteAccount.data.conversions.title')}
                subtitle={t('settings.deleteAccount.data.conversions.description')}
              />
            </RowSection>
            <ConfirmSheet
              isOpen={sheet.isOpen}
              onClose={sheet.close}
              title={t('settings.deleteAccount.confirmation.title')}
              message={t('settings.deleteAccount.confirmation.message')}
              confirmLabel={t('settings.deleteAccount.confirmation.action')}
              isDestructive
              requiresConnection
              isLoading={mutation.isPending}
              onConfirm={() => void deleteAccount().catch(showErrorToast)}
            >
              <DeletionAmounts preview={data} />
            </ConfirmSheet>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
