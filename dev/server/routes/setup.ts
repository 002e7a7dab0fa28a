import type { Setup } from '@/api/types';

import { requireOwnCampaign, type ResourceRequest } from '../access';
import { generateSecret, getPreviousSecret, TEST_CLICK_ID } from '../domain/campaigns';
import { addTime } from '../domain/time';
import { createPage, type Handlers } from '../http';

const PREVIOUS_SECRET_HOURS = 24;
const MAX_LOG_ENTRIES = 100;

function getSetup(request: ResourceRequest): Setup {
  const { state } = request;
  const { id, tracking } = requireOwnCampaign(request);
  return {
    postbackUrl: `${state.publicUrl}/postback/${id}`,
    refundUrl: `${state.publicUrl}/postback/${id}/refund`,
    scriptUrl: `${state.publicUrl}/track.js`,
    secret: tracking.secret,
    testClickId: TEST_CLICK_ID,
    previousSecretExpiresAt: getPreviousSecret(state, tracking)?.expiresAt ?? null,
    wrongSecretSeenAt: tracking.wrongSecretSeenAt,
  };
}

export const setupHandlers: Handlers = {
  'GET /campaigns/{id}/setup': getSetup,

  'POST /campaigns/{id}/secret': (request) => {
    const { tracking } = requireOwnCampaign(request);
    const expiresAt = addTime(request.state.now, PREVIOUS_SECRET_HOURS, 'hours');
    tracking.previousSecret = request.body.revokePrevious
      ? null
      : { value: tracking.secret, expiresAt };
    tracking.secret = generateSecret();
    return getSetup(request);
  },

  'DELETE /campaigns/{id}/previous-secret': (request) => {
    requireOwnCampaign(request).tracking.previousSecret = null;
    return getSetup(request);
  },

  'GET /campaigns/{id}/postbacks': (request) => {
    const entries = requireOwnCampaign(request).tracking.log.slice(0, MAX_LOG_ENTRIES);
    return createPage(entries, request.query, (entry) => entry);
  },
};
