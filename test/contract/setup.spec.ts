import type { Referral, Scenario } from '@dev/scenario';

import type { Setup } from '@/api/types';

import { expect, expectRefusal, test, withId } from './support';

let referral: Referral;
let setup: Setup;

function getSetup(api = referral.owner.api) {
  return api.get('/campaigns/{id}/setup', withId(referral.campaign));
}

function rotateSecret(body: { revokePrevious: boolean }) {
  return referral.owner.api.post('/campaigns/{id}/secret', { ...withId(referral.campaign), body });
}

function sendTestPostback(scenario: Scenario, orderRef = 'test') {
  return scenario.sendPostback(referral.campaign, {
    orderRef,
    clickId: setup.testClickId,
    saleAmount: '50',
    test: true,
  });
}

test.beforeEach(async ({ scenario }) => {
  referral = await scenario.createReferral();
  setup = await getSetup();
});

test('the setup gives the URLs on the public origin', ({ serverAddress: { publicUrl } }) => {
  const postbackUrl = `${publicUrl}/postback/${referral.campaign.id}`;

  expect(setup).toMatchObject({
    postbackUrl,
    refundUrl: `${postbackUrl}/refund`,
    scriptUrl: `${publicUrl}/track.js`,
  });
});

test('another brand’s setup is not found', async ({ scenario }) => {
  const { api } = await scenario.createBrandOwner();

  await expectRefusal(getSetup(api), 404, 'not_found');
});

test('a test postback reports the commission', async ({ scenario }) => {
  expect(await sendTestPostback(scenario)).toEqual({
    test: true,
    duplicate: false,
    commission: '6.00',
    currency: 'USD',
  });
});

test('a test postback creates no conversion', async ({ scenario }) => {
  await sendTestPostback(scenario);

  expect((await referral.promoter.api.get('/conversions')).items).toEqual([]);
});

test('the log lists each result, newest first', async ({ scenario }) => {
  await scenario.createConversion(referral, { orderRef: 'first' });
  await scenario.createConversion(referral, { orderRef: 'first' });
  await sendTestPostback(scenario, 'second');
  await expectRefusal(
    scenario.createConversion(referral, { orderRef: 'third', currency: 'EUR' }),
    422,
    'currency_mismatch',
  );

  const { items } = await referral.owner.api.get(
    '/campaigns/{id}/postbacks',
    withId(referral.campaign),
  );

  expect(items).toMatchObject([
    { orderRef: 'third', result: 'refused', errorCode: 'currency_mismatch' },
    { orderRef: 'second', result: 'validated', isTest: true },
    { orderRef: 'first', result: 'duplicate' },
    { orderRef: 'first', result: 'created' },
  ]);
});

test('a wrong secret is refused, and its time is recorded', async ({ scenario }) => {
  await expectRefusal(
    scenario.createConversion(referral, { secret: 'wrong' }),
    401,
    'invalid_secret',
  );

  expect(setup.wrongSecretSeenAt).toBeNull();
  expect(await getSetup()).toMatchObject({ wrongSecretSeenAt: expect.any(String) });
});

test('the previous secret stays valid after a rotation', async ({ scenario }) => {
  const { secret } = await rotateSecret({ revokePrevious: false });

  expect(secret).not.toBe(setup.secret);
  expect(await scenario.createConversion(referral, { secret: setup.secret })).toMatchObject({
    status: 'pending',
  });
});

test('a rotation can revoke the previous secret at once', async ({ scenario }) => {
  await rotateSecret({ revokePrevious: true });

  await expectRefusal(
    scenario.createConversion(referral, { secret: setup.secret }),
    401,
    'invalid_secret',
  );
});

test('the previous secret can be revoked before it expires', async () => {
  const rotated = await rotateSecret({ revokePrevious: false });
  const revoked = await referral.owner.api.delete(
    '/campaigns/{id}/previous-secret',
    withId(referral.campaign),
  );

  expect(rotated.previousSecretExpiresAt).toEqual(expect.any(String));
  expect(revoked).toEqual({ ...rotated, previousSecretExpiresAt: null });
});
