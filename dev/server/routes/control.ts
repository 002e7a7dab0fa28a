// The routes through which scenarios control the fakes, as in the real server's dev entry.
import { Hono } from 'hono';

import { runJobs } from '../domain/jobs';
import { refuseRequest } from '../errors';
import type { PayoutMode, State } from '../state';
import { parseEmail } from '../validation';

export function createControlRoutes(state: State): Hono {
  return new Hono()
    .get('/code', (context) => {
      const email = parseEmail(context.req.query('email') ?? '');
      const { code } = state.codes.find((row) => row.email === email) ?? refuseRequest('not_found');
      return context.json({ code });
    })
    .put('/clock', async (context) => {
      const { now } = await context.req.json<{ now: string | null }>();
      state.clockOffsetMs = now ? Date.parse(now) - Date.now() : 0;
      return context.body(null, 204);
    })
    .put('/payouts', async (context) => {
      state.payoutMode = (await context.req.json<{ mode: PayoutMode }>()).mode;
      return context.body(null, 204);
    })
    .post('/jobs', (context) => {
      runJobs(state);
      return context.body(null, 204);
    });
}
