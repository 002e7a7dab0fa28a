import type { ApiClient } from '@/api/client';

import { SoftwareAuthenticator } from './SoftwareAuthenticator';
import { expect, expectRefusal, test as baseTest, withId } from './support';

const test = baseTest.extend<{ authenticator: SoftwareAuthenticator }>({
  authenticator: ({ serverAddress }, provide) =>
    provide(new SoftwareAuthenticator(serverAddress.publicUrl)),
});

async function createAssertion(api: ApiClient, authenticator: SoftwareAuthenticator) {
  const { challengeId, options } = await api.post('/auth/passkeys/assertion/options');
  return { body: { challengeId, credential: authenticator.getCredential(options) } };
}

test('a registered passkey is listed', async ({ scenario, authenticator }) => {
  const { api } = await scenario.createPromoter();

  const { id } = await authenticator.registerPasskey(api, 'Phone');

  expect((await api.get('/me/passkeys')).items).toMatchObject([
    { id, name: 'Phone', lastUsedAt: null },
  ]);
});

test('a passkey signs in without an email address', async ({ scenario, authenticator }) => {
  const { api, user } = await scenario.createPromoter();
  await authenticator.registerPasskey(api);
  const signedOutApi = scenario.createClient();

  const assertion = await createAssertion(signedOutApi, authenticator);
  const { token } = await signedOutApi.post('/auth/passkeys/assertion', assertion);

  expect(await scenario.createClient(token).get('/me')).toEqual(user);
});

test('a challenge works once', async ({ scenario, authenticator }) => {
  const { api } = await scenario.createPromoter();
  await authenticator.registerPasskey(api);
  const assertion = await createAssertion(api, authenticator);
  await api.post('/auth/passkeys/assertion', assertion);

  await expectRefusal(
    api.post('/auth/passkeys/assertion', assertion),
    422,
    'passkey_challenge_expired',
  );
});

test('a removed passkey no longer signs in', async ({ scenario, authenticator }) => {
  const { api } = await scenario.createPromoter();
  await api.delete('/me/passkeys/{id}', withId(await authenticator.registerPasskey(api)));

  const assertion = await createAssertion(api, authenticator);

  await expectRefusal(api.post('/auth/passkeys/assertion', assertion), 422, 'passkey_unknown');
});
