import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createTestServer, pressButton, renderApp, selectOption } from '@test/app';

async function createOwnerFixture() {
  const server = createTestServer();
  const user = await server.scenario.createBrandOwner();
  return { server, scenario: server.scenario, user, route: '/campaigns' };
}

test('a brand without campaigns is invited to create one', async () => {
  await renderApp(await createOwnerFixture());

  await pressButton('Create your first campaign');

  expect(await screen.findByText('New campaign')).toBeOnTheScreen();
});

test.each([
  { transitions: [], expectedStatus: 'Draft' },
  { transitions: ['publish'], expectedStatus: 'Active' },
  { transitions: ['publish', 'pause'], expectedStatus: 'Paused' },
  { transitions: ['archive'], expectedStatus: 'Archived' },
] as const)('a card shows the status $expectedStatus', async ({ transitions, expectedStatus }) => {
  const fixture = await createOwnerFixture();
  const { id } = await fixture.scenario.createCampaign(fixture.user);
  for (const transition of transitions) {
    await fixture.user.api.post(`/campaigns/{id}/${transition}`, { path: { id } });
  }

  await renderApp(fixture);

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

test('a card shows a new conversion without a refresh', async () => {
  const fixture = await createOwnerFixture();
  const referral = await fixture.scenario.createReferral({}, { owner: fixture.user });
  await renderApp(fixture);
  await screen.findByLabelText('Conversions: 0');

  await fixture.scenario.createConversion(referral);

  expect(await screen.findByLabelText('Conversions: 1')).toBeOnTheScreen();
  expect(screen.getByText('1 to review')).toBeOnTheScreen();
});

test('pending commission in two currencies is not summed', async () => {
  const fixture = await createOwnerFixture();
  for (const currency of ['USD', 'EUR']) {
    const referral = await fixture.scenario.createReferral({ currency }, { owner: fixture.user });
    await fixture.scenario.createConversion(referral);
  }

  await renderApp(fixture);

  expect(await screen.findByText('$6.00')).toBeOnTheScreen();
  expect(screen.getByText('€6.00')).toBeOnTheScreen();
});

test('a draft opens in the editor', async () => {
  const fixture = await createOwnerFixture();
  await fixture.scenario.createCampaign(fixture.user);
  await renderApp(fixture);

  await pressButton(/Fresh beans/);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Fresh beans, monthly');
});

test('a published campaign opens its dashboard', async () => {
  const fixture = await createOwnerFixture();
  await fixture.scenario.publishCampaign(fixture.user);
  await renderApp(fixture);

  await pressButton(/Fresh beans/);

  expect(await screen.findByRole('radio', { name: 'Overview' })).toBeChecked();
});

test('the grace notice leads to the paywall', async () => {
  const fixture = await createOwnerFixture();
  await fixture.scenario.advanceClock(31);
  await fixture.scenario.runJobs();
  await renderApp(fixture);
  await screen.findByText('Your plan didn’t renew');

  await pressButton('Renew plan');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test.each([
  { location: 'in a notice', expectedText: 'Your plan has expired' },
  { location: 'on the campaign that it paused', expectedText: 'Plan expired' },
])('an expired plan is shown $location', async ({ expectedText }) => {
  const fixture = await createOwnerFixture();
  await fixture.scenario.publishCampaign(fixture.user);
  await fixture.scenario.advanceClock(38);
  await fixture.scenario.runJobs();

  await renderApp(fixture);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Record a sale opens the only campaign that takes codes', async () => {
  const fixture = await createOwnerFixture();
  await fixture.scenario.publishCampaign(fixture.user, {
    title: 'Bring a friend',
    acceptsLinkCodes: true,
  });
  await fixture.scenario.publishCampaign(fixture.user);
  await renderApp(fixture);

  await pressButton('Record a sale');

  expect(await screen.findByLabelText('Promoter’s code')).toBeOnTheScreen();
  expect(screen.getByText('Bring a friend')).toBeOnTheScreen();
});

test('Record a sale asks for the campaign when several take codes', async () => {
  const fixture = await createOwnerFixture();
  for (const title of ['Breakfast', 'Lunch']) {
    await fixture.scenario.publishCampaign(fixture.user, { title, acceptsLinkCodes: true });
  }
  await renderApp(fixture);

  await pressButton('Record a sale');
  await selectOption(/Breakfast/);

  expect(await screen.findByLabelText('Promoter’s code')).toBeOnTheScreen();
  expect(screen.getByText('Breakfast')).toBeOnTheScreen();
});

test('Create is disabled while offline', async () => {
  const app = await renderApp(await createOwnerFixture());

  app.setOnline(false);

  expect(await screen.findByRole('button', { name: 'Create campaign' })).toBeDisabled();
});

describe('on any window width', () => {
  const defaultWindow = Dimensions.get('window');
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test.each([320, 390])('there is exactly one Create button at %d points', async (width) => {
    Dimensions.set({ window: { ...defaultWindow, width } });

    await renderApp(await createOwnerFixture());

    expect(await screen.findAllByRole('button', { name: 'Create campaign' })).toHaveLength(1);
  });
});

test('Create asks for the brand when the account has the role but no brand', async () => {
  const server = createTestServer();
  const user = await server.scenario.createPromoter();
  await user.api.patch('/me', { body: { roles: ['brand'] } });
  await renderApp({ server, user });
  await screen.findByText('Promoters see its name and logo on every campaign.');

  await pressButton('Create campaign');

  expect(await screen.findByLabelText('Brand name')).toBeOnTheScreen();
});
