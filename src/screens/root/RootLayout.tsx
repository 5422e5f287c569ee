import { usePathname } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { layout } from '@/ui/layout';
import { SheetProvider } from '@/ui/sheet/SheetProvider';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { ToastProvider } from '@/ui/toast/ToastProvider';

import { RootStack } from './RootStack';
import { SystemBars } from './SystemBars';
import { useNotificationTaps } from './useNotificationTaps';

export function RootLayout() {
  const { colors } = useTheme();
  const pathname = usePathname();

  useNotificationTaps();

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: colors.background }]}>
      <SystemBars />
      <KeyboardProvider>
        <ToastProvider>
          <SheetProvider routeKey={pathname}>
            <RootStack />
          </SheetProvider>
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
