import { createTestServer, pressButton, renderApp } from '@test/app';
import { screen } from '@testing-library/react-native';

import type { CreateCampaignRequest } from '@/api/types';

async function createCampaignFixture(fields?: Partial<CreateCampaignRequest>) {
  const server = createTestServer();
  const owner = await server.scenario.createBrandOwner();
  const campaign = await server.scenario.publishCampaign(owner, fields);
  const user = await server.scenario.createPromoter();
  return { server, owner, campaign, user, route: `/campaigns/${campaign.id}` };
}

async function findLinkCode() {
  return (await screen.findByText(/^[A-Z2-9]{8}$/)).props.children;
}

test('the screen shows the description, commission rule, cookie window and terms', async () => {
  await renderApp(
    await createCampaignFixture({
      description: 'Roasted weekly.',
      terms: 'No paid ads.',
      cookieDays: 45,
    }),
  );

  expect(await screen.findByText('Roasted weekly.')).toBeOnTheScreen();
  expect(screen.getByText('12% of sale')).toBeOnTheScreen();
  expect(screen.getByText('45-day cookie window')).toBeOnTheScreen();
  expect(screen.getByText('No paid ads.')).toBeOnTheScreen();
});

test('the screen says that the rate is locked at the click', async () => {
  await renderApp(await createCampaignFixture());

  expect(await screen.findByText(/The rate is locked at the click/)).toBeOnTheScreen();
});

test('the payment record warns about a brand without funds', async () => {
  await renderApp(await createCampaignFixture());

  expect(await screen.findByText('Not funded in advance')).toBeOnTheScreen();
});

test('acceptance 4: tapping Join twice shows the same code and creates one link', async () => {
  const fixture = await createCampaignFixture();
  await renderApp(fixture);

  await pressButton(/^Join/);
  const firstCode = await findLinkCode();
  await pressButton('Close');
  await pressButton(/^Join/);
  const secondCode = await findLinkCode();

  const links = await fixture.user.api.get('/links');
  expect(secondCode).toBe(firstCode);
  expect(links.items.map((link) => link.code)).toEqual([firstCode]);
});

test('a promoter who joined earlier gets the existing link', async () => {
  const fixture = await createCampaignFixture();
  const link = await fixture.server.scenario.joinCampaign(fixture.user, fixture.campaign);
  await renderApp(fixture);

  await pressButton('Joined · Show my link');

  expect(await findLinkCode()).toBe(link.code);
});

test('a brand-only user takes the promoter role and joins in one step', async () => {
  const fixture = await createCampaignFixture();
  await renderApp({ ...fixture, user: fixture.owner });

  await pressButton('Join campaign');
  await pressButton('Become a promoter');

  expect(await screen.findByText('Your link is ready')).toBeOnTheScreen();
  expect((await fixture.owner.api.get('/me')).roles).toEqual(['promoter', 'brand']);
});

test('Join is disabled offline', async () => {
  const app = await renderApp(await createCampaignFixture());
  await screen.findByRole('button', { name: 'Join campaign' });

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Join campaign' })).toBeDisabled();
});

test('a failed join shows the error and can be tried again', async () => {
  const fixture = await createCampaignFixture();
  fixture.server.failRoute('POST /campaigns/{id}/join');
  await renderApp(fixture);

  await pressButton('Join campaign');

  expect(await screen.findByRole('status')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join campaign' })).toBeEnabled();
});
