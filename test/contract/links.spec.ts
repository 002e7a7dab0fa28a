import {
  createApprovedConversion,
  createPendingConversion,
  expect,
  expectRefusal,
  FIXED_TIME,
  test,
  withId,
} from './support';

test('joining twice gives one link', async ({ scenario }) => {
  const { promoter, campaign, link } = await scenario.createReferral();

  expect(await scenario.joinCampaign(promoter, campaign)).toEqual(link);
  expect(await promoter.api.get('/links')).toEqual({ items: [link], nextCursor: null });
});

test('a link’s URL ends with a code of 8 unambiguous characters', async ({
  scenario,
  serverAddress,
}) => {
  const { link } = await scenario.createReferral();

  expect(link.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(link.url).toBe(`${serverAddress.publicUrl}/r/${link.code}`);
});

test('joining needs the promoter role', async ({ scenario }) => {
  const { owner, campaign } = await scenario.createReferral();

  await expectRefusal(scenario.joinCampaign(owner, campaign), 403, 'promoter_role_required');
});

test('a paused campaign cannot be joined', async ({ scenario }) => {
  const { owner, campaign } = await scenario.createReferral();
  await owner.api.post('/campaigns/{id}/pause', withId(campaign));

  await expectRefusal(
    scenario.joinCampaign(await scenario.createPromoter(), campaign),
    409,
    'campaign_not_active',
  );
});

test('another user’s link is not found', async ({ scenario }) => {
  const { owner, link } = await scenario.createReferral();

  await expectRefusal(owner.api.get('/links/{id}', withId(link)), 404, 'not_found');
});

test('a link redirects with ref and rclid added to the destination', async ({ scenario }) => {
  const { link } = await scenario.createReferral({
    destinationUrl: 'https://ember.example/p?size=2#reviews',
  });

  const { status, headers } = await scenario.openLink({ code: link.code.toLowerCase() });

  expect(status).toBe(302);
  expect(headers.get('Location')?.replace(/rclid=[\w-]+/, 'rclid=ID')).toBe(
    `https://ember.example/p?size=2&ref=${link.code}&rclid=ID#reviews`,
  );
});

for (const [productUrl, expectedUrl] of [
  ['https://ember.example/mug', 'https://ember.example/mug'],
  ['https://other.example/mug', 'https://ember.example/subscribe'],
] as const) {
  test(`a product link to ${productUrl} redirects to ${expectedUrl}`, async ({ scenario }) => {
    const { link } = await scenario.createReferral();

    const { headers } = await scenario.fetchPath(
      `${link.url}?to=${encodeURIComponent(productUrl)}`,
    );

    expect(headers.get('Location')?.split('?')[0]).toBe(expectedUrl);
  });
}

test('a link without a destination opens an offer page with its code', async ({ scenario }) => {
  const { link } = await scenario.createReferral({ destinationUrl: null, acceptsLinkCodes: true });

  const response = await scenario.fetchPath(link.url, { redirect: 'follow' });

  expect(response.status).toBe(200);
  expect(await response.text()).toContain(link.code);
});

test('a link counts a rejected conversion but not its commission', async ({ scenario }) => {
  const referral = await scenario.createReferral();
  await createApprovedConversion(scenario, referral);
  await scenario.rejectConversion(referral.owner, await scenario.createConversion(referral));
  await createPendingConversion(scenario, referral);

  expect(await referral.promoter.api.get('/links/{id}', withId(referral.link))).toMatchObject({
    clicks: 3,
    conversions: 3,
    pendingEarnings: '6.00',
    approvedEarnings: '6.00',
  });
});

test('the summary covers only the current UTC day', async ({ scenario }) => {
  await scenario.setClock(FIXED_TIME);
  const referral = await scenario.createReferral();
  await scenario.createConversion(referral);
  await scenario.advanceClock(1);
  await createPendingConversion(scenario, referral);

  expect(await referral.promoter.api.get('/links/summary')).toEqual({
    activeLinkCount: 1,
    clicksToday: 1,
    earnedToday: [{ amount: '6.00', currency: 'USD' }],
  });
});
