import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/ApiError';
import { showErrorToast } from '@/api/errorMessages';
import { usePasskeysQuery, useRegisterPasskeyMutation } from '@/api/passkeys';
import type { Passkey } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { SummaryCard } from '@/components/SummaryCard';
import { showToast } from '@/utils/toast';

import { PasskeyRow } from './PasskeyRow';

function renderPasskey(passkey: Passkey): ReactElement {
  return <PasskeyRow passkey={passkey} />;
}

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const passkeysQuery = usePasskeysQuery();
  const { mutateAsync: registerPasskey, isPending } = useRegisterPasskeyMutation();

  async function addPasskey(): Promise<void> {
    try {
      if (await registerPasskey()) showToast({ message: t('settings.passkeys.added') });
    } catch (error) {
      if (error instanceof ApiError) showErrorToast(error);
      else showToast({ message: t('settings.passkeys.addFailed'), tone: 'error' });
    }
  }

  return (
    <ListScreen
      title={t('settings.passkeys.title')}
      header={
        <SummaryCard
          icon="fingerprint"
          title={t('settings.passkeys.summaryTitle')}
          message={t('settings.passkeys.summaryMessage')}
        />
      }
      query={passkeysQuery}
      layout="grouped"
      renderItem={renderPasskey}
      emptyState={
        <EmptyState
          icon="key-outline"
          title={t('settings.passkeys.emptyTitle')}
          message={t('settings.passkeys.emptyMessage')}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('settings.passkeys.add')}
          requiresConnection
          isLoading={isPending}
          onPress={addPasskey}
        />
      }
    />
  );
}
