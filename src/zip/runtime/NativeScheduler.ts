import pLimit from 'p-limit';

import { throwIfCancelled } from '@/common/cancellation';
import type { Images } from '@/platform/Images';
import type { NativeZip, NativeZipRequest } from '@/platform/NativeZip';

/**
 * Submits native jobs one at a time, in order of arrival. A job keeps its slot until the native
 * side settles, also after a cancellation: the next call would reset the library's cancel flag.
 */
export class NativeScheduler {
  private readonly nativeZip: NativeZip;
  private readonly images: Images;
  private readonly enqueueZipJob = pLimit(1);
  // A decoded photo takes up to 200 MB of memory.
  private readonly enqueueResizeJob = pLimit(1);

  constructor(nativeZip: NativeZip, images: Images) {
    this.nativeZip = nativeZip;
    this.images = images;
  }

  zipFiles(request: NativeZipRequest, signal: AbortSignal, onStart: () => void): Promise<void> {
    return this.enqueueZipJob(async () => {
      throwIfCancelled(signal);
      const cancelJob = () => this.nativeZip.cancelJob();
      signal.addEventListener('abort', cancelJob);
      try {
        onStart();
        await this.nativeZip.zipFiles(request);
      } finally {
        signal.removeEventListener('abort', cancelJob);
      }
    });
  }

  resizePhoto(uri: string, longEdgePixels: number, signal: AbortSignal): Promise<string | null> {
    return this.enqueueResizeJob(() => {
      throwIfCancelled(signal);
      return this.images.resizePhoto(uri, longEdgePixels);
    });
  }
}
