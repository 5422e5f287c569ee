import { sum } from 'remeda';

import { isContentUri } from '@/common/uri';

import { MAX_BATCH_BYTES } from './build/createBatches';
import { MAX_ACTIVE_BATCHES } from './build/runPipeline';
import { hasCompressedExtension } from './compression/compressionPolicy';
import type { BuildManifest } from './manifest/BuildManifest';
import type { SourceFile } from './sources/SourceNode';
import type { CompressionOptions } from './ZipEngine';

/** Both headers, their extra fields and the AES overhead. */
const MAX_ENTRY_OVERHEAD_BYTES = 150;
/** A path occurs in both headers, and a UTF-16 code unit takes up to three bytes. */
const MAX_BYTES_PER_PATH_CODE_UNIT = 6;
// Batch archives have headers of their own, and deflate slightly enlarges what it cannot shrink.
const MAX_BATCH_HEADER_BYTES = 40_000;
const MAX_DEFLATE_EXPANSION = 1.002;

/** Returns the peak disk use of a build in which nothing shrinks: at least 1.1 times the total. */
export function getRequiredSpaceBytes(
  manifest: BuildManifest,
  options: CompressionOptions,
): number {
  const { files, emptyDirectoryPaths, totalBytes } = manifest;
  let archiveBytes = totalBytes;
  for (const path of emptyDirectoryPaths) archiveBytes += getMaxOverheadBytes(path);

  const largeTemporarySizes: number[] = [];
  let smallFileBytes = 0;
  for (const { path, source } of files) {
    archiveBytes += getMaxOverheadBytes(path);
    if (source.sizeBytes <= MAX_BATCH_BYTES) smallFileBytes += source.sizeBytes;
    else if (needsSecondCopy(source, options)) largeTemporarySizes.push(source.sizeBytes);
  }

  // A batch archive takes the space of entries not yet written, except while it is appended. A
  // content:// copy exists beside its batch archive, so then every active batch counts.
  const hasContentSources = files.some(({ source }) => isContentUri(source.uri));
  const batchCount = hasContentSources ? MAX_ACTIVE_BATCHES : 1;
  const largestSizes = largeTemporarySizes.sort((left, right) => right - left).slice(0, batchCount);
  const smallBatchBytes = (batchCount - largestSizes.length) * MAX_BATCH_BYTES;
  const batchBytes = sum(largestSizes) + Math.min(smallFileBytes, smallBatchBytes);
  const temporaryBytes = Math.ceil(batchBytes * MAX_DEFLATE_EXPANSION) + MAX_BATCH_HEADER_BYTES;

  // Parts are copied from one complete archive.
  const mayBeSplit = options.sizeLimitBytes !== null && archiveBytes > options.sizeLimitBytes;
  const peakBytes = archiveBytes + Math.max(temporaryBytes, mayBeSplit ? archiveBytes : 0);
  return Math.max(peakBytes, totalBytes + Math.ceil(totalBytes / 10));
}

function getMaxOverheadBytes(path: string): number {
  return MAX_ENTRY_OVERHEAD_BYTES + path.length * MAX_BYTES_PER_PATH_CODE_UNIT;
}

/** False for a large file that is stored straight from its source. */
function needsSecondCopy(source: SourceFile, { level, password }: CompressionOptions): boolean {
  if (password !== null || isContentUri(source.uri) || level === 'best') return true;
  return level !== 'store' && !hasCompressedExtension(source.name);
}
