import { getAdapter, type AxiosAdapter } from 'axios';

export type Fetch = (request: Request) => Promise<Response>;

/** Returns an axios transport that sends each request through `fetch`. */
export function createFetchAdapter(fetch: Fetch): AxiosAdapter {
  return getAdapter('fetch', { env: { fetch: (request) => fetch(request as Request) } });
}
