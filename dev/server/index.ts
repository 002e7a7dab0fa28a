import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { Refusal, refuseRequest } from './errors';
import { mountHandlers } from './http';
import { accountHandlers } from './routes/accounts';
import { brandHandlers } from './routes/brands';
import { campaignHandlers } from './routes/campaigns';
import { createControlRoutes } from './routes/control';
import { conversionHandlers } from './routes/conversions';
import { deletionHandlers } from './routes/deletion';
import { eventHandlers } from './routes/events';
import { fundingHandlers } from './routes/fundings';
import { linkHandlers } from './routes/links';
import { notificationHandlers } from './routes/notifications';
import { createPageRoutes } from './routes/pages';
import { passkeyHandlers } from './routes/passkeys';
import { postbackHandlers } from './routes/postbacks';
import { setupHandlers } from './routes/setup';
import { statementHandlers } from './routes/statements';
import { statisticsHandlers } from './routes/statistics';
import { withdrawalHandlers } from './routes/withdrawals';
import { State } from './state';

export interface FakeServerOptions {
  /** The origin of links, logos and checkout pages. */
  publicUrl?: string;
  onCodeSent?: State['onCodeSent'];
}

export interface FakeServer {
  fetch: (request: Request) => Promise<Response>;
  state: State;
}

/** Creates an empty in-memory server. It starts no timer: jobs run on `POST /dev/jobs`. */
export function createFakeServer(options: FakeServerOptions = {}): FakeServer {
  const state = new State(options.publicUrl ?? 'https://vouchmint.example', options.onCodeSent);
  const app = new Hono();

  app.use(cors());
  mountHandlers(app, state, {
    ...accountHandlers,
    ...brandHandlers,
    ...campaignHandlers,
    ...conversionHandlers,
    ...deletionHandlers,
    ...eventHandlers,
    ...fundingHandlers,
    ...linkHandlers,
    ...notificationHandlers,
    ...passkeyHandlers,
    ...postbackHandlers,
    ...setupHandlers,
    ...statementHandlers,
    ...statisticsHandlers,
    ...withdrawalHandlers,
    'GET /config': () => state.config,
    'GET /health': () => ({ status: 'ok' }),
  });
  app.route('/', createPageRoutes(state));
  app.route('/dev', createControlRoutes(state));
  app.notFound(() => refuseRequest('not_found'));
  app.onError((error, context) => {
    if (error instanceof Refusal) return context.json(error.body, error.status);
    console.error(error);
    return context.json({ code: 'internal_error', message: error.message }, 500);
  });

  return { fetch: async (request) => app.fetch(request), state };
}
