import pLimit from 'p-limit';

import { throwIfCancelled } from '@/common/cancellation';

import type { ArchiveWriter } from '../archive/ArchiveWriter';
import { appendBatch } from './appendBatch';
import type { BuildContext } from './BuildContext';
import { compressBatch } from './compressBatch';
import type { Batch } from './createBatches';
import { prepareBatch } from './prepareBatch';
import type { ProgressReporter } from './ProgressReporter';

/** One batch for each stage. It also bounds the temporary files on the disk. */
export const MAX_ACTIVE_BATCHES = 3;

/**
 * Passes each batch through three stages, in order. While JavaScript appends one batch, native
 * code compresses the next and prepares a third. The first failure stops every stage.
 */
export async function runPipeline(
  context: BuildContext,
  batches: Batch[],
  writer: ArchiveWriter,
  reporter: ProgressReporter,
): Promise<void> {
  const enqueuePreparation = pLimit(1);
  const enqueueAppend = pLimit(1);

  async function processBatch(batch: Batch): Promise<void> {
    const progress = reporter.startBatch(batch);
    const compression = enqueuePreparation(() => prepareBatch(context, progress)).then((prepared) =>
      compressBatch(context, prepared, progress),
    );
    // Queueing before the compression ends keeps the entries in the order of the batches.
    const append = enqueueAppend(async () => {
      const compressed = await compression;
      if (compressed !== null) await appendBatch({ ...context, writer, progress }, compressed);
    });
    await Promise.all([compression, append]);
    reporter.finishBatch(progress);
  }

  // The workers share one iterator, so each batch goes to exactly one of them.
  const remainingBatches = batches.values();
  const workers = Array.from({ length: MAX_ACTIVE_BATCHES }, async () => {
    for (const batch of remainingBatches) {
      throwIfCancelled(context.workspace.signal);
      await processBatch(batch);
    }
  });
  try {
    await Promise.all(workers);
  } catch (error) {
    context.workspace.cancelWork();
    await Promise.allSettled(workers);
    throw error;
  }
}
