import type { Scenario } from '@dev/scenario';
import { expect, type Locator, type Page } from '@playwright/test';

export { expect } from '@playwright/test';
export { test } from '../playwright/browserFixtures';

type Container = Page | Locator;

export function getButton(container: Container, name: string | RegExp) {
  return container.getByRole('button', { name, exact: true });
}

export function getSheet(page: Page) {
  return page.getByRole('dialog');
}

export function enterText(container: Container, name: string, text: string) {
  return container.getByRole('textbox', { name, exact: true }).fill(text);
}

export function selectOption(container: Container, name: string) {
  return container.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Screens that are not focused stay in the document, so hidden matches are ignored. */
export function expectText(container: Container, text: string | RegExp) {
  return expect(
    container.getByText(text, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
}

/** Expects a total on a card, such as a link's clicks. */
export function expectMetric(
  page: Page,
  label: string,
  value: string,
  options?: { timeout: number },
) {
  return expect(page.getByLabel(`${label}: ${value}`, { exact: true })).toBeVisible(options);
}

/** Signs in from Welcome with a new address, and opens the profile form for `role`. */
export async function startOnboarding(page: Page, scenario: Scenario, role: 'Promoter' | 'Brand') {
  const email = `${role.toLowerCase()}@example.com`;
  await enterText(page, 'Email address', email);
  await getButton(page, 'Email me a code').click();
  await expectText(page, 'Check your email');
  await enterText(page, 'Sign-in code', await scenario.getCode(email));
  await selectOption(page, role);
  await getButton(page, 'Continue').click();
  await enterText(page, 'Display name', `New ${role}`);
}

export async function subscribeAndOpenEditor(page: Page) {
  await openTab(page, 'Campaigns');
  await getButton(page, 'Create campaign').click();
  await getButton(page, 'Subscribe').click();
  await expectText(page, 'New campaign');
}

export async function publishCampaign(page: Page, title: string, commission: string) {
  await enterText(page, 'Title', title);
  await enterText(page, 'Commission', commission);
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('radio', { name: 'Overview' })).toBeVisible();
}

/** Presses a copy button and returns the clipboard's new text. */
export async function copyText(button: Locator) {
  const page = button.page();
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await button.click();
  await expect.poll(readClipboard).not.toBe('');
  return readClipboard();
}

export function copyLink(page: Page) {
  return copyText(getButton(getSheet(page), 'Copy'));
}

export async function closeSheet(page: Page) {
  await page.mouse.click(10, 10);
  await expect(getSheet(page)).toBeHidden();
}

/** Joins from Discover, ends on My Links, and returns the link's URL. */
export async function joinCampaign(page: Page, title: string) {
  await getButton(page, new RegExp(title)).click();
  await getButton(page, 'Join campaign').click();
  const linkUrl = await copyLink(page);
  await closeSheet(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'My Links');
  await expectMetric(page, 'Conversions', '0');
  return linkUrl;
}
