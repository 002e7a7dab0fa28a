import { randomUUID } from 'node:crypto';

import { Decimal } from 'decimal.js';

import type { Earnings, Money, Withdrawal } from '@/api/types';
import { DEFAULT_CURRENCY } from '@/constants/currencies';
import { isPositiveAmount } from '@/utils/money';

import { listOwnConversions, listOwnWithdrawals, requireUser } from '../access';
import { moveConversion } from '../domain/conversions';
import {
  filterByState,
  getExcess,
  listCurrencies,
  listMoney,
  sumCommission,
} from '../domain/money';
import { addTime, getPeriodStart } from '../domain/time';
import { refuseRequest } from '../errors';
import { createPage, markCreated, type BaseRequest, type Handlers } from '../http';
import type { WithdrawalRow } from '../state';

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

export const withdrawalHandlers: Handlers = {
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
};
