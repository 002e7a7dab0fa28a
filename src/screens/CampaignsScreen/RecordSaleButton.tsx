import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/api/types';
import { Button } from '@/components/Button';
import { SelectSheet } from '@/components/SelectSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/i18n';
import { canRecordSale } from '@/utils/campaign';

/** Opens Record a sale in one tap, or asks for the campaign when several take sales by code. */
export function RecordSaleButton({
  campaigns,
}: {
  campaigns: readonly Campaign[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatCommission } = useFormatters();
  const navigation = useNavigation();
  const sheet = useDisclosure();

  const options = campaigns.filter(canRecordSale).map((campaign) => ({
    value: campaign.id,
    label: campaign.title,
    description: formatCommission(campaign),
  }));
  const [firstOption] = options;
  if (!firstOption) return null;

  const openRecordSale = (campaignId: string): void =>
    navigation.navigate('RecordSale', { campaignId });

  return (
    <>
      <Button
        icon="qrcode-scan"
        label={t('recordSale.title')}
        requiresConnection
        onPress={() => (options.length > 1 ? sheet.open() : openRecordSale(firstOption.value))}
      />
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('campaigns.chooseCampaign')}
        options={options}
        value={undefined}
        onSelect={openRecordSale}
      />
    </>
  );
}
