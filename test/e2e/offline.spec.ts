import type { Page } from '@playwright/test';

import { expect, expectText, getButton, test } from './support';

const TITLE = 'Plants that last';
let page: Page;

async function expectOfflineCampaign() {
  await getButton(page, new RegExp(TITLE)).click();
  await expect(getButton(page, 'Join campaign')).toBeDisabled();
  await expectText(page, 'Offline — showing saved data');
}

test.beforeEach(async ({ scenario, openApp }) => {
  await scenario.publishCampaign(await scenario.createBrandOwner(), { title: TITLE });
  page = await openApp('/discover', await scenario.createPromoter());
  await expectText(page, TITLE);
});

test('acceptance 10: going offline shows the banner and disables Join', async () => {
  await page.context().setOffline(true);

  await expectOfflineCampaign();
});

test('acceptance 10: a cold start without a network opens on saved data', async ({
  previewUrl,
}) => {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('offlineCache')))
    .toContain(TITLE);
  // A phone has the app installed, so its files must still load.
  await page.route(`${previewUrl}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);

  await page.reload();

  await expectOfflineCampaign();
});
