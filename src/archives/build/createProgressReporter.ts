import { funnel } from 'remeda';

import type { EngineProgress } from '@/zip/ZipEngine';

import type { JobProgress } from './BuildJob';

const UPDATE_INTERVAL_MS = 80;
const MIN_MEASUREMENT_MS = 500;

/** Copies engine progress into `jobProgress` no more often than a screen can usefully show it. */
export function createProgressReporter(jobProgress: JobProgress) {
  const startedAtMs = performance.now();

  function updateProgress(progress: EngineProgress) {
    const elapsedMs = performance.now() - startedAtMs;
    const { processedBytes } = progress;
    const isSpeedKnown = elapsedMs >= MIN_MEASUREMENT_MS && processedBytes > 0;
    const remainingBytes = jobProgress.totalBytes - processedBytes;
    const remainingMs = isSpeedKnown ? (remainingBytes * elapsedMs) / processedBytes : null;
    Object.assign(jobProgress, progress, { remainingMs });
  }

  const throttledUpdate = funnel(updateProgress, {
    reducer: (_previous, latest: EngineProgress) => latest,
    triggerAt: 'both',
    minGapMs: UPDATE_INTERVAL_MS,
  });
  return { reportProgress: throttledUpdate.call, flushProgress: throttledUpdate.flush };
}
