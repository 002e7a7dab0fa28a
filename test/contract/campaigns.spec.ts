import { randomUUID } from 'node:crypto';

import {
  createApprovedConversion,
  createPendingConversion,
  expect,
  expectFieldError,
  expectRefusal,
  FIXED_8_USD,
  FIXED_TIME,
  listIds,
  listNotifications,
  test,
  withId,
} from './support';

const INVALID_FIELDS = {
  title: 'No',
  commissionValue: '101',
  destinationUrl: null,
  budgetCap: '1.005',
};

test('a new campaign is a draft with the default terms', async ({ scenario }) => {
  const owner = await scenario.createBrandOwner({ currency: 'EUR' });

  expect(
    await scenario.createCampaign(owner, { commissionType: 'fixed', commissionValue: '8' }),
  ).toMatchObject({
    status: 'draft',
    description: '',
    terms: null,
    category: 'subscription',
    conversionEvent: 'signup',
    commissionValue: '8.00',
    currency: 'EUR',
    cookieDays: 30,
    holdDays: 14,
    budgetCap: null,
    acceptsLinkCodes: false,
    publishedAt: null,
  });
});

for (const [field, value] of Object.entries(INVALID_FIELDS)) {
  test(`a ${field} of ${value} gets a field error`, async ({ scenario }) => {
    const owner = await scenario.createBrandOwner();

    await expectFieldError(scenario.createCampaign(owner, { [field]: value }), field);
  });
}

test('a repeated requestId replaces the fields of its draft', async ({ scenario }) => {
  const owner = await scenario.createBrandOwner();
  const requestId = randomUUID();
  const { id } = await scenario.createCampaign(owner, { requestId, budgetCap: '100' });

  await scenario.createCampaign(owner, { requestId, title: 'Summer sale' });

  expect((await owner.api.get('/me/campaigns')).items).toMatchObject([
    { id, title: 'Summer sale', budgetCap: null },
  ]);
});

test('creating a campaign needs a plan', async ({ scenario }) => {
  const owner = await scenario.createBrandOwner({ hasPlan: false });

  await expectRefusal(scenario.createCampaign(owner), 403, 'plan_required');
});

test('creating a campaign needs the brand role', async ({ scenario }) => {
  await expectRefusal(
    scenario.createCampaign(await scenario.createPromoter()),
    403,
    'brand_role_required',
  );
});

test('the owner’s campaigns are paginated, newest first', async ({ scenario }) => {
  const owner = await scenario.createBrandOwner();
  const older = await scenario.publishCampaign(owner);
  const newer = await scenario.createCampaign(owner);

  const firstPage = await owner.api.get('/me/campaigns', { query: { limit: 1 } });
  const lastPage = await owner.api.get('/me/campaigns', {
    query: { limit: 1, cursor: String(firstPage.nextCursor) },
  });

  expect([firstPage, lastPage].map(listIds)).toEqual([[newer.id], [older.id]]);
  expect(lastPage.nextCursor).toBeNull();
});

test('another user’s draft is not found', async ({ scenario }) => {
  const draft = await scenario.createCampaign(await scenario.createBrandOwner());
  const { api } = await scenario.createPromoter();

  await expectRefusal(api.get('/campaigns/{id}', withId(draft)), 404, 'not_found');
});

test('a promoter receives none of the owner’s fields', async ({ scenario }) => {
  const { promoter, campaign, link } = await scenario.createReferral({ budgetCap: '500' });
  const { budgetCap, pauseReason, totals, ...publicFields } = campaign;

  expect(await promoter.api.get('/campaigns/{id}', withId(campaign))).toEqual({
    ...publicFields,
    linkId: link.id,
  });
});

test('a new commission value notifies the promoters', async ({ scenario }) => {
  const { owner, promoter, campaign, link } = await scenario.createReferral();

  await owner.api.patch('/campaigns/{id}', {
    ...withId(campaign),
    body: { commissionValue: '15.50' },
  });

  expect(await listNotifications(promoter, 'commission_changed')).toMatchObject([
    { linkId: link.id, percent: '15.5', amount: null, category: 'campaigns' },
  ]);
});

test('the currency is fixed at publication', async ({ scenario }) => {
  const { owner, campaign } = await scenario.createReferral();

  await expectFieldError(
    owner.api.patch('/campaigns/{id}', { ...withId(campaign), body: { currency: 'EUR' } }),
    'currency',
  );
});

test('a paused campaign can be published again', async ({ scenario }) => {
  const { owner, campaign } = await scenario.createReferral();

  const paused = await owner.api.post('/campaigns/{id}/pause', withId(campaign));
  const resumed = await owner.api.post('/campaigns/{id}/publish', withId(campaign));

  expect(paused).toMatchObject({ status: 'paused', pauseReason: 'manual' });
  expect(resumed).toMatchObject({
    status: 'active',
    pauseReason: null,
    publishedAt: campaign.publishedAt,
  });
});

test('archiving is final', async ({ scenario }) => {
  const { owner, campaign } = await scenario.createReferral();

  await owner.api.post('/campaigns/{id}/archive', withId(campaign));

  await expectRefusal(
    owner.api.post('/campaigns/{id}/publish', withId(campaign)),
    409,
    'campaign_archived',
  );
});

test.describe('with a budget cap', () => {
  test.beforeEach(({ scenario }) => scenario.setClock(FIXED_TIME));

  test('pending commission of 80% warns the brand', async ({ scenario }) => {
    const referral = await scenario.createReferral({ ...FIXED_8_USD, budgetCap: '10' });

    await createPendingConversion(scenario, referral);

    expect(await listNotifications(referral.owner, 'budget_cap_warning')).toMatchObject([
      { amount: '10.00', linkId: null },
    ]);
  });

  test('the approval that reaches it pauses the campaign', async ({ scenario }) => {
    const referral = await scenario.createReferral({ ...FIXED_8_USD, budgetCap: '8' });
    const { owner, campaign } = referral;

    await createApprovedConversion(scenario, referral);

    expect(await owner.api.get('/campaigns/{id}', withId(campaign))).toMatchObject({
      status: 'paused',
      pauseReason: 'budget_cap',
    });
  });

  test('the approval that reaches it notifies the brand', async ({ scenario }) => {
    const referral = await scenario.createReferral({ ...FIXED_8_USD, budgetCap: '8' });

    await createApprovedConversion(scenario, referral);

    expect(await listNotifications(referral.owner, 'budget_cap_reached')).toHaveLength(1);
  });

  test('publishing is refused while it is reached', async ({ scenario }) => {
    const referral = await scenario.createReferral({ budgetCap: '5' });
    await createApprovedConversion(scenario, referral);

    await expectRefusal(
      referral.owner.api.post('/campaigns/{id}/publish', withId(referral.campaign)),
      409,
      'budget_cap_reached',
    );
  });
});
