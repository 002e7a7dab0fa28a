import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversion } from '@/api/types';
import { useFormatters } from '@/i18n';
import { type ColorName, spacing, type Tone } from '@/themes';
import { isPositiveAmount } from '@/utils/money';

import { DetailRow } from './DetailRow';
import type { IconName } from './Icon';
import { MoneyText } from './MoneyText';

type ConversionState = Conversion['status'] | 'awaitingFunds' | 'voided';

const STATE_STYLES: Record<
  ConversionState,
  { icon: IconName; tone: Tone; amountColor: ColorName }
> = {
  pending: { icon: 'clock-outline', tone: 'warning', amountColor: 'onSurface' },
  awaitingFunds: { icon: 'timer-sand', tone: 'warning', amountColor: 'onSurface' },
  approved: { icon: 'check', tone: 'success', amountColor: 'success' },
  paid: { icon: 'check-all', tone: 'success', amountColor: 'success' },
  rejected: { icon: 'close', tone: 'error', amountColor: 'onSurfaceVariant' },
  voided: { icon: 'cancel', tone: 'neutral', amountColor: 'onSurfaceVariant' },
};

interface ConversionRowProps {
  conversion: Conversion;
  /** `brand` leads with the order and names the promoter. */
  variant?: 'promoter' | 'brand';
  /** Leads with the campaign's title, for a promoter's list that mixes campaigns. */
  showsCampaign?: boolean;
  /** Shown under the row, such as Approve and Reject. */
  actions?: ReactNode;
}

/** A row of a grouped card: one conversion with its state and the reason for it. */
export function ConversionRow({
  conversion,
  variant = 'promoter',
  showsCampaign = false,
  actions,
}: ConversionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { currency, saleAmount, refundedAmount } = conversion;

  const state = getConversionState(conversion);
  const { icon, tone, amountColor } = STATE_STYLES[state];
  const isBrand = variant === 'brand';
  const stateLabel = t(
    `conversions.states.${isBrand && state === 'awaitingFunds' ? 'awaitingOwnFunds' : state}`,
  );
  const subject = isBrand
    ? getOrderTitle(conversion, t)
    : showsCampaign && conversion.campaignTitle;

  const stateLine = joinParts([
    subject && stateLabel,
    state === 'pending'
      ? t('conversions.approvesOn', { date: formatDate(conversion.approvableAt) })
      : formatDate(conversion.voidedAt ?? conversion.approvedAt ?? conversion.occurredAt),
  ]);
  const saleLine = joinParts([
    isBrand && (conversion.promoterName ?? t('conversions.deletedPromoter')),
    saleAmount && t('conversions.sale', { amount: formatMoney(saleAmount, currency) }),
  ]);
  const refundLine =
    isPositiveAmount(refundedAmount) &&
    t('conversions.refunded', { amount: formatMoney(refundedAmount, currency) });
  const detailLines = subject ? [saleLine, stateLine] : [joinParts([stateLine, saleLine])];

  return (
    <>
      <DetailRow
        icon={icon}
        tone={tone}
        title={subject || stateLabel}
        maxTitleLines={showsCampaign ? 2 : undefined}
        details={[...detailLines, refundLine, getCancellationReason(conversion, t)]}
        trailing={
          <MoneyText
            amount={conversion.commission}
            currency={currency}
            color={amountColor}
            style={(state === 'rejected' || state === 'voided') && styles.cancelledAmount}
          />
        }
      />
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </>
  );
}

function getConversionState({ status, voidedAt, awaitingFunds }: Conversion): ConversionState {
  if (voidedAt) return 'voided';
  return awaitingFunds ? 'awaitingFunds' : status;
}

function getOrderTitle({ source, orderRef }: Conversion, t: TFunction): string {
  return source === 'app' ? t('conversions.recordedInApp') : t('conversions.order', { orderRef });
}

function getCancellationReason(conversion: Conversion, t: TFunction): string | null {
  const cause = conversion.cancellationCause;
  if (!cause) return null;
  if (cause === 'brand') return t('conversions.reason', { reason: conversion.rejectionReason });
  if (cause === 'operator') return t('conversions.reason', { reason: conversion.voidReason });
  return t(`conversions.causes.${cause}`);
}

function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
  cancelledAmount: { textDecorationLine: 'line-through' },
});
