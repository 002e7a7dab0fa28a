import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/api/types';
import {
  CampaignTransitionRow,
  CampaignTransitionSheet,
  type StopTransition,
} from '@/components/CampaignTransitionSheet';
import { RowSection } from '@/components/RowSection';

export function ManageRows({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const [transition, setTransition] = useState<StopTransition | null>(null);

  return (
    <>
      <RowSection label={t('editor.manage')}>
        {campaign.status === 'active' ? (
          <CampaignTransitionRow transition="pause" onPress={setTransition} />
        ) : null}
        <CampaignTransitionRow transition="archive" onPress={setTransition} />
      </RowSection>
      <CampaignTransitionSheet
        campaignId={campaign.id}
        transition={transition}
        onClose={() => setTransition(null)}
      />
    </>
  );
}
