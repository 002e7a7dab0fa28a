import type { CreateStatementRequest } from '@/api/types';

import {
  listOwnCampaigns,
  listOwnFundings,
  listOwnWithdrawals,
  requireBrand,
  requireRow,
  requireUser,
} from '../access';
import { listBrandConversions, listCampaignConversions } from '../domain/statistics';
import { addTime } from '../domain/time';
import { markCreated, type BaseRequest, type Handlers } from '../http';
import type { ConversionRow } from '../state';
import { filterOwnConversions } from './conversions';

/** The real server's statements have more columns. None of these holds text that needs quoting. */
const HEADER = ['Date', 'Amount', 'Currency', 'Status'];
const URL_LIFETIME_MINUTES = 5;

function toRecord({ occurredAt, commission, currency, state }: ConversionRow): string[] {
  return [occurredAt, commission, currency, state];
}

function listRecords(
  request: BaseRequest,
  { kind, campaignId, linkId, status }: CreateStatementRequest,
): string[][] {
  const { state } = request;
  switch (kind) {
    case 'promoter_conversions':
      return filterOwnConversions(request, { linkId, status }).map(toRecord);
    case 'brand_conversions':
      return campaignId
        ? listCampaignConversions(state, requireRow(listOwnCampaigns(request), campaignId)).map(
            toRecord,
          )
        : listBrandConversions(state, requireBrand(request)).map(toRecord);
    case 'withdrawals':
      return listOwnWithdrawals(request).map((row) => [
        row.requestedAt,
        row.amount,
        row.currency,
        row.status,
      ]);
    case 'fundings':
      return listOwnFundings(request).map((row) => [
        row.createdAt,
        row.amount,
        row.currency,
        row.status,
      ]);
  }
}

export const statementHandlers: Handlers = {
  'POST /statements': (request) => {
    const { state, body } = request;
    requireUser(request);
    const lines = [HEADER, ...listRecords(request, body)].map(
      (record) => `${record.join(',')}\r\n`,
    );
    return markCreated(request, {
      url: state.saveFile(new Blob(lines, { type: 'text/csv' })),
      expiresAt: addTime(state.now, URL_LIFETIME_MINUTES, 'minutes'),
    });
  },
};
