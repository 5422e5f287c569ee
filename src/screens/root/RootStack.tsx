import { DefaultTheme, ThemeProvider as NavigationThemeProvider, Stack } from 'expo-router';
import { useMemo } from 'react';

import { useTheme } from '@/ui/theme/ThemeProvider';

// These routes rise like modals but stay in the stack: iOS refuses to present the share sheet
// while a native modal, such as the Paywall, is being dismissed.
const MODAL_ROUTE_NAMES = ['paywall', 'rule/[ruleId]', 'metadata/[archiveId]'];

export function RootStack() {
  const { colors, isMotionEnabled } = useTheme();
  // Besides each screen, this colours the native container that shows during a transition.
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors.background],
  );
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionEnabled ? 'default' : 'none',
        }}
      >
        <Stack.Screen name="(tabs)" />
        {MODAL_ROUTE_NAMES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            options={{ animation: isMotionEnabled ? 'slide_from_bottom' : 'none' }}
          />
        ))}
      </Stack>
    </NavigationThemeProvider>
  );
}
