import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '@/api/account';
import { ConfirmSheet } from '@/components/ConfirmSheet';

interface PromoterRoleSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onRoleAdded: () => void;
}

/** Offers the promoter role to a user who has only the brand role. */
export function PromoterRoleSheet({
  onRoleAdded,
  ...sheetProps
}: PromoterRoleSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateMeMutation = useUpdateMeMutation();

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('campaignDetail.promoterRole.title')}
      message={t('campaignDetail.promoterRole.message')}
      confirmLabel={t('campaignDetail.promoterRole.confirm')}
      isLoading={updateMeMutation.isPending}
      error={updateMeMutation.error}
      requiresConnection
      onConfirm={() =>
        updateMeMutation.mutate({ roles: ['promoter', 'brand'] }, { onSuccess: onRoleAdded })
      }
    />
  );
}
