import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { AppState } from 'react-native';
import BackgroundService, { type BackgroundTaskOptions } from 'react-native-background-actions';

const START_TIMEOUT_MS = 15_000;

// Android refuses to start a service from the background, so the task outlasts the gap between
// one build's lease and the next.
const STOP_DELAY_MS = 2_000;

const TASK_OPTIONS: BackgroundTaskOptions = {
  taskName: 'BuildArchives',
  taskTitle: 'Creating your ZIP',
  taskDesc: 'You can keep using other apps.',
  // The expo-notifications config plugin generates this drawable.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: '#2F55F4',
  foregroundServiceType: ['dataSync'],
};

/**
 * Shares one Android foreground service or iOS background task among overlapping leases. The
 * library is a singleton, whose second `start` would stop the first.
 */
export class BackgroundTask {
  private readonly leases = new Set<symbol>();
  private readonly runSerially = pLimit(1);
  private isRunning = false;
  private stopTimer: ReturnType<typeof setTimeout> | undefined;

  constructor() {
    BackgroundService.on('expiration', () => {
      this.isRunning = false;
      // iOS can suspend the app before delivering this event, which then arrives on return.
      if (AppState.currentState === 'active') this.synchronizeWithLeases();
    });
    AppState.addEventListener('change', (state) => {
      if (state === 'active') this.synchronizeWithLeases();
    });
  }

  /** Returns the function that releases the lease. */
  acquireLease(): () => void {
    const lease = Symbol('lease');
    this.leases.add(lease);
    this.synchronizeWithLeases();
    return () => {
      this.leases.delete(lease);
      clearTimeout(this.stopTimer);
      this.stopTimer = setTimeout(() => this.synchronizeWithLeases(), STOP_DELAY_MS);
    };
  }

  private synchronizeWithLeases(): void {
    void this.runSerially(async () => {
      if (this.leases.size > 0 && !this.isRunning) {
        this.isRunning = await startService();
      } else if (this.leases.size === 0 && this.isRunning) {
        this.isRunning = false;
        await BackgroundService.stop();
      }
    });
  }
}

/**
 * Resolves to false when the system refuses. It waits for the task body, not for `start`: Android
 * crashes an app that stops a service before the service has entered the foreground.
 */
async function startService(): Promise<boolean> {
  const taskStarted = new Promise<void>((resolve, reject) => {
    const runUntilStopped = () => {
      resolve();
      return new Promise<void>(() => undefined);
    };
    BackgroundService.start(runUntilStopped, TASK_OPTIONS).catch(reject);
  });
  try {
    await pTimeout(taskStarted, { milliseconds: START_TIMEOUT_MS });
    return true;
  } catch {
    await BackgroundService.stop();
    return false;
  }
}
