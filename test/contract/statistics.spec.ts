import {
  createApprovedConversion,
  createPendingConversion,
  expect,
  FIXED_TIME,
  test,
  withId,
} from './support';

test.beforeEach(({ scenario }) => scenario.setClock(FIXED_TIME));

test('link statistics have one item per day, with zeros for days without activity', async ({
  scenario,
}) => {
  const referral = await scenario.createReferral();
  await createPendingConversion(scenario, referral);

  const { days } = await referral.promoter.api.get('/links/{id}/stats', {
    ...withId(referral.link),
    query: { days: 7 },
  });

  expect(days).toHaveLength(7);
  expect(days.at(0)).toEqual({ day: '2026-06-04', clicks: 0, conversions: 0, earnings: '0.00' });
  expect(days.at(-1)).toEqual({ day: '2026-06-10', clicks: 1, conversions: 1, earnings: '6.00' });
});

test('link statistics list the channels by earnings', async ({ scenario }) => {
  const { promoter, campaign, link } = await scenario.createReferral();
  await scenario.createClick(link);
  await scenario.sendPostback(campaign, {
    clickId: await scenario.createClick(link, 'tiktok'),
    saleAmount: '50',
  });
  await scenario.runJobs();

  const { channels } = await promoter.api.get('/links/{id}/stats', withId(link));

  expect(channels).toEqual([
    { channel: 'tiktok', clicks: 1, conversions: 1, earnings: '6.00' },
    { channel: 'direct', clicks: 1, conversions: 0, earnings: '0.00' },
  ]);
});

test('campaign statistics separate pending from owed commission', async ({ scenario }) => {
  const referral = await scenario.createReferral();
  await createApprovedConversion(scenario, referral);
  await scenario.createConversion(referral, { saleAmount: '100' });
  await scenario.runJobs();

  const { totals } = await referral.owner.api.get(
    '/campaigns/{id}/stats',
    withId(referral.campaign),
  );

  expect(totals).toEqual({
    clicks: 2,
    conversions: 2,
    conversionRate: 1,
    pendingConversions: 1,
    commissionPending: '12.00',
    commissionOwed: '6.00',
    commissionPaid: '0.00',
  });
});

test('the budget counts only the approvals of the current UTC month', async ({ scenario }) => {
  const referral = await scenario.createReferral({ budgetCap: '100' });
  await createApprovedConversion(scenario, referral);
  await scenario.setClock('2026-07-01T12:00:00Z');
  await createApprovedConversion(scenario, referral);

  const { budget } = await referral.owner.api.get(
    '/campaigns/{id}/stats',
    withId(referral.campaign),
  );

  expect(budget).toEqual({ month: '2026-07-01', cap: '100.00', approved: '6.00', pending: '0.00' });
});

for (const [sort, expectedNames] of [
  ['earnings', ['Maya Chen', 'Lena Vogt']],
  ['clicks', ['Lena Vogt', 'Maya Chen']],
] as const) {
  test(`promoters are sorted by ${sort}`, async ({ scenario }) => {
    const referral = await scenario.createReferral();
    const otherPromoter = await scenario.createPromoter({ displayName: 'Lena Vogt' });
    const otherLink = await scenario.joinCampaign(otherPromoter, referral.campaign);
    await scenario.createClick(otherLink);
    await scenario.createClick(otherLink);
    await createPendingConversion(scenario, referral);

    const { items } = await referral.owner.api.get('/campaigns/{id}/promoters', {
      ...withId(referral.campaign),
      query: { sort },
    });

    expect(items.map(({ promoterName }) => promoterName)).toEqual(expectedNames);
  });
}
