import { screen } from '@testing-library/react-native';

import { getFormatters } from '@/i18n';
import { createTestServer, pressButton, renderApp } from '@test/app';

async function createEarnings(availableAmount: string, { hasPayoutEmail = true } = {}) {
  const server = createTestServer();
  await server.scenario.setClock(new Date('2026-12-31T12:00:00Z'));
  const promoter = await server.scenario.createPromoter({ hasPayoutEmail });
  await server.scenario.createAvailableBalance(availableAmount, { promoter });
  return { server, user: promoter, route: '/earnings' };
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

test('acceptance 9: Withdraw is disabled, with its reason, after a withdrawal this week', async () => {
  const options = await createEarnings('15.00');
  await options.user.api.post('/withdrawals');
  await options.server.scenario.createAvailableBalance('25.00', { promoter: options.user });
  const nextMonday = getFormatters('en').formatDateTime('2027-01-04T00:00:00Z');

  await renderApp(options);

  expect(await findButton('Withdraw $25.00')).toBeDisabled();
  expect(
    screen.getByText(`You’ve already withdrawn this week. Withdrawals reopen ${nextMonday}.`),
  ).toBeOnTheScreen();
});

test('names the amount that a balance under the minimum still needs', async () => {
  await renderApp(await createEarnings('6.50'));

  expect(await findButton('Withdraw $6.50')).toBeDisabled();
  expect(screen.getByText(/You need \$3\.50 more/)).toBeOnTheScreen();
});

test('enables Withdraw once the missing payout email is set', async () => {
  await renderApp(await createEarnings('25.00', { hasPayoutEmail: false }));

  await pressButton('Set payout email');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Withdraw $25.00', disabled: false }),
  ).toBeOnTheScreen();
});

test('disables Withdraw while offline', async () => {
  const app = await renderApp(await createEarnings('25.00'));
  await findButton('Withdraw $25.00');

  app.setOnline(false);

  expect(await findButton('Withdraw $25.00')).toBeDisabled();
});

test('shows the payout email in the confirmation', async () => {
  const options = await createEarnings('25.00');
  await renderApp(options);

  await pressButton('Withdraw $25.00');

  expect(await screen.findByText(options.user.user.email)).toBeOnTheScreen();
});

test('withdraws the available balance on confirmation', async () => {
  const options = await createEarnings('25.00');
  await renderApp(options);

  await pressButton('Withdraw $25.00');
  await pressButton('Withdraw');

  expect(await screen.findByText('On its way to you')).toBeOnTheScreen();
  expect((await options.user.api.get('/withdrawals')).items).toMatchObject([{ amount: '25.00' }]);
});

test('ignores a second press while the withdrawal is being sent', async () => {
  const options = await createEarnings('25.00');
  const resumeRoute = options.server.hangRoute('POST /withdrawals');
  await renderApp(options);
  await pressButton('Withdraw $25.00');

  await pressButton('Withdraw');
  await pressButton('Withdraw');
  resumeRoute();

  await screen.findByText('On its way to you');
  expect(options.server.countRequests('POST /withdrawals')).toBe(1);
});

test('shows the message of a refused withdrawal', async () => {
  const options = await createEarnings('25.00');
  options.server.failRoute('POST /withdrawals', { status: 409, message: 'Already withdrawn.' });
  await renderApp(options);

  await pressButton('Withdraw $25.00');
  await pressButton('Withdraw');

  expect(await screen.findByText('Already withdrawn.')).toBeOnTheScreen();
});

test('lists a failed withdrawal with its reason, as back in the balance', async () => {
  const options = await createEarnings('25.00');
  await options.server.scenario.setPayoutMode('fail');
  await options.user.api.post('/withdrawals');
  await options.server.scenario.runJobs();
  const [withdrawal] = (await options.user.api.get('/withdrawals')).items;

  await renderApp(options);

  expect(await screen.findByText(/Back in your balance/)).toBeOnTheScreen();
  expect(screen.getByText(String(withdrawal?.failureReason))).toBeOnTheScreen();
});

test('leads from commission that awaits brand funds to its conversions', async () => {
  const server = createTestServer();
  const referral = await server.scenario.createReferral({ title: 'Fresh beans' });
  await server.scenario.approveConversion(
    referral.owner,
    await server.scenario.createConversion(referral),
  );
  await renderApp({ server, user: referral.promoter, route: '/earnings' });

  await pressButton('Awaiting brand funds');

  expect(await screen.findByText('Fresh beans')).toBeOnTheScreen();
});
