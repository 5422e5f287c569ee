import type { BuildManifest, BuildWarning, ManifestFile } from './manifest/BuildManifest';

export type CompressionLevel = 'store' | 'fast' | 'normal' | 'best';

export type PhotoSize = 'original' | 'large' | 'small';

export interface CompressionOptions {
  level: CompressionLevel;
  photoSize: PhotoSize;
  password: string | null;
  /** No archive is larger than this; the build makes as many as it needs. */
  sizeLimitBytes: number | null;
}

export interface EngineProgress {
  /** `waiting`: another build occupies the native queue. `preparing`: copying or resizing. */
  phase: 'waiting' | 'preparing' | 'compressing' | 'verifying';
  /** Source bytes done. Never decreases, and ends at `manifest.totalBytes`. */
  processedBytes: number;
  processedFileCount: number;
  currentPath: string | null;
}

export interface BuildRequest {
  manifest: BuildManifest;
  options: CompressionOptions;
  /**
   * Source URIs that the user agreed to leave out if they cannot fit the size limit alone. Any
   * other such file fails the build with an `OversizedFilesError` that lists them all.
   */
  skippableUris: ReadonlySet<string>;
  /** An existing directory, in which the engine names the archives that it writes. */
  outputDirectoryUri: string;
  signal: AbortSignal;
  onProgress: (progress: EngineProgress) => void;
}

export interface WrittenEntry {
  /** Has no trailing slash, for directories too. */
  path: string;
  isDirectory: boolean;
  /** The size after extraction. */
  originalBytes: number;
  compressedBytes: number;
  modifiedAtMs: number;
}

/** A closed archive whose central directory was read back and verified. */
export interface WrittenArchive {
  uri: string;
  sizeBytes: number;
  entries: WrittenEntry[];
}

export interface BuiltArchive extends WrittenArchive {
  /** The total size of the entries' sources, before any photo was resized. */
  sourceBytes: number;
}

export interface BuildOutput {
  archives: BuiltArchive[];
  /** The manifest's warnings, then those that arose during the build. */
  warnings: BuildWarning[];
}

export interface RewriteRequest {
  sourceUri: string;
  outputUri: string;
  comment: string;
  /** Returns the new path and time of the entry now at `path`. Neither path has a trailing slash. */
  getEntryMetadata: (path: string) => { path: string; modifiedAtMs: number };
  onProgress: (fraction: number) => void;
}

export interface SizeEstimate {
  /** The total of all archives, without `oversizedFiles`. */
  sizeBytes: number;
  archiveCount: number;
  /** Files that are not expected to fit the size limit alone. */
  oversizedFiles: ManifestFile[];
}

/** A method that rejects leaves no file behind. An aborted `signal` gives a `CancellationError`. */
export interface ZipEngine {
  buildArchives(request: BuildRequest): Promise<BuildOutput>;
  /** Copies an archive with new metadata. Neither recompresses nor needs the password. */
  rewriteArchive(request: RewriteRequest): Promise<WrittenArchive>;
  estimateSize(
    manifest: BuildManifest,
    options: CompressionOptions,
    signal: AbortSignal,
  ): Promise<SizeEstimate>;
}
