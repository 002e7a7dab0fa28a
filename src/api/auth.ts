import { useServices, type WebAuthnJson } from '@/services';

import type { RequestCodeRequest, Session, VerifyCodeRequest } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useRequestCodeMutation(): ApiMutation<void, RequestCodeRequest> {
  return useApiMutation({
    sendRequest: (client, body) => client.post('/auth/code/request', { body }),
  });
}

export function useVerifyCodeMutation(): ApiMutation<Session, VerifyCodeRequest> {
  return useApiMutation({
    sendRequest: (client, body) => client.post('/auth/code/verify', { body }),
  });
}

/** Runs the whole assertion ceremony. The result is null when the user cancels it. */
export function usePasskeySignInMutation(): ApiMutation<Session | null> {
  const { passkeys } = useServices();
  return useApiMutation({
    sendRequest: async (client) => {
      const { challengeId, options } = await client.post('/auth/passkeys/assertion/options');
      const credential = await passkeys.getCredential(options as WebAuthnJson);
      return (
        credential && client.post('/auth/passkeys/assertion', { body: { challengeId, credential } })
      );
    },
  });
}
