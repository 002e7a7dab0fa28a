import type { Brand, Funding } from '@/api/types';

import { Scenario, type Account } from '../scenario';
import type { FundingResult } from '../scenario/ServerControls';
import type { Deployment } from './Deployment';
import type { Instance } from './Instance';

/** The production binary has no control routes, so codes come by mail and results by command. */
export class ProductionScenario extends Scenario {
  constructor(
    private readonly deployment: Deployment,
    instance: Instance,
  ) {
    super({ baseUrl: instance.url, fetch });
  }

  override async getCode(email: string): Promise<string> {
    return this.deployment.mailbox.getCode(email);
  }

  override async purchasePlan(owner: Account): Promise<Brand> {
    await this.deployment.runCommand('plan', 'activate', owner.user.email, '--days', '30');
    return owner.api.get('/me/brand');
  }

  override async settleFunding({ id, amount }: Funding, result: FundingResult): Promise<void> {
    const options = result === 'complete' ? ['--amount', amount] : [];
    await this.deployment.runCommand('funding', result, id, ...options);
  }
}
