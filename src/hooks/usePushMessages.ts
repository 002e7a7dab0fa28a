import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateTopics } from '@/api/topics';
import { useServices } from '@/services';

/** Refreshes the inbox when a push arrives, and opens it when the user taps one. */
export function usePushMessages(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      push.onMessage(({ wasTapped }) => {
        void invalidateTopics(queryClient, ['notifications']);
        if (wasTapped) navigation.navigate('Notifications');
      }),
    [navigation, push, queryClient],
  );
}
