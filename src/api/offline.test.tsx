import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTestServer, renderApp, waitUntilCached } from '@test/app';
import { screen } from '@testing-library/react-native';

import { OFFLINE_CACHE_KEY } from './offlineCache';

const OFFLINE_BANNER = 'Offline — showing saved data';

async function openCampaign() {
  const server = createTestServer();
  const campaign = await server.scenario.publishCampaign(await server.scenario.createBrandOwner());
  const route = `/campaigns/${campaign.id}`;
  const app = await renderApp({ server, user: await server.scenario.createPromoter(), route });
  await screen.findByRole('button', { name: 'Join campaign' });
  return { app, campaign, route };
}

test('acceptance 10: airplane mode shows the banner and disables Join', async () => {
  const { app, campaign } = await openCampaign();

  app.setOnline(false);

  expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  expect(screen.getByText(campaign.title)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Join campaign' })).toBeDisabled();
});

test('acceptance 10: a cold start in airplane mode opens on saved data', async () => {
  const { app, campaign, route } = await openCampaign();
  await waitUntilCached(campaign.title);
  app.unmount();

  await renderApp({ services: app.services, route, isOnline: false });

  expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  expect(screen.getByText(campaign.title)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Join campaign' })).toBeDisabled();
});

test('reconnecting removes the banner and enables Join', async () => {
  const { app } = await openCampaign();
  app.setOnline(false);

  app.setOnline(true);

  expect(await screen.findByRole('button', { name: 'Join campaign' })).toBeEnabled();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('a cold start with nothing saved keeps the session until the connection returns', async () => {
  const server = createTestServer();
  const app = await renderApp({
    server,
    user: await server.scenario.createPromoter(),
    isOnline: false,
  });
  await screen.findByText('Not saved on this phone yet');

  app.setOnline(true);

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('an account cannot read the cache that another account left', async () => {
  const { app, campaign, route } = await openCampaign();
  await waitUntilCached(campaign.title);
  app.unmount();

  await renderApp({
    services: app.services,
    user: await app.server.scenario.createPromoter(),
    route,
    isOnline: false,
  });

  expect(screen.getByText('Not saved on this phone yet')).toBeVisible();
});

test('the cache never holds the secret of a campaign', async () => {
  const server = createTestServer();
  const { owner, campaign } = await server.scenario.createReferral();
  const setup = await owner.api.get('/campaigns/{id}/setup', { path: { id: campaign.id } });
  await renderApp({
    server,
    user: owner,
    route: `/campaigns/${campaign.id}/dashboard?section=setup`,
  });
  await screen.findByText(setup.postbackUrl);

  // Proves that the cache was saved after the secret had loaded.
  await owner.api.patch('/me', { body: { displayName: 'Renamed Owner' } });
  await waitUntilCached('Renamed Owner');

  expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).not.toContain(setup.secret);
});
