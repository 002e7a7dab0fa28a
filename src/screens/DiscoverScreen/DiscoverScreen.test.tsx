import { createTestServer, enterText, pressButton, renderApp, selectOption } from '@test/app';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

async function renderDiscover() {
  const server = createTestServer();
  const { scenario } = server;
  const owner = await scenario.createBrandOwner({ brand: { name: 'Ember Roasters' } });
  await scenario.publishCampaign(owner, { title: 'Fresh beans', category: 'subscription' });
  await scenario.publishCampaign(owner, {
    title: 'Brew timer',
    category: 'app',
    commissionType: 'fixed',
    commissionValue: '8.00',
    conversionEvent: 'signup',
  });
  await renderApp({ server, user: await scenario.createPromoter(), route: '/discover' });
  await screen.findByText('Fresh beans');
}

test('acceptance 1: a fresh account sees the empty state', async () => {
  const server = createTestServer();

  await renderApp({ server, user: await server.scenario.createPromoter(), route: '/discover' });

  expect(await screen.findByText('No campaigns yet — check back soon.')).toBeOnTheScreen();
});

test.each([
  [/Fresh beans/, /Ember Roasters · Subscription.*12%.*of sale/],
  [/Brew timer/, /Ember Roasters · App.*\$8\.00.*per signup/],
])('the card %s shows its brand, category and commission', async (name, expectedText) => {
  await renderDiscover();

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText);
});

test('a search keeps only the matching campaigns', async () => {
  await renderDiscover();

  await enterText('Search brands and campaigns', ' TIMER ');

  await waitFor(() => expect(screen.queryByText('Fresh beans')).not.toBeOnTheScreen());
  expect(screen.getByText('Brew timer')).toBeOnTheScreen();
});

test('a category keeps only its campaigns', async () => {
  await renderDiscover();

  await selectOption('Subscriptions');

  await waitFor(() => expect(screen.queryByText('Brew timer')).not.toBeOnTheScreen());
  expect(screen.getByText('Fresh beans')).toBeOnTheScreen();
});

test('filters without results can be cleared', async () => {
  await renderDiscover();
  await selectOption('Local');

  await pressButton('Clear filters');

  expect(await screen.findByText('Fresh beans')).toBeOnTheScreen();
});

test('Top earning puts a campaign with earnings before a newer one', async () => {
  const server = createTestServer();
  const { scenario } = server;
  const referral = await scenario.createReferral({ title: 'Older offer', holdDays: 0 });
  for (let count = 0; count < 10; count += 1) await scenario.createConversion(referral);
  await scenario.runJobs();
  await scenario.publishCampaign(referral.owner, { title: 'Newer offer' });
  await renderApp({ server, user: referral.promoter, route: '/discover' });
  expect((await screen.findAllByText(/er offer$/))[0]).toHaveTextContent('Newer offer');

  await pressButton('Sort campaigns');
  await selectOption(/Top earning/);

  await waitFor(() => expect(screen.getAllByText(/er offer$/)[0]).toHaveTextContent('Older offer'));
});

test('three taps lead from Discover to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderDiscover();

  await userEvent.press(screen.getByText('Fresh beans'));
  await pressButton('Join campaign');
  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/\/r\/\w{8}$/) });
});
