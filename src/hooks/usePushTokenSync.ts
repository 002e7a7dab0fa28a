import { useEffect, useEffectEvent } from 'react';

import { useUpdateMeMutation } from '@/api/account';
import { useCurrentUser } from '@/auth';
import { useServices } from '@/services';

import { useIsOnline } from './useIsOnline';
import { usePushPermission } from './usePushPermission';

/** Saves the device token to the account. The system may replace the token between launches. */
export function usePushTokenSync(): void {
  const { push } = useServices();
  const user = useCurrentUser();
  const { permission } = usePushPermission();
  const isOnline = useIsOnline();
  const updateMe = useUpdateMeMutation();
  // Revoking any other session of the account also clears its push token.
  const isTokenMissing = !user.pushToken;

  const saveToken = useEffectEvent((pushToken: string | null) => {
    if (pushToken && pushToken !== user.pushToken) updateMe.mutate({ pushToken });
  });

  useEffect(() => {
    if (permission === 'granted' && isOnline) void push.register().then(saveToken);
  }, [isOnline, isTokenMissing, permission, push]);
}
