import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';
import { doNothing } from 'remeda';

import type { AppLifecycle } from '@/platform/AppLifecycle';

import { BackgroundTask } from './BackgroundTask';

/** An `inactive` iOS app is still on screen, behind a system prompt or the app switcher. */
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

function addForegroundListener(listener: () => void): () => void {
  let wasInBackground = !isInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
    if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      listener();
    }
  });
  return () => subscription.remove();
}

export function createAppLifecycle(): AppLifecycle {
  const backgroundTask = new BackgroundTask();
  let wakeLockCount = 0;

  return {
    isInForeground,
    addForegroundListener,
    acquireBackgroundLease: () => backgroundTask.acquireLease(),
    acquireWakeLock() {
      wakeLockCount += 1;
      const tag = `wake-lock-${wakeLockCount}`;
      // Both calls reject when Android has destroyed the activity, which leaves no screen to keep on.
      activateKeepAwakeAsync(tag).catch(doNothing());
      return () => void deactivateKeepAwake(tag).catch(doNothing());
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
