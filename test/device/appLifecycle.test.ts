import { createAppLifecycle } from '@/device/createAppLifecycle';

import { changeAppState, resetAppState } from './support/appState';

const mockKeepAwakeTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockKeepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag) => mockKeepAwakeTags.delete(tag),
}));
jest.mock('react-native-background-actions', () => ({ on: jest.fn() }));

let appLifecycle;

beforeEach(() => {
  resetAppState();
  mockKeepAwakeTags.clear();
  appLifecycle = createAppLifecycle();
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('isInForeground in the %s state is %s', (state, expected) => {
  changeAppState(state);

  expect(appLifecycle.isInForeground()).toBe(expected);
});

it.each([
  [['background', 'active'], 1],
  [['inactive', 'background', 'inactive', 'active'], 1],
  [['inactive', 'active'], 0],
])('the states %j count as %d returns to the foreground', (states, expectedCount) => {
  const listener = jest.fn();
  appLifecycle.addForegroundListener(listener);

  changeAppState(...states);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('keeps the screen on while one of two wake locks is held', () => {
  const releaseWakeLock = appLifecycle.acquireWakeLock();
  appLifecycle.acquireWakeLock();

  releaseWakeLock();

  expect(mockKeepAwakeTags.size).toBe(1);
});
