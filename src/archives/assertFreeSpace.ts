import type { FileSystem } from '@/platform/FileSystem';

import { ArchiveError } from './ArchiveError';

export class NotEnoughStorageError extends ArchiveError {
  readonly shortfallBytes: number;

  constructor(requiredBytes: number, freeBytes: number) {
    super('NOT_ENOUGH_STORAGE', `Expected ${requiredBytes} free bytes, got ${freeBytes}`);
    this.shortfallBytes = requiredBytes - freeBytes;
  }
}

export async function assertFreeSpace(fileSystem: FileSystem, requiredBytes: number) {
  const freeBytes = await fileSystem.getFreeSpaceBytes();
  if (freeBytes < requiredBytes) throw new NotEnoughStorageError(requiredBytes, freeBytes);
}
