import { screen, waitFor } from '@testing-library/react-native';

import { createTestServer, pressButton, renderApp, waitUntilCached } from '@test/app';

const route = '/campaigns';

test('completing the plan step returns to an updated checklist', async () => {
  const server = createTestServer();
  await renderApp({
    server,
    user: await server.scenario.createBrandOwner({ hasPlan: false }),
    route,
  });
  await screen.findByText('0 of 4 done');

  await pressButton(/Choose a plan/);
  await pressButton('Subscribe');

  expect(await screen.findByText('1 of 4 done')).toBeOnTheScreen();
});

test('the campaign step continues an existing draft', async () => {
  const server = createTestServer();
  const user = await server.scenario.createBrandOwner();
  await server.scenario.createCampaign(user, { title: 'Unfinished' });
  await renderApp({ server, user, route });
  await screen.findByText('Unfinished');

  await pressButton(/Publish a campaign/);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Unfinished');
});

test('the postback step opens the Setup section', async () => {
  const server = createTestServer();
  const { owner, campaign } = await server.scenario.createReferral();
  await renderApp({ server, user: owner, route });
  await screen.findByText(campaign.title);

  await pressButton(/Send a test postback/);

  expect(await screen.findByRole('radio', { name: 'Setup' })).toBeChecked();
});

test('a local brand without a website records a sale instead of sending a postback', async () => {
  const server = createTestServer();
  const user = await server.scenario.createBrandOwner({
    brand: { category: 'local', website: null },
  });

  await renderApp({ server, user, route });

  expect(await screen.findByText('Record your first sale')).toBeOnTheScreen();
  expect(screen.queryByText('Send a test postback')).toBeNull();
});

test('the funds step opens Funding, also for an account with both roles', async () => {
  const server = createTestServer();
  const user = await server.scenario.createBrandOwner({ roles: ['promoter', 'brand'] });
  await renderApp({ server, user, route });

  await pressButton(/Add funds/);

  expect(await screen.findByRole('heading', { name: 'Funding' })).toBeOnTheScreen();
});

test('the checklist disappears when its last step is complete', async () => {
  const server = createTestServer();
  const referral = await server.scenario.createReferral();
  await server.scenario.fundBrand(referral.owner, '100');
  await renderApp({ server, user: referral.owner, route });
  await screen.findByText('3 of 4 done');

  await server.scenario.createConversion(referral);

  await waitFor(() => expect(screen.queryByText('Get started')).not.toBeOnTheScreen());
});

test('an expired plan does not bring the checklist back', async () => {
  const server = createTestServer();
  const { owner } = await server.scenario.createAvailableBalance('25.00');
  await server.scenario.advanceClock(40);
  await server.scenario.runJobs();

  await renderApp({ server, user: owner, route });

  await screen.findByText('Your plan has expired');
  await waitUntilCached('hasPublishedCampaign');
  expect(screen.queryByText('Get started')).not.toBeOnTheScreen();
});
