import { useIsRestoring } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useMeQuery } from '@/api/account';
import type { User } from '@/api/types';
import { MessageScreen } from '@/components/MessageScreen';
import { QueryContent } from '@/components/QueryContent';

import { SwitchAccountButton } from './SwitchAccountButton';
import { UserContext } from './useCurrentUser';

/** Renders `children` once the signed-in user is known, from the offline cache or the server. */
export function UserLoader({ children }: { children: (user: User) => ReactNode }): ReactNode {
  const userQuery = useMeQuery();
  const isRestoringCache = useIsRestoring();

  if (userQuery.data) {
    return <UserContext value={userQuery.data}>{children(userQuery.data)}</UserContext>;
  }
  if (isRestoringCache) return null;

  return (
    <MessageScreen>
      <QueryContent query={userQuery} skeleton={<ActivityIndicator size="large" />}>
        {() => null}
      </QueryContent>
      {userQuery.isFetching ? null : <SwitchAccountButton />}
    </MessageScreen>
  );
}
