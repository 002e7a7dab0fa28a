import type { Brand } from '@/api/types';

/** Whether the brand's plan allows creating and publishing campaigns. */
export function hasUsablePlan({ planStatus }: Brand): boolean {
  return planStatus === 'active' || planStatus === 'grace';
}
