import { randomUUID } from 'node:crypto';

import type { Funding } from '@/api/types';

import { listOwnFundings, requireBrand } from '../access';
import { getBrandBalance, listCompletedFundings } from '../domain/balances';
import { listCurrencies } from '../domain/money';
import { publishTopics } from '../domain/notifications';
import { listBrandConversions } from '../domain/statistics';
import { createPage, markCreated, type Handlers } from '../http';
import { parsePositiveAmount } from '../validation';

export const fundingHandlers: Handlers = {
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
