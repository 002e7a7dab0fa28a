import { createTestServer, pressButton, renderApp } from '@test/app';
import { screen, userEvent } from '@testing-library/react-native';

async function createLinkFixture() {
  const server = createTestServer();
  const referral = await server.scenario.createReferral({ title: 'Fresh beans' });
  return { server, scenario: server.scenario, referral, user: referral.promoter, route: '/links' };
}

test('the empty state leads to Discover', async () => {
  const server = createTestServer();
  await renderApp({ server, user: await server.scenario.createPromoter(), route: '/links' });

  await pressButton('Find a campaign');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});

test('a link shows its clicks, conversions and earnings', async () => {
  const { scenario, referral, ...options } = await createLinkFixture();
  await scenario.createClick(referral.link);
  await scenario.createConversion(referral, { saleAmount: '50.00' });
  const conversion = await scenario.createConversion(referral, { saleAmount: '100.00' });
  await scenario.approveConversion(referral.owner, conversion);

  await renderApp(options);

  expect(await screen.findByLabelText('Clicks: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Conversions: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pending: $6.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Approved: $12.00')).toBeOnTheScreen();
});

test('a sale appears without a refresh', async () => {
  const { scenario, referral, ...options } = await createLinkFixture();
  await renderApp(options);
  await screen.findByLabelText('Pending: $0.00');

  await scenario.createConversion(referral, { saleAmount: '50.00' });

  expect(await screen.findByLabelText('Pending: $6.00')).toBeOnTheScreen();
});

test('today’s earnings in two currencies are shown separately', async () => {
  const { scenario, referral, ...options } = await createLinkFixture();
  await scenario.createConversion(referral);
  await scenario.createConversion(await scenario.createReferral({ currency: 'EUR' }, referral));

  await renderApp(options);

  expect(await screen.findByText('USD today')).toBeOnTheScreen();
  expect(screen.getByText('EUR today')).toBeOnTheScreen();
});

test('the link of a paused campaign says that it is not earning', async () => {
  const fixture = await createLinkFixture();
  const { owner, campaign } = fixture.referral;
  await owner.api.post('/campaigns/{id}/pause', { path: { id: campaign.id } });

  await renderApp(fixture);

  expect(await screen.findByText('Paused · not earning')).toBeOnTheScreen();
});

test('a saved link can be shared offline', async () => {
  const fixture = await createLinkFixture();
  const app = await renderApp(fixture);
  const shareButton = await screen.findByRole('button', { name: 'Share Fresh beans' });
  await app.setOnline(false);

  await userEvent.press(shareButton);

  expect(screen.getByText(fixture.referral.link.code)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('tapping a link opens its statistics', async () => {
  await renderApp(await createLinkFixture());

  await userEvent.press(await screen.findByText('Fresh beans'));

  expect(await screen.findByText('Earned in 30 days')).toBeOnTheScreen();
});
