import type { Category } from '@/api/types';

export const CATEGORIES = [
  'app',
  'product',
  'service',
  'subscription',
  'local',
] as const satisfies readonly Category[];
