import type { Brand, Funding, User } from '@/api/types';

import { refuseRequest } from './errors';
import type { BaseRequest } from './http';
import type { CampaignRow, ConversionRow, LinkRow, WithdrawalRow } from './state';

export interface ResourceRequest extends BaseRequest {
  path: { id: string };
}

export function requireRow<Row extends { id: string }>(rows: Row[], id: string): Row {
  return rows.find((row) => row.id === id) ?? refuseRequest('not_found');
}

export function requireUser({ state, token }: BaseRequest): User {
  return (
    state.sessions.find((session) => session.token === token)?.user ?? refuseRequest('unauthorized')
  );
}

export function findOwnBrand(request: BaseRequest): Brand | undefined {
  const user = requireUser(request);
  return request.state.brands.find((brand) => brand.ownerId === user.id);
}

export function requireBrand(request: BaseRequest): Brand {
  if (!requireUser(request).roles.includes('brand')) refuseRequest('brand_role_required');
  return findOwnBrand(request) ?? refuseRequest('brand_required');
}

export function listOwnCampaigns(request: BaseRequest): CampaignRow[] {
  const brand = requireBrand(request);
  return request.state.campaigns.filter((campaign) => campaign.brand === brand);
}

export function requireOwnCampaign(request: ResourceRequest): CampaignRow {
  return requireRow(listOwnCampaigns(request), request.path.id);
}

export function requireVisibleCampaign(request: ResourceRequest): CampaignRow {
  const ownBrand = findOwnBrand(request);
  const campaigns = request.state.campaigns.filter(
    ({ brand, publishedAt }) => publishedAt || brand === ownBrand,
  );
  return requireRow(campaigns, request.path.id);
}

export function listOwnLinks(request: BaseRequest): LinkRow[] {
  const user = requireUser(request);
  return request.state.links.filter((link) => link.promoter === user);
}

export function listOwnConversions(request: BaseRequest): ConversionRow[] {
  const user = requireUser(request);
  return request.state.conversions.filter(({ link }) => link.promoter === user);
}

export function listOwnWithdrawals(request: BaseRequest): WithdrawalRow[] {
  const user = requireUser(request);
  return request.state.withdrawals.filter(({ promoterId }) => promoterId === user.id);
}

export function listOwnFundings(request: BaseRequest): Funding[] {
  const brand = requireBrand(request);
  return request.state.fundings.filter(({ brandId }) => brandId === brand.id);
}
