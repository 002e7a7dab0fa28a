import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BrandScreen } from '@/screens/BrandScreen/BrandScreen';
import { CampaignDashboardScreen } from '@/screens/CampaignDashboardScreen/CampaignDashboardScreen';
import { CampaignDetailScreen } from '@/screens/CampaignDetailScreen/CampaignDetailScreen';
import { CampaignEditorScreen } from '@/screens/CampaignEditorScreen/CampaignEditorScreen';
import { ConversionsScreen } from '@/screens/ConversionsScreen/ConversionsScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen/DeleteAccountScreen';
import { EditBrandScreen } from '@/screens/EditBrandScreen/EditBrandScreen';
import { EditProfileScreen } from '@/screens/EditProfileScreen/EditProfileScreen';
import { LanguageScreen } from '@/screens/LanguageScreen/LanguageScreen';
import { LinkStatsScreen } from '@/screens/LinkStatsScreen/LinkStatsScreen';
import { NotificationSettingsScreen } from '@/screens/NotificationSettingsScreen/NotificationSettingsScreen';
import { NotificationsScreen } from '@/screens/NotificationsScreen/NotificationsScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen/OnboardingScreen';
import { PasskeysScreen } from '@/screens/PasskeysScreen/PasskeysScreen';
import { PayoutAccountScreen } from '@/screens/PayoutAccountScreen/PayoutAccountScreen';
import { PaywallScreen } from '@/screens/PaywallScreen/PaywallScreen';
import { RecordSaleScreen } from '@/screens/RecordSaleScreen/RecordSaleScreen';
import { RoleChoiceScreen } from '@/screens/RoleChoiceScreen/RoleChoiceScreen';
import { SettingsScreen } from '@/screens/SettingsScreen/SettingsScreen';
import { SignInCodeScreen } from '@/screens/SignInCodeScreen/SignInCodeScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen/WelcomeScreen';

import { HomeTabs } from './HomeTabs';
import type { RootStackParamList } from './types';

/** The first screen of each flow: signed out, signed in without a profile, and onboarded. */
export type EntryRoute = 'Welcome' | 'RoleChoice' | 'Home';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26, a swipe to the right anywhere goes back by default, also one that scrubs a chart. */
const CHART_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** Registers only the screens of the flow that starts at `entryRoute`, so no link leaves it. */
export function RootStack({ entryRoute }: { entryRoute: EntryRoute }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {entryRoute === 'Welcome' ? (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      ) : null}
      {entryRoute === 'RoleChoice' ? (
        <>
          <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        </>
      ) : null}
      {entryRoute === 'Home' ? (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Brand" component={BrandScreen} />
          <Stack.Screen name="CampaignDetail" component={CampaignDetailScreen} />
          <Stack.Screen
            name="LinkStats"
            component={LinkStatsScreen}
            options={CHART_SCREEN_OPTIONS}
          />
          <Stack.Screen name="Conversions" component={ConversionsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="CampaignEditor" component={CampaignEditorScreen} />
          <Stack.Screen
            name="CampaignDashboard"
            component={CampaignDashboardScreen}
            options={CHART_SCREEN_OPTIONS}
          />
          <Stack.Screen name="RecordSale" component={RecordSaleScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="EditBrand" component={EditBrandScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      ) : null}
    </Stack.Navigator>
  );
}
