import { sumBy, zip } from 'remeda';

import { hasErrorCode } from '@/common/AppError';

import type { LocatedEntry } from '../archive/readArchive';
import { type BatchArchive, createBatchArchive } from '../compression/createBatchArchive';
import { readChunks, withReader } from '../io/readers';
import { throwIfStorageFull } from '../runtime/throwIfStorageFull';
import type { Workspace } from '../runtime/Workspace';
import { assertUnchanged, type LocalFile } from '../sources/LocalFile';
import { throwAsSourceError } from '../sources/SourceError';
import { ZipError } from '../ZipError';
import type { BatchProgress } from './BatchProgress';
import type { BuildContext } from './BuildContext';
import type { PreparedBatch, PreparedFile } from './prepareBatch';

// The native share of a batch's remaining time. The rest is spent appending it to the archive.
const STORE_PROGRESS_SHARE = 0.5;
const DEFLATE_PROGRESS_SHARE = 0.95;

export interface CompressedBatch {
  archive: BatchArchive;
  files: PreparedFile[];
}

export interface CompressedFile extends PreparedFile {
  batchEntry: LocatedEntry;
}

/** Compresses a batch natively. Resolves to null when none of its files is left. */
export async function compressBatch(
  context: BuildContext,
  { files, compression }: PreparedBatch,
  progress: BatchProgress,
): Promise<CompressedBatch | null> {
  if (files.length === 0) return null;
  const { workspace, options, log } = context;
  const { deflateLevel, expectedRatio } = compression;
  const sourceUris = files.map(({ content }) => content.uri);
  const share = deflateLevel === 0 ? STORE_PROGRESS_SHARE : DEFLATE_PROGRESS_SHARE;
  const expectedBytes = sumBy(files, ({ content }) => content.sizeBytes) * expectedRatio;
  progress.startStage('waiting');
  try {
    const archive = await createBatchArchive(
      workspace,
      { sourceUris, deflateLevel, password: options.password },
      (outputUri) => progress.startStage('compressing', { share, expectedBytes, outputUri }),
    );
    return { archive, files };
  } catch (error) {
    if (hasErrorCode(error, 'CANCELLED') || hasErrorCode(error, 'STORAGE_FULL')) throw error;
    // One bad source fails the whole call. If there is none, the compressor itself failed.
    const readableFiles = await log.mapSources(files, async (file) => {
      await assertReadable(workspace, file.content);
      return file;
    });
    if (readableFiles.length === files.length) throw error;
    return compressBatch(context, { files: readableFiles, compression }, progress);
  }
}

/** Pairs each file with its entry, and leaves out those that changed or were not read in full. */
export function verifyBatch(
  { workspace, log }: BuildContext,
  { archive, files }: CompressedBatch,
): Promise<CompressedFile[]> {
  const items = zip(files, archive.entries).map(([file, batchEntry]) => ({ ...file, batchEntry }));
  return log.mapSources(items, async (item) => {
    const { content, batchEntry } = item;
    if (batchEntry.payload.originalBytes === content.sizeBytes) {
      await assertUnchanged(workspace.fileSystem, content);
      return item;
    }
    // iOS reports success after a failed read or write inside a file.
    await assertReadable(workspace, content);
    await throwIfStorageFull(workspace.fileSystem);
    throw new ZipError(
      'COMPRESSOR_OUTPUT_INVALID',
      `originalBytes is ${batchEntry.payload.originalBytes}; expected ${content.sizeBytes}`,
    );
  });
}

/** Throws a `SourceError` if a source explains a failure. The engine's own copy never does. */
async function assertReadable({ fileSystem, signal }: Workspace, file: LocalFile): Promise<void> {
  if (file.isTemporary) return;
  await assertUnchanged(fileSystem, file);
  await withReader(fileSystem, file.uri, (reader) =>
    readChunks({ reader, offset: 0, length: file.sizeBytes }, signal),
  ).catch(throwAsSourceError);
}
