import type { LinkingOptions } from '@react-navigation/native';

import { expo as appConfig } from '../../app.json';
import type { RootStackParamList } from './types';

const rolesCodec = {
  parse: { roles: (roles: string): string[] => roles.split(',') },
  stringify: { roles: (roles: string[]): string => roles.join(',') },
};

/** `initialRouteName` is the screen that Back leads to from a screen that a link opened. */
export function createLinking(
  initialRouteName: keyof RootStackParamList,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [`${appConfig.scheme}://`],
    config: {
      initialRouteName,
      screens: {
        Welcome: 'welcome',
        SignInCode: 'sign-in/:email',
        RoleChoice: 'onboarding',
        Onboarding: { path: 'onboarding/:roles', ...rolesCodec },
        Home: {
          screens: {
            Discover: 'discover',
            MyLinks: 'links',
            Campaigns: 'campaigns',
            Earnings: 'earnings',
            Profile: 'profile',
          },
        },
        Notifications: 'notifications',
        Brand: 'brands/:brandId',
        CampaignDetail: 'campaigns/:campaignId',
        LinkStats: 'links/:linkId',
        Conversions: 'conversions',
        Paywall: 'plans',
        CampaignEditor: 'editor/:campaignId?',
        CampaignDashboard: 'campaigns/:campaignId/dashboard',
        RecordSale: 'campaigns/:campaignId/sale',
        EditProfile: 'profile/edit',
        EditBrand: { path: 'profile/brand', ...rolesCodec },
        Settings: 'settings',
        PayoutAccount: 'settings/payout',
        Language: 'settings/language',
        Passkeys: 'settings/passkeys',
        NotificationSettings: 'settings/notifications',
        DeleteAccount: 'settings/delete',
      },
    },
  };
}
