import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/ui/theme/ThemeProvider';

/** Themes the status bar, and the window that shows behind screens during rotation. */
export function SystemBars() {
  const { colors, scheme } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);
  return <StatusBar style={scheme === 'light' ? 'dark' : 'light'} />;
}
