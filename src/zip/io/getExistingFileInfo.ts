import type { FileInfo, FileSystem } from '@/platform/FileSystem';
import { PlatformError } from '@/platform/PlatformError';

/** Rejects with `FILE_NOT_FOUND` where `getFileInfo` resolves to null. */
export async function getExistingFileInfo(fileSystem: FileSystem, uri: string): Promise<FileInfo> {
  const info = await fileSystem.getFileInfo(uri);
  if (info === null) throw new PlatformError('FILE_NOT_FOUND', `no file at uri ${uri}`);
  return info;
}
