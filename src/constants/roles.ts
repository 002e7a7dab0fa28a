import type { Role } from '@/api/types';

export const ROLE_CHOICES = ['promoter', 'brand', 'both'] as const;

export type RoleChoice = (typeof ROLE_CHOICES)[number];

export function getRoles(choice: RoleChoice): Role[] {
  return choice === 'both' ? ['promoter', 'brand'] : [choice];
}
