import { mixed, object, string, type ObjectSchema } from 'yup';

import type { Brand } from '@/api/types';
import { i18n } from '@/i18n';
import type { PickedImage } from '@/services';

import { createTextSchema, createUrlSchema } from './validation';

const MAX_NAME_LENGTH = 80;
const MAX_LOGO_BYTES = 10 * 1024 * 1024;

export interface BrandValues {
  name: string;
  category: Brand['category'];
  website?: string;
  /** A newly picked image, which replaces `logoUrl` when the form is saved. */
  logo?: PickedImage;
  logoUrl?: string;
}

export function createBrandSchema(): ObjectSchema<BrandValues> {
  return object({
    name: createTextSchema({ max: MAX_NAME_LENGTH }),
    category: string<Brand['category']>().defined(),
    website: createUrlSchema().when('category', {
      is: 'local',
      then: (schema) => schema.optional(),
    }),
    logo: mixed<PickedImage>().test({
      message: () => i18n.t('onboarding.brand.logoTooLarge'),
      test: (logo) => (logo?.fileSize ?? 0) <= MAX_LOGO_BYTES,
    }),
    logoUrl: string(),
  });
}

export function getBrandValues(brand: Brand | null): BrandValues {
  return {
    name: brand?.name ?? '',
    category: brand?.category ?? 'product',
    website: brand?.website ?? '',
    logoUrl: brand?.logoUrl ?? undefined,
  };
}
