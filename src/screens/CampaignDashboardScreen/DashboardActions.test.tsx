import { screen } from '@testing-library/react-native';

import { createOwnedReferral, pressButton, renderApp, waitUntilCached } from '@test/app';

async function openMenu(transition?: 'pause' | 'archive') {
  const fixture = await createOwnedReferral('dashboard');
  if (transition) {
    await fixture.owner.api.post(`/campaigns/{id}/${transition}`, {
      path: { id: fixture.campaign.id },
    });
  }
  await renderApp(fixture);
  await pressButton('Campaign actions');
  return fixture;
}

test('Edit opens the campaign in the editor', async () => {
  const { campaign } = await openMenu();

  await pressButton('Edit');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(campaign.title);
});

test('a confirmed Pause shows who paused the campaign', async () => {
  await openMenu();

  await pressButton(/Stop new conversions/);
  await pressButton('Pause');

  expect(await screen.findByText('Paused by you')).toBeOnTheScreen();
});

test('a failed Archive shows the error in its sheet', async () => {
  const { server } = await openMenu();
  server.failRoute('POST /campaigns/{id}/archive');

  await pressButton(/End it for good/);
  await pressButton('Archive');

  expect(await screen.findByRole('alert')).toHaveTextContent('The server had a problem.');
});

test('Publish resumes a paused campaign', async () => {
  const { server } = await openMenu('pause');

  await pressButton('Publish');

  expect(await screen.findByText('Campaign published')).toBeOnTheScreen();
  expect(server.state.campaigns).toMatchObject([{ status: 'active' }]);
});

test('Publish with an expired plan opens the paywall', async () => {
  const { scenario } = await openMenu('pause');
  await scenario.advanceClock(38);
  await scenario.runJobs();

  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('the paywall stays open when the app has not heard that the plan expired', async () => {
  const fixture = await createOwnedReferral('dashboard');
  await fixture.owner.api.post('/campaigns/{id}/pause', { path: { id: fixture.campaign.id } });
  fixture.server.hangRoute('GET /stream');
  await renderApp(fixture);
  await waitUntilCached('planStatus');
  await fixture.scenario.advanceClock(38);
  await fixture.scenario.runJobs();

  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('an archived campaign offers only its statement', async () => {
  await openMenu('archive');

  expect(await screen.findByRole('button', { name: 'Download conversions' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Publish|Pause|Archive/ })).toBeNull();
});
