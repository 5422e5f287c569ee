import type { ManifestFile } from '@/zip/manifest/BuildManifest';
import type { CompressionOptions, EngineProgress } from '@/zip/ZipEngine';

/** What the user chose on Create ZIP. It holds the password, so it stays in memory. */
export interface BuildSettings {
  name: string;
  skipHidden: boolean;
  ruleId: string | null;
  compression: CompressionOptions;
  /** Files that the user agreed to leave out if they cannot fit the size limit. */
  skippableUris: readonly string[];
}

export interface JobProgress extends Omit<EngineProgress, 'phase'> {
  phase: 'queued' | EngineProgress['phase'];
  totalBytes: number;
  fileCount: number;
  /** Null until the speed is known. */
  remainingMs: number | null;
}

/** The live state of a build that this process started. */
export interface BuildJob {
  status: 'active' | 'ready' | 'failed' | 'cancelled';
  progress: JobProgress;
  errorMessage: string | null;
  /** The files that made the build fail by not fitting the size limit. */
  oversizedFiles: readonly ManifestFile[];
}

export function createQueuedJob({
  totalBytes,
  fileCount,
}: Pick<JobProgress, 'totalBytes' | 'fileCount'>): BuildJob {
  return {
    status: 'active',
    progress: {
      phase: 'queued',
      processedBytes: 0,
      processedFileCount: 0,
      currentPath: null,
      totalBytes,
      fileCount,
      remainingMs: null,
    },
    errorMessage: null,
    oversizedFiles: [],
  };
}

export function getProgressFraction({ processedBytes, totalBytes }: JobProgress): number {
  return totalBytes === 0 ? 0 : processedBytes / totalBytes;
}
