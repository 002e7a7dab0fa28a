import type { Scenario } from '@dev/scenario';
import type { Page } from '@playwright/test';

import { LANGUAGE_NAMES } from '@/i18n/languages';

import { hasState, listScreens } from '../screens/catalogue';
import { seedLongContent } from '../screens/longContent';
import { openScreen, waitUntilLoaded } from '../screens/navigation';
import { ACCOUNT_NAMES, completeSampleData } from '../screens/sampleData';
import { enterText, getControl, pressButton } from '../screens/steps';
import { expect, getButton, openTab, selectOption, test } from './support';

/** What Japanese text also writes in Latin letters. All of the sample data is in Japanese. */
const LATIN_SCRIPT_PATTERNS = [
  /[\da-f-]{36}/g, // UUIDs
  /curl .*|<script.*|rclid|amount(?=を)/g, // Commands, snippets and their parameters
  /\S*(example|localhost)\S*/g, // Addresses
  /\b[A-Z\d_]{2,}\b/g, // Acronyms, currencies and link codes
  /The payout account declined the payment/g, // The fake provider's own failure reason
  /Vouchmint Brand/g, // The fake store's own product name
  /vouchmint|Excel|WebP|Instagram|TikTok|WhatsApp|YouTube|Facebook/gi,
  new RegExp(Object.values(LANGUAGE_NAMES).join('|').replace(/[()]/g, '.'), 'g'),
];

/** Reads the text, labels and placeholders of every mounted screen, not only the visible one. */
async function findEnglishTexts(page: Page) {
  const texts = await page
    .locator('#root *')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        ...[...element.childNodes].map((node) => node.nodeValue),
        ...['aria-label', 'aria-valuetext', 'placeholder'].map((name) =>
          element.getAttribute(name),
        ),
      ]),
    );
  return [...new Set(texts)].filter((text) => {
    const remainder = LATIN_SCRIPT_PATTERNS.reduce(
      (rest, pattern) => rest.replace(pattern, ' '),
      text?.replaceAll('\n', ' ') ?? '',
    );
    return /[a-z]{2}/i.test(remainder);
  });
}

async function signOut(page: Page) {
  const pressSignOut = pressButton('settings.signOut.action');
  await openScreen(page, 'ja', { path: '/settings', steps: [pressSignOut, pressSignOut] });
  await expect(getControl(page, 'ja', 'textbox', 'welcome.email')).toBeVisible();
}

async function signIn(page: Page, scenario: Scenario, email: string) {
  const steps = [enterText('welcome.email', email), pressButton('common.requestCode')];
  await openScreen(page, 'ja', { path: '/welcome', steps });
  const codeField = getControl(page, 'ja', 'textbox', 'welcome.code.label');
  await expect(codeField).toBeVisible();
  await codeField.fill(await scenario.getCode(email));
  await expect(codeField).toBeHidden();
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('acceptance 11: choosing Japanese switches every screen without a restart', async ({
  scenario,
  serverAddress,
  openApp,
}) => {
  test.slow();
  await seedLongContent(scenario, 'ja');
  const { accounts, ids } = await completeSampleData(scenario, serverAddress.publicUrl);
  const page = await openApp('/discover', accounts.promoter);
  let reloadCount = 0;
  page.on('load', () => reloadCount++);
  await openTab(page, 'Profile');
  await getButton(page, /^Settings/).click();
  await getButton(page, /^App Language/).click();
  expect(await findEnglishTexts(page)).toContain('Discover');

  await selectOption(page, '日本語');

  await expect.poll(() => findEnglishTexts(page)).toEqual([]);
  for (const accountName of ACCOUNT_NAMES) {
    if (accountName !== 'promoter' && accountName !== 'signedOut')
      await signIn(page, scenario, accounts[accountName].user.email);
    for (const screen of listScreens(ids)[accountName]) {
      if (!hasState(screen, 'filled')) continue;
      await openScreen(page, 'ja', screen);
      await waitUntilLoaded(page);
      expect.soft(await findEnglishTexts(page), screen.name).toEqual([]);
    }
    if (accountName !== 'signedOut' && accountName !== 'new') await signOut(page);
  }
  expect(reloadCount).toBe(0);
});
