import { PlatformError } from '@/platform/PlatformError';

type SourceFault = 'missing' | 'unreadable' | 'changed';

/** A fault of one source file. It becomes a warning and never leaves the engine. */
export class SourceError extends Error {
  readonly reason: SourceFault;

  constructor(reason: SourceFault, cause?: unknown) {
    super(`source is ${reason}`, { cause });
    this.reason = reason;
  }
}

/** Rethrows the failure of a file-system call on a source. A full disk is no fault of a source. */
export function throwAsSourceError(error: unknown): never {
  if (!(error instanceof PlatformError) || error.code === 'STORAGE_FULL') throw error;
  throw new SourceError(error.code === 'FILE_NOT_FOUND' ? 'missing' : 'unreadable', error);
}

/** A rejection handler that turns a `SourceError` into null. */
export function ignoreSourceError(error: unknown): null {
  if (error instanceof SourceError) return null;
  throw error;
}
