import { randomUUID } from 'node:crypto';

import { expect, expectRefusal, test, withId } from './support';

const orderRef = 'order-1';
const REFUSED_FIELDS_BY_CODE = {
  click_not_found: { clickId: randomUUID() },
  currency_mismatch: { currency: 'JPY' },
  sale_amount_required: { saleAmount: undefined },
  link_codes_not_accepted: { clickId: undefined, linkCode: 'K7M2QX9A' },
};

for (const { percent, saleAmount, currency, commission } of [
  { percent: '12', saleAmount: '50.00', currency: 'USD', commission: '6.00' },
  { percent: '10', saleAmount: '10.05', currency: 'USD', commission: '1.01' },
  { percent: '12', saleAmount: '1999', currency: 'JPY', commission: '240' },
]) {
  test(`${percent}% of ${saleAmount} ${currency} is ${commission} pending`, async ({
    scenario,
  }) => {
    const referral = await scenario.createReferral({ commissionValue: percent, currency });

    expect(await scenario.createConversion(referral, { saleAmount })).toMatchObject({
      status: 'pending',
      saleAmount,
      commission,
      currency,
      duplicate: false,
    });
  });
}

test('a form with the secret as a bearer token gets 201', async ({ scenario }) => {
  const { owner, campaign, link } = await scenario.createReferral();
  const { postbackUrl, secret } = await owner.api.get('/campaigns/{id}/setup', withId(campaign));
  const clickId = await scenario.createClick(link);

  const { status } = await scenario.fetchPath(postbackUrl, {
    method: 'POST',
    headers: { Authorization: `Bearer ${secret}` },
    body: new URLSearchParams({ orderRef, clickId, saleAmount: '50.00' }),
  });

  expect(status).toBe(201);
});

test('a repeated orderRef returns the original conversion', async ({ scenario }) => {
  const referral = await scenario.createReferral();
  const { id } = await scenario.createConversion(referral, { orderRef });

  expect(await scenario.createConversion(referral, { orderRef })).toMatchObject({
    id,
    duplicate: true,
  });
});

for (const [code, fields] of Object.entries(REFUSED_FIELDS_BY_CODE)) {
  test(`an invalid postback gets ${code}`, async ({ scenario }) => {
    await expectRefusal(
      scenario.createConversion(await scenario.createReferral(), fields),
      422,
      code,
    );
  });
}

test('a click older than cookieDays is refused', async ({ scenario }) => {
  const { campaign, link } = await scenario.createReferral({ cookieDays: 1 });
  const clickId = await scenario.createClick(link);
  await scenario.advanceClock(2);

  await expectRefusal(
    scenario.sendPostback(campaign, { clickId, saleAmount: '50' }),
    422,
    'click_expired',
  );
});

test('a paused campaign refuses postbacks', async ({ scenario }) => {
  const referral = await scenario.createReferral();
  await referral.owner.api.post('/campaigns/{id}/pause', withId(referral.campaign));

  await expectRefusal(scenario.createConversion(referral), 422, 'campaign_not_active');
});

test('the commission value is locked at the click', async ({ scenario }) => {
  const { owner, campaign, link } = await scenario.createReferral();
  const clickId = await scenario.createClick(link);
  await owner.api.patch('/campaigns/{id}', { ...withId(campaign), body: { commissionValue: '1' } });

  expect(await scenario.sendPostback(campaign, { clickId, saleAmount: '50' })).toMatchObject({
    commission: '6.00',
  });
});

test('a link code replaces the click when the campaign accepts it', async ({ scenario }) => {
  const { campaign, link } = await scenario.createReferral({ acceptsLinkCodes: true });

  expect(
    await scenario.sendPostback(campaign, { linkCode: link.code.toLowerCase(), saleAmount: '50' }),
  ).toMatchObject({ linkId: link.id });
});
