import {
  copyText,
  enterText,
  expect,
  expectMetric,
  getButton,
  getSheet,
  joinCampaign,
  publishCampaign,
  selectOption,
  startOnboarding,
  subscribeAndOpenEditor,
  test,
} from './support';

test('a new brand publishes, a new promoter joins, and a postback appears live', async ({
  scenario,
  openApp,
}) => {
  const brandPage = await openApp('/');
  await startOnboarding(brandPage, scenario, 'Brand');
  await enterText(brandPage, 'Brand name', 'Ember Roasters');
  await getButton(brandPage, 'Category').click();
  await selectOption(getSheet(brandPage), 'Subscription');
  await enterText(brandPage, 'Website', 'ember.example');
  await getButton(brandPage, 'Get started').click();
  await subscribeAndOpenEditor(brandPage);
  await publishCampaign(brandPage, 'Fresh beans', '12');
  await selectOption(brandPage, 'Setup');
  const postbackUrl = await copyText(getButton(brandPage, 'Copy Postback URL'));
  const secret = await copyText(getButton(brandPage, 'Copy Campaign secret'));

  const promoterPage = await openApp('/');
  await startOnboarding(promoterPage, scenario, 'Promoter');
  await getButton(promoterPage, 'Get started').click();
  const linkUrl = await joinCampaign(promoterPage, 'Fresh beans');

  const redirect = await fetch(linkUrl, { redirect: 'manual' });
  const destination = new URL(String(redirect.headers.get('Location')));
  const clickId = String(destination.searchParams.get('rclid'));
  await fetch(postbackUrl, {
    method: 'POST',
    body: new URLSearchParams({ secret, orderRef: '1001', clickId, saleAmount: '50.00' }),
  });

  expect(destination.origin).toBe('https://ember.example');
  await expectMetric(promoterPage, 'Pending', '$6.00');
});

test('a cafe without a website records a sale that its promoter sees live', async ({
  scenario,
  openApp,
  page: customerPage,
}) => {
  const cafePage = await openApp('/');
  await startOnboarding(cafePage, scenario, 'Brand');
  await enterText(cafePage, 'Brand name', 'Corner Cafe');
  await getButton(cafePage, 'Category').click();
  await selectOption(getSheet(cafePage), 'Local');
  await getButton(cafePage, 'Get started').click();
  await subscribeAndOpenEditor(cafePage);
  await publishCampaign(cafePage, 'Brunch for two', '10');

  const promoterPage = await openApp('/discover', await scenario.createPromoter());
  await customerPage.goto(await joinCampaign(promoterPage, 'Brunch for two'));
  const code = await customerPage.getByText(/^[A-Z2-9]{8}$/).innerText();

  await getButton(cafePage, 'Record a sale').click();
  await enterText(cafePage, 'Promoter’s code', code.toLowerCase());
  await enterText(cafePage, 'Sale amount', '42,50');
  await getButton(cafePage, 'Review sale').click();
  await getButton(cafePage, 'Confirm sale').click();

  await expectMetric(promoterPage, 'Pending', '$4.25');
});
