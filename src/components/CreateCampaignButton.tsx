import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenNewCampaign } from '@/hooks/useOpenNewCampaign';

import { IconButton } from './IconButton';

export function CreateCampaignButton({ size }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openNewCampaign = useOpenNewCampaign();

  return (
    <IconButton
      icon="plus"
      variant="primary"
      size={size}
      label={t('campaigns.create')}
      isDisabled={!isOnline}
      onPress={openNewCampaign}
    />
  );
}
