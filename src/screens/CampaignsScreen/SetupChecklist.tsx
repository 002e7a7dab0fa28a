import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Brand, BrandChecklist, Campaign } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useOpenNewCampaign } from '@/hooks/useOpenNewCampaign';
import { sellsOnlyInPerson } from '@/utils/campaign';

interface SetupChecklistProps {
  checklist: BrandChecklist;
  brand: Brand;
  campaigns: readonly Campaign[];
}

interface ChecklistStep {
  name: 'plan' | 'campaign' | 'postback' | 'sale' | 'funds';
  icon: IconName;
  isComplete: boolean;
  onPress: () => void;
}

/** What a new brand has left to do. It disappears once every step is complete. */
export function SetupChecklist(props: SetupChecklistProps): ReactElement | null {
  const { t } = useTranslation();
  const steps = useChecklistSteps(props);
  const completedCount = steps.filter((step) => step.isComplete).length;
  // An expired plan has its own notice, and does not make an established brand new again.
  if (completedCount === steps.length || props.brand.planStatus === 'expired') return null;

  const progressLabel = t('campaigns.checklist.progress', {
    completed: completedCount,
    total: steps.length,
  });

  return (
    <>
      <SectionHeader
        title={t('campaigns.checklist.title')}
        trailing={
          <Text variant="caption" color="onSurfaceVariant">
            {progressLabel}
          </Text>
        }
      />
      <ProgressBar label={progressLabel} progress={completedCount / steps.length} tone="success" />
      <RowGroup>
        {steps.map(({ name, icon, isComplete, onPress }) =>
          isComplete ? (
            <ListRow
              key={name}
              accessible
              icon="check"
              tone="success"
              title={t(`campaigns.checklist.${name}.title`)}
              titleColor="onSurfaceVariant"
              value={t('common.done')}
            />
          ) : (
            <ListRow
              key={name}
              icon={icon}
              title={t(`campaigns.checklist.${name}.title`)}
              subtitle={t(`campaigns.checklist.${name}.hint`)}
              onPress={onPress}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}

function useChecklistSteps({ checklist, brand, campaigns }: SetupChecklistProps): ChecklistStep[] {
  const navigation = useNavigation();
  const openNewCampaign = useOpenNewCampaign();
  const draft = campaigns.find(({ status }) => status === 'draft');
  const publishedCampaign = campaigns.find(
    ({ status }) => status === 'active' || status === 'paused',
  );
  const isInPerson = publishedCampaign
    ? publishedCampaign.destinationUrl === null
    : sellsOnlyInPerson(brand);

  const openEditor = (): void =>
    draft ? navigation.navigate('CampaignEditor', { campaignId: draft.id }) : openNewCampaign();

  const openTracking = (): void => {
    const campaignId = publishedCampaign?.id;
    if (campaignId === undefined) {
      openEditor();
    } else if (isInPerson) {
      navigation.navigate('RecordSale', { campaignId });
    } else {
      navigation.navigate('CampaignDashboard', { campaignId, section: 'setup' });
    }
  };

  return [
    {
      name: 'plan',
      icon: 'star-four-points-outline',
      isComplete: checklist.hasPlan,
      onPress: () => navigation.navigate('Paywall'),
    },
    {
      name: 'campaign',
      icon: 'bullhorn-outline',
      isComplete: checklist.hasPublishedCampaign,
      onPress: openEditor,
    },
    {
      name: isInPerson ? 'sale' : 'postback',
      icon: isInPerson ? 'qrcode-scan' : 'flask-outline',
      isComplete: checklist.hasVerifiedTracking,
      onPress: openTracking,
    },
    {
      name: 'funds',
      icon: 'bank-outline',
      isComplete: checklist.hasFunds,
      onPress: () =>
        navigation.navigate('Home', { screen: 'Earnings', params: { view: 'funding' } }),
    },
  ];
}
