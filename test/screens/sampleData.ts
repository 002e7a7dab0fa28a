import { TEST_LOGINS } from '@dev/demo/logins';
import type { Account, Scenario } from '@dev/scenario';

import { SoftwareAuthenticator } from '../contract/SoftwareAuthenticator';
import { createLapsedAccounts } from './lapsedAccounts';

export const ACCOUNT_NAMES = [
  'promoter',
  'brand',
  'unsubscribed',
  'grace',
  'expired',
  'signedOut',
  'new',
] as const;

export type AccountName = (typeof ACCOUNT_NAMES)[number];
export type SampleIds = Awaited<ReturnType<typeof completeSampleData>>['ids'];

export interface SampleData {
  accounts: Partial<Record<AccountName, Account>>;
  ids: Partial<SampleIds>;
}

function findItem<Item>(items: Item[], predicate: (item: Item) => boolean) {
  const item = items.find(predicate);
  if (!item) throw new Error(`the seeded data has no item that matches ${predicate}`);
  return item;
}

export async function createEmptyData(scenario: Scenario): Promise<SampleData> {
  const promoter = await scenario.createPromoter({ hasPayoutEmail: false });
  const brand = await scenario.createBrandOwner({ hasPlan: false });
  return { accounts: { promoter, brand }, ids: {} };
}

/** Adds what the catalogue needs beside the test logins' seeded history, and finds its ids. */
export async function completeSampleData(scenario: Scenario, publicUrl: string) {
  const promoter = await scenario.signIn(TEST_LOGINS.promoter);
  const brand = await scenario.signIn(TEST_LOGINS.brand);
  const { items: campaigns } = await brand.api.get('/me/campaigns');
  const campaign = findItem(
    campaigns,
    (item) => item.status === 'active' && !item.acceptsLinkCodes,
  );
  const codeCampaign = findItem(campaigns, (item) => item.acceptsLinkCodes);
  const draft = findItem(campaigns, (item) => item.status === 'draft');

  const newCampaign = await scenario.publishCampaign(brand, {
    title: draft.title,
    description: draft.description,
    commissionType: draft.commissionType,
    commissionValue: draft.commissionValue,
    acceptsLinkCodes: true,
  });
  const ownerDetails = {
    displayName: brand.user.displayName ?? undefined,
    brand: { name: campaign.brand.name },
  };
  const unsubscribed = await scenario.createBrandOwner({
    ...ownerDetails,
    roles: ['promoter', 'brand'],
    hasPlan: false,
  });
  const { grace, expired, expiredCampaign } = await createLapsedAccounts(
    scenario,
    ownerDetails,
    draft.title,
  );
  await brand.api.post('/campaigns/{id}/secret', {
    path: { id: campaign.id },
    body: { revokePrevious: false },
  });
  await new SoftwareAuthenticator(publicUrl).registerPasskey(promoter.api);

  return {
    accounts: { promoter, brand, unsubscribed, grace, expired, new: await scenario.createUser() },
    ids: {
      brand: campaign.brandId,
      newBrand: unsubscribed.brand.id,
      campaign: campaign.id,
      codeCampaign: codeCampaign.id,
      draftCampaign: draft.id,
      newCampaign: newCampaign.id,
      expiredCampaign: expiredCampaign.id,
      pausedCampaign: findItem(campaigns, (item) => item.status === 'paused').id,
      archivedCampaign: findItem(campaigns, (item) => item.status === 'archived').id,
      link: (await scenario.joinCampaign(promoter, campaign)).id,
      newLink: (await scenario.joinCampaign(unsubscribed, campaign)).id,
      linkCode: (await scenario.joinCampaign(promoter, codeCampaign)).code,
    },
  };
}
