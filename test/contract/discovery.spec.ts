import type { Scenario } from '@dev/scenario';

import { createApprovedConversion, expect, FIXED_8_USD, listIds, test, withId } from './support';

/** Creates a campaign with 10 clicks, 9 approvals of 6.00 and 1 rejection. */
async function createRatedReferral(scenario: Scenario) {
  const referral = await scenario.createReferral();
  for (let index = 0; index < 9; index++) await createApprovedConversion(scenario, referral);
  await scenario.rejectConversion(referral.owner, await scenario.createConversion(referral));
  await scenario.runJobs();
  // The real server refreshes payment records periodically.
  await scenario.advanceClock(1);
  await scenario.runJobs();
  return referral;
}

test('only active campaigns are listed, newest first', async ({ scenario }) => {
  const { owner, promoter, campaign } = await scenario.createReferral();
  await scenario.createCampaign(owner);
  const newer = await scenario.publishCampaign(owner);

  expect(listIds(await promoter.api.get('/campaigns'))).toEqual([newer.id, campaign.id]);
});

test('search matches every word, ignoring letter case and accents', async ({ scenario }) => {
  const { owner, promoter } = await scenario.createReferral();
  const { id } = await scenario.publishCampaign(owner, { title: 'Café crème' });

  expect(listIds(await promoter.api.get('/campaigns', { query: { query: 'ember CAFE' } }))).toEqual(
    [id],
  );
});

test('campaigns are filtered by category', async ({ scenario }) => {
  const { owner, promoter } = await scenario.createReferral();
  const { id } = await scenario.publishCampaign(owner, { category: 'app' });

  expect(listIds(await promoter.api.get('/campaigns', { query: { category: 'app' } }))).toEqual([
    id,
  ]);
});

test('campaigns are filtered by brand', async ({ scenario }) => {
  const { promoter } = await scenario.createReferral();
  const { id, brandId } = await scenario.publishCampaign(await scenario.createBrandOwner());

  expect(listIds(await promoter.api.get('/campaigns', { query: { brandId } }))).toEqual([id]);
});

test('an empty query value is an absent parameter', async ({ scenario }) => {
  const { promoter, campaign } = await scenario.createReferral();

  const response = await scenario.fetchPath('/campaigns?query=&category=&sort=&cursor=&limit=', {
    headers: { Authorization: `Bearer ${promoter.token}` },
  });

  expect(listIds(await response.json())).toEqual([campaign.id]);
});

test('a new campaign is funded once its brand covers one commission', async ({ scenario }) => {
  const { owner, promoter, campaign } = await scenario.createReferral(FIXED_8_USD);

  await scenario.fundBrand(owner, '8');

  const { paymentRecord } = await promoter.api.get('/campaigns/{id}', withId(campaign));
  expect(campaign.paymentRecord.isFunded).toBe(false);
  expect(paymentRecord).toEqual({ isFunded: true, approvalRate: null, earningsPer100Clicks: null });
});

test('ten decided conversions give a campaign its rates', async ({ scenario }) => {
  const { promoter, campaign } = await createRatedReferral(scenario);

  const { paymentRecord } = await promoter.api.get('/campaigns/{id}', withId(campaign));

  expect(paymentRecord).toEqual({
    isFunded: false,
    approvalRate: 0.9,
    earningsPer100Clicks: '540.00',
  });
});

test('the earnings sort ranks a paying campaign above a newer one', async ({ scenario }) => {
  const { owner, promoter, campaign } = await createRatedReferral(scenario);
  const newer = await scenario.publishCampaign(owner);

  expect(listIds(await promoter.api.get('/campaigns', { query: { sort: 'earnings' } }))).toEqual([
    campaign.id,
    newer.id,
  ]);
});
