import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/api/config';
import type { Brand } from '@/api/types';
import { useCurrentUser } from '@/auth';
import { Button } from '@/components/Button';
import { CopyField } from '@/components/CopyField';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryContent } from '@/components/QueryContent';
import { SummaryCard } from '@/components/SummaryCard';
import { showToast } from '@/utils/toast';

import { PaywallLayout } from './PaywallLayout';

/** The paywall where no store sells plans and the operator activates them on request. */
export function PlanRequest({ brand }: { brand: Brand }): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const configQuery = useConfigQuery();
  const supportEmail = configQuery.data?.supportEmail;

  const openMailApp = (): void => {
    const subject = encodeURIComponent(t('paywall.request.subject', { brand: brand.name }));
    const body = encodeURIComponent(t('paywall.request.body', { brand: brand.name, email }));
    openURL(`mailto:${supportEmail}?subject=${subject}&body=${body}`).catch(() =>
      showToast({ message: t('paywall.request.noMailApp'), tone: 'error' }),
    );
  };

  return (
    <PaywallLayout
      offer={
        <SummaryCard
          icon="email-outline"
          title={t('paywall.request.title')}
          message={t(
            supportEmail === null
              ? 'paywall.request.messageWithoutEmail'
              : 'paywall.request.message',
          )}
        />
      }
      footer={
        supportEmail ? (
          <Button icon="email-outline" label={t('paywall.request.action')} onPress={openMailApp} />
        ) : null
      }
    >
      <QueryContent
        query={configQuery}
        layout="banner"
        skeleton={<ListSkeleton layout="grouped" rowCount={1} />}
      >
        {() => (
          <CopyField
            label={t(
              supportEmail ? 'paywall.request.supportEmail' : 'paywall.request.accountEmail',
            )}
            value={supportEmail ?? email}
            hint={t('paywall.request.waiting')}
          />
        )}
      </QueryContent>
    </PaywallLayout>
  );
}
