import { randomUUID } from 'node:crypto';

import {
  createApprovedConversion,
  createPendingConversion,
  expect,
  expectFieldError,
  expectRefusal,
  listIds,
  test,
  withId,
} from './support';

test('an approval without brand funds awaits them', async ({ scenario }) => {
  const conversion = await createApprovedConversion(scenario, await scenario.createReferral());

  expect(conversion).toMatchObject({
    status: 'approved',
    awaitingFunds: true,
    approvedAt: expect.any(String),
  });
});

test('a conversion is approved automatically after holdDays', async ({ scenario }) => {
  const referral = await scenario.createReferral({ holdDays: 3 });
  await scenario.createConversion(referral);

  await scenario.advanceClock(4);
  await scenario.runJobs();

  expect((await referral.promoter.api.get('/conversions')).items).toMatchObject([
    { status: 'approved' },
  ]);
});

test('the promoter sees the reason of a rejection', async ({ scenario }) => {
  const referral = await scenario.createReferral();

  await scenario.rejectConversion(
    referral.owner,
    await scenario.createConversion(referral),
    'Returned',
  );

  expect((await referral.promoter.api.get('/conversions')).items).toMatchObject([
    { status: 'rejected', cancellationCause: 'brand', rejectionReason: 'Returned' },
  ]);
});

test('the promoter does not receive the order reference', async ({ scenario }) => {
  const referral = await scenario.createReferral();
  const { orderRef, ...promoterFields } = await createApprovedConversion(scenario, referral);

  expect((await referral.promoter.api.get('/conversions')).items).toEqual([promoterFields]);
});

test('a decided conversion cannot be decided again', async ({ scenario }) => {
  const referral = await scenario.createReferral();
  const conversion = await createApprovedConversion(scenario, referral);

  await expectRefusal(
    scenario.rejectConversion(referral.owner, conversion),
    409,
    'conversion_not_pending',
  );
});

test('another brand’s conversion is not found', async ({ scenario }) => {
  const conversion = await scenario.createConversion(await scenario.createReferral());

  await expectRefusal(
    scenario.approveConversion(await scenario.createBrandOwner(), conversion),
    404,
    'not_found',
  );
});

test('a campaign’s conversions are filtered by status', async ({ scenario }) => {
  const referral = await scenario.createReferral();
  const { id } = await createApprovedConversion(scenario, referral);
  await createPendingConversion(scenario, referral);

  const page = await referral.owner.api.get('/campaigns/{id}/conversions', {
    ...withId(referral.campaign),
    query: { status: 'approved' },
  });

  expect(listIds(page)).toEqual([id]);
});

test('a promoter’s conversions are filtered by link', async ({ scenario }) => {
  const promoter = await scenario.createPromoter();
  const { id, linkId } = await scenario.createConversion(
    await scenario.createReferral({}, { promoter }),
  );
  await scenario.createConversion(await scenario.createReferral({}, { promoter }));

  expect(listIds(await promoter.api.get('/conversions', { query: { linkId } }))).toEqual([id]);
});

test('a sale preview names the promoter and the commission', async ({ scenario }) => {
  const { owner, campaign, link } = await scenario.createReferral({ acceptsLinkCodes: true });
  const body = { linkCode: link.code.toLowerCase(), saleAmount: '50' };

  expect(
    await owner.api.post('/campaigns/{id}/sales/preview', { ...withId(campaign), body }),
  ).toEqual({
    linkCode: link.code,
    promoterName: 'Maya Chen',
    saleAmount: '50.00',
    commission: '6.00',
    currency: 'USD',
  });
});

test('a sale with an unknown code gets a field error', async ({ scenario }) => {
  const { owner, campaign } = await scenario.createReferral({ acceptsLinkCodes: true });
  const body = { linkCode: 'K7M2QX9A', saleAmount: '50' };

  await expectFieldError(
    owner.api.post('/campaigns/{id}/sales/preview', { ...withId(campaign), body }),
    'linkCode',
  );
});

test('a repeated requestId records one sale', async ({ scenario }) => {
  const { owner, campaign, link } = await scenario.createReferral({ acceptsLinkCodes: true });
  const sale = {
    ...withId(campaign),
    body: { requestId: randomUUID(), linkCode: link.code, saleAmount: '50' },
  };
  const { id } = await owner.api.post('/campaigns/{id}/sales', sale);

  expect(await owner.api.post('/campaigns/{id}/sales', sale)).toMatchObject({
    id,
    source: 'app',
    commission: '6.00',
  });
});
