import { screen, waitFor } from '@testing-library/react-native';

import { createOwnedReferral, enterText, pressButton, renderApp, selectOption } from '@test/app';

async function openPendingConversion() {
  const fixture = await createOwnedReferral('dashboard?section=conversions');
  const conversion = await fixture.scenario.createConversion(fixture, { orderRef: 'A-1' });
  const app = await renderApp(fixture);
  await screen.findByText('Order A-1');
  return { ...fixture, app, conversion };
}

test('Approve adds the commission to what the brand owes', async () => {
  await openPendingConversion();

  await pressButton('Approve');

  expect(await screen.findByText(/^Awaiting your funds/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByText('$6.00')).toHaveLength(2));
});

test('Reject stores the typed reason', async () => {
  await openPendingConversion();

  await pressButton('Reject');
  await enterText('Reason', ' Staff purchase ');
  await pressButton('Reject');

  expect(await screen.findByText('Reason: Staff purchase')).toBeOnTheScreen();
});

test('a suggested reason fills the field', async () => {
  await openPendingConversion();

  await pressButton('Reject');
  await selectOption('Duplicate order');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Duplicate order');
});

test('Reject requires a reason', async () => {
  const { server } = await openPendingConversion();

  await pressButton('Reject');
  await pressButton('Reject');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  expect(server.countRequests('POST /conversions/{id}/reject')).toBe(0);
});

test('a rejection that loses the race with an approval shows the refusal', async () => {
  const { server, owner, conversion } = await openPendingConversion();
  await pressButton('Reject');
  await selectOption('Order cancelled');
  await server.scenario.approveConversion(owner, conversion);

  await pressButton('Reject');

  expect(await screen.findByRole('alert')).toHaveTextContent(/pending/);
});

test('the status filter hides conversions in other statuses', async () => {
  await openPendingConversion();

  await pressButton('Status');
  await selectOption('Paid');

  expect(await screen.findByText('No conversions with this status')).toBeOnTheScreen();
});

test('Approve and Reject are disabled while offline', async () => {
  const { app } = await openPendingConversion();

  app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});
