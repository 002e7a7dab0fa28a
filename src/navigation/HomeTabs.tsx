import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/auth';
import { CreateCampaignButton } from '@/components/CreateCampaignButton';
import {
  createTabBarIcon,
  FloatingTabBar,
  useHasRoomForTabBarAction,
} from '@/components/FloatingTabBar';
import { CampaignsScreen } from '@/screens/CampaignsScreen/CampaignsScreen';
import { DiscoverScreen } from '@/screens/DiscoverScreen/DiscoverScreen';
import { EarningsScreen } from '@/screens/EarningsScreen/EarningsScreen';
import { MyLinksScreen } from '@/screens/MyLinksScreen/MyLinksScreen';
import { ProfileScreen } from '@/screens/ProfileScreen/ProfileScreen';
import { sizes } from '@/themes';

import { getTabNames } from './tabs';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const { roles } = useCurrentUser();
  const tabNames = getTabNames(roles);

  return (
    <Tabs.Navigator
      initialRouteName={roles.includes('promoter') ? 'Discover' : 'Campaigns'}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <HomeTabBar {...props} />}
    >
      <Tabs.Screen
        name="Discover"
        component={DiscoverScreen}
        options={{ title: t('discover.title'), tabBarIcon: createTabBarIcon('compass-outline') }}
      />
      {tabNames.includes('MyLinks') ? (
        <Tabs.Screen
          name="MyLinks"
          component={MyLinksScreen}
          options={{ title: t('links.title'), tabBarIcon: createTabBarIcon('link-variant') }}
        />
      ) : null}
      {tabNames.includes('Campaigns') ? (
        <Tabs.Screen
          name="Campaigns"
          component={CampaignsScreen}
          options={{
            title: t('campaigns.title'),
            tabBarIcon: createTabBarIcon('bullhorn-outline'),
          }}
        />
      ) : null}
      <Tabs.Screen
        name="Earnings"
        component={EarningsScreen}
        options={{ title: t('earnings.title'), tabBarIcon: createTabBarIcon('wallet-outline') }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('profile.title'), tabBarIcon: createTabBarIcon('account-outline') }}
      />
    </Tabs.Navigator>
  );
}

/** Where the bar has no room for the Create button, the Campaigns screen puts it in its header. */
function HomeTabBar(props: BottomTabBarProps): ReactElement {
  const { routes, index } = props.state;
  const hasRoom = useHasRoomForTabBarAction(routes.length);
  const hasCreateButton = hasRoom && routes[index]?.name === 'Campaigns';

  return (
    <FloatingTabBar
      {...props}
      action={hasCreateButton ? <CreateCampaignButton size={sizes.tabBar} /> : null}
    />
  );
}
