// Derives a brand's balances from the stored conversions and fundings.
import type { Brand, BrandBalance } from '@/api/types';

import type { State } from '../state';
import { getExcess, OWED_STATES, sumAmounts, sumCommission } from './money';
import { listBrandConversions } from './statistics';

export function listCompletedFundings(state: State, brand: Brand | undefined): State['fundings'] {
  return state.fundings.filter(
    ({ brandId, status }) => brandId === brand?.id && status === 'completed',
  );
}

export function getBrandBalance(
  state: State,
  brand: Brand | undefined,
  currency: string,
): BrandBalance {
  const conversions = listBrandConversions(state, brand);
  const receivedAmounts = listCompletedFundings(state, brand)
    .filter((funding) => funding.currency === currency)
    .map((funding) => funding.amount);
  const paid = sumCommission(conversions, currency, ['paid']);
  const funded = getExcess(sumAmounts(receivedAmounts, currency), paid, currency);
  const owed = sumCommission(conversions, currency, OWED_STATES);
  const pending = sumCommission(conversions, currency, ['pending']);
  return { currency, owed, funded, shortfall: getExcess(owed, funded, currency), pending };
}

export function getUnreservedFunds(
  state: State,
  brand: Brand | undefined,
  currency: string,
): string {
  const reserved = sumCommission(listBrandConversions(state, brand), currency, [
    'available',
    'processing',
  ]);
  return getExcess(getBrandBalance(state, brand, currency).funded, reserved, currency);
}
