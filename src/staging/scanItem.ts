import { hasErrorCode } from '@/common/AppError';
import type { SavedStagedItem } from '@/database/jsonFormats';
import type { FileSystem } from '@/platform/FileSystem';
import { PlatformError } from '@/platform/PlatformError';
import { scanDirectory } from '@/zip/sources/scanDirectory';
import type { SourceNode } from '@/zip/sources/SourceNode';

import { createStagedItem, type StagedItem } from './StagedItem';

/** Reads the item's source as it is now. One that cannot be read becomes an omitted source. */
export async function scanItem(
  fileSystem: FileSystem,
  item: SavedStagedItem,
  uri: string,
  signal?: AbortSignal,
): Promise<StagedItem> {
  const name = item.displayName;

  async function readSource(): Promise<SourceNode> {
    if (item.sourceType === 'directory') return scanDirectory(fileSystem, { uri, name }, signal);
    const fileInfo = await fileSystem.getFileInfo(uri);
    if (!fileInfo) return { kind: 'missing', uri, name };
    // A copy's own time is the time of picking.
    const { modifiedAtMs } = item.originalUri === null ? item : fileInfo;
    return { kind: 'file', uri, name, sizeBytes: fileInfo.sizeBytes, modifiedAtMs };
  }

  try {
    return createStagedItem(item, await readSource());
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    const kind = hasErrorCode(error, 'FILE_NOT_FOUND') ? 'missing' : 'unreadable';
    return createStagedItem(item, { kind, uri, name });
  }
}
