/** A monthly plan as the store lists it. */
export interface Plan {
  id: string;
  name: string;
  /** A decimal string in major units of `currency`. */
  price: string;
  currency: string;
}

export type BillingResult =
  | { status: 'purchased'; receipt: string }
  /** `not_found` is a restore with no earlier purchase. */
  | { status: 'cancelled' | 'failed' | 'not_found' | 'unavailable' };

export interface Billing {
  /** Resolves to an empty list where store purchases are unavailable. */
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: string) => Promise<BillingResult>;
  restore: () => Promise<BillingResult>;
  /** Resolves to the receipt that the device already holds. Unlike `restore`, it never prompts. */
  getCurrentReceipt: () => Promise<string | null>;
}

/** No store vendor is integrated: the operator activates plans with `vouchmint plan activate`. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  getCurrentReceipt: async () => null,
};
