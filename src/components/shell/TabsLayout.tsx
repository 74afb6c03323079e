import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from './TabBar';

function renderTabBar(tabBarProps: BottomTabBarProps): ReactNode {
  return <TabBar {...tabBarProps} />;
}

export function TabsLayout(): ReactNode {
  return <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }} />;
}
