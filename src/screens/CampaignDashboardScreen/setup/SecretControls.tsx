import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRevokePreviousSecretMutation, useRotateSecretMutation } from '@/api/setup';
import type { Setup } from '@/api/types';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { useFormatters } from '@/i18n';

import { SecretActionRow } from './SecretActionRow';

interface SecretControlsProps {
  campaignId: string;
  setup: Setup;
}

export function SecretControls({ campaignId, setup }: SecretControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { previousSecretExpiresAt, wrongSecretSeenAt } = setup;

  return (
    <>
      <SectionHeader title={t('settings.sections.security')} />
      <RowGroup>
        <ListRow
          accessible
          icon={wrongSecretSeenAt ? 'shield-alert-outline' : 'shield-check-outline'}
          tone={wrongSecretSeenAt ? 'warning' : 'success'}
          title={t('setup.security.wrongSecret')}
          subtitle={
            wrongSecretSeenAt ? formatDateTime(wrongSecretSeenAt) : t('setup.security.never')
          }
        />
        <RotateSecretRow campaignId={campaignId} />
        {previousSecretExpiresAt ? (
          <RevokeSecretRow campaignId={campaignId} expiresAt={previousSecretExpiresAt} />
        ) : null}
      </RowGroup>
    </>
  );
}

function RotateSecretRow({ campaignId }: { campaignId: string }): ReactElement {
  const { t } = useTranslation();
  const rotation = useRotateSecretMutation(campaignId);
  const [revokePrevious, setRevokePrevious] = useState(false);

  return (
    <SecretActionRow
      name="rotate"
      icon="key-change"
      hint={t('setup.rotate.hint')}
      message={t(revokePrevious ? 'setup.rotate.revokeMessage' : 'setup.rotate.message')}
      isDestructive={revokePrevious}
      mutation={rotation}
      onOpen={() => setRevokePrevious(false)}
      onConfirm={(onSuccess) => rotation.mutate({ revokePrevious }, { onSuccess })}
    >
      <RowGroup>
        <SwitchRow
          title={t('setup.rotate.revokeNow')}
          value={revokePrevious}
          onValueChange={setRevokePrevious}
        />
      </RowGroup>
    </SecretActionRow>
  );
}

interface RevokeSecretRowProps {
  campaignId: string;
  expiresAt: string;
}

function RevokeSecretRow({ campaignId, expiresAt }: RevokeSecretRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const revocation = useRevokePreviousSecretMutation(campaignId);

  return (
    <SecretActionRow
      name="revoke"
      icon="key-remove"
      hint={t('setup.revoke.hint', { time: formatDateTime(expiresAt) })}
      message={t('setup.revoke.message')}
      isDestructive
      mutation={revocation}
      onConfirm={(onSuccess) => revocation.mutate(undefined, { onSuccess })}
    />
  );
}
