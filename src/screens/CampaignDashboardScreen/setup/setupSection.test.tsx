import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createOwnedReferral, pressButton, renderApp, setSwitch } from '@test/app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openSetup() {
  const fixture = await createOwnedReferral('dashboard?section=setup');
  const fetchSetup = () =>
    fixture.owner.api.get('/campaigns/{id}/setup', { path: { id: fixture.campaign.id } });
  const setup = await fetchSetup();
  await renderApp(fixture);
  await screen.findByText(setup.postbackUrl);
  return { ...fixture, setup, fetchSetup };
}

test('the secret is copied without being shown', async () => {
  const { setup } = await openSetup();

  await pressButton('Copy Campaign secret');

  expect(setStringAsync).toHaveBeenLastCalledWith(setup.secret);
  expect(screen.queryByText(setup.secret, { exact: false })).toBeNull();
});

test('the test command is copied with the test click id', async () => {
  const { setup } = await openSetup();

  await pressButton('Send a test postback');
  await pressButton('Copy Command');

  expect(setStringAsync).toHaveBeenLastCalledWith(
    expect.stringContaining(`clickId=${setup.testClickId}`),
  );
});

test('a passed test postback is confirmed without a refresh', async () => {
  const { scenario, campaign, setup } = await openSetup();

  await scenario.sendPostback(campaign, {
    test: true,
    clickId: setup.testClickId,
    saleAmount: '50',
  });

  expect(await screen.findByText('Your test postback passed')).toBeOnTheScreen();
});

test('the log lists a refused postback with its reason', async () => {
  const { scenario, campaign, link } = await openSetup();

  await expect(
    scenario.sendPostback(campaign, { orderRef: 'A-1', clickId: await scenario.createClick(link) }),
  ).rejects.toThrow();

  expect(await screen.findByText(/^Order A-1/)).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/refused.*saleAmount/);
});

test('a wrong secret is reported', async () => {
  const { scenario, campaign } = await openSetup();

  await expect(scenario.sendPostback(campaign, { secret: 'wrong' })).rejects.toThrow();

  expect(await screen.findByText('The last postback had the wrong secret')).toBeOnTheScreen();
  expect(screen.queryByText('Never')).toBeNull();
});

describe('replacing the secret', () => {
  async function replaceSecret({ revokesCurrent = false } = {}) {
    await pressButton('Replace the secret');
    if (revokesCurrent) await setSwitch('Revoke the current one now', true);
    await pressButton('Replace');
    await screen.findByText('Secret replaced');
  }

  test('keeps the previous secret valid by default', async () => {
    const { setup, fetchSetup } = await openSetup();

    await replaceSecret();

    expect(await fetchSetup()).toMatchObject({
      secret: expect.not.stringContaining(setup.secret),
      previousSecretExpiresAt: expect.any(String),
    });
  });

  test('can revoke the previous secret at once', async () => {
    const { fetchSetup } = await openSetup();

    await replaceSecret({ revokesCurrent: true });

    expect((await fetchSetup()).previousSecretExpiresAt).toBeNull();
  });

  test('offers to revoke the previous secret afterwards', async () => {
    const { fetchSetup } = await openSetup();
    await replaceSecret();

    await pressButton('Revoke the previous secret');
    await pressButton('Revoke');

    expect(await screen.findByText('Previous secret revoked')).toBeOnTheScreen();
    expect((await fetchSetup()).previousSecretExpiresAt).toBeNull();
  });
});
