import type { JpegPathAllocator } from '../photos/JpegPathAllocator';
import type { Workspace } from '../runtime/Workspace';
import type { CompressionOptions } from '../ZipEngine';
import type { BuildLog } from './BuildLog';

/** What the stages of one build share. */
export interface BuildContext {
  workspace: Workspace;
  options: CompressionOptions;
  log: BuildLog;
  jpegPaths: JpegPathAllocator;
  totalBytes: number;
  /** Also the time of directories and of files whose own time is unknown. */
  startedAtMs: number;
}
