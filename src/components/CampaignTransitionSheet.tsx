import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CampaignTransition, useTransitionCampaignMutation } from '@/api/campaigns';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/utils/toast';

import { ConfirmSheet } from './ConfirmSheet';
import { ListRow } from './ListRow';

/** The transitions that stop a campaign, which need a confirmation. */
export type StopTransition = Exclude<CampaignTransition, 'publish'>;

interface CampaignTransitionRowProps {
  transition: StopTransition;
  onPress: (transition: StopTransition) => void;
}

/** The row that opens `CampaignTransitionSheet`. */
export function CampaignTransitionRow({
  transition,
  onPress,
}: CampaignTransitionRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFinal = transition === 'archive';

  return (
    <ListRow
      icon={isFinal ? 'archive-outline' : 'pause'}
      tone={isFinal ? 'error' : 'primary'}
      title={t(`campaigns.${transition}.action`)}
      subtitle={t(`campaigns.${transition}.hint`)}
      isDisabled={!isOnline}
      onPress={() => onPress(transition)}
    />
  );
}

interface CampaignTransitionSheetProps {
  campaignId: string;
  /** The sheet is closed while this is null. */
  transition: StopTransition | null;
  onClose: () => void;
}

export function CampaignTransitionSheet({
  campaignId,
  transition: requestedTransition,
  onClose,
}: CampaignTransitionSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useTransitionCampaignMutation();
  const transition = requestedTransition ?? 'pause';

  const closeSheet = (): void => {
    mutation.reset();
    onClose();
  };

  const confirmTransition = (): void =>
    mutation.mutate(
      { id: campaignId, transition },
      {
        onSuccess: () => {
          showToast({ message: t(`campaigns.${transition}.done`) });
          closeSheet();
        },
      },
    );

  return (
    <ConfirmSheet
      isOpen={requestedTransition !== null}
      onClose={closeSheet}
      title={t(`campaigns.${transition}.title`)}
      message={t(`campaigns.${transition}.message`)}
      confirmLabel={t(`campaigns.${transition}.action`)}
      isDestructive={transition === 'archive'}
      requiresConnection
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={confirmTransition}
    />
  );
}
