import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

import { useSession } from './SessionProvider';

/** Signs out from a screen that cannot reach Settings. */
export function SwitchAccountButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Button
      variant="text"
      size="compact"
      label={t('app.switchAccount')}
      isLoading={isSigningOut}
      onPress={() => {
        setIsSigningOut(true);
        void signOut();
      }}
    />
  );
}
