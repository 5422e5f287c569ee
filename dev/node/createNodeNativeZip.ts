import { once } from 'node:events';
import path from 'node:path';
import { clearTimeout, setTimeout } from 'node:timers';
import { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

import type { NativeZip, NativeZipRequest } from '@/platform/NativeZip';
import { PlatformError } from '@/platform/PlatformError';

const IDLE_TIMEOUT_MS = 1000;

type JobFailure = { code: string | undefined; message: string } | null;

// As on a phone, one thread and one queue serve every caller in the process.
const enqueueJob = pLimit(1);
let worker: Worker | null = null;
let idleTimer: NodeJS.Timeout | undefined;

/** Compresses with zlib on a worker thread, within the limits of the phone's library. */
export function createNodeNativeZip(): NativeZip {
  const cancelFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  return {
    async zipFiles(request) {
      Atomics.store(cancelFlag, 0, 0);
      const failure = await enqueueJob(() => runJob(request, cancelFlag));
      if (failure === null) return;
      const code = failure.code === 'ENOSPC' ? 'STORAGE_FULL' : 'NATIVE_ZIP_FAILED';
      throw new PlatformError(code, failure.message);
    },
    cancelJob() {
      Atomics.store(cancelFlag, 0, 1);
    },
  };
}

async function runJob(request: NativeZipRequest, cancelFlag: Int32Array): Promise<JobFailure> {
  clearTimeout(idleTimer);
  const activeWorker = (worker ??= new Worker(path.join(__dirname, 'zipWorker.js')));
  activeWorker.ref();
  activeWorker.postMessage({ ...request, cancelFlag });
  const [failure] = (await once(activeWorker, 'message')) as [JobFailure];

  activeWorker.unref();
  idleTimer = setTimeout(() => {
    worker = null;
    void activeWorker.terminate();
  }, IDLE_TIMEOUT_MS).unref();
  return failure;
}
