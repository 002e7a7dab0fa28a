import { SUPPORTED_CURRENCIES } from '@/constants/currencies';

import { expect, expectFieldError, expectRefusal, test } from './support';

const email = 'maya@example.com';

test('the config is public', async ({ scenario }) => {
  expect(await scenario.createClient().get('/config')).toEqual({
    latestVersion: '1.0.0',
    minVersion: '1.0.0',
    supportEmail: 'support@vouchmint.example',
  });
});

test('the first sign-in creates an account without a profile', async ({ scenario }) => {
  const { user } = await scenario.signIn(email);

  expect(user).toEqual({
    id: expect.any(String),
    email,
    displayName: null,
    country: null,
    currency: null,
    roles: [],
    language: null,
    payoutEmail: null,
    pushToken: null,
    mutedAlerts: [],
    createdAt: expect.any(String),
  });
});

test('an address is one account whatever its letter case and spaces', async ({ scenario }) => {
  const first = await scenario.signIn(email);
  const second = await scenario.signIn(' Maya@Example.com ');

  expect(second.user.id).toBe(first.user.id);
});

test('a malformed address gets a field error', async ({ scenario }) => {
  await expectFieldError(scenario.signIn('maya'), 'email');
});

test('a sign-in code works once', async ({ scenario }) => {
  const { api } = await scenario.signIn(email);
  const code = await scenario.getCode(email);

  await expectRefusal(
    api.post('/auth/code/verify', { body: { email, code } }),
    422,
    'invalid_code',
  );
});

test('signing out revokes only the current session', async ({ scenario }) => {
  const phone = await scenario.signIn(email);
  const tablet = await scenario.signIn(email);

  await phone.api.delete('/auth/session');

  await expectRefusal(phone.api.get('/me'), 401, 'unauthorized');
  expect(await tablet.api.get('/me')).toMatchObject({ email });
});

test('signing out everywhere revokes the other sessions', async ({ scenario }) => {
  const phone = await scenario.signIn(email);
  const tablet = await scenario.signIn(email);

  await phone.api.delete('/auth/sessions');

  await expectRefusal(tablet.api.get('/me'), 401, 'unauthorized');
});

test('a profile update keeps absent fields and clears null ones', async ({ scenario }) => {
  const { api, user } = await scenario.createPromoter({ language: 'ja' });

  await api.patch('/me', { body: { language: null, mutedAlerts: ['payments'] } });

  expect(await api.get('/me')).toEqual({ ...user, language: null, mutedAlerts: ['payments'] });
});

test('another payout address is refused without a code', async ({ scenario }) => {
  const { api } = await scenario.createPromoter();

  await expectRefusal(api.put('/me/payout-email', { body: { email } }), 422, 'code_required');
});

test('another payout address is accepted with the code sent to the account', async ({
  scenario,
}) => {
  const { api, user } = await scenario.createPromoter();
  await api.post('/me/payout-email/code');
  const code = await scenario.getCode(user.email);

  expect(await api.put('/me/payout-email', { body: { email, code } })).toMatchObject({
    payoutEmail: email,
  });
});

test('every currency that the app offers is accepted', async ({ scenario }) => {
  const { api } = await scenario.createPromoter();

  for (const currency of SUPPORTED_CURRENCIES) {
    await expect(api.patch('/me', { body: { currency } }), currency).resolves.toMatchObject({
      currency,
    });
  }
});
