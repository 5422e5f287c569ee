import { forEachTimeSliced } from '@/common/timeSlicedLoops';
import { isContentUri } from '@/common/uri';

import { type CompressionPolicy, getCompressionPolicy } from '../compression/compressionPolicy';
import type { ManifestFile } from '../manifest/BuildManifest';
import { getNameKey } from '../manifest/entryNames';
import { shouldResize } from '../photos/createSmallerPhoto';
import type { CompressionOptions } from '../ZipEngine';

/** Android rewrites the batch archive's central directory after each file. */
const MAX_BATCH_FILE_COUNT = 16;
export const MAX_BATCH_BYTES = 16_000_000;

/** The files of one native call. */
export interface Batch {
  files: ManifestFile[];
  sourceBytes: number;
  policy: CompressionPolicy;
}

interface OpenBatch extends Batch {
  baseNameKeys: Set<string>;
}

/** Groups files by policy. A file that is large, sampled or resized gets a batch of its own. */
export async function createBatches(
  files: readonly ManifestFile[],
  { level, photoSize }: CompressionOptions,
): Promise<Batch[]> {
  const batches: Batch[] = [];
  const openBatches = new Map<CompressionPolicy, OpenBatch>();
  await forEachTimeSliced(files, (file) => {
    const { name, sizeBytes, uri } = file.source;
    const policy = getCompressionPolicy(file.source, level);
    if (policy === 'sample' || shouldResize(name, photoSize)) {
      batches.push({ files: [file], sourceBytes: sizeBytes, policy });
      return;
    }

    const baseNameKey = getBaseNameKey(uri);
    let batch = openBatches.get(policy);
    if (batch === undefined || !canAddFile(batch, sizeBytes, baseNameKey)) {
      batch = { files: [], sourceBytes: 0, policy, baseNameKeys: new Set() };
      openBatches.set(policy, batch);
      batches.push(batch);
    }
    batch.files.push(file);
    batch.sourceBytes += sizeBytes;
    batch.baseNameKeys.add(baseNameKey);
  });
  return batches;
}

function canAddFile(batch: OpenBatch, sizeBytes: number, baseNameKey: string): boolean {
  return (
    batch.files.length < MAX_BATCH_FILE_COUNT &&
    batch.sourceBytes + sizeBytes <= MAX_BATCH_BYTES &&
    // On Android, a second file with the same base name silently replaces the first.
    !batch.baseNameKeys.has(baseNameKey)
  );
}

/** The native library sees the name on disk, which need not be the display name. */
function getBaseNameKey(uri: string): string {
  // A content:// source is compressed from a copy with a unique name.
  if (isContentUri(uri)) return uri;
  return getNameKey(decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1)));
}
