import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/utils/toast';

interface SecretActionRowProps {
  name: 'rotate' | 'revoke';
  icon: IconName;
  hint: string;
  /** States the consequence of confirming. */
  message: string;
  isDestructive: boolean;
  mutation: { isPending: boolean; error: unknown; reset: () => void };
  onOpen?: () => void;
  onConfirm: (onSuccess: () => void) => void;
  children?: ReactNode;
}

/** A row that changes the campaign's secrets after a confirmation. */
export function SecretActionRow({
  name,
  icon,
  hint,
  mutation,
  onOpen,
  onConfirm,
  ...sheetProps
}: SecretActionRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();

  const openSheet = (): void => {
    mutation.reset();
    onOpen?.();
    sheet.open();
  };

  const showSuccess = (): void => {
    sheet.close();
    showToast({ message: t(`setup.${name}.done`) });
  };

  return (
    <>
      <ListRow
        icon={icon}
        title={t(`setup.${name}.action`)}
        subtitle={hint}
        isDisabled={!isOnline}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`setup.${name}.title`)}
        confirmLabel={t(`setup.${name}.confirm`)}
        requiresConnection
        isLoading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => onConfirm(showSuccess)}
      />
    </>
  );
}
