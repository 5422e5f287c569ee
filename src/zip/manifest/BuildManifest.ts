import type { SourceFile } from '../sources/SourceNode';

export type WarningReason =
  | 'hidden'
  | 'excludedByRule'
  | 'removedByUser'
  | 'notDownloaded'
  | 'missing'
  | 'unreadable'
  | 'changed'
  | 'overSizeLimit'
  | 'renamed';

/** A file that was left out of an archive or, for `renamed`, stored under another path. */
export interface BuildWarning {
  /** The path under the source's own names. */
  path: string;
  reason: WarningReason;
  /** The entry path when `reason` is `renamed`; otherwise null. */
  renamedPath: string | null;
}

export interface ManifestFile {
  /** A safe, unique, NFC path with `/` separators. */
  path: string;
  /** The path under the source's own names, where that differs from `path`. */
  originalPath?: string;
  source: SourceFile;
}

export interface ManifestOptions {
  skipHidden: boolean;
  /** A rule's filter. Files that it rejects get an `excludedByRule` warning. */
  isFileIncluded?: (file: SourceFile) => boolean;
}

/** What one archive will hold. */
export interface BuildManifest {
  files: ManifestFile[];
  /** Paths, without a trailing slash, of the directories that need an entry of their own. */
  emptyDirectoryPaths: string[];
  warnings: BuildWarning[];
  totalBytes: number;
}
