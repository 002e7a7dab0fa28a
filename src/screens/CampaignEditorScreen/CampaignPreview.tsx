import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CampaignCard } from '@/components/CampaignCard';
import type { BrandIdentity } from '@/components/CampaignHeading';
import { Text } from '@/components/Text';

import { type CampaignValues, parseCommissionValue } from './campaignValues';

interface CampaignPreviewProps {
  brand: BrandIdentity;
  values: CampaignValues;
}

export function CampaignPreview({ brand, values }: CampaignPreviewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="label" color="onSurfaceVariant">
        {t('editor.preview')}
      </Text>
      <CampaignCard
        campaign={{
          ...values,
          brand,
          title: values.title.trim() || t('editor.previewTitle'),
          commissionValue: parseCommissionValue(values) ?? '0',
          cookieDays: Number(values.cookieDays),
        }}
      />
    </>
  );
}
