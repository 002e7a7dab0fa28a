import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import { showErrorToast } from '@/api/errorMessages';
import type { Link } from '@/api/types';
import { CHANNEL_ICONS, SHARE_CHANNELS, type ShareChannel } from '@/constants/channels';
import { useFormatters } from '@/i18n';
import { spacing } from '@/themes';
import { copyToClipboard } from '@/utils/clipboard';
import { formatDisplayUrl } from '@/utils/displayUrl';
import { showToast } from '@/utils/toast';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ChipGroup } from '../ChipGroup';
import { FieldFrame } from '../FieldFrame';
import { InactiveCampaignBanner } from '../InactiveCampaignBanner';
import { Text } from '../Text';
import { LinkQrCode } from './LinkQrCode';
import { ProductLinkControl } from './ProductLinkControl';
import { buildShareUrl } from './shareUrl';

interface LinkSheetProps {
  link: Link;
  isOpen: boolean;
  onClose: () => void;
}

/** A promoter's link, ready to copy, share or scan. */
export function LinkSheet({ link, isOpen, onClose }: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatCommissionValue } = useFormatters();
  const { campaign } = link;
  const isActive = campaign.status === 'active';
  const rewardKind = campaign.commissionType === 'percent' ? 'percent' : campaign.conversionEvent;

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(isActive ? 'linkSheet.title' : 'linkSheet.inactiveTitle')}
      subtitle={
        isActive
          ? t(`linkSheet.reward.${rewardKind}`, { value: formatCommissionValue(campaign) })
          : campaign.title
      }
    >
      <LinkSheetContent link={link} />
    </BottomSheet>
  );
}

function LinkSheetContent({ link }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  const [channel, setChannel] = useState<ShareChannel>();
  const [productUrl, setProductUrl] = useState<string>();

  const { acceptsLinkCodes, destinationUrl, status } = link.campaign;
  const url = buildShareUrl(link.url, { channel, productUrl });
  const [beforeCode, afterCode] = formatDisplayUrl(url).split(link.code);

  const copyLink = (): Promise<void> => copyToClipboard(url, t('linkSheet.copied'));

  // Android's share sheet ignores `url` and cannot report a cancel, so the link is copied first
  // and sent as `message`.
  const shareLink = async (): Promise<void> => {
    await copyLink();
    await Share.share({ message: url }).catch(() =>
      showToast({ message: t('linkSheet.shareFailed'), tone: 'primary', icon: 'content-copy' }),
    );
  };

  return (
    <>
      <InactiveCampaignBanner status={status} />
      <LinkQrCode url={url} code={acceptsLinkCodes ? link.code : undefined} />
      <FieldFrame>
        <Text color="onSurfaceVariant" align="center" numberOfLines={2} style={styles.url}>
          {beforeCode}
          <Text variant="bodyStrong">{link.code}</Text>
          {afterCode}
        </Text>
      </FieldFrame>
      <ChipGroup
        label={t('linkSheet.channel')}
        options={[
          { value: undefined, label: t('linkSheet.anyChannel') },
          ...SHARE_CHANNELS.map((value) => ({
            value,
            label: t(`channels.${value}`),
            icon: CHANNEL_ICONS[value],
          })),
        ]}
        value={channel}
        onChange={setChannel}
      />
      {destinationUrl ? (
        <ProductLinkControl
          destinationUrl={destinationUrl}
          productUrl={productUrl}
          onChange={setProductUrl}
        />
      ) : null}
      <ButtonRow>
        <Button
          label={t('common.copy')}
          icon="content-copy"
          variant="secondary"
          onPress={() => copyLink().catch(showErrorToast)}
        />
        <Button
          label={t('common.share')}
          icon="share-variant"
          onPress={() => shareLink().catch(showErrorToast)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  url: { flex: 1, marginVertical: spacing.sm },
});
