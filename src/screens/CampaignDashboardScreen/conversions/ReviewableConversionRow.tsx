import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApproveConversionMutation } from '@/api/conversions';
import { showErrorToast } from '@/api/errorMessages';
import type { Conversion } from '@/api/types';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConversionRow } from '@/components/ConversionRow';
import { useFormatters } from '@/i18n';
import { playSuccessHaptic } from '@/utils/haptics';
import { showToast } from '@/utils/toast';

interface ReviewProps {
  conversion: Conversion;
  onReject: (conversion: Conversion) => void;
}

/** A conversion as its brand sees it, with Reject and Approve while it is pending. */
export function ReviewableConversionRow({ conversion, onReject }: ReviewProps): ReactElement {
  const isPending = conversion.status === 'pending' && !conversion.voidedAt;

  return (
    <ConversionRow
      conversion={conversion}
      variant="brand"
      actions={isPending ? <ReviewButtons conversion={conversion} onReject={onReject} /> : null}
    />
  );
}

function ReviewButtons({ conversion, onReject }: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const approval = useApproveConversionMutation();
  // The row stays pending until its list has been refetched.
  const isApproving = approval.isPending || approval.isSuccess;

  const showApproval = ({ commission, currency }: Conversion): void => {
    playSuccessHaptic();
    showToast({
      message: t('dashboard.approve.done', { amount: formatMoney(commission, currency) }),
    });
  };

  return (
    <ButtonRow>
      <Button
        label={t('dashboard.reject.action')}
        variant="secondary"
        size="compact"
        requiresConnection
        isDisabled={isApproving}
        onPress={() => onReject(conversion)}
      />
      <Button
        label={t('dashboard.approve.action')}
        size="compact"
        requiresConnection
        isLoading={isApproving}
        onPress={() =>
          approval.mutateAsync({ id: conversion.id }).then(showApproval, showErrorToast)
        }
      />
    </ButtonRow>
  );
}
