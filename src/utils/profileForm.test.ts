import { getLocales, type Locale } from 'expo-localization';

import { suggestProfileValues } from './profileForm';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setDeviceRegion(regionCode: string, currencyCode: string) {
  jest.mocked(getLocales).mockReturnValue([{ regionCode, currencyCode } as Locale]);
}

test('suggests the country and currency of the device', () => {
  setDeviceRegion('JP', 'JPY');

  expect(suggestProfileValues()).toMatchObject({ country: 'JP', currency: 'JPY' });
});

test('suggests USD in place of a currency with three decimals', () => {
  setDeviceRegion('KW', 'KWD');

  expect(suggestProfileValues().currency).toBe('USD');
});

test('suggests no country for a region such as Latin America', () => {
  setDeviceRegion('419', 'USD');

  expect(suggestProfileValues().country).toBe('');
});
