import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import type { Brand, CreateBrandRequest, PublicBrand, UpdateBrandRequest } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const OWN_BRAND_KEY = ['account', 'brand'];

async function fetchOwnBrand(client: ApiClient): Promise<Brand | null> {
  try {
    return await client.get('/me/brand');
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) {
      return null;
    }
    throw error;
  }
}

/** `data` is null when the account has no brand. */
export function useOwnBrandQuery(options?: {
  enabled?: boolean;
  refetchOnMount?: 'always';
}): UseQueryResult<Brand | null> {
  const client = useApiClient();
  return useQuery({ queryKey: OWN_BRAND_KEY, queryFn: () => fetchOwnBrand(client), ...options });
}

export function useBrandQuery(id: string): UseQueryResult<PublicBrand> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['discover', 'brand', id],
    queryFn: () => client.get('/brands/{id}', { path: { id } }),
  });
}

function useBrandMutation<Variables>(
  sendRequest: (client: ApiClient, variables: Variables) => Promise<Brand>,
): ApiMutation<Brand, Variables> {
  return useApiMutation({
    sendRequest,
    getQueryKey: () => OWN_BRAND_KEY,
    invalidatedTopics: ['account', 'campaigns', 'discover'],
  });
}

export function useCreateBrandMutation(): ApiMutation<Brand, CreateBrandRequest> {
  return useBrandMutation((client, body) => client.post('/brands', { body }));
}

export function useUpdateBrandMutation(): ApiMutation<Brand, UpdateBrandRequest> {
  return useBrandMutation((client, body) => client.patch('/me/brand', { body }));
}

/** The form data holds the image in its `file` part. */
export function useUploadLogoMutation(): ApiMutation<Brand, FormData> {
  return useBrandMutation((client, body) => client.put('/me/brand/logo', { body }));
}

export function useSubmitReceiptMutation(): ApiMutation<Brand, { receipt: string }> {
  return useBrandMutation((client, body) => client.post('/billing/receipts', { body }));
}
