import { useEffect, useEffectEvent } from 'react';

import { useUpdateMeMutation } from '@/api/account';
import { useCurrentUser } from '@/auth';
import { useLanguagePreference, type Language } from '@/i18n';

import { useIsOnline } from './useIsOnline';

/** Saves this device's App Language to the account, where null stands for System. */
export function useLanguageSync(): void {
  const user = useCurrentUser();
  const { preference } = useLanguagePreference();
  const isOnline = useIsOnline();
  const updateMe = useUpdateMeMutation();

  // Not reactive to `user`, or two devices in different languages would overwrite each other forever.
  const saveLanguage = useEffectEvent((language: Language | null) => {
    if (language !== user.language) updateMe.mutate({ language });
  });

  useEffect(() => {
    if (isOnline) saveLanguage(preference === 'system' ? null : preference);
  }, [isOnline, preference]);
}
