import { Scenario } from '@dev/scenario';
import { createFakeServer } from '@dev/server';

export const API_URL = 'http://vouchmint.test';

export type TestServer = ReturnType<typeof createTestServer>;

type Handler = (request: Request) => Promise<Response>;

const SERVER_ERROR = { status: 500, code: 'internal_error', message: 'The server had a problem.' };

/** Matches `GET /links/{id}`, `GET /links/:id` or a concrete path against a request's own. */
function matchesRoute(route: string, requestLine: string) {
  return new RegExp(`^${route.replace(/\{\w+\}|:\w+/g, '[^/]+')}$`).test(requestLine);
}

/**
 * Starts the in-memory server. `scenario` always reaches it, whereas the app's requests go through
 * `fetch`, which applies the overrides. Each override returns a function that removes it.
 */
export function createTestServer() {
  const server = createFakeServer({ publicUrl: API_URL });
  const overrides = new Map<string, Handler>();
  const requestLines: string[] = [];

  function overrideRoute(route: string, handler: Handler) {
    overrides.set(route, handler);
    return () => void overrides.delete(route);
  }

  return {
    state: server.state,
    scenario: new Scenario({ baseUrl: API_URL, fetch: server.fetch }),
    overrideRoute,

    async fetch(request: Request) {
      const requestLine = `${request.method} ${new URL(request.url).pathname}`;
      requestLines.push(requestLine);
      const override = [...overrides].find(([route]) => matchesRoute(route, requestLine));
      return override ? override[1](request) : server.fetch(request);
    },

    countRequests: (route: string) =>
      requestLines.filter((line) => matchesRoute(route, line)).length,

    /** Answers with an API error: a 500, unless `error` says otherwise. */
    failRoute(route: string, error: Partial<typeof SERVER_ERROR> & { fields?: object } = {}) {
      const { status, ...body } = { ...SERVER_ERROR, ...error };
      return overrideRoute(route, async () => Response.json(body, { status }));
    },

    /** Fails as an unreachable server does. The route `.*` covers every request. */
    disconnectRoute: (route: string) =>
      overrideRoute(route, () => Promise.reject(new TypeError('fetch failed'))),

    /** Holds requests until they are aborted, or the returned function lets them through. */
    hangRoute(route: string) {
      const resumeCallbacks: (() => void)[] = [];
      const removeOverride = overrideRoute(
        route,
        (request) =>
          new Promise((resolve, reject) => {
            request.signal.addEventListener('abort', () => reject(request.signal.reason));
            resumeCallbacks.push(() => request.signal.aborted || resolve(server.fetch(request)));
          }),
      );
      return () => {
        removeOverride();
        resumeCallbacks.forEach((resume) => resume());
      };
    },
  };
}
