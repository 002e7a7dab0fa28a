import type { Billing, BillingResult, Plan } from '@/services';

const SANDBOX_PLANS: Plan[] = [
  { id: 'brand_monthly', name: 'Vouchmint Brand', price: '29.00', currency: 'USD' },
];

/** A store whose purchases succeed at once, with receipts that the development servers accept. */
export class FakeBilling implements Billing {
  /** Without any, the paywall is that of a release, where the operator activates plans. */
  plans: Plan[] = SANDBOX_PLANS;
  /** The receipt of the last purchase, which `restore` returns. */
  receipt: string | null = null;

  getPlans = async (): Promise<Plan[]> => this.plans;

  purchase = async (planId: string): Promise<BillingResult> => {
    const transactionId = Math.random().toString(36).slice(2);
    this.receipt = `sandbox:${planId}:${transactionId}`;
    return { status: 'purchased', receipt: this.receipt };
  };

  restore = async (): Promise<BillingResult> =>
    this.receipt ? { status: 'purchased', receipt: this.receipt } : { status: 'not_found' };

  getCurrentReceipt = async (): Promise<string | null> => this.receipt;
}
