import type { Brand, Campaign } from '@/api/types';

/** Whether a sale can be recorded in the app, by a promoter's code. */
export function canRecordSale({ status, acceptsLinkCodes }: Campaign): boolean {
  return status === 'active' && acceptsLinkCodes;
}

/** A local business without a website has no clicks to convert, so it sells by link code. */
export function sellsOnlyInPerson({ category, website }: Brand): boolean {
  return category === 'local' && website === null;
}
