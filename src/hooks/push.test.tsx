import type { Account } from '@dev/scenario';
import { notifyUser } from '@dev/server/domain/notifications';
import { FAKE_PUSH_TOKEN } from '@dev/services/FakePush';
import { createTestServer, pressButton, renderApp } from '@test/app';
import { act, screen, waitFor } from '@testing-library/react-native';

async function openCampaign() {
  const server = createTestServer();
  const owner = await server.scenario.createBrandOwner();
  const campaign = await server.scenario.publishCampaign(owner);
  const promoter = await server.scenario.createPromoter();
  const app = await renderApp({ server, user: promoter, route: `/campaigns/${campaign.id}` });
  await screen.findByRole('button', { name: 'Join campaign' });
  return { ...app, owner, promoter, push: app.services.push };
}

async function joinCampaign() {
  await pressButton('Join campaign');
  await pressButton('Close');
}

function waitUntilTokenIsSaved({ api }: Account) {
  return waitFor(async () => expect((await api.get('/me')).pushToken).toBe(FAKE_PUSH_TOKEN));
}

test('permission is not requested at launch', async () => {
  const { push } = await openCampaign();

  expect(push.permission).toBe('undetermined');
});

test('the first join requests permission and saves the token', async () => {
  const { promoter } = await openCampaign();

  await joinCampaign();

  await waitUntilTokenIsSaved(promoter);
});

test('the token is saved again after the server has cleared it', async () => {
  const { promoter } = await openCampaign();
  await joinCampaign();
  await waitUntilTokenIsSaved(promoter);

  await promoter.api.patch('/me', { body: { pushToken: null } });

  await waitUntilTokenIsSaved(promoter);
});

test('a later join does not ask again after a denial', async () => {
  const { server, services, push, owner, unmount } = await openCampaign();
  push.promptResult = 'denied';
  const register = jest.spyOn(push, 'register');
  await joinCampaign();
  unmount();
  const nextCampaign = await server.scenario.publishCampaign(owner);
  await renderApp({ services, route: `/campaigns/${nextCampaign.id}` });

  await joinCampaign();

  expect(register).toHaveBeenCalledTimes(1);
});

test('in-app alerts still appear after a denial', async () => {
  const { server, push, promoter } = await openCampaign();
  push.promptResult = 'denied';
  await joinCampaign();

  notifyUser(server.state, promoter.user.id, 'campaign_paused');

  expect(await screen.findByText('Campaign paused')).toBeOnTheScreen();
});

test('a push refreshes the inbox while the stream is down', async () => {
  const server = createTestServer();
  server.hangRoute('GET /stream');
  const { services } = await renderApp({
    server,
    user: await server.scenario.createPromoter(),
    route: '/notifications',
  });
  await screen.findByText('Nothing new yet');
  const previousCount = server.countRequests('GET /notifications');

  await act(async () => services.push.emitMessage());

  expect(server.countRequests('GET /notifications')).toBeGreaterThan(previousCount);
});

test('tapping a push opens the inbox', async () => {
  const { push } = await openCampaign();

  act(() => push.emitMessage({ wasTapped: true }));

  expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeVisible();
});
