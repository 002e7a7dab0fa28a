import type { Role } from '@/api/types';

import type { TabParamList } from './types';

export type TabName = keyof TabParamList;

const TABS: { name: TabName; requiredRole?: Role }[] = [
  { name: 'Discover' },
  { name: 'MyLinks', requiredRole: 'promoter' },
  { name: 'Campaigns', requiredRole: 'brand' },
  { name: 'Earnings' },
  { name: 'Profile' },
];

export function getTabNames(roles: readonly Role[]): TabName[] {
  return TABS.filter(({ requiredRole }) => !requiredRole || roles.includes(requiredRole)).map(
    ({ name }) => name,
  );
}
