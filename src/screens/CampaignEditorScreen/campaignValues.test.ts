import type { Brand } from '@/api/types';

import { campaignSchema } from './campaignSchema';
import {
  buildCreateRequest,
  buildUpdateRequest,
  type CampaignValues,
  getDefaultValues,
} from './campaignValues';

const BRAND = { category: 'product', website: 'https://shop.example' } as Brand;
const VALID_VALUES: CampaignValues = {
  ...getDefaultValues(BRAND, 'USD'),
  title: 'Spring sale',
  commissionValue: '12',
};

test('the defaults are a 30-day cookie, a 14-day hold, no cap and no link codes', () => {
  expect(buildCreateRequest(VALID_VALUES)).toMatchObject({
    cookieDays: 30,
    holdDays: 14,
    budgetCap: null,
    acceptsLinkCodes: false,
    conversionEvent: 'signup',
  });
});

test.each<[Partial<CampaignValues>, object]>([
  [{ commissionType: 'fixed', commissionValue: '0,91' }, { commissionValue: '0.91' }],
  [{ commissionValue: '１２' }, { commissionValue: '12' }],
  [{ commissionValue: ' 7.5 % ' }, { commissionValue: '7.5' }],
  [{ title: '  Spring sale ' }, { title: 'Spring sale' }],
  [{ destinationUrl: 'shop.example/p' }, { destinationUrl: 'https://shop.example/p' }],
  [{ budgetCap: '2.000,50' }, { budgetCap: '2000.5' }],
  [{ destinationUrl: '', acceptsLinkCodes: true }, { destinationUrl: null }],
])('%j is sent as %j', (input, expectedFields) => {
  const values = { ...VALID_VALUES, ...input };

  expect(campaignSchema.isValidSync(values)).toBe(true);
  expect(buildCreateRequest(values)).toMatchObject(expectedFields);
});

test.each<[Partial<CampaignValues>, string]>([
  [{ title: 'ab' }, 'at least 3 characters'],
  [{ destinationUrl: '' }, 'turn on Sales by code'],
  [{ commissionValue: '' }, 'Fill in this field'],
  [{ commissionValue: '101' }, '100 or less'],
  [{ commissionType: 'fixed', commissionValue: '1,234' }, 'thousands or decimals'],
  [{ commissionType: 'fixed', commissionValue: '8.50', currency: 'JPY' }, 'JPY has no decimals'],
  [{ budgetCap: '10.50', currency: 'JPY' }, 'JPY has no decimals'],
  [{ cookieDays: '0' }, 'from 1 to 90'],
  [{ holdDays: '61' }, 'from 0 to 60'],
])('%j is refused with "%s"', (input, expectedMessage) => {
  expect(() => campaignSchema.validateSync({ ...VALID_VALUES, ...input })).toThrow(expectedMessage);
});

test('an update holds only the changed fields', () => {
  expect(buildUpdateRequest({ ...VALID_VALUES, holdDays: '7' }, VALID_VALUES)).toEqual({
    holdDays: 7,
  });
});

test('an update clears emptied optional fields', () => {
  const savedValues = {
    ...VALID_VALUES,
    budgetCap: '500',
    terms: 'No ads.',
    description: 'Beans.',
  };

  expect(buildUpdateRequest(VALID_VALUES, savedValues)).toEqual({
    budgetCap: null,
    terms: null,
    description: '',
  });
});
