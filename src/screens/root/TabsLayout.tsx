import { Tabs } from 'expo-router/js-tabs';

import { useSizeClass } from '@/ui/layout';

import { TabBar, TABS } from './TabBar';

export function TabsLayout() {
  const { isWide } = useSizeClass();
  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
      }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
