import type { FileSystem } from '@/platform/FileSystem';

import { type RangeReader, withReader } from '../io/readers';
import { assertUnchanged, type LocalFile } from './LocalFile';
import { SourceError, throwAsSourceError } from './SourceError';

/**
 * Opens `file` for the duration of `task`. A read rejects with a `SourceError` once the source has
 * changed. A fault of the engine's own copy is not the source's, and keeps its own error.
 */
export async function withVerifyingReader(
  fileSystem: FileSystem,
  file: LocalFile,
  task: (reader: RangeReader) => Promise<void>,
): Promise<void> {
  if (file.isTemporary) return withReader(fileSystem, file.uri, task);
  const reader = await fileSystem.openReader(file.uri).catch(throwAsSourceError);
  try {
    await task({
      async readBytes(offset, length) {
        const bytes = await reader.readBytes(offset, length).catch(throwAsSourceError);
        await assertUnchanged(fileSystem, file);
        if (bytes.length < length) throw new SourceError('unreadable');
        return bytes;
      },
    });
  } finally {
    await reader.close();
  }
}
