import type { Account, Scenario } from '@dev/scenario';

import { createEventStream } from '@/services/eventStream';

import {
  createApprovedConversion,
  createPendingConversion,
  expect,
  FIXED_TIME,
  listIds,
  test,
} from './support';

/** Opens `/stream` with the app's reader, and resolves after its first event. */
async function openStream(scenario: Scenario, { token }: Account) {
  const topics: string[] = [];
  const closed = Promise.allSettled([
    createEventStream(fetch).read({
      url: `${scenario.connection.baseUrl}/stream`,
      token,
      signal: new AbortController().signal,
      onEvent: ({ data }) => topics.push(JSON.parse(data).topic),
      onKeepAlive: () => {},
    }),
  ]);
  await expect.poll(() => topics).not.toEqual([]);
  return { topics, closed };
}

test('unread conversions of one day are grouped', async ({ scenario }) => {
  await scenario.setClock(FIXED_TIME);
  const referral = await scenario.createReferral();

  await createPendingConversion(scenario, referral);
  await createPendingConversion(scenario, referral);

  expect((await referral.promoter.api.get('/notifications')).items).toMatchObject([
    {
      kind: 'conversion_recorded',
      category: 'conversions',
      campaignTitle: referral.campaign.title,
      linkId: referral.link.id,
      count: 2,
      amount: '12.00',
      readAt: null,
    },
  ]);
});

test('marking one notification as read leaves the others unread', async ({ scenario }) => {
  const { api } = (await scenario.createAvailableBalance('10')).promoter;
  const ids = listIds(await api.get('/notifications', { query: { limit: 1 } }));

  await api.post('/notifications/read', { body: { ids } });

  expect(await api.get('/notifications/unread-count')).toEqual({ unreadCount: 1 });
});

test('marking without ids reads every notification', async ({ scenario }) => {
  const { api } = (await scenario.createAvailableBalance('10')).promoter;

  await api.post('/notifications/read', { body: {} });

  expect(await api.get('/notifications/unread-count')).toEqual({ unreadCount: 0 });
});

test('a stream starts with resync', async ({ scenario }) => {
  const { topics } = await openStream(scenario, await scenario.createPromoter());

  expect(topics[0]).toBe('resync');
});

for (const [reader, expectedTopics] of [
  ['promoter', ['links', 'conversions', 'earnings', 'notifications']],
  ['owner', ['campaigns', 'conversions', 'funding', 'notifications']],
] as const) {
  test(`a conversion reaches the ${reader}’s stream`, async ({ scenario }) => {
    const referral = await scenario.createReferral();
    const { topics } = await openStream(scenario, referral[reader]);

    await createApprovedConversion(scenario, referral);

    await expect.poll(() => topics).toEqual(expect.arrayContaining([...expectedTopics]));
  });
}

test('signing out ends the stream', async ({ scenario }) => {
  const promoter = await scenario.createPromoter();
  const { closed } = await openStream(scenario, promoter);

  await promoter.api.delete('/auth/session');

  expect(await closed).toEqual([{ status: 'fulfilled', value: 200 }]);
});

test('signing out reaches the stream of another device', async ({ scenario }) => {
  const phone = await scenario.signIn('maya@example.com');
  const { topics } = await openStream(scenario, await scenario.signIn(phone.user.email));

  await phone.api.delete('/auth/session');

  await expect.poll(() => topics).toContain('account');
});
