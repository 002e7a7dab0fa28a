import type { Page } from '@playwright/test';

import type { Language } from '@/i18n/languages';

import type { Screen } from './catalogue';
import { getControl } from './steps';

const IDLE_DURATION_MS = 200;

/** Waits until the document has not changed for `IDLE_DURATION_MS` after a painted frame. */
export function waitUntilIdle(page: Page) {
  return page.evaluate(async (idleDurationMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, idleDurationMs));
    }
    observer.disconnect();
  }, IDLE_DURATION_MS);
}

export async function waitUntilLoaded(page: Page) {
  const busyElements = page.locator('[aria-busy=true]:visible:not([aria-hidden=true] *)');
  do await waitUntilIdle(page);
  while ((await busyElements.count()) > 0);
}

/** Opens `screen` through the browser's history, which does not reload the app. */
export async function openScreen(
  page: Page,
  language: Language,
  { path, steps = [] }: Pick<Screen, 'path' | 'steps'>,
) {
  await page.evaluate((nextPath) => {
    const url = new URL(nextPath, location.href);
    // At a URL that it has seen, the navigator would keep the screen's open sheets and input.
    url.searchParams.set('visitId', crypto.randomUUID());
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await waitUntilIdle(page);
  const discardButton = getControl(page, language, 'button', 'components.unsavedChanges.discard');
  if (await discardButton.isVisible()) await discardButton.click();
  for (const runStep of steps) {
    await runStep(page, language);
    await waitUntilIdle(page);
  }
}
