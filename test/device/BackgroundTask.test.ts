import { AppRegistry, NativeModules, Platform } from 'react-native';

import { changeAppState, resetAppState } from './support/appState';

const SERVICE_START_DELAY_MS = 5_000;

let serviceState;

// The library's own JavaScript runs in these tests. It reads the native module when imported.
const nativeModule = {
  start: jest.fn(),
  async stop() {
    serviceState = serviceState === 'starting' ? 'crashed' : 'stopped';
  },
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNBackgroundActions = nativeModule;
const { default: BackgroundService } = require('react-native-background-actions');

const { BackgroundTask } = require('@/device/BackgroundTask');

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

/** Android resolves `start` before the service exists; the service then runs the headless task. */
async function startNativeTask() {
  serviceState = Platform.OS === 'ios' ? 'running' : 'starting';
  if (Platform.OS === 'ios') return;
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  setTimeout(() => {
    if (serviceState !== 'starting') return;
    serviceState = 'running';
    getTask()();
  }, SERVICE_START_DELAY_MS);
}

let backgroundTask;

async function acquireRunningLease() {
  const releaseLease = backgroundTask.acquireLease();
  await jest.runAllTimersAsync();
  return releaseLease;
}

async function expectFinalState(expectedState) {
  await jest.runAllTimersAsync();
  expect(serviceState).toBe(expectedState);
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAppState();
  BackgroundService.removeAllListeners();
  serviceState = 'stopped';
  nativeModule.start.mockReset().mockImplementation(startNativeTask);
  backgroundTask = new BackgroundTask();
});

it('starts one dataSync service for overlapping leases', async () => {
  backgroundTask.acquireLease();

  await acquireRunningLease();

  expect(nativeModule.start.mock.calls).toMatchObject([[{ foregroundServiceType: ['dataSync'] }]]);
});

it('stops after the last lease is released', async () => {
  const releaseLease = await acquireRunningLease();

  releaseLease();

  await expectFinalState('stopped');
});

it('keeps running for one lease when another is released twice', async () => {
  backgroundTask.acquireLease();
  const releaseLease = await acquireRunningLease();

  releaseLease();
  releaseLease();

  await expectFinalState('running');
});

it('waits for a slow service to start before stopping it', async () => {
  const releaseLease = backgroundTask.acquireLease();
  await jest.advanceTimersByTimeAsync(1);

  releaseLease();

  await expectFinalState('stopped');
});

it('does not restart across a short gap between leases', async () => {
  const releaseLease = await acquireRunningLease();
  releaseLease();
  await jest.advanceTimersByTimeAsync(500);

  await acquireRunningLease();

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
  await expectFinalState('running');
});

it.each([
  ['rejects the start', () => Promise.reject(new Error('ForegroundServiceStartNotAllowed'))],
  ['never runs the task', () => new Promise(() => undefined)],
])('tries again on return when the system %s', async (_description, refuseStart) => {
  nativeModule.start.mockImplementationOnce(refuseStart);
  await acquireRunningLease();

  changeAppState('background', 'active');

  await expectFinalState('running');
});

describe('after the background time expires', () => {
  beforeEach(async () => {
    await acquireRunningLease();
    changeAppState('background');
    serviceState = 'stopped';
  });

  it('does not restart in the background', async () => {
    BackgroundService.emit('expiration');

    await expectFinalState('stopped');
  });

  it('restarts on return', async () => {
    BackgroundService.emit('expiration');

    changeAppState('active');

    await expectFinalState('running');
  });

  it('restarts when the event arrives after the return', async () => {
    changeAppState('active');
    await jest.runAllTimersAsync();

    BackgroundService.emit('expiration');

    await expectFinalState('running');
  });
});
