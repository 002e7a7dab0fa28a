import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Conversion, User } from '@/api/types';

export type EarningsView = 'earnings' | 'funding';
export type DashboardSection = 'overview' | 'conversions' | 'promoters' | 'setup';

export type TabParamList = {
  Discover: undefined;
  MyLinks: undefined;
  Campaigns: undefined;
  Earnings: { view?: EarningsView } | undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInCode: { email: string };

  RoleChoice: undefined;
  Onboarding: { roles: User['roles'] };

  Home: NavigatorScreenParams<TabParamList> | undefined;
  Notifications: undefined;
  Brand: { brandId: string };
  CampaignDetail: { campaignId: string };
  LinkStats: { linkId: string };
  Conversions: { linkId?: string; status?: Conversion['status'] } | undefined;
  Paywall: { next?: 'editor' } | undefined;
  CampaignEditor: { campaignId?: string } | undefined;
  CampaignDashboard: { campaignId: string; section?: DashboardSection };
  RecordSale: { campaignId: string };
  PayoutAccount: undefined;
  EditProfile: undefined;
  /** `roles` are given to the account once its brand has been created. */
  EditBrand: { roles?: User['roles'] } | undefined;
  Settings: undefined;
  Language: undefined;
  Passkeys: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Home'>
>;
