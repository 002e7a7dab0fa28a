import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  /** With Formik, `dirty && !isSubmitting`, so that the form can navigate away when it saves. */
  hasChanges: boolean;
}

/** Asks before Back, the swipe gesture or Android Back leaves a changed form. */
export function UnsavedChangesGuard({ hasChanges }: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  const discardChanges = (): void => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('components.unsavedChanges.title')}
      message={t('components.unsavedChanges.message')}
      cancelLabel={t('components.unsavedChanges.keepEditing')}
      confirmLabel={t('components.unsavedChanges.discard')}
      isDestructive
      onConfirm={discardChanges}
    />
  );
}
