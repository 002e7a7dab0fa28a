// Writes screenshots/VARIANT/SCREEN.STATE.png. To capture only some of them:
// SCREENS='^earnings|\.empty' npm run screenshots -- --grep German
import { seedDemoData } from '@dev/demo';
import { Scenario } from '@dev/scenario';
import { startFakeServer } from '@dev/scripts/fakeServer';
import { expect, type Page } from '@playwright/test';

import { test } from '../playwright/browserFixtures';
import { hasState, listScreens, type Screen } from './catalogue';
import { LAUNCHES, restartApp, type Launch, type ScreenState } from './launches';
import { seedLongContent } from './longContent';
import { openScreen, waitUntilIdle, waitUntilLoaded } from './navigation';
import { ACCOUNT_NAMES, completeSampleData, createEmptyData, type SampleData } from './sampleData';
import { SCREEN_FILTER, VARIANTS, type Variant } from './variants';

const SCROLL_FRACTION = 0.7;

function isSelected(screen: Screen, state: ScreenState | undefined) {
  return state && hasState(screen, state) && SCREEN_FILTER.test(`${screen.name}.${state}`);
}

async function saveScreenshots(page: Page, { language, colorSchemes }: Variant, name: string) {
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await waitUntilIdle(page);
    await page.screenshot({ path: `screenshots/${language}-${colorScheme}/${name}.png` });
  }
}

async function captureScreen(page: Page, variant: Variant, launch: Launch, screen: Screen) {
  const { state, offlineState, isPending } = launch;
  const { width, height } = variant.viewport;
  await openScreen(page, variant.language, screen);
  if (!isPending) await waitUntilLoaded(page);
  await saveScreenshots(page, variant, `${screen.name}.${state}`);

  if (isSelected(screen, offlineState)) {
    await page.context().setOffline(true);
    await saveScreenshots(page, variant, `${screen.name}.${offlineState}`);
    await page.context().setOffline(false);
  }
  if (state !== 'filled') return;
  for (let index = 1; index <= (screen.scrollCount ?? 0); index++) {
    await page.mouse.move(width - 1, height / 2);
    await page.mouse.wheel(0, height * SCROLL_FRACTION);
    await saveScreenshots(page, variant, `${screen.name}.scrolled-${index}`);
  }
}

async function captureLaunch(page: Page, variant: Variant, launch: Launch, data: SampleData) {
  for (const accountName of ACCOUNT_NAMES) {
    const screens = listScreens(data.ids)[accountName].filter(
      (screen) => isSelected(screen, launch.state) || isSelected(screen, launch.offlineState),
    );
    if (screens.length === 0) continue;
    await restartApp(page, launch, data.accounts[accountName]);
    for (const screen of screens) {
      // A soft assertion, so that one unreachable screen does not end the run.
      const error = await captureScreen(page, variant, launch, screen).catch(String);
      expect.soft(error, `${screen.name}.${launch.state}`).toBeUndefined();
    }
  }
}

test.use({
  // Calls the server in this process, because the demo data takes thousands of requests.
  scenario: async ({ serverAddress }, provide) => {
    const { fetch, stop } = await startFakeServer(serverAddress);
    await provide(new Scenario({ baseUrl: serverAddress.loopbackUrl, fetch }));
    await stop();
  },
});

for (const variant of VARIANTS) {
  test.describe(variant.title, () => {
    test.use({
      locale: variant.language,
      viewport: variant.viewport,
      contextOptions: { reducedMotion: 'reduce' },
    });

    test('screenshots', async ({ scenario, serverAddress, openApp }) => {
      const page = await openApp('/');
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
      await captureLaunch(page, variant, { state: 'empty' }, await createEmptyData(scenario));
      await (variant.language === 'en'
        ? seedDemoData(scenario)
        : seedLongContent(scenario, variant.language));
      const data = await completeSampleData(scenario, serverAddress.publicUrl);
      for (const launch of LAUNCHES) await captureLaunch(page, variant, launch, data);
    });
  });
}
