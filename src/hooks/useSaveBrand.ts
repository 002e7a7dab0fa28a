import { ApiError } from '@/api/ApiError';
import {
  useCreateBrandMutation,
  useOwnBrandQuery,
  useUpdateBrandMutation,
  useUploadLogoMutation,
} from '@/api/brands';
import { useServices, type PickedImage } from '@/services';
import { createBrandSchema, type BrandValues } from '@/utils/brandForm';

/** Attaches a refusal of the upload to the form's `logo` field. */
function toLogoError(error: unknown): unknown {
  if (!(error instanceof ApiError) || !error.status || !error.code) return error;
  const { message, status, code } = error;
  return new ApiError('refusal', message, {
    status,
    code,
    fields: { logo: error.fields.file ?? message },
  });
}

/** Returns a function that creates or updates the user's brand, then uploads a picked logo. */
export function useSaveBrand(): (values: BrandValues) => Promise<void> {
  const { uploads } = useServices();
  const brandQuery = useOwnBrandQuery({ enabled: false });
  const createBrand = useCreateBrandMutation();
  const updateBrand = useUpdateBrandMutation();
  const uploadLogo = useUploadLogoMutation();

  async function saveLogo(logo: PickedImage): Promise<void> {
    const body = new FormData();
    body.append('file', await uploads.createFilePart(logo));
    try {
      await uploadLogo.mutateAsync(body);
    } catch (error) {
      throw toLogoError(error);
    }
  }

  return async (values) => {
    const { name, category, website = null } = createBrandSchema().cast(values);
    // An earlier attempt may have created the brand before it timed out or its logo was refused.
    const brand = brandQuery.data ?? (await brandQuery.refetch({ throwOnError: true })).data;
    await (brand ? updateBrand : createBrand).mutateAsync({ name, category, website });
    if (values.logo) await saveLogo(values.logo);
  };
}
