import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { act, configure, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { LaunchGate } from '@/screens/root/LaunchGate';

import './failOnConsoleError';
import { TestDevice } from '../TestDevice';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Screens wait for real files and real compression, which take longer on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  setWindowSize({ width: 390, height: 844 });
  setKeyboardHeight(0);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  AccessibilityInfo.announceForAccessibility.mockClear();
});

export function setWindowSize({ width, height, fontScale = 1 }) {
  const metrics = { width, height, fontScale, scale: 2 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Takes effect at the next render. */
export function setKeyboardHeight(height) {
  useKeyboardState.mockImplementation((selectValue) =>
    selectValue({ height, isVisible: height > 0 }),
  );
}

/** Launches the services without a screen, so that a test can arrange their state first. */
export async function launchPhone({ animations = false } = {}) {
  let previousAdapter = null;
  const device = new TestDevice((options) => {
    previousAdapter ??= new LokiJSAdapter({
      ...options,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: false },
    });
    // A relaunch keeps the stored records, but starts with none of them cached.
    previousAdapter._clearCachedRecords();
    return previousAdapter;
  });
  const { settingsService } = await device.launchApp();
  if (!animations) await settingsService.updateSettings({ animations });
  return device;
}

/** Renders every route of the app on `device`, starting at `initialUrl`. */
export async function renderApp(
  device,
  initialUrl = '/',
  launchServices = async () => device.services,
) {
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <LaunchGate launchServices={launchServices}>{children}</LaunchGate>,
  });
  // `renderRouter` installs fake timers, under which the engine would never resume after a yield.
  jest.useRealTimers();
  await screen.findAllByRole('heading');
  await flushUpdates();
}

export async function relaunchApp(device, initialUrl) {
  screen.unmount();
  await device.launchApp();
  await renderApp(device, initialUrl);
}

/** Runs `action`, then renders the state changes that follow from it without waiting for I/O. */
export async function flushUpdates(action = () => {}) {
  await act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}
