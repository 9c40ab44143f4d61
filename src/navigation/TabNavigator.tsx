import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Guide } from '../features/onboarding';
import { createLazyScreen } from './createLazyScreen';
import { renderScreenLayout } from './renderScreenLayout';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const HomeScreen = createLazyScreen(
  () => import('../features/home/screens/HomeScreen'),
);
const PostersScreen = createLazyScreen(
  () => import('../features/posters/screens/PostersScreen'),
);
const CalculatorsScreen = createLazyScreen(
  () => import('../features/calculators/screens/CalculatorsScreen'),
);
const ClientsScreen = createLazyScreen(
  () => import('../features/clients/screens/ClientsScreen'),
);
const ProfileScreen = createLazyScreen(
  () => import('../features/profile/screens/ProfileScreen'),
);

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderTabLayout({
  route,
  children,
}: {
  route: { name: keyof TabParamList };
  children: ReactElement;
}): ReactElement {
  return (
    <>
      {renderScreenLayout({ children })}
      {route.name !== 'Profile' && <Guide name={route.name} />}
    </>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Posters" component={PostersScreen} />
      <Tab.Screen name="Calculators" component={CalculatorsScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
