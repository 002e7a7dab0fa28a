import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetupQuery } from '@/api/setup';
import type { Campaign } from '@/api/types';
import { CopyField } from '@/components/CopyField';
import { QueryContent } from '@/components/QueryContent';

import { SecretControls } from './SecretControls';
import { SetupGuides } from './SetupGuides';

interface SetupPanelProps {
  campaign: Campaign;
  statusBanner: ReactNode;
}

export function SetupPanel({ campaign, statusBanner }: SetupPanelProps): ReactElement {
  const { t } = useTranslation();
  const setupQuery = useSetupQuery(campaign.id);

  return (
    <>
      {statusBanner}
      <QueryContent query={setupQuery}>
        {(setup) => (
          <>
            <CopyField label={t('setup.postbackUrl')} value={setup.postbackUrl} variant="code" />
            <CopyField
              label={t('setup.secret')}
              value={setup.secret}
              hint={t('setup.secretHint')}
              variant="code"
              isSecret
            />
            <SetupGuides campaign={campaign} setup={setup} statusBanner={statusBanner} />
            <SecretControls campaignId={campaign.id} setup={setup} />
          </>
        )}
      </QueryContent>
    </>
  );
}
