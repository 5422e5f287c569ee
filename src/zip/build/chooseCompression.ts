import { clamp, times } from 'remeda';

import type { DeflateLevel } from '@/platform/NativeZip';

import { DEFLATE_LEVELS, hasCompressedExtension } from '../compression/compressionPolicy';
import { measureSampleRatios, writeSampleFile } from '../compression/samples';
import type { Workspace } from '../runtime/Workspace';
import type { LocalFile } from '../sources/LocalFile';
import { ignoreSourceError } from '../sources/SourceError';
import type { BatchProgress } from './BatchProgress';
import type { BuildContext } from './BuildContext';
import { MAX_BATCH_BYTES } from './createBatches';

/** Deflating takes some 20 times as long as storing, which a smaller saving does not justify. */
const MAX_WORTHWHILE_RATIO = 0.98;
/** Ordinary photos and videos shrink by a few percent at most, and stay stored. */
const MAX_WORTHWHILE_RATIO_IF_COMPRESSED = 0.95;

const SLICE_BYTES = 4096;
const FILE_BYTES_PER_SLICE = 2_000_000;
const SLICE_COUNT_RANGE = { min: 12, max: 128 };

export interface Compression {
  deflateLevel: DeflateLevel;
  /** Output size over input size, which turns the batch archive's size into progress. */
  expectedRatio: number;
}

const NO_COMPRESSION: Compression = { deflateLevel: 0, expectedRatio: 1 };

/** `firstFile` is the only file of a batch that is sampled or large. */
export async function chooseCompression(
  { workspace, options, totalBytes }: BuildContext,
  progress: BatchProgress,
  firstFile: (LocalFile & { name: string }) | undefined,
): Promise<Compression> {
  const { policy, sourceBytes } = progress.batch;
  if (policy === 'store' || firstFile === undefined) return NO_COMPRESSION;
  const deflateLevel = DEFLATE_LEVELS[options.level];
  if (policy === 'deflate' && sourceBytes <= MAX_BATCH_BYTES) {
    return { deflateLevel, expectedRatio: 1 };
  }

  const expectedRatio = await measureFileRatio(workspace, firstFile, deflateLevel, progress);
  if (policy === 'deflate') return { deflateLevel, expectedRatio };
  if (expectedRatio > MAX_WORTHWHILE_RATIO) return NO_COMPRESSION;

  if (hasCompressedExtension(firstFile.name)) {
    if (expectedRatio > MAX_WORTHWHILE_RATIO_IF_COMPRESSED) return NO_COMPRESSION;
    // The storage check assumed that this file would be stored, which needs no second copy.
    const freeBytes = await workspace.fileSystem.getFreeSpaceBytes();
    if (freeBytes < totalBytes + sourceBytes * expectedRatio) return NO_COMPRESSION;
  }
  return { deflateLevel, expectedRatio };
}

/** Samples the middle of equal sections, so that a compressible header carries no extra weight. */
async function measureFileRatio(
  workspace: Workspace,
  { uri, sizeBytes }: LocalFile,
  deflateLevel: DeflateLevel,
  progress: BatchProgress,
): Promise<number> {
  const sliceCount = clamp(Math.round(sizeBytes / FILE_BYTES_PER_SLICE), SLICE_COUNT_RANGE);
  const offsets = times(sliceCount, (index) =>
    Math.floor(((index + 0.5) * sizeBytes) / sliceCount),
  );
  // Compressing the file meets the same source fault, and reports it.
  const sampleUri = await writeSampleFile(workspace, uri, {
    offsets,
    sliceBytes: SLICE_BYTES,
  }).catch(ignoreSourceError);
  if (sampleUri === null) return 1;
  // A sample queues for the native library as a batch does.
  progress.startStage('waiting');
  const [ratio = 1] = await measureSampleRatios(workspace, [sampleUri], deflateLevel, () =>
    progress.startStage('compressing'),
  );
  return ratio;
}
