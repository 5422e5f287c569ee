import { throwIfCancelled } from '@/common/cancellation';
import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import { isContentUri, joinUri } from '@/common/uri';
import type { Cryptography } from '@/platform/Cryptography';
import type { FileSystem } from '@/platform/FileSystem';
import { PlatformError } from '@/platform/PlatformError';

const BLOCK_BYTES = 4 * 1024 * 1024;

interface HashOptions {
  /** The size at the last scan. Hashing to that end fails if the size has changed. */
  sizeBytes: number;
  /** Hashes only this many leading bytes. */
  maxBytes: number;
  signal: AbortSignal;
  onBytesHashed: (byteCount: number) => void;
}

interface Dependencies {
  cryptography: Cryptography;
  fileSystem: FileSystem;
  temporaryDirectoryUri: string;
}

/** Computes a content hash: the SHA-256 of the SHA-256 digests of a file's 4 MiB blocks. */
export class FileHasher {
  constructor(private readonly dependencies: Dependencies) {}

  async hashFile(uri: string, options: HashOptions): Promise<string> {
    if (!isContentUri(uri)) return this.hashLocalFile(uri, options);

    throwIfCancelled(options.signal);
    const { cryptography, fileSystem, temporaryDirectoryUri } = this.dependencies;
    const copyUri = joinUri(temporaryDirectoryUri, cryptography.createUuid());
    await fileSystem.createDirectory(temporaryDirectoryUri);
    try {
      await fileSystem.copyFile(uri, copyUri);
      return await this.hashLocalFile(copyUri, options);
    } finally {
      await fileSystem.deleteFile(copyUri);
    }
  }

  private async hashLocalFile(uri: string, options: HashOptions): Promise<string> {
    const { cryptography, fileSystem } = this.dependencies;
    const blockDigestBytes: number[] = [];
    const reader = await fileSystem.openReader(uri);
    try {
      for (let offset = 0; offset < options.maxBytes; offset += BLOCK_BYTES) {
        if (isTimeSliceExpired()) await yieldToEventLoop();
        throwIfCancelled(options.signal);
        const length = Math.min(BLOCK_BYTES, options.maxBytes - offset);
        // One byte past the expected end reveals a file that has grown.
        const probeLength = offset + length === options.sizeBytes ? 1 : 0;
        const block = await reader.readBytes(offset, length + probeLength);
        if (block.length !== length) {
          const message = `Expected ${length} bytes at offset ${offset} of ${uri}, got ${block.length}`;
          throw new PlatformError('IO_FAILED', message);
        }
        blockDigestBytes.push(...(await cryptography.computeSha256(block)));
        options.onBytesHashed(length);
      }
    } finally {
      await reader.close();
    }
    return (await cryptography.computeSha256(Uint8Array.from(blockDigestBytes))).join();
  }
}
