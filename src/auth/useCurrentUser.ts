import { createContext, use } from 'react';

import type { User } from '@/api/types';

export type OnboardedUser = User & { displayName: string; country: string; currency: string };

export const UserContext = createContext<User | null>(null);

export function isOnboarded(user: User): user is OnboardedUser {
  return Boolean(user.displayName && user.country && user.currency && user.roles.length > 0);
}

/** Returns the signed-in user, on any screen that follows onboarding. */
export function useCurrentUser(): OnboardedUser {
  const user = use(UserContext);
  if (!user || !isOnboarded(user)) {
    throw new Error('useCurrentUser must be called inside UserLoader, after onboarding');
  }
  return user;
}
