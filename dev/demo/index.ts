import type { Account, Scenario } from '../scenario';
import { addTime, getPeriodStart } from '../server/domain/time';
import type { PayoutMode } from '../server/state';
import { DEMO_BRANDS } from './brands';
import { BrandSimulation } from './BrandSimulation';
import { TEST_LOGINS } from './logins';
import { DEMO_PROMOTERS, type DemoPromoter } from './promoters';
import { SeededRandom } from './SeededRandom';

const HISTORY_DAYS = 90;
const SIMULATED_UTC_HOUR = 16;
const RANDOM_SEED = 20_240_611;
/** None is within the last 7 days, so that the promoter can withdraw now. */
const PAYOUT_MODES_BY_DAYS_AGO: Record<number, PayoutMode> = {
  52: 'complete',
  38: 'complete',
  24: 'complete',
  17: 'fail',
  10: 'complete',
};
/** This account's display name records whether an earlier run finished. */
const MARKER_EMAIL = 'demo-data@vouchmint.example';

/**
 * Each past day is simulated a minute later than the one before. Its approvals are then all due
 * when it starts, so no background job pauses a campaign while sales are being sent.
 */
function getSimulatedTime(now: string, daysAgo: number): string {
  if (daysAgo === 0) return now;
  const dayStart = addTime(getPeriodStart(now, 'day'), -daysAgo, 'days');
  return addTime(dayStart, SIMULATED_UTC_HOUR * 60 - daysAgo, 'minutes');
}

async function withdrawBalances(
  scenario: Scenario,
  promoters: Account[],
  mode: PayoutMode,
): Promise<void> {
  await scenario.setPayoutMode(mode);
  for (const { api } of promoters) {
    const { withdrawalBlockReason } = await api.get('/earnings');
    if (!withdrawalBlockReason) await api.post('/withdrawals');
  }
  await scenario.runJobs();
}

/** Leaves one funding failed and another waiting at the checkout. */
async function addUnfinishedFundings(scenario: Scenario, { api }: Account): Promise<void> {
  const body = { amount: '500', currency: 'USD' };
  await scenario.settleFunding(await api.post('/fundings', { body }), 'fail');
  await api.post('/fundings', { body });
}

async function simulateHistory(scenario: Scenario, signal?: AbortSignal): Promise<void> {
  const now = new Date().toISOString();
  const random = new SeededRandom(RANDOM_SEED);
  await scenario.setClock(getSimulatedTime(now, HISTORY_DAYS));

  const brands: BrandSimulation[] = [];
  for (const demoBrand of DEMO_BRANDS)
    brands.push(await BrandSimulation.create(scenario, demoBrand));
  const findOwners = (...emails: string[]): Account[] =>
    brands.map(({ owner }) => owner).filter(({ user }) => emails.includes(user.email));

  const promoters = new Map<DemoPromoter, Account>();
  for (const demoPromoter of DEMO_PROMOTERS) {
    const [owner] = findOwners(demoPromoter.profile.email);
    promoters.set(demoPromoter, owner ?? (await scenario.createPromoter(demoPromoter.profile)));
  }

  for (let daysAgo = HISTORY_DAYS - 1; daysAgo >= 0; daysAgo--) {
    signal?.throwIfAborted();
    await scenario.setClock(getSimulatedTime(now, daysAgo));
    await scenario.runJobs();
    for (const brand of brands) await brand.simulateDay({ scenario, random, daysAgo }, promoters);
    await scenario.runJobs();

    const payoutMode = PAYOUT_MODES_BY_DAYS_AGO[daysAgo];
    if (payoutMode) await withdrawBalances(scenario, [...promoters.values()], payoutMode);
    for (const [demoPromoter, { api }] of promoters) {
      if (daysAgo !== demoPromoter.deletedDaysAgo) continue;
      await api.delete('/me');
      promoters.delete(demoPromoter);
    }
    if (daysAgo === 1) {
      const readers = [...promoters.values(), ...findOwners(TEST_LOGINS.brand)];
      for (const { api } of readers) await api.post('/notifications/read', { body: {} });
    }
  }

  for (const owner of findOwners(TEST_LOGINS.brand)) await addUnfinishedFundings(scenario, owner);
  await withdrawBalances(scenario, findOwners(TEST_LOGINS.both), 'payThenTimeOut');
}

/** Adds 90 days of demo data, unless the server already has it. */
export async function seedDemoData(scenario: Scenario, signal?: AbortSignal): Promise<void> {
  const marker = await scenario.signIn(MARKER_EMAIL);
  if (marker.user.displayName === 'completed') return;
  if (marker.user.displayName === 'started') {
    throw new Error(
      'The demo data is incomplete from an earlier run. Drop the database in DATABASE_URL and try again.',
    );
  }

  await marker.api.patch('/me', { body: { displayName: 'started' } });
  try {
    await simulateHistory(scenario, signal);
  } finally {
    await scenario.setClock(null);
    await scenario.setPayoutMode('complete');
  }
  await marker.api.patch('/me', { body: { displayName: 'completed' } });
}
