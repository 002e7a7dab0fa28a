import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostbacksQuery } from '@/api/setup';
import { Banner } from '@/components/Banner';

/** Points to Setup until the campaign has accepted a postback. */
export function SetupReminder({ campaignId }: { campaignId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = usePostbacksQuery(campaignId).data;
  if (!entries || entries.some(({ result }) => result !== 'refused')) return null;

  return (
    <Banner
      icon="power-plug-outline"
      title={t('dashboard.connect.title')}
      message={t('dashboard.connect.message')}
      action={{
        label: t('dashboard.connect.action'),
        onPress: () => navigation.navigate('CampaignDashboard', { campaignId, section: 'setup' }),
      }}
    />
  );
}
