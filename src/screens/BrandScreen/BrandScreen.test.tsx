import { createTestServer, renderApp } from '@test/app';
import { screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

async function createBrandFixture() {
  const server = createTestServer();
  const owner = await server.scenario.createBrandOwner({
    brand: { website: 'https://ember.example/about' },
  });
  const user = await server.scenario.createPromoter();
  return { server, owner, user, route: `/brands/${owner.brand.id}` };
}

test('the page lists only that brand’s campaigns', async () => {
  const fixture = await createBrandFixture();
  await fixture.server.scenario.publishCampaign(fixture.owner, { title: 'Own campaign' });
  await fixture.server.scenario.createReferral({ title: 'Other campaign' });

  await renderApp(fixture);

  expect(await screen.findByText('Own campaign')).toBeOnTheScreen();
  expect(screen.queryByText('Other campaign')).not.toBeOnTheScreen();
});

test('a brand without active campaigns says so', async () => {
  await renderApp(await createBrandFixture());

  expect(await screen.findByText('No active campaigns')).toBeOnTheScreen();
});

test('the website opens in the browser', async () => {
  await renderApp(await createBrandFixture());

  await userEvent.press(await screen.findByRole('link', { name: 'Open ember.example' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://ember.example/about');
});
