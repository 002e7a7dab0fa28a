import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  /** Formik's `dirty`. A form that has saved resets itself to the saved values before it leaves. */
  hasChanges: boolean;
}

/** Asks before Back, the swipe gesture or Android Back leaves a changed form. */
export function UnsavedChangesGuard({ hasChanges }: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  // A form that resets and leaves in the same render is still blocked by its previous state.
  useEffect(() => {
    if (blockedAction && !hasChanges) navigation.dispatch(blockedAction);
  }, [blockedAction, hasChanges, navigation]);

  const discardChanges = (): void => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null && hasChanges}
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
