import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { getUserMessage } from '@/common/AppError';
import type { Services } from '@/services/createServices';
import { ServicesContext, useServices } from '@/services/ServicesContext';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { FONT_SOURCES } from '@/ui/theme/typography';
import { useAsyncValue } from '@/ui/useAsyncValue';

import { FatalErrorScreen } from './FatalErrorScreen';

interface LaunchGateProps {
  launchServices: () => Promise<Services>;
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the stored theme are ready. */
export function LaunchGate({ launchServices, children }: LaunchGateProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const launch = useAsyncValue(launchServices);
  const isSettled = launch.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  if (launch.status === 'failed') {
    return (
      <ThemeProvider>
        <FatalErrorScreen
          title="The app couldn't start"
          cause={getUserMessage(launch.error)}
          onRetry={launch.reloadValue}
        />
      </ThemeProvider>
    );
  }
  return (
    <ServicesContext value={launch.value}>
      <StoredThemeProvider>{children}</StoredThemeProvider>
    </ServicesContext>
  );
}

function StoredThemeProvider({ children }: { children: ReactNode }) {
  const { theme, accent, boldText, animations } = useSnapshot(useServices().settingsService.state);
  return (
    <ThemeProvider theme={theme} accent={accent} boldText={boldText} animations={animations}>
      {children}
    </ThemeProvider>
  );
}
