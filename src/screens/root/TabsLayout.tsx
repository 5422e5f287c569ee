import { Tabs } from 'expo-router/js-tabs';

import { useSizeClass } from '@/ui/layout';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { TabBar, TABS } from './TabBar';

export function TabsLayout() {
  const { colors } = useTheme();
  const { isWide } = useSizeClass();
  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
        sceneStyle: { backgroundColor: colors.background },
      }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
