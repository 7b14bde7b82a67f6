import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AccountScreen } from '../features/account/settings/AccountScreen';
import { HomeScreen } from '../features/discovery/home/HomeScreen';
import { MapScreen } from '../features/discovery/map/MapScreen';
import { ExploreScreen } from '../features/explore/feed/ExploreScreen';
import { OffersScreen } from '../features/marketplace/offers/OffersScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(tabBarProps: BottomTabBarProps): ReactElement {
  return <TabBar {...tabBarProps} />;
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Offers" component={OffersScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
