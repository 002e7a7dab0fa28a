import type { Campaign } from '@/api/types';
import type { ListScreenProps } from '@/components/ListScreen';
import type { DashboardSection } from '@/navigation/types';

export interface SectionContext {
  campaignId: string;
  campaign: Campaign | undefined;
  /** The section on screen. The others do not fetch. */
  section: DashboardSection;
}

/** What a section contributes to the dashboard's list. */
export type SectionList<Item> = Pick<
  ListScreenProps<Item>,
  'query' | 'listHeader' | 'renderItem' | 'keyExtractor' | 'emptyState' | 'onRefresh'
>;
