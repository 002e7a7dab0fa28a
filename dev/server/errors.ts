import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { ErrorResponse } from '@/api/types';

/** The status and English message of each refusal. The real server also translates them. */
const REFUSALS = {
  unauthorized: [401, 'Your session has ended. Sign in again.'],
  invalid_secret: [401, 'secret does not match the campaign’s secret'],
  promoter_role_required: [403, 'Switch to the Promoter role in Profile to do this.'],
  brand_role_required: [403, 'Switch to the Brand role in Profile to do this.'],
  brand_required: [403, 'Add your brand’s details first.'],
  plan_required: [403, 'Subscribe to a plan to create and publish campaigns.'],
  not_found: [404, 'We couldn’t find that. It may have been removed.'],
  brand_exists: [409, 'This account already has a brand.'],
  receipt_in_use: [409, 'This purchase belongs to another brand.'],
  link_codes_not_accepted: [409, 'Turn on sales by code for this campaign first.'],
  sale_campaign_not_active: [409, 'Publish this campaign to record sales.'],
  campaign_archived: [409, 'An archived campaign can’t be changed.'],
  campaign_not_active: [409, 'This campaign isn’t active.'],
  budget_cap_reached: [409, 'This month’s budget has been reached. Raise the cap to publish.'],
  conversion_not_pending: [409, 'This conversion is no longer pending.'],
  already_withdrawn_this_week: [409, 'You have already withdrawn this week.'],
  below_minimum: [409, 'You need at least 10.00 available to withdraw.'],
  payout_email_missing: [409, 'Add a payout email first.'],
  withdrawal_in_progress: [409, 'Wait until your withdrawal has finished.'],
  invalid_code: [422, 'That code is wrong or has expired. Check it or request a new one.'],
  code_required: [
    422,
    'To use another address, enter the code that we send to your account’s email.',
  ],
  passkey_challenge_expired: [422, 'The passkey request has expired. Try again.'],
  passkey_unknown: [422, 'That passkey no longer belongs to an account. Sign in with your email.'],
  invalid_receipt: [422, 'We couldn’t verify that purchase.'],
} satisfies Record<string, [ContentfulStatusCode, string]>;

export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly body: ErrorResponse,
  ) {
    super(body.message);
  }
}

export function refuseRequest(code: keyof typeof REFUSALS): never {
  const [status, message] = REFUSALS[code];
  throw new Refusal(status, { code, message });
}

export function refuseField(field: string, message: string): never {
  throw new Refusal(422, { code: 'validation_failed', message, fields: { [field]: message } });
}
