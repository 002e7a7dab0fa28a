import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CampaignStatus } from '@/api/types';
import { Button, type ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { SubmitAction } from './useCampaignForm';

interface SubmitButtonsProps {
  status: CampaignStatus;
  pendingAction: SubmitAction | undefined;
  onSubmit: (action: SubmitAction) => unknown;
}

export function SubmitButtons({
  status,
  pendingAction,
  onSubmit,
}: SubmitButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canPublish = status !== 'active';

  const getActionProps = (action: SubmitAction): Omit<ButtonProps, 'label'> => ({
    isLoading: pendingAction === action,
    isDisabled: !isOnline || (pendingAction !== undefined && pendingAction !== action),
    onPress: () => onSubmit(action),
  });

  return (
    <>
      <ButtonRow>
        <Button
          {...getActionProps('save')}
          label={t(status === 'draft' ? 'editor.saveDraft' : 'editor.saveChanges')}
          variant={canPublish ? 'secondary' : 'primary'}
        />
        {canPublish ? (
          <Button {...getActionProps('publish')} label={t('campaigns.publish.action')} />
        ) : null}
      </ButtonRow>
      {isOnline ? null : (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('components.unavailableOffline')}
        </Text>
      )}
    </>
  );
}
