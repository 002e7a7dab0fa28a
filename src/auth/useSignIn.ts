import type { Session } from '@/api/types';
import { useLanguagePreference } from '@/i18n';

import { useSession } from './SessionProvider';

/** Returns a function that starts `session`, in its user's language unless the device has one set. */
export function useSignIn(): (session: Session) => Promise<void> {
  const { startSession } = useSession();
  const { preference, setPreference } = useLanguagePreference();

  return async (session) => {
    const { language } = session.user;
    if (language && preference === 'system') await setPreference(language);
    await startSession(session);
  };
}
