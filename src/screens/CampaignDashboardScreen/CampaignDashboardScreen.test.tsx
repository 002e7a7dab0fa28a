import { screen } from '@testing-library/react-native';

import { createOwnedReferral, enterText, pressButton, renderApp, selectOption } from '@test/app';

test('the conversion rate follows new clicks and sales without a refresh', async () => {
  const fixture = await createOwnedReferral('dashboard');
  await renderApp(fixture);
  await screen.findByText('Nothing to review');

  await fixture.scenario.createClick(fixture.link);
  await fixture.scenario.createConversion(fixture);

  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

test('the chart covers the selected period', async () => {
  const fixture = await createOwnedReferral('dashboard');
  await fixture.scenario.setClock('2026-03-30T12:00:00Z');
  await renderApp(fixture);

  await pressButton('Period');
  await selectOption('7 days');

  expect(await screen.findByLabelText(/by day, Mar 24 to Mar 30/)).toBeOnTheScreen();
});

test('the budget shows approved and pending commission against the cap', async () => {
  const fixture = await createOwnedReferral('dashboard', { budgetCap: '60' });
  const { scenario } = fixture;
  await scenario.approveConversion(fixture.owner, await scenario.createConversion(fixture));
  await scenario.createConversion(fixture, { saleAmount: '100' });

  await renderApp(fixture);

  expect(await screen.findByText('$6.00 approved')).toBeOnTheScreen();
  expect(screen.getByText('$12.00 pending')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: /budget/ })).toHaveAccessibilityValue({ now: 10 });
});

test('acceptance 12: approvals that reach the budget cap pause the campaign and notify the brand', async () => {
  const fixture = await createOwnedReferral('dashboard', { budgetCap: '6' });
  await fixture.scenario.createConversion(fixture);
  await renderApp(fixture);

  await pressButton('Approve');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton(/^Notifications/);
  await screen.findByText('Mark all as read');
  const [newestNotification] = screen.getAllByRole('button', { name: /Just now/ });
  expect(newestNotification).toHaveTextContent(/Budget cap reached/);
});

test('a campaign paused by its cap is published again with a higher budget', async () => {
  const fixture = await createOwnedReferral('dashboard', { budgetCap: '6' });
  await fixture.scenario.approveConversion(
    fixture.owner,
    await fixture.scenario.createConversion(fixture),
  );
  await renderApp(fixture);

  await pressButton('Edit budget');
  await pressButton(/Monthly budget/);
  await enterText('Amount', '100');
  await pressButton('Done');
  await pressButton('Publish');

  expect(await screen.findByText('$100.00 cap')).toBeOnTheScreen();
  expect(fixture.server.state.campaigns).toMatchObject([{ status: 'active' }]);
});

test('a campaign paused by last month’s cap offers Publish', async () => {
  const fixture = await createOwnedReferral('dashboard', { budgetCap: '6' });
  const { scenario } = fixture;
  await scenario.approveConversion(fixture.owner, await scenario.createConversion(fixture));
  await scenario.advanceClock(31);

  await renderApp(fixture);

  expect(await screen.findByRole('button', { name: 'Publish' })).toBeEnabled();
});

test('a campaign without postbacks points to Setup', async () => {
  await renderApp(await createOwnedReferral('dashboard'));

  await pressButton('Open Setup');

  expect(await screen.findByText('Postback URL')).toBeOnTheScreen();
});

test('Retry loads a dashboard that failed', async () => {
  const fixture = await createOwnedReferral('dashboard');
  const restoreRoute = fixture.server.failRoute('GET /campaigns/{id}/stats', { status: 429 });
  await renderApp(fixture);
  await screen.findByText('We couldn’t load this');
  restoreRoute();

  await pressButton('Retry');

  expect(await screen.findByText('To review')).toBeOnTheScreen();
});

describe('offline, with a period that is not saved', () => {
  beforeEach(async () => {
    const { setOnline } = await renderApp(await createOwnedReferral('dashboard'));
    await screen.findByText('Nothing to review');
    await setOnline(false);
    await pressButton('Period');
    await selectOption('7 days');
    await screen.findByText('Not saved on this phone yet');
  });

  test('the totals stay on screen', () => {
    expect(screen.getByText('Commission owed')).toBeOnTheScreen();
  });

  test('the saved period can be selected again', async () => {
    await pressButton('Period');
    await selectOption('30 days');

    expect(await screen.findByLabelText(/Clicks by day/)).toBeOnTheScreen();
  });
});

test('an empty list of conversions points to Setup', async () => {
  await renderApp(await createOwnedReferral('dashboard?section=conversions'));

  await pressButton('Open Setup');

  expect(await screen.findByText('Postback URL')).toBeOnTheScreen();
});
