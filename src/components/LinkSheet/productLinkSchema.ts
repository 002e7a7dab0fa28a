import type { TFunction } from 'i18next';
import { object, type ObjectSchema } from 'yup';

import { normalizeUrl } from '@/utils/normalizeUrl';
import { createUrlSchema } from '@/utils/validation';

/** A longer `to` parameter makes the QR code too dense to scan. */
const MAX_ENCODED_LENGTH = 800;

function removeWww(host: string): string {
  return host.replace(/^www\./, '');
}

export function createProductLinkSchema(
  destinationHost: string,
  t: TFunction,
): ObjectSchema<{ productUrl: string }> {
  return object({
    productUrl: createUrlSchema().test((value, { createError }) => {
      const url = normalizeUrl(value ?? '');
      // createUrlSchema reports a missing or malformed URL.
      if (!url) return true;

      const { host } = new URL(url);
      if (host !== destinationHost) {
        const cause = removeWww(host) === removeWww(destinationHost) ? 'otherWww' : 'otherHost';
        return createError({
          message: t(`linkSheet.product.${cause}`, { host: destinationHost }),
        });
      }
      if (encodeURIComponent(url).length > MAX_ENCODED_LENGTH) {
        return createError({ message: t('linkSheet.product.tooLong') });
      }
      return true;
    }),
  });
}
