import { renderComponent } from '@test/renderComponent';
import { screen } from '@testing-library/react-native';

import type { Conversion } from '@/api/types';

import { ConversionRow } from './ConversionRow';

const pendingConversion: Conversion = {
  id: 'conversion-id',
  campaignId: 'campaign-id',
  campaignTitle: 'Fresh beans, monthly',
  brandName: 'Ember Roasters',
  linkId: 'link-id',
  linkCode: 'K7M2QX9A',
  promoterId: 'promoter-id',
  promoterName: 'Maya',
  source: 'postback',
  orderRef: '10482',
  saleAmount: '50.00',
  refundedAmount: '0.00',
  commission: '6.00',
  currency: 'USD',
  status: 'pending',
  awaitingFunds: false,
  occurredAt: '2020-03-30T12:00:00',
  approvableAt: '2020-04-13T12:00:00',
  approvedAt: null,
  cancellationCause: null,
  rejectionReason: null,
  voidedAt: null,
  voidReason: null,
};

test.each<[string, Partial<Conversion>, RegExp]>([
  ['a pending conversion shows its approval date', {}, /Approves on Apr 13, 2020/],
  ['a partial refund shows its amount', { refundedAmount: '20.00' }, /\$20\.00 refunded/],
  [
    'an unfunded approval is awaiting brand funds',
    { status: 'approved', awaitingFunds: true },
    /Awaiting brand funds/,
  ],
  [
    'a rejection shows the brand’s reason',
    { status: 'rejected', cancellationCause: 'brand', rejectionReason: 'Test <order>' },
    /Reason: Test <order>/,
  ],
  [
    'a rejection by refund says so',
    { status: 'rejected', cancellationCause: 'refund' },
    /The order was refunded/,
  ],
  [
    'a voided conversion is labelled Voided whatever its status',
    { status: 'approved', voidedAt: '2020-04-20T12:00:00', cancellationCause: 'brand_deleted' },
    /Voided/,
  ],
])('%s', async (_, fields, expectedText) => {
  await renderComponent(<ConversionRow conversion={{ ...pendingConversion, ...fields }} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the brand variant names the order and the promoter', async () => {
  await renderComponent(<ConversionRow conversion={pendingConversion} variant="brand" />);

  expect(screen.getByText('Order 10482')).toBeOnTheScreen();
  expect(screen.getByText('Maya · $50.00 sale')).toBeOnTheScreen();
});
