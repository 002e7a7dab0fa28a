import type { Brand } from '@/api/types';

import {
  findOwnBrand,
  listOwnConversions,
  listOwnLinks,
  listOwnWithdrawals,
  requireUser,
} from '../access';
import { getUnreservedFunds, listCompletedFundings } from '../domain/balances';
import { archiveCampaign } from '../domain/campaigns';
import { approveConversion, selectCovered, voidConversions } from '../domain/conversions';
import { isInProgress } from '../domain/jobs';
import { filterByState, getExcess, listMoney, sumCommission } from '../domain/money';
import { listBrandConversions } from '../domain/statistics';
import { refuseRequest } from '../errors';
import type { Handlers } from '../http';
import type { ConversionState, State } from '../state';
import { revokeSessions } from './accounts';

const UNRESERVED_STATES: ConversionState[] = ['pending', 'awaiting_funds'];
const VOIDABLE_STATES: ConversionState[] = [...UNRESERVED_STATES, 'available'];

function deleteBrand(state: State, brand: Brand): void {
  for (const campaign of state.campaigns) {
    if (campaign.brand === brand) archiveCampaign(state, campaign);
  }
  const conversions = listBrandConversions(state, brand).reverse();
  for (const conversion of filterByState(conversions, ['pending']))
    approveConversion(state, conversion);
  voidConversions(state, filterByState(conversions, ['awaiting_funds']), 'brand_deleted');
  state.brands = state.brands.filter((other) => other !== brand);
}

export const deletionHandlers: Handlers = {
  'GET /me/deletion-preview': (request) => {
    const { state } = request;
    const brand = findOwnBrand(request);
    const earned = listOwnConversions(request);
    const owed = listBrandConversions(state, brand);
    const unreserved = filterByState(owed, UNRESERVED_STATES);
    const getFunds = (currency: string): string => getUnreservedFunds(state, brand, currency);
    const sumCovered = (currency: string): string =>
      sumCommission(selectCovered(state, unreserved, currency, getFunds(currency)), currency);

    const unspentFunds = listMoney(listCompletedFundings(state, brand), (currency) =>
      getExcess(getFunds(currency), sumCovered(currency), currency),
    );
    return {
      hasWithdrawalInProgress: listOwnWithdrawals(request).some(isInProgress),
      forfeitedCommission: listMoney(earned, (currency) =>
        sumCommission(earned, currency, VOIDABLE_STATES),
      ),
      owedCommission: listMoney(owed, (currency) =>
        sumCommission(owed, currency, [...VOIDABLE_STATES, 'processing']),
      ),
      uncoveredCommission: listMoney(unreserved, (currency) =>
        getExcess(sumCommission(unreserved, currency), sumCovered(currency), currency),
      ),
      unspentFunds,
      refundReference: brand && unspentFunds.length > 0 ? brand.id : null,
    };
  },

  'DELETE /me': (request) => {
    const { state } = request;
    const user = requireUser(request);
    if (listOwnWithdrawals(request).some(isInProgress)) refuseRequest('withdrawal_in_progress');

    for (const link of listOwnLinks(request)) link.isDeleted = true;
    voidConversions(
      state,
      filterByState(listOwnConversions(request), VOIDABLE_STATES),
      'promoter_deleted',
    );
    const brand = findOwnBrand(request);
    if (brand) deleteBrand(state, brand);
    state.users = state.users.filter((other) => other !== user);
    state.passkeys = state.passkeys.filter((row) => row.user !== user);
    revokeSessions(state, user);
    return user;
  },
};
