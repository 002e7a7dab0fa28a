import { use } from 'react';

import { IsLiveContext } from '@/contexts/IsLiveContext';

/** Returns true while the event stream is delivering; false while polling or offline. */
export function useIsLive(): boolean {
  return use(IsLiveContext);
}
