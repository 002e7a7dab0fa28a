// Identifies a credential by its `id` alone; only the real server verifies signatures.
import { randomBytes, randomUUID } from 'node:crypto';

import type { Passkey } from '@/api/types';

import { requireRow, requireUser } from '../access';
import { refuseRequest } from '../errors';
import { createPage, markCreated, type BaseRequest, type Handlers } from '../http';
import type { State } from '../state';
import { createSession } from './accounts';

const ES256_ALGORITHM = -7;

function startCeremony(state: State, options: object): { challengeId: string; options: object } {
  const challengeId = randomUUID();
  state.challengeIds.add(challengeId);
  return { challengeId, options: { ...options, challenge: randomBytes(32).toString('base64url') } };
}

/** Consumes the challenge and returns the credential's id. */
function finishCeremony(state: State, body: { challengeId: string; credential: unknown }): string {
  if (!state.challengeIds.delete(body.challengeId)) refuseRequest('passkey_challenge_expired');
  return (body.credential as { id: string }).id;
}

function listOwnPasskeys(request: BaseRequest): Passkey[] {
  const user = requireUser(request);
  return request.state.passkeys.filter((row) => row.user === user).map((row) => row.passkey);
}

export const passkeyHandlers: Handlers = {
  'POST /auth/passkeys/registration/options': (request) => {
    const { id, email } = requireUser(request);
    return startCeremony(request.state, {
      rp: { id: new URL(request.state.publicUrl).hostname, name: 'Vouchmint' },
      user: { id: Buffer.from(id).toString('base64url'), name: email, displayName: email },
      pubKeyCredParams: [{ type: 'public-key', alg: ES256_ALGORITHM }],
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
  },

  'POST /auth/passkeys/registration': (request) => {
    const { state, body } = request;
    const passkey = {
      id: randomUUID(),
      name: body.name ?? null,
      createdAt: state.now,
      lastUsedAt: null,
    };
    state.passkeys.unshift({
      user: requireUser(request),
      credentialId: finishCeremony(state, body),
      passkey,
    });
    return markCreated(request, passkey);
  },

  'POST /auth/passkeys/assertion/options': ({ state }) =>
    startCeremony(state, { rpId: new URL(state.publicUrl).hostname, userVerification: 'required' }),

  'POST /auth/passkeys/assertion': ({ state, body }) => {
    const credentialId = finishCeremony(state, body);
    const { user, passkey } =
      state.passkeys.find((row) => row.credentialId === credentialId) ??
      refuseRequest('passkey_unknown');
    passkey.lastUsedAt = state.now;
    return createSession(state, user);
  },

  'GET /me/passkeys': (request) =>
    createPage(listOwnPasskeys(request), request.query, (passkey) => passkey),

  'DELETE /me/passkeys/{id}': (request) => {
    const { state, path } = request;
    const passkey = requireRow(listOwnPasskeys(request), path.id);
    state.passkeys = state.passkeys.filter((row) => row.passkey !== passkey);
  },
};
