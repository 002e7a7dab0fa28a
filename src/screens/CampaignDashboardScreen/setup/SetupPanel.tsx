import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetupQuery } from '@/api/setup';
import type { Campaign, PostbackLogEntry } from '@/api/types';
import { CopyField } from '@/components/CopyField';
import { QueryContent } from '@/components/QueryContent';

import { PostbackStatusBanner } from './PostbackStatusBanner';
import { SecretControls } from './SecretControls';
import { SetupGuides } from './SetupGuides';

interface SetupPanelProps {
  campaign: Campaign;
  /** Newest first; undefined until the log has loaded. */
  logEntries: readonly PostbackLogEntry[] | undefined;
}

export function SetupPanel({ campaign, logEntries }: SetupPanelProps): ReactElement {
  const { t } = useTranslation();
  const setupQuery = useSetupQuery(campaign.id);
  const statusBanner = logEntries && (
    <PostbackStatusBanner
      campaign={campaign}
      latestEntry={logEntries[0]}
      wrongSecretSeenAt={setupQuery.data?.wrongSecretSeenAt ?? null}
    />
  );

  return (
    <>
      {statusBanner}
      <QueryContent query={setupQuery} layout="banner">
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
