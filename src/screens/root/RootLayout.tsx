import { router, Stack, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useServices } from '@/services/ServicesContext';
import { layout } from '@/ui/layout';
import { SheetProvider } from '@/ui/sheet/SheetProvider';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { ToastProvider } from '@/ui/toast/ToastProvider';

import { getResultHref } from '../archive/getResultHref';
import { SystemBars } from './SystemBars';

// These routes rise like modals but stay in the stack: iOS refuses to present the share sheet
// while a native modal, such as the Paywall, is being dismissed.
const MODAL_ROUTE_NAMES = ['paywall', 'rule/[ruleId]', 'metadata/[archiveId]'];

export function RootLayout() {
  const { archiveService, notifications } = useServices();
  const { colors, isMotionEnabled } = useTheme();
  const pathname = usePathname();

  useEffect(
    () =>
      notifications.addTapListener((archiveId) => {
        router.navigate(getResultHref(archiveId, archiveService.state.archives));
      }),
    [archiveService, notifications],
  );

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: colors.background }]}>
      <SystemBars />
      <KeyboardProvider>
        <ToastProvider>
          <SheetProvider routeKey={pathname}>
            <Stack
              screenOptions={{
                headerShown: false,
                animation: isMotionEnabled ? 'default' : 'none',
                contentStyle: { backgroundColor: colors.background },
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
          </SheetProvider>
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
