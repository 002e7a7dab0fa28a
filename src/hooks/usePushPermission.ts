import { useQuery } from '@tanstack/react-query';

import { useServices, type PushPermission } from '@/services';

interface PushPermissionState {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  /** Shows the system's prompt. `usePushTokenSync` saves the token once permission is granted. */
  requestPermission: () => Promise<void>;
}

export function usePushPermission(): PushPermissionState {
  const { push } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    // The user may have changed it in the system settings.
    refetchOnWindowFocus: 'always',
    meta: { persist: false },
  });

  const requestPermission = async (): Promise<void> => {
    await push.register();
    await refetch();
  };
  return { permission, requestPermission };
}
