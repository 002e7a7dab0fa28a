import type { Page } from '@playwright/test';

import { enterText, expect, getButton, getSheet, test } from './support';

let page: Page;

function tapBackdrop() {
  return page.mouse.click(20, 20);
}

test.beforeEach(async ({ scenario, openApp }) => {
  page = await openApp('/editor', await scenario.createBrandOwner());
  await getButton(page, /Monthly budget/).click();
  // A click waits until the sheet has stopped moving.
  await getSheet(page).getByRole('heading').click();
});

test('a tap outside closes a sheet', async () => {
  await tapBackdrop();

  await expect(getSheet(page)).toBeHidden();
});

test('a tap outside does not discard what was typed in a sheet', async () => {
  await enterText(getSheet(page), 'Amount', '250');

  await tapBackdrop();
  await getButton(getSheet(page), 'Done').click();

  await expect(getButton(page, /Monthly budget/)).toContainText('$250.00');
});
