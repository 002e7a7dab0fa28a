import { renderComponent } from '@test/renderComponent';
import { screen } from '@testing-library/react-native';

import type { Campaign } from '@/api/types';

import { CampaignBadges } from './CampaignBadges';

function renderBadges(record: Partial<Campaign['paymentRecord']>) {
  const paymentRecord = {
    isFunded: false,
    approvalRate: null,
    earningsPer100Clicks: null,
    ...record,
  };
  return renderComponent(
    <CampaignBadges campaign={{ cookieDays: 30, currency: 'USD', paymentRecord }} />,
  );
}

test.each([
  [{ isFunded: true }, 'Funded'],
  [{ approvalRate: null }, 'New'],
  [{ approvalRate: 0 }, '0% approved'],
  [{ approvalRate: 0.96 }, '96% approved'],
  [{ earningsPer100Clicks: '18.40' }, '$18.40 / 100 clicks'],
])('the payment record %j has the badge %j', async (record, expectedBadge) => {
  await renderBadges(record);

  expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
});

test('an unfunded campaign has no Funded badge', async () => {
  await renderBadges({ isFunded: false });

  expect(screen.queryByText('Funded')).toBeNull();
});
