import type { BrandOwnerOptions, Scenario } from '@dev/scenario';

/**
 * Creates two brand owners whose plans did not renew. Each promotes the other's campaign, so they
 * also cover a missing payout email, a shortfall and the weekly withdrawal limit.
 */
export async function createLapsedAccounts(
  scenario: Scenario,
  details: BrandOwnerOptions,
  title: string,
) {
  const options: BrandOwnerOptions = { ...details, roles: ['promoter', 'brand'] };
  // A plan lasts 30 days, and its grace period 7 more.
  await scenario.advanceClock(-40);
  const expired = await scenario.createBrandOwner({ ...options, hasPayoutEmail: true });
  await scenario.advanceClock(8);
  const grace = await scenario.createBrandOwner(options);

  const expiredReferral = await scenario.createReferral(
    { title },
    { owner: expired, promoter: grace },
  );
  const graceReferral = await scenario.createReferral(
    { title },
    { owner: grace, promoter: expired },
  );
  for (const referral of [expiredReferral, graceReferral]) {
    // Covers the commission on the first sale only.
    await scenario.fundBrand(referral.owner, '30');
    await scenario.createConversion(referral, { saleAmount: '200' });
    await scenario.createConversion(referral, { saleAmount: '200' });
  }
  await scenario.setClock(null);
  await scenario.runJobs();
  await expired.api.post('/withdrawals');

  return { grace, expired, expiredCampaign: expiredReferral.campaign };
}
