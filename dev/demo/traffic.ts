import { randomUUID } from 'node:crypto';

import type { Referral, Scenario } from '../scenario';
import type { DemoCampaign } from './brands';
import type { DemoPromoter } from './promoters';
import type { SeededRandom } from './SeededRandom';

/** Traffic doubles in this many days. */
const DOUBLING_DAYS = 35;
const REJECTION_RATE = 0.05;
const REFUND_RATE = 0.04;
const REJECTION_REASONS = [
  'The customer cancelled.',
  'Not a new customer.',
  'The payment was declined.',
];
/** `undefined` refunds the whole sale. */
const REFUND_AMOUNTS = ['10', '20', undefined];

export interface SimulatedDay {
  scenario: Scenario;
  random: SeededRandom;
  daysAgo: number;
}

export interface DemoReferral extends Referral {
  demoCampaign: DemoCampaign;
  demoPromoter: DemoPromoter;
}

async function reportSale(
  { scenario, random }: SimulatedDay,
  referral: DemoReferral,
): Promise<void> {
  const { owner, campaign, link, demoCampaign, demoPromoter } = referral;
  if (!campaign.destinationUrl) {
    await owner.api.post('/campaigns/{id}/sales', {
      path: { id: campaign.id },
      body: { requestId: randomUUID(), linkCode: link.code },
    });
    return;
  }

  const channel = random.pickItem(demoPromoter.channels);
  const saleAmount = random.pickItem(demoCampaign.saleAmounts);
  const conversion = await scenario.createConversion(referral, { channel, saleAmount });
  const { orderRef } = conversion;
  if (random.getFraction() < REJECTION_RATE) {
    await scenario.rejectConversion(owner, conversion, random.pickItem(REJECTION_REASONS));
  } else if (saleAmount && orderRef && random.getFraction() < REFUND_RATE) {
    await scenario.sendRefund(campaign, { orderRef, amount: random.pickItem(REFUND_AMOUNTS) });
  }
}

/** Sends one day of a link's clicks and sales. */
export async function simulateTraffic(day: SimulatedDay, referral: DemoReferral): Promise<void> {
  const { scenario, random, daysAgo } = day;
  const { link, demoCampaign, demoPromoter } = referral;
  const growthFactor = 2 ** (-daysAgo / DOUBLING_DAYS);
  const noiseFactor = 0.75 + random.getFraction() / 2;
  const clickCount = random.roundNumber(
    demoCampaign.dailyClickCount * demoPromoter.trafficWeight * growthFactor * noiseFactor,
  );
  await Promise.all(
    Array.from({ length: clickCount }, () =>
      scenario.openLink(link, random.pickItem(demoPromoter.channels)),
    ),
  );

  const saleCount = random.roundNumber(clickCount * demoCampaign.conversionRate);
  for (let index = 0; index < saleCount; index++) await reportSale(day, referral);
}
