import {
  closeSheet,
  copyLink,
  expect,
  expectText,
  getButton,
  publishCampaign,
  selectOption,
  startOnboarding,
  subscribeAndOpenEditor,
  test,
} from './support';

test('acceptance 1: a fresh account sees the empty state on Discover', async ({
  scenario,
  openApp,
}) => {
  const page = await openApp('/');

  await startOnboarding(page, scenario, 'Promoter');
  await getButton(page, 'Get started').click();

  await expectText(page, 'No campaigns yet — check back soon.');
});

test('acceptance 2: Create opens the paywall, and a purchase opens the editor', async ({
  scenario,
  openApp,
}) => {
  const owner = await scenario.createBrandOwner({ hasPlan: false });

  await subscribeAndOpenEditor(await openApp('/', owner));

  expect(await owner.api.get('/me/brand')).toMatchObject({ planStatus: 'active' });
});

test('acceptance 3: a published fixed campaign appears in Discover', async ({
  scenario,
  openApp,
}) => {
  const brandPage = await openApp('/campaigns', await scenario.createBrandOwner());
  await getButton(brandPage, 'Create campaign').click();
  await selectOption(brandPage, 'Fixed');
  await publishCampaign(brandPage, 'Your first 5K', '8.00');

  const promoterPage = await openApp('/discover', await scenario.createPromoter());

  await expect(getButton(promoterPage, /Your first 5K/)).toContainText(/\$8\.00\s*per signup/);
});

test('acceptance 4: joining twice shows the same link', async ({ scenario, openApp }) => {
  const campaign = await scenario.publishCampaign(await scenario.createBrandOwner());
  const promoter = await scenario.createPromoter();
  const page = await openApp(`/campaigns/${campaign.id}`, promoter);

  await getButton(page, 'Join campaign').click();
  const url = await copyLink(page);
  await closeSheet(page);
  await getButton(page, 'Joined · Show my link').click();

  expect(await copyLink(page)).toBe(url);
  expect(await promoter.api.get('/links')).toMatchObject({ items: [{ url }] });
});

test('acceptance 12: reaching the budget cap pauses the campaign and notifies the brand', async ({
  scenario,
  openApp,
}) => {
  const referral = await scenario.createReferral({ budgetCap: '6' });
  await scenario.createConversion(referral);
  const page = await openApp(`/campaigns/${referral.campaign.id}/dashboard`, referral.owner);

  await getButton(page, /^Approve/).click();

  await expectText(page, 'Budget reached');
  await getButton(page, 'Back').click();
  await getButton(page, /^Notifications/).click();
  await expect(getButton(page, /Budget cap reached.*Just now/)).toBeVisible();
});
