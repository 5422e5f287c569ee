import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { LaunchGate } from '@/screens/root/LaunchGate';
import { createServices, type Adapters, type Services } from '@/services/createServices';

/** Starts the app on `adapters`. Each entry point calls this once. */
export function registerApp(adapters: Adapters): void {
  const routeContext = require.context('./app');
  let launch: Promise<Services> | undefined;

  // Android can recreate the root view while builds run, so the services outlive it. Only a launch
  // that failed is repeated.
  function launchServices(): Promise<Services> {
    launch = launch?.catch(() => createServices(adapters)) ?? createServices(adapters);
    return launch;
  }

  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <LaunchGate launchServices={launchServices}>
        <ExpoRoot context={routeContext} />
      </LaunchGate>
    );
  });
}
