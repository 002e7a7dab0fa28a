import { setTimeout } from 'node:timers/promises';

import type { Deployment } from '@dev/deployment/Deployment';
import type { Referral, Scenario } from '@dev/scenario';

const SALE_WORKER_COUNT = 8;
const RETRY_DELAY_MS = 20;

/** Visitors, a shop, promoters and an operator, who record only what was acknowledged to them. */
export class MixedLoad {
  readonly clickIds: string[] = [];
  readonly conversionIds: string[] = [];
  readonly withdrawalIds: string[] = [];
  readonly exportedWithdrawalIds: string[] = [];
  readonly paidWithdrawalIds: string[] = [];
  private isRunning = true;
  private readonly workers: Promise<void>[];

  constructor(
    private readonly deployment: Deployment,
    private readonly scenario: Scenario,
    private readonly referrals: Referral[],
  ) {
    this.workers = [
      ...Array.from({ length: SALE_WORKER_COUNT }, () =>
        this.repeatAction((referral) => this.sendSale(referral)),
      ),
      this.repeatAction(({ owner }) => scenario.fundBrand(owner, '500')),
      this.repeatAction((referral) => this.withdrawAndSettle(referral)),
    ];
  }

  async stop() {
    this.isRunning = false;
    await Promise.all(this.workers);
  }

  /** Requests fail during a fault, and a withdrawal is often refused, so an error only delays. */
  private async repeatAction(action: (referral: Referral) => Promise<void>) {
    for (let index = 0; this.isRunning; index++) {
      await action(this.referrals[index % this.referrals.length]).catch(() =>
        setTimeout(RETRY_DELAY_MS),
      );
    }
  }

  private async sendSale({ campaign, link }: Referral) {
    const clickId = await this.scenario.createClick(link);
    this.clickIds.push(clickId);
    const conversion = await this.scenario.sendPostback(campaign, { clickId, saleAmount: '100' });
    this.conversionIds.push(conversion.id);
  }

  private async withdrawAndSettle({ promoter }: Referral) {
    const { stdout } = await this.deployment
      .runCommand('payout', 'export')
      .catch(() => ({ stdout: '' }));
    const exportedIds = stdout.match(/[0-9a-f-]{36}/g) ?? [];
    this.exportedWithdrawalIds.push(...exportedIds);
    await Promise.all(exportedIds.map((id) => this.settlePayout(id)));

    const { items } = await promoter.api.post('/withdrawals');
    this.withdrawalIds.push(...items.map(({ id }) => id));
  }

  /** Most payouts fail, which lets their promoters withdraw again within the week. */
  private async settlePayout(withdrawalId: string) {
    if (this.exportedWithdrawalIds.length <= this.paidWithdrawalIds.length * 10) {
      await this.deployment.runCommand('payout', 'fail', withdrawalId, '--reason', 'Declined');
      return;
    }
    await this.deployment.runCommand('payout', 'complete', withdrawalId);
    this.paidWithdrawalIds.push(withdrawalId);
  }
}
