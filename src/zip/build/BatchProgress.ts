import type { FileSystem } from '@/platform/FileSystem';

import type { EngineProgress } from '../ZipEngine';
import type { Batch } from './createBatches';

interface Stage {
  phase: EngineProgress['phase'];
  /** The share of the batch's remaining work that the stage stands for. */
  share: number;
  /** How many bytes the stage is expected to write. */
  expectedBytes: number;
  /** The file that native code writes. Its size is the only measure of that work. */
  outputUri: string | null;
}

/** The progress of one batch through its stages: prepare, wait, compress and append. */
export class BatchProgress {
  readonly batch: Batch;
  private readonly onStageStart: () => void;
  private stage: Stage = { phase: 'compressing', share: 0, expectedBytes: 0, outputUri: null };
  private stageStartFraction = 0;
  private writtenBytes = 0;

  constructor(batch: Batch, onStageStart: () => void) {
    this.batch = batch;
    this.onStageStart = onStageStart;
  }

  get phase(): EngineProgress['phase'] {
    return this.stage.phase;
  }

  /** Never decreases. */
  get fraction(): number {
    const stageFraction = Math.min(1, this.writtenBytes / Math.max(1, this.stage.expectedBytes));
    return (
      this.stageStartFraction + (1 - this.stageStartFraction) * this.stage.share * stageFraction
    );
  }

  startStage(
    phase: Stage['phase'],
    { share = 0, expectedBytes = 0, outputUri = null }: Partial<Omit<Stage, 'phase'>> = {},
  ): void {
    this.stageStartFraction = this.fraction;
    this.stage = { phase, share, expectedBytes, outputUri };
    this.writtenBytes = 0;
    this.onStageStart();
  }

  addWrittenBytes(byteCount: number): void {
    this.writtenBytes += byteCount;
  }

  async measureNativeOutput(fileSystem: FileSystem): Promise<void> {
    const { stage } = this;
    if (stage.outputUri === null) return;
    // A missed measurement only delays the display; the stage reports its own failures.
    const info = await fileSystem.getFileInfo(stage.outputUri).catch(() => null);
    if (info !== null && stage === this.stage) {
      this.writtenBytes = Math.max(this.writtenBytes, info.sizeBytes);
    }
  }
}
