import { CancellationError } from '@/common/cancellation';

/** Starts builds in order of arrival, at most `getConcurrency()` at once. */
export class BuildQueue {
  private readonly waitingTasks = new Set<() => void>();
  private runningCount = 0;

  constructor(private readonly getConcurrency: () => number) {}

  /** Aborting `signal` removes a waiting task at once. A running task handles the signal itself. */
  async runTask(task: () => Promise<void>, signal: AbortSignal): Promise<void> {
    await new Promise<void>((startTask, reject) => {
      this.waitingTasks.add(startTask);
      signal.addEventListener('abort', () => {
        if (this.waitingTasks.delete(startTask)) reject(new CancellationError());
      });
      this.startWaitingTasks();
    });
    try {
      await task();
    } finally {
      this.runningCount -= 1;
      this.startWaitingTasks();
    }
  }

  /** Call this when the concurrency may have increased. */
  startWaitingTasks(): void {
    for (const startTask of this.waitingTasks) {
      if (this.runningCount >= this.getConcurrency()) return;
      this.waitingTasks.delete(startTask);
      this.runningCount += 1;
      startTask();
    }
  }
}
