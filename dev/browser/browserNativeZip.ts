import { BlobReader, BlobWriter, ZipWriter } from '@zip.js/zip.js/lib/zip-core-custom.js';

import type { NativeZip } from '@/platform/NativeZip';
import { PlatformError } from '@/platform/PlatformError';

import { readBlob, writeBlob } from './browserFileSystem';
import { simulateSpeed } from './simulation';

let jobController = new AbortController();

export const browserNativeZip: NativeZip = {
  async zipFiles({ sourceUris, outputUri, deflateLevel, password }) {
    jobController = new AbortController();
    const zipWriter = new ZipWriter(new BlobWriter(), {
      // The browser's CompressionStream has only the default level.
      level: deflateLevel === 0 ? 0 : undefined,
      password: password ?? undefined,
      useWebWorkers: false,
    });
    try {
      for (const uri of sourceUris) {
        await simulateSpeed();
        jobController.signal.throwIfAborted();
        await zipWriter.add(
          uri.slice(uri.lastIndexOf('/') + 1),
          new BlobReader(await readBlob(uri)),
        );
      }
      await writeBlob(outputUri, await zipWriter.close());
    } catch (error) {
      throw new PlatformError('NATIVE_ZIP_FAILED', `Cannot write ${outputUri}`, error);
    }
  },

  cancelJob: () => jobController.abort(),
};
