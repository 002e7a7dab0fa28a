import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { BRAND_CONVERSION_TOPICS } from './conversions';
import type { Conversion, PreviewSaleRequest, SalePreview } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

/** Entered this long after a failed attempt, the same code and amount are a new sale. */
export const SALE_RETRY_WINDOW_MS = 15 * 60_000;

/** The id is kept in the query cache, where it outlives the screen and a restart of the app. */
function getRequestIdKey(campaignId: string, { linkCode, saleAmount }: SalePreview): QueryKey {
  return ['saleRequestId', campaignId, linkCode, saleAmount];
}

export function usePreviewSaleMutation(
  campaignId: string,
): ApiMutation<SalePreview, PreviewSaleRequest> {
  const queryClient = useQueryClient();

  return useApiMutation({
    sendRequest: async (client, body) => {
      const sale = await client.post('/campaigns/{id}/sales/preview', {
        path: { id: campaignId },
        body,
      });
      queryClient.removeQueries({
        queryKey: getRequestIdKey(campaignId, sale),
        predicate: ({ state }) => Date.now() - state.dataUpdatedAt >= SALE_RETRY_WINDOW_MS,
      });
      return sale;
    },
  });
}

/** A failed attempt may have been recorded, so a sale keeps its `requestId` until one succeeds. */
export function useRecordSaleMutation(campaignId: string): ApiMutation<Conversion, SalePreview> {
  const queryClient = useQueryClient();

  return useApiMutation({
    sendRequest: async (client, sale) => {
      const queryKey = getRequestIdKey(campaignId, sale);
      const requestId = queryClient.getQueryData<string>(queryKey) ?? randomUUID();
      queryClient.setQueryData(queryKey, requestId);
      const conversion = await client.post('/campaigns/{id}/sales', {
        path: { id: campaignId },
        body: { requestId, linkCode: sale.linkCode, saleAmount: sale.saleAmount },
      });
      queryClient.removeQueries({ queryKey });
      return conversion;
    },
    invalidatedTopics: BRAND_CONVERSION_TOPICS,
  });
}
