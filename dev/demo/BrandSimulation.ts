import { Decimal } from 'decimal.js';

import type { Campaign } from '@/api/types';
import { DEFAULT_CURRENCY } from '@/constants/currencies';

import type { Account, BrandOwner, Scenario } from '../scenario';
import type { DemoBrand, DemoCampaign } from './brands';
import { readLogo } from './logos';
import type { DemoPromoter } from './promoters';
import { simulateTraffic, type DemoReferral, type SimulatedDay } from './traffic';

const RENEWAL_INTERVAL_DAYS = 28;
const DEFAULT_LAST_RENEWED_DAYS_AGO = 9;
const FUNDING_INTERVAL_DAYS = 14;
const DEFAULT_LAST_FUNDED_DAYS_AGO = 1;
const FUNDING_STEP = 50;

/** Whether an event that repeats every `intervalDays` until `lastDaysAgo` falls on `daysAgo`. */
function isDue(daysAgo: number, lastDaysAgo: number, intervalDays: number): boolean {
  return daysAgo >= lastDaysAgo && (daysAgo - lastDaysAgo) % intervalDays === 0;
}

/** Replays the history of one brand, a day at a time. */
export class BrandSimulation {
  private readonly referrals: DemoReferral[] = [];

  private constructor(
    private readonly demoBrand: DemoBrand,
    readonly owner: BrandOwner,
    private readonly campaigns: Map<DemoCampaign, Campaign>,
  ) {}

  static async create(scenario: Scenario, demoBrand: DemoBrand): Promise<BrandSimulation> {
    const owner = await scenario.createBrandOwner({ ...demoBrand.owner, brand: demoBrand.details });
    if (demoBrand.logoFile) await scenario.uploadLogo(owner, await readLogo(demoBrand.logoFile));
    const campaigns = new Map<DemoCampaign, Campaign>();
    for (const demoCampaign of demoBrand.campaigns) {
      campaigns.set(demoCampaign, await scenario.createCampaign(owner, demoCampaign.fields));
    }
    return new BrandSimulation(demoBrand, owner, campaigns);
  }

  async simulateDay(day: SimulatedDay, promoters: Map<DemoPromoter, Account>): Promise<void> {
    const { scenario, daysAgo } = day;
    const {
      lastRenewedDaysAgo = DEFAULT_LAST_RENEWED_DAYS_AGO,
      lastFundedDaysAgo = DEFAULT_LAST_FUNDED_DAYS_AGO,
      deletedDaysAgo = -1,
    } = this.demoBrand;
    if (daysAgo === deletedDaysAgo) await this.owner.api.delete('/me');
    if (daysAgo <= deletedDaysAgo) return;

    if (isDue(daysAgo, lastRenewedDaysAgo, RENEWAL_INTERVAL_DAYS))
      await scenario.purchasePlan(this.owner);
    await this.updateCampaigns(day, promoters);

    // The server also pauses campaigns by itself, at a budget cap and when a plan expires.
    const { items } = await this.owner.api.get('/me/campaigns');
    const activeIds = items.filter(({ status }) => status === 'active').map(({ id }) => id);
    for (const referral of this.referrals) {
      if (activeIds.includes(referral.campaign.id) && promoters.has(referral.demoPromoter))
        await simulateTraffic(day, referral);
    }
    if (isDue(daysAgo, lastFundedDaysAgo, FUNDING_INTERVAL_DAYS)) await this.addFunds(scenario);
  }

  private async updateCampaigns(
    { scenario, daysAgo }: SimulatedDay,
    promoters: Map<DemoPromoter, Account>,
  ): Promise<void> {
    const { owner } = this;
    for (const [demoCampaign, campaign] of this.campaigns) {
      const options = { path: { id: campaign.id } };
      if (daysAgo === demoCampaign.pausedDaysAgo)
        await owner.api.post('/campaigns/{id}/pause', options);
      if (daysAgo === demoCampaign.archivedDaysAgo)
        await owner.api.post('/campaigns/{id}/archive', options);
      if (daysAgo !== demoCampaign.publishedDaysAgo) continue;

      await owner.api.post('/campaigns/{id}/publish', options);
      for (const [demoPromoter, promoter] of promoters) {
        const link = await scenario.joinCampaign(promoter, campaign);
        this.referrals.push({ owner, promoter, campaign, link, demoCampaign, demoPromoter });
      }
    }
  }

  /** Covers the owed and pending commission, with at least `FUNDING_STEP` to spare. */
  private async addFunds(scenario: Scenario): Promise<void> {
    const { api, user } = this.owner;
    // The real server adds a new conversion to the balances in a job.
    await scenario.runJobs();
    const [balance] = (await api.get('/me/brand-balances')).balances;
    const deficit = balance ? Decimal.add(balance.owed, balance.pending).minus(balance.funded) : 0;
    const amount = Decimal.add(deficit, FUNDING_STEP).toNearest(FUNDING_STEP, Decimal.ROUND_CEIL);
    if (amount.gt(0))
      await scenario.fundBrand(this.owner, amount.toFixed(), user.currency ?? DEFAULT_CURRENCY);
  }
}
