import { createTestServer, enterText, pressButton, selectOption } from '@test/app';
import { renderComponent } from '@test/renderComponent';
import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import type { CreateCampaignRequest } from '@/api/types';

import { LinkSheet } from './LinkSheet';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function renderLinkSheet(fields: Partial<CreateCampaignRequest> = {}) {
  const { link } = await createTestServer().scenario.createReferral({
    destinationUrl: 'https://shop.example/subscribe',
    ...fields,
  });
  await renderComponent(<LinkSheet link={link} isOpen onClose={jest.fn()} />);
  return link;
}

async function submitProductUrl(productUrl: string) {
  await pressButton('Link to a specific product');
  await enterText('Product page', productUrl);
  await pressButton('Use this page');
}

test('the sheet states the reward in one sentence', async () => {
  await renderLinkSheet({
    commissionType: 'fixed',
    commissionValue: '8.00',
    conversionEvent: 'signup',
  });

  expect(screen.getByText('You earn $8.00 for every signup it brings.')).toBeOnTheScreen();
});

test('Copy puts the link on the clipboard', async () => {
  const link = await renderLinkSheet();

  await pressButton('Copy');

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(link.url);
});

test('the link is copied even if the share sheet is cancelled', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  const link = await renderLinkSheet();

  await pressButton('Share');

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(link.url);
});

test('a channel is added as the c parameter', async () => {
  const link = await renderLinkSheet();

  await selectOption('TikTok');
  await pressButton('Copy');

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(`${link.url}?c=tiktok`);
});

test('a product page typed without a scheme is encoded as the to parameter', async () => {
  const link = await renderLinkSheet();

  await submitProductUrl(' shop.example/p?size=1&sale#reviews ');
  await pressButton('Copy');

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(
    `${link.url}?to=https%3A%2F%2Fshop.example%2Fp%3Fsize%3D1%26sale%23reviews`,
  );
});

test.each(['https://other.example/p', 'https://shop.example.other.example/p'])(
  'the product page %s is refused for its host',
  async (productUrl) => {
    await renderLinkSheet();

    await submitProductUrl(productUrl);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This campaign only links to pages on shop.example.',
    );
  },
);

test('a product page too long for a QR code is refused', async () => {
  await renderLinkSheet();

  await submitProductUrl(`https://shop.example/${'a'.repeat(800)}`);

  expect(await screen.findByRole('alert')).toHaveTextContent(/too long to share/);
});

test('removing the product page restores the plain link', async () => {
  const link = await renderLinkSheet();
  await submitProductUrl('shop.example/p');

  await pressButton('Remove the product page');
  await pressButton('Copy');

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(link.url);
});

test('a campaign that accepts link codes offers the code to say or show', async () => {
  await renderLinkSheet({ acceptsLinkCodes: true });

  expect(screen.getByText(/say or show this code/)).toBeOnTheScreen();
});

test('other campaigns do not offer the code', async () => {
  await renderLinkSheet();

  expect(screen.queryByText(/say or show this code/)).toBeNull();
});

test('a campaign without a destination has no product links', async () => {
  await renderLinkSheet({ category: 'local', acceptsLinkCodes: true, destinationUrl: null });

  expect(screen.queryByRole('button', { name: 'Link to a specific product' })).toBeNull();
});
