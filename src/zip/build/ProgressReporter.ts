import { sumBy } from 'remeda';

import type { Workspace } from '../runtime/Workspace';
import type { EngineProgress } from '../ZipEngine';
import { BatchProgress } from './BatchProgress';
import type { Batch } from './createBatches';

const REPORT_INTERVAL_MS = 100;
/** Every batch waits briefly for the native queue, which should not make the display flicker. */
const MIN_REPORTED_WAIT_MS = 300;

/** Reports a build's progress ten times a second, and at once when its phase changes. */
export class ProgressReporter {
  private readonly workspace: Workspace;
  private readonly onProgress: (progress: EngineProgress) => void;
  /** Oldest first. The oldest batch gives the build its phase and current path. */
  private readonly activeBatches: BatchProgress[] = [];
  private timer: ReturnType<typeof setInterval> | null;
  private reportedPhase: EngineProgress['phase'] | null = null;
  private finishedBytes = 0;
  private finishedFileCount = 0;
  private isVerifying = false;
  private waitStartedAtMs: number | null = null;

  constructor(workspace: Workspace, onProgress: (progress: EngineProgress) => void) {
    this.workspace = workspace;
    this.onProgress = onProgress;
    this.timer = setInterval(() => void this.measureAndReport(), REPORT_INTERVAL_MS);
  }

  startBatch(batch: Batch): BatchProgress {
    const progress = new BatchProgress(batch, () => this.reportPhaseChange());
    this.activeBatches.push(progress);
    this.reportPhaseChange();
    return progress;
  }

  finishBatch(progress: BatchProgress): void {
    this.activeBatches.splice(this.activeBatches.indexOf(progress), 1);
    this.finishedBytes += progress.batch.sourceBytes;
    this.finishedFileCount += progress.batch.files.length;
    this.reportPhaseChange();
  }

  startVerification(): void {
    this.isVerifying = true;
    this.reportPhaseChange();
  }

  stopReporting(): void {
    if (this.timer !== null) clearInterval(this.timer);
    this.timer = null;
  }

  private updatePhase(): EngineProgress['phase'] {
    if (this.isVerifying) return 'verifying';
    const phase = this.activeBatches[0]?.phase ?? 'compressing';
    if (phase !== 'waiting') {
      this.waitStartedAtMs = null;
      return phase;
    }
    this.waitStartedAtMs ??= performance.now();
    return performance.now() - this.waitStartedAtMs >= MIN_REPORTED_WAIT_MS ? phase : 'compressing';
  }

  private reportPhaseChange(): void {
    if (this.updatePhase() !== this.reportedPhase) this.reportProgress();
  }

  private async measureAndReport(): Promise<void> {
    const { fileSystem } = this.workspace;
    await Promise.all(this.activeBatches.map((batch) => batch.measureNativeOutput(fileSystem)));
    this.reportProgress();
  }

  private reportProgress(): void {
    if (this.timer === null || this.workspace.signal.aborted) return;
    const activeBytes = sumBy(this.activeBatches, ({ batch, fraction }) =>
      Math.floor(batch.sourceBytes * fraction),
    );
    this.reportedPhase = this.updatePhase();
    this.onProgress({
      phase: this.reportedPhase,
      processedBytes: this.finishedBytes + activeBytes,
      processedFileCount: this.finishedFileCount,
      currentPath: this.activeBatches[0]?.batch.files[0]?.path ?? null,
    });
  }
}
