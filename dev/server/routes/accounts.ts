import { randomInt, randomUUID } from 'node:crypto';

import type { Session, User } from '@/api/types';

import { requireUser } from '../access';
import { publishTopics } from '../domain/notifications';
import { addTime } from '../domain/time';
import { refuseRequest } from '../errors';
import type { BaseRequest, Handlers } from '../http';
import type { State } from '../state';
import { parseEmail } from '../validation';

const CODE_LIFETIME_MINUTES = 10;

function sendCode(state: State, email: string): void {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  state.codes.unshift({
    email,
    code,
    expiresAt: addTime(state.now, CODE_LIFETIME_MINUTES, 'minutes'),
  });
  state.onCodeSent?.(email, code);
}

function consumeCode(state: State, email: string, code: string): void {
  const match = state.codes.find(
    (row) => row.email === email && row.code === code && state.now < row.expiresAt,
  );
  if (!match) refuseRequest('invalid_code');
  match.expiresAt = state.now;
}

function createUser(state: State, email: string): User {
  const user: User = {
    id: randomUUID(),
    email,
    displayName: null,
    country: null,
    currency: null,
    roles: [],
    language: null,
    payoutEmail: null,
    pushToken: null,
    mutedAlerts: [],
    createdAt: state.now,
  };
  state.users.unshift(user);
  return user;
}

function updateUser(request: BaseRequest, changes: object): User {
  const user = Object.assign(requireUser(request), changes);
  publishTopics(request.state, user.id, ['account']);
  return user;
}

export function createSession(state: State, user: User): Session {
  const session = { token: randomUUID(), user };
  state.sessions.unshift(session);
  return session;
}

/** Revokes the user's session with `token`, or all of the user's sessions. */
export function revokeSessions(state: State, user: User, token?: string): void {
  user.pushToken = null;
  state.sessions = state.sessions.filter((session) =>
    token ? session.token !== token : session.user !== user,
  );
  for (const stream of state.streams) {
    if (!state.sessions.some((session) => session.token === stream.token)) stream.close();
  }
  publishTopics(state, user.id, ['account']);
}

export const accountHandlers: Handlers = {
  'POST /auth/code/request': ({ state, body }) => sendCode(state, parseEmail(body.email)),

  'POST /auth/code/verify': ({ state, body }) => {
    const email = parseEmail(body.email);
    consumeCode(state, email, body.code);
    return createSession(
      state,
      state.users.find((user) => user.email === email) ?? createUser(state, email),
    );
  },

  'DELETE /auth/session': (request) =>
    revokeSessions(request.state, requireUser(request), request.token),

  'DELETE /auth/sessions': (request) => revokeSessions(request.state, requireUser(request)),

  'GET /me': requireUser,

  'PATCH /me': (request) => updateUser(request, request.body),

  'POST /me/payout-email/code': (request) => sendCode(request.state, requireUser(request).email),

  'PUT /me/payout-email': (request) => {
    const { email } = requireUser(request);
    const payoutEmail = parseEmail(request.body.email);
    if (payoutEmail !== email)
      consumeCode(request.state, email, request.body.code ?? refuseRequest('code_required'));
    return updateUser(request, { payoutEmail });
  },
};
