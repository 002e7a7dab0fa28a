// Writes the production server's pages and mail as screenshots/VARIANT/page-NAME.STATE.png and
// mail-NAME.filled.png. To capture only these: SCREENS='^(page|mail)-' npm run screenshots
import { randomUUID } from 'node:crypto';

import { Deployment } from '@dev/deployment/Deployment';
import { ProductionScenario } from '@dev/deployment/ProductionScenario';
import { buildDatabaseUrl, queryServer } from '@dev/scripts/database';
import { expect, type Page } from '@playwright/test';

import { createApiClient } from '@/api/client';

import { test as browserTest } from '../playwright/browserFixtures';
import { collectServerMail } from './serverMail';
import { createCheckoutPages, createServerPages } from './serverPages';
import { SCREEN_FILTER, VARIANTS, type Variant } from './variants';

const OPERATOR_SETTINGS = {
  BANK_TRANSFER_INSTRUCTIONS: 'Example Bank\nIBAN XX00 0000 0000 0000 0000 00\nBIC EXAMPLEXXXX',
  SUPPORT_EMAIL: 'support@vouchmint.example',
};

const test = browserTest.extend<{ databaseName: string; deployment: Deployment }>({
  baseURL: ({ serverAddress }, provide) => provide(serverAddress.publicUrl),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern.
  databaseName: async ({}, provide) => {
    const name = `vouchmint_test_${randomUUID().replaceAll('-', '')}`;
    await queryServer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
    await provide(name);
    await queryServer(`DROP DATABASE ${name} WITH (FORCE)`);
  },

  deployment: async ({ databaseName }, provide) => {
    const deployment = new Deployment(buildDatabaseUrl(databaseName), 'debug');
    await provide(deployment);
    await deployment.stop();
  },

  scenario: async ({ deployment, serverAddress: { publicUrl, port } }, provide) => {
    const instance = await deployment.start({ ...OPERATOR_SETTINGS, PUBLIC_URL: publicUrl }, port);
    await provide(new ProductionScenario(deployment, instance));
  },
});

async function saveScreenshots(page: Page, variant: Variant, name: string) {
  const { language, colorSchemes, viewport } = variant;
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    const path = `screenshots/${language}-${colorScheme}/${name}.png`;
    await page.screenshot({ path, fullPage: true });
  }
  const root = page.locator('html');
  await expect.soft(root, name).toHaveAttribute('lang', language);
  await expect.soft(root, name).toHaveJSProperty('scrollWidth', viewport.width);
}

async function capturePage(page: Page, variant: Variant, name: string, url: string) {
  if (!SCREEN_FILTER.test(name)) return;
  await page.goto(url);
  await saveScreenshots(page, variant, name);
}

for (const variant of VARIANTS) {
  test.describe(variant.title, () => {
    test.use({ locale: variant.language, viewport: variant.viewport });

    test('pages', async ({ scenario, page }) => {
      const urls = await createServerPages(scenario, variant.language);

      for (const [name, url] of Object.entries(urls)) await capturePage(page, variant, name, url);
    });

    test('the checkout after Copy', async ({ scenario, page }) => {
      const name = 'page-checkout.copied';
      test.skip(!SCREEN_FILTER.test(name));
      const urls = await createCheckoutPages(scenario, variant.language);
      await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
      // Stops the timer that restores the button's label.
      await page.clock.install({ time: 0 });
      await page.clock.pauseAt(Date.now());
      await page.goto(urls['page-checkout.created']);

      await page.getByRole('button').click();

      const copiedText = await page.evaluate(() => navigator.clipboard.readText());
      await expect(page.locator('#reference')).toHaveText(copiedText);
      await saveScreenshots(page, variant, name);
    });

    test('the page of an outage', async ({ scenario, databaseName, page }) => {
      const { link } = await scenario.createReferral();
      await queryServer(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
      await queryServer(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [databaseName],
      );

      await capturePage(page, variant, 'page-link.unavailable', link.url);
    });

    test('mail', async ({ scenario, deployment, serverAddress, page }) => {
      const api = createApiClient({
        baseUrl: serverAddress.loopbackUrl,
        adapter: 'fetch',
        token: (await scenario.createPromoter({ email: 'name@example.com' })).token,
        getLanguage: () => variant.language,
      });
      const messages = await collectServerMail(api, deployment.mailbox, serverAddress.publicUrl);

      for (const [name, html] of Object.entries(messages)) {
        if (!SCREEN_FILTER.test(name)) continue;
        await page.setContent(html);
        await saveScreenshots(page, variant, name);
      }
    });
  });
}
