import type { Account, Referral, Scenario } from '@dev/scenario';
import { expect } from '@playwright/test';

import type { NotificationKind } from '@/api/types';

export { expect } from '@playwright/test';
export { test } from '../playwright/serverFixtures';

/** A Wednesday, for tests whose results depend on the day, week or month. */
export const FIXED_TIME = '2026-06-10T12:00:00Z';
export const FIXED_8_USD = { commissionType: 'fixed', commissionValue: '8' } as const;

export function withId({ id }: { id: string }) {
  return { path: { id } };
}

export function listIds({ items }: { items: { id: string }[] }) {
  return items.map(({ id }) => id);
}

export function expectRefusal(request: Promise<unknown>, status: number, code: string) {
  return expect(request).rejects.toMatchObject({ status, code });
}

export function expectFieldError(request: Promise<unknown>, field: string) {
  return expect(request).rejects.toMatchObject({
    status: 422,
    code: 'validation_failed',
    fields: { [field]: expect.any(String) },
  });
}

export async function listNotifications({ api }: Account, kind: NotificationKind) {
  const { items } = await api.get('/notifications');
  return items.filter((notification) => notification.kind === kind);
}

export async function createApprovedConversion(scenario: Scenario, referral: Referral) {
  return scenario.approveConversion(referral.owner, await scenario.createConversion(referral));
}

/** Creates a conversion, and runs the jobs that add it to totals and notifications. */
export async function createPendingConversion(scenario: Scenario, referral: Referral) {
  const conversion = await scenario.createConversion(referral);
  await scenario.runJobs();
  return conversion;
}
