import { screen } from '@testing-library/react-native';

import { createTestServer, enterText, pressButton, renderApp } from '@test/app';

async function editDisplayName(displayName: string) {
  const server = createTestServer();
  const user = await server.scenario.createPromoter();
  await renderApp({ server, user, route: '/profile/edit' });
  await enterText('Display name', displayName);
  return { server, api: user.api };
}

test('saves the display name without surrounding spaces', async () => {
  const { api } = await editDisplayName('  山田 花子 ');

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await api.get('/me')).toMatchObject({ displayName: '山田 花子' });
});

test('shows a field refusal beside the typed text', async () => {
  const { server } = await editDisplayName('Ana');
  server.failRoute('PATCH /me', { status: 422, fields: { displayName: 'Choose another name.' } });

  await pressButton('Save');

  expect(await screen.findByHintText('Choose another name.')).toHaveDisplayValue('Ana');
});

test('asks before Back discards a change', async () => {
  await editDisplayName('Ana');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('asks before Back leaves a save that may still fail', async () => {
  const { server } = await editDisplayName('Ana');
  server.hangRoute('PATCH /me');
  await pressButton('Save');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaves without a question once the change is saved', async () => {
  await editDisplayName('Ana');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
});
