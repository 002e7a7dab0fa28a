import { randomUUID } from 'node:crypto';

import type { Brand } from '@/api/types';

import { findOwnBrand, requireRow, requireUser } from '../access';
import { publishTopics } from '../domain/notifications';
import { addTime } from '../domain/time';
import { refuseField, refuseRequest } from '../errors';
import { markCreated, type BaseRequest, type Handlers } from '../http';
import { toPublicBrand } from '../responses';
import { parseText, parseUrl } from '../validation';

const SANDBOX_RECEIPT = /^sandbox:([^:]+):.+$/;
const SANDBOX_PLAN_DAYS = 30;

type BrandDetails = Pick<Brand, 'name' | 'website' | 'category'>;

function parseDetails({ name, website, category }: BrandDetails): BrandDetails {
  if (!website && category !== 'local') refuseField('website', 'This field is required.');
  return { name: parseText('name', name, 1, 80), website: parseUrl('website', website), category };
}

/** Needs no brand role: the app saves the brand before it adds the role. */
function requireOwnBrand(request: BaseRequest): Brand {
  return findOwnBrand(request) ?? refuseRequest('not_found');
}

function updateBrand(request: BaseRequest, changes: Partial<Brand>): Brand {
  const brand = Object.assign(requireOwnBrand(request), changes);
  publishTopics(request.state, brand.ownerId, ['account']);
  return brand;
}

export const brandHandlers: Handlers = {
  'POST /brands': (request) => {
    if (findOwnBrand(request)) refuseRequest('brand_exists');
    const brand: Brand = {
      ...parseDetails({ website: null, ...request.body }),
      id: randomUUID(),
      ownerId: requireUser(request).id,
      logoUrl: null,
      planStatus: 'none',
      planId: null,
      planRenewsAt: null,
      planGraceEndsAt: null,
    };
    request.state.brands.unshift(brand);
    return markCreated(request, brand);
  },

  'GET /brands/{id}': (request) => {
    requireUser(request);
    return toPublicBrand(requireRow(request.state.brands, request.path.id));
  },

  'GET /me/brand': requireOwnBrand,

  'PATCH /me/brand': (request) =>
    updateBrand(request, parseDetails(Object.assign({}, requireOwnBrand(request), request.body))),

  'PUT /me/brand/logo': async (request) => {
    requireOwnBrand(request);
    const { file } = await request.context.req.parseBody<{ file: File }>();
    return updateBrand(request, { logoUrl: request.state.saveFile(file) });
  },

  'POST /billing/receipts': (request) => {
    const { state, body } = request;
    const brand = requireOwnBrand(request);
    const planId = SANDBOX_RECEIPT.exec(body.receipt)?.[1] ?? refuseRequest('invalid_receipt');
    const purchaser = state.brandsByReceipt.get(body.receipt);
    if (purchaser) return purchaser === brand ? brand : refuseRequest('receipt_in_use');

    state.brandsByReceipt.set(body.receipt, brand);
    const planRenewsAt = addTime(state.now, SANDBOX_PLAN_DAYS, 'days');
    return updateBrand(request, {
      planStatus: 'active',
      planId,
      planRenewsAt,
      planGraceEndsAt: null,
    });
  },
};
