import { createTestServer, pressButton, renderApp, selectOption } from '@test/app';
import { screen } from '@testing-library/react-native';

async function createStatsFixture() {
  const server = createTestServer();
  await server.scenario.setClock(new Date('2027-03-30T12:00:00Z'));
  const referral = await server.scenario.createReferral();
  return { server, referral, user: referral.promoter, route: `/links/${referral.link.id}` };
}

test.each([
  ['7 days', /^Clicks by day, Mar 24 to Mar 30\./],
  ['30 days', /^Clicks by day, Mar 1 to Mar 30\./],
  ['90 days', /^Clicks by day, Dec 31 to Mar 30\./],
])('the chart covers %s, ending today', async (period, expectedSummary) => {
  await renderApp(await createStatsFixture());

  await selectOption(period);

  expect(await screen.findByLabelText(expectedSummary)).toBeOnTheScreen();
});

test.each([
  ['Clicks', /Highest: 2 clicks on Mar 30/],
  ['Conversions', /Highest: 1 conversion on Mar 30/],
  ['Earnings', /Highest: \$6\.00 on Mar 30/],
])('the %s chart has a text summary', async (metric, expectedSummary) => {
  const fixture = await createStatsFixture();
  await fixture.server.scenario.createClick(fixture.referral.link);
  await fixture.server.scenario.createConversion(fixture.referral);
  await renderApp(fixture);

  await selectOption(metric);

  expect(await screen.findByLabelText(expectedSummary)).toBeOnTheScreen();
});

test('a tagged click is listed under its channel', async () => {
  const fixture = await createStatsFixture();
  await fixture.server.scenario.createClick(fixture.referral.link, 'instagram');

  await renderApp(fixture);

  expect(await screen.findByText('Instagram')).toBeOnTheScreen();
  expect(screen.getByText('1 click · 0 conversions')).toBeOnTheScreen();
});

test('only this link’s conversions are listed', async () => {
  const fixture = await createStatsFixture();
  const { scenario } = fixture.server;
  await scenario.createConversion(fixture.referral, { saleAmount: '50.00' });
  await scenario.createConversion(await scenario.createReferral({}, fixture.referral), {
    saleAmount: '70.00',
  });

  await renderApp(fixture);

  expect(await screen.findByText(/\$50\.00 sale/)).toBeOnTheScreen();
  expect(screen.queryByText(/\$70\.00 sale/)).not.toBeOnTheScreen();
});

test('a link without conversions offers to be shared', async () => {
  await renderApp(await createStatsFixture());

  await pressButton('Share your link');

  expect(screen.getByText('Your link is ready')).toBeOnTheScreen();
});

test('another promoter’s link shows one error state', async () => {
  const fixture = await createStatsFixture();

  await renderApp({ ...fixture, user: await fixture.server.scenario.createPromoter() });

  expect(await screen.findAllByText('We couldn’t load this')).toHaveLength(1);
});
