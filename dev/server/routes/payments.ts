import { randomUUID } from 'node:crypto';

import { Decimal } from 'decimal.js';

import type { Earnings, Funding, Money, Withdrawal } from '@/api/types';
import { DEFAULT_CURRENCY } from '@/constants/currencies';
import { isPositiveAmount } from '@/utils/money';

import {
  listOwnConversions,
  listOwnFundings,
  listOwnWithdrawals,
  requireBrand,
  requireUser,
} from '../access';
import { moveConversion } from '../domain/conversions';
import {
  filterByState,
  getExcess,
  listCurrencies,
  listMoney,
  sumCommission,
} from '../domain/money';
import { publishTopics } from '../domain/notifications';
import { getBrandBalance, listBrandConversions, listCompletedFundings } from '../domain/statistics';
import { addTime, getPeriodStart } from '../domain/time';
import { refuseRequest } from '../errors';
import { createPage, markCreated, type BaseRequest, type Handlers } from '../http';
import type { WithdrawalRow } from '../state';
import { parsePositiveAmount } from '../validation';

const WITHDRAWAL_MINIMUM = '10';
const NO_BLOCK = { withdrawalBlockReason: null, nextWithdrawalAt: null, amountNeeded: null };

function toWithdrawal({ conversions, retryAt, ...withdrawal }: WithdrawalRow): Withdrawal {
  return withdrawal;
}

function listAvailableMoney(request: BaseRequest): Money[] {
  const conversions = listOwnConversions(request);
  return listMoney(conversions, (currency) => sumCommission(conversions, currency, ['available']));
}

function getWithdrawalBlock(request: BaseRequest): Omit<Earnings, 'balances'> {
  const user = requireUser(request);
  const weekStart = getPeriodStart(request.state.now, 'isoWeek');
  if (
    listOwnWithdrawals(request).some(
      ({ status, requestedAt }) => status !== 'failed' && requestedAt >= weekStart,
    )
  ) {
    const nextWithdrawalAt = addTime(weekStart, 1, 'week');
    return { ...NO_BLOCK, withdrawalBlockReason: 'already_withdrawn_this_week', nextWithdrawalAt };
  }

  const [largest] = listAvailableMoney(request).sort((first, second) =>
    new Decimal(second.amount).cmp(first.amount),
  );
  const currency = largest?.currency ?? user.currency ?? DEFAULT_CURRENCY;
  const amount = getExcess(WITHDRAWAL_MINIMUM, largest?.amount ?? '0', currency);
  if (isPositiveAmount(amount))
    return {
      ...NO_BLOCK,
      withdrawalBlockReason: 'below_minimum',
      amountNeeded: { amount, currency },
    };

  return user.payoutEmail
    ? NO_BLOCK
    : { ...NO_BLOCK, withdrawalBlockReason: 'payout_email_missing' };
}

function createWithdrawal(request: BaseRequest, { amount, currency }: Money): Withdrawal {
  const { state } = request;
  const { id: promoterId, payoutEmail } = requireUser(request);
  const conversions = filterByState(listOwnConversions(request), ['available']).filter(
    (conversion) => conversion.currency === currency,
  );
  const withdrawal: WithdrawalRow = {
    id: randomUUID(),
    promoterId,
    amount,
    currency,
    status: 'requested',
    payoutEmail,
    requestedAt: state.now,
    completedAt: null,
    providerRef: null,
    failureReason: null,
    conversions,
    retryAt: null,
  };
  state.withdrawals.unshift(withdrawal);
  for (const conversion of conversions) moveConversion(state, conversion, 'processing');
  return toWithdrawal(withdrawal);
}

export const paymentHandlers: Handlers = {
  'GET /earnings': (request) => {
    const conversions = listOwnConversions(request);
    const balances = listCurrencies(conversions).map((currency) => ({
      currency,
      pending: sumCommission(conversions, currency, ['pending']),
      awaitingFunds: sumCommission(conversions, currency, ['awaiting_funds']),
      available: sumCommission(conversions, currency, ['available']),
      processing: sumCommission(conversions, currency, ['processing']),
      paid: sumCommission(conversions, currency, ['paid']),
    }));
    return { balances, ...getWithdrawalBlock(request) };
  },

  'GET /withdrawals': (request) =>
    createPage(listOwnWithdrawals(request), request.query, toWithdrawal),

  'POST /withdrawals': (request) => {
    const { withdrawalBlockReason } = getWithdrawalBlock(request);
    if (withdrawalBlockReason) refuseRequest(withdrawalBlockReason);
    const items = listAvailableMoney(request).map((money) => createWithdrawal(request, money));
    return markCreated(request, { items, nextCursor: null });
  },

  'GET /me/brand-balances': (request) => {
    const { state } = request;
    const brand = requireBrand(request);
    const currencies = listCurrencies([
      ...listBrandConversions(state, brand),
      ...listCompletedFundings(state, brand),
    ]);
    return { balances: currencies.map((currency) => getBrandBalance(state, brand, currency)) };
  },

  'GET /fundings': (request) =>
    createPage(listOwnFundings(request), request.query, (funding) => funding),

  'POST /fundings': (request) => {
    const { state, body } = request;
    const brand = requireBrand(request);
    const id = randomUUID();
    const funding: Funding = {
      id,
      brandId: brand.id,
      amount: parsePositiveAmount('amount', body.amount, body.currency),
      currency: body.currency,
      status: 'created',
      providerRef: `FAKE-${id.slice(0, 8).toUpperCase()}`,
      checkoutUrl: `${state.publicUrl}/dev/checkout/${id}`,
      createdAt: state.now,
      completedAt: null,
    };
    state.fundings.unshift(funding);
    publishTopics(state, brand.ownerId, ['funding']);
    return markCreated(request, funding);
  },
};
