import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {ErrorBoundary} from '../components/ErrorBoundary';
import type {TabParamList} from './routeParams';
import {tabRoutes} from './routeTable';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function renderScreenLayout({children}: {children: ReactElement}) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      {tabRoutes.map(({name, getComponent}) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
