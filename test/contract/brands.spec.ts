import { readLogo } from '@dev/demo/logos';

import {
  expect,
  expectFieldError,
  expectRefusal,
  FIXED_TIME,
  listNotifications,
  test,
  withId,
} from './support';

const RECEIPT = { body: { receipt: 'sandbox:brand_monthly:1' } };

test('a user without a brand gets 404 for it', async ({ scenario }) => {
  const { api } = await scenario.createPromoter();

  await expectRefusal(api.get('/me/brand'), 404, 'not_found');
});

test('a brand can be saved before its owner takes the brand role', async ({ scenario }) => {
  const { api, brand } = await scenario.createBrandOwner({ roles: ['promoter'], hasPlan: false });

  await api.patch('/me/brand', { body: { name: ' Ember Coffee ' } });

  expect(await api.get('/me/brand')).toEqual({
    ...brand,
    name: 'Ember Coffee',
    planStatus: 'none',
  });
});

test('an account has one brand', async ({ scenario }) => {
  const { api } = await scenario.createBrandOwner();

  await expectRefusal(
    api.post('/brands', { body: { name: 'Second', category: 'local' } }),
    409,
    'brand_exists',
  );
});

test('only a local business may omit its website', async ({ scenario }) => {
  const { api } = await scenario.createBrandOwner({ brand: { category: 'local', website: null } });

  await expectFieldError(api.patch('/me/brand', { body: { category: 'app' } }), 'website');
});

test('other users see a brand without its plan', async ({ scenario }) => {
  const { brand } = await scenario.createBrandOwner({ brand: { website: 'ember.example' } });
  const { api } = await scenario.createPromoter();

  expect(await api.get('/brands/{id}', withId(brand))).toEqual({
    id: brand.id,
    name: 'Ember Roasters',
    website: 'https://ember.example/',
    category: 'subscription',
    logoUrl: null,
  });
});

test('an uploaded logo is served at logoUrl', async ({ scenario }) => {
  const owner = await scenario.createBrandOwner();

  const { logoUrl } = await scenario.uploadLogo(owner, await readLogo('ember.png'));

  const { headers } = await scenario.fetchPath(String(logoUrl));
  expect(headers.get('Content-Type')).toMatch(/^image\//);
});

test('a sandbox receipt activates the plan for 30 days', async ({ scenario }) => {
  await scenario.setClock(FIXED_TIME);
  const { api } = await scenario.createBrandOwner({ hasPlan: false });

  expect(await api.post('/billing/receipts', RECEIPT)).toMatchObject({
    planStatus: 'active',
    planId: 'brand_monthly',
    planRenewsAt: expect.stringContaining('2026-07-10'),
  });
});

test('a replayed receipt extends nothing', async ({ scenario }) => {
  const { api } = await scenario.createBrandOwner({ hasPlan: false });
  const brand = await api.post('/billing/receipts', RECEIPT);
  await scenario.advanceClock(10);

  expect(await api.post('/billing/receipts', RECEIPT)).toEqual(brand);
});

test('a receipt belongs to one brand', async ({ scenario }) => {
  const purchaser = await scenario.createBrandOwner();
  const other = await scenario.createBrandOwner();
  await purchaser.api.post('/billing/receipts', RECEIPT);

  await expectRefusal(other.api.post('/billing/receipts', RECEIPT), 409, 'receipt_in_use');
});

test('a receipt that cannot be verified is refused', async ({ scenario }) => {
  const { api } = await scenario.createBrandOwner();

  await expectRefusal(
    api.post('/billing/receipts', { body: { receipt: 'active' } }),
    422,
    'invalid_receipt',
  );
});

test('a missed renewal starts 7 days of grace', async ({ scenario }) => {
  await scenario.setClock(FIXED_TIME);
  const owner = await scenario.createBrandOwner();

  await scenario.advanceClock(31);
  await scenario.runJobs();

  expect(await owner.api.get('/me/brand')).toMatchObject({
    planStatus: 'grace',
    planGraceEndsAt: expect.stringContaining('2026-07-17'),
  });
});

test('the start of grace notifies the owner', async ({ scenario }) => {
  const owner = await scenario.createBrandOwner();

  await scenario.advanceClock(31);
  await scenario.runJobs();

  expect(await listNotifications(owner, 'plan_grace')).toMatchObject([{ category: 'payments' }]);
});

test('an expired plan pauses the campaigns', async ({ scenario }) => {
  const { owner, campaign } = await scenario.createReferral();

  await scenario.advanceClock(38);
  await scenario.runJobs();

  expect(await owner.api.get('/campaigns/{id}', withId(campaign))).toMatchObject({
    status: 'paused',
    pauseReason: 'plan_expired',
  });
});

test('a new brand has completed no step of the checklist', async ({ scenario }) => {
  const { api } = await scenario.createBrandOwner({ hasPlan: false });

  expect(await api.get('/me/brand-checklist')).toEqual({
    hasPlan: false,
    hasPublishedCampaign: false,
    hasVerifiedTracking: false,
    hasFunds: false,
  });
});

test('a funded conversion completes the checklist', async ({ scenario }) => {
  const { owner } = await scenario.createAvailableBalance('10');

  expect(await owner.api.get('/me/brand-checklist')).toEqual({
    hasPlan: true,
    hasPublishedCampaign: true,
    hasVerifiedTracking: true,
    hasFunds: true,
  });
});
