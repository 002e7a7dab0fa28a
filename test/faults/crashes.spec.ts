import { setTimeout } from 'node:timers/promises';

import { expect, test } from '@playwright/test';

import { Deployment } from '@dev/deployment/Deployment';
import type { Instance } from '@dev/deployment/Instance';
import { openStream } from '@dev/deployment/openStream';
import { ProductionScenario } from '@dev/deployment/ProductionScenario';
import { waitUntil } from '@dev/deployment/waitUntil';
import type { Referral } from '@dev/scenario';

import { MixedLoad } from './MixedLoad';
import { TemporaryCluster } from './TemporaryCluster';

const IS_FULL_RUN = Boolean(process.env.FULL_FAULT_RUN);
const FAULT_COUNT = IS_FULL_RUN ? 20 : 2;

const FAULTS = {
  'SIGKILL of the server': async (instance: Instance) => {
    await instance.stop('SIGKILL');
    await instance.start();
  },
  'a crash of PostgreSQL': (_: Instance, cluster: TemporaryCluster) => cluster.crashAndRestart(),
};

async function createReferrals(scenario: ProductionScenario) {
  const owner = await scenario.createBrandOwner();
  const campaign = await scenario.publishCampaign(owner, { holdDays: 0 });
  const createReferral = async () => {
    const promoter = await scenario.createPromoter();
    return { owner, campaign, promoter, link: await scenario.joinCampaign(promoter, campaign) };
  };
  return Promise.all(Array.from({ length: FAULT_COUNT * 3 }, createReferral));
}

for (const [faultName, injectFault] of Object.entries(FAULTS)) {
  test.describe.serial(`after ${faultName} under load, ${FAULT_COUNT} times`, () => {
    const cluster = new TemporaryCluster();
    const streamTopics: string[] = [];
    let deployment: Deployment;
    let scenario: ProductionScenario;
    let referral: Referral;
    let load: MixedLoad;

    test.beforeAll(async () => {
      test.setTimeout(FAULT_COUNT * 90_000);
      deployment = new Deployment(await cluster.start(), IS_FULL_RUN ? 'release' : 'debug');
      const instance = await deployment.start();
      scenario = new ProductionScenario(deployment, instance);
      const referrals = await createReferrals(scenario);
      referral = referrals[0];
      // The stream stays open, through every fault, on an instance that is not killed.
      await openStream(await deployment.addInstance(), referral.promoter.token, (topic) =>
        streamTopics.push(topic),
      );

      load = new MixedLoad(deployment, scenario, referrals);
      await waitUntil('a payout is complete', () => load.paidWithdrawalIds.length > 0);
      for (let index = 0; index < FAULT_COUNT; index++) {
        // A varying delay makes the faults hit different phases of the jobs.
        await setTimeout(300 + ((index * 137) % 500));
        await injectFault(instance, cluster);
        const conversionCount = load.conversionIds.length;
        await waitUntil('sales resume', () => load.conversionIds.length > conversionCount + 50);
      }
      await load.stop();
    });

    test.afterAll(async () => {
      await load?.stop();
      await deployment?.stop();
      await cluster.remove();
    });

    function findMissingIds(tableName: string, ids: string[]) {
      return deployment.queryRows(`SELECT unnest($1::uuid[]) EXCEPT SELECT id FROM ${tableName}`, [
        ids,
      ]);
    }

    test('every answered click is stored', async () => {
      expect(await findMissingIds('clicks', load.clickIds)).toEqual([]);
    });

    test('every answered postback is stored', async () => {
      expect(await findMissingIds('conversions', load.conversionIds)).toEqual([]);
    });

    test('every answered withdrawal is stored', async () => {
      expect(await findMissingIds('withdrawals', load.withdrawalIds)).toEqual([]);
    });

    test('no withdrawal is exported for payment twice', () => {
      expect(load.exportedWithdrawalIds).toEqual([...new Set(load.exportedWithdrawalIds)]);
    });

    test('payouts equal the commission of the paid conversions', async () => {
      const { payouts, commission } = await deployment.queryRow(`
        SELECT (SELECT sum(amount) FROM withdrawals WHERE status = 'paid') AS payouts,
          (SELECT sum(commission) FROM conversions WHERE state = 'paid') AS commission`);

      expect(payouts).toBe(commission);
    });

    test('the jobs resume and count every click and conversion once', async () => {
      await deployment.waitForJobs();

      const { totals } = await referral.owner.api.get('/campaigns/{id}/stats', {
        path: { id: referral.campaign.id },
      });

      const expectedTotals = await deployment.queryRow(`
        SELECT (SELECT count(*)::integer FROM clicks) AS clicks,
          (SELECT count(*)::integer FROM conversions) AS conversions`);
      expect(totals).toMatchObject(expectedTotals);
    });

    test('an open stream reports a new click', async () => {
      await setTimeout(1000);
      streamTopics.length = 0;

      await scenario.createClick(referral.link);

      await expect.poll(() => streamTopics).toContain('links');
    });

    test('the audit finds nothing', async () => {
      expect((await deployment.runCommand('audit')).stdout).toContain('matches');
    });
  });
}
