import type { TFunction } from 'i18next';
import { object, type ObjectSchema } from 'yup';

import { normalizeUrl } from '@/utils/normalizeUrl';
import { createUrlSchema } from '@/utils/validation';

/** A longer `to` parameter makes the QR code too dense to scan. */
const MAX_ENCODED_LENGTH = 800;

export function createProductLinkSchema(
  destinationHost: string,
  t: TFunction,
): ObjectSchema<{ productUrl: string }> {
  return object({
    productUrl: createUrlSchema().test((value, { createError }) => {
      const url = normalizeUrl(value ?? '');
      // createUrlSchema reports a missing or malformed URL.
      if (!url) return true;

      if (new URL(url).host !== destinationHost) {
        return createError({
          message: t('linkSheet.product.otherHost', { host: destinationHost }),
        });
      }
      if (encodeURIComponent(url).length > MAX_ENCODED_LENGTH) {
        return createError({ message: t('linkSheet.product.tooLong') });
      }
      return true;
    }),
  });
}
