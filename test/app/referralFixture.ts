import type { CreateCampaignRequest } from '@/api/types';

import { createTestServer } from './testServer';

/** Creates a joined campaign, with `renderApp` options that open `/campaigns/ID/subpath` as its owner. */
export async function createOwnedReferral(
  subpath: string,
  fields?: Partial<CreateCampaignRequest>,
) {
  const server = createTestServer();
  const referral = await server.scenario.createReferral(fields);

  return {
    ...referral,
    server,
    scenario: server.scenario,
    user: referral.owner,
    route: `/campaigns/${referral.campaign.id}/${subpath}`,
  };
}
