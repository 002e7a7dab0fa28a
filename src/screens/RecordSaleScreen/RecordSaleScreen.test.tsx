import { act, fireEvent, screen } from '@testing-library/react-native';

import type { CreateCampaignRequest } from '@/api/types';
import { createOwnedReferral, enterText, pressButton, renderApp, waitUntilCached } from '@test/app';

async function openRecordSale(fields?: Partial<CreateCampaignRequest>) {
  const fixture = await createOwnedReferral('sale', { acceptsLinkCodes: true, ...fields });
  await renderApp(fixture);
  return fixture;
}

async function reviewSale(linkCode: string, saleAmount = '50') {
  await enterText('Promoter’s code', linkCode);
  await enterText('Sale amount', saleAmount);
  await pressButton('Review sale');
}

async function confirmSale() {
  await pressButton('Confirm sale');
  await screen.findByText('Sale recorded');
}

test('the review shows the promoter and the commission, and records nothing', async () => {
  const { server, link } = await openRecordSale();

  await reviewSale(link.code.toLowerCase());

  expect(await screen.findByText('Maya Chen')).toBeOnTheScreen();
  expect(screen.getByText('$6.00')).toBeOnTheScreen();
  expect(server.state.conversions).toHaveLength(0);
});

test('a confirmed sale becomes a pending conversion', async () => {
  const { server, link } = await openRecordSale();

  await reviewSale(link.code, '12,50');
  await confirmSale();

  expect(server.state.conversions).toMatchObject([
    { state: 'pending', saleAmount: '12.50', commission: '1.50' },
  ]);
});

test('a fixed commission needs no amount', async () => {
  const { server, link } = await openRecordSale({ commissionType: 'fixed', commissionValue: '5' });

  await reviewSale(link.code, '');
  await confirmSale();

  expect(server.state.conversions).toMatchObject([{ saleAmount: null, commission: '5.00' }]);
});

test('a double tap on Confirm records one sale', async () => {
  const { server, link } = await openRecordSale();
  await reviewSale(link.code);
  const confirmButton = await screen.findByRole('button', { name: 'Confirm sale' });

  act(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });

  await screen.findByText('Sale recorded');
  expect(server.state.conversions).toHaveLength(1);
});

describe('after a sale whose response was lost', () => {
  async function recordSaleWithoutResponse() {
    const fixture = await createOwnedReferral('sale', { acceptsLinkCodes: true });
    const { server, owner, campaign, link } = fixture;
    const app = await renderApp(fixture);
    const restoreRoute = server.overrideRoute('POST /campaigns/{id}/sales', async (request) => {
      await owner.api.post('/campaigns/{id}/sales', {
        path: { id: campaign.id },
        body: await request.json(),
      });
      throw new TypeError('fetch failed');
    });
    await reviewSale(link.code);
    await pressButton('Confirm sale');
    await screen.findByText(/Confirming again is safe/);
    restoreRoute();
    return { ...fixture, app };
  }

  test('reviewing and confirming again records one sale', async () => {
    const { server } = await recordSaleWithoutResponse();

    await pressButton('Cancel');
    await pressButton('Review sale');
    await confirmSale();

    expect(server.state.conversions).toHaveLength(1);
  });

  test('entering it again after a restart records one sale', async () => {
    const fixture = await recordSaleWithoutResponse();
    await waitUntilCached('saleRequestId');
    fixture.app.unmount();
    await renderApp(fixture);

    await reviewSale(fixture.link.code);
    await confirmSale();

    expect(fixture.server.state.conversions).toHaveLength(1);
  });
});

test('the next sale is recorded even with the same code and amount', async () => {
  const { server, link } = await openRecordSale();
  await reviewSale(link.code);
  await confirmSale();

  await pressButton('Next sale');
  await reviewSale(link.code);
  await confirmSale();

  expect(server.state.conversions).toHaveLength(2);
});

test('an unknown code is refused beside its field', async () => {
  await openRecordSale();

  await reviewSale('ZZZZZZZZ');

  const message = (await screen.findByRole('alert')).props.children;
  expect(screen.getByHintText(message)).toHaveAccessibleName('Promoter’s code');
});

test('a campaign without link codes offers the editor instead of the form', async () => {
  await openRecordSale({ acceptsLinkCodes: false });

  await pressButton('Edit campaign');

  expect(await screen.findByLabelText('Sales by code')).toBeOnTheScreen();
});

test('a recorded sale stays on screen when the campaign is then paused', async () => {
  const { owner, campaign, link } = await openRecordSale();
  await reviewSale(link.code);
  await confirmSale();

  await owner.api.post('/campaigns/{id}/pause', { path: { id: campaign.id } });
  await waitUntilCached('"status":"paused"');

  expect(screen.getByText('Sale recorded')).toBeOnTheScreen();
});
