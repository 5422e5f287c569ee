import { sumBy } from 'remeda';

import type { ArchiveWriter } from '../archive/ArchiveWriter';
import { METHOD_STORED } from '../format/constants';
import { getEntrySizeBytes } from '../format/encodeEntryHeaders';
import type { PayloadInfo } from '../format/EntryHeader';
import { createBufferedReader, type RangeReader, withReader } from '../io/readers';
import { getPartCapacityBytes } from '../parts/sizeLimit';
import { releaseLocalFile } from '../sources/LocalFile';
import { SourceError } from '../sources/SourceError';
import { withVerifyingReader } from '../sources/withVerifyingReader';
import type { BatchProgress } from './BatchProgress';
import type { BuildContext } from './BuildContext';
import { type CompressedBatch, type CompressedFile, verifyBatch } from './compressBatch';
import { MAX_BATCH_BYTES } from './createBatches';

interface AppendContext extends BuildContext {
  writer: ArchiveWriter;
  progress: BatchProgress;
}

/** Appends the entries of a compressed batch to the archive, and deletes the batch's files. */
export async function appendBatch(context: AppendContext, batch: CompressedBatch): Promise<void> {
  const { workspace, log, progress } = context;
  const { fileSystem } = workspace;
  const deleteBatchArchive = () =>
    workspace.waitForNativeCall(fileSystem.deleteFile(batch.archive.uri));
  const files = await verifyBatch(context, batch);
  const expectedBytes = sumBy(files, ({ batchEntry }) => batchEntry.payload.compressedBytes);
  progress.startStage('compressing', { share: 1, expectedBytes });

  if (files.every(isCopiedFromSource)) {
    // Deleting first means that a large stored file is never on the disk a third time.
    await deleteBatchArchive();
    await log.mapSources(files, (file) => appendFromSource(context, file));
    return;
  }
  await withReader(fileSystem, batch.archive.uri, (archiveReader) => {
    const reader = createBufferedReader(archiveReader);
    return log.mapSources(files, (file) =>
      isCopiedFromSource(file)
        ? appendFromSource(context, file)
        : appendFromBatchArchive(context, file, reader),
    );
  });
  await deleteBatchArchive();
}

/**
 * A file that did not shrink is stored. Its bytes come from the source when the batch archive
 * holds them in a deflate stream, as Android's does at level 0, or is too large to keep meanwhile.
 * The source is plaintext, so it never supplies an encrypted entry.
 */
function isCopiedFromSource({ batchEntry: { payload } }: CompressedFile): boolean {
  if (payload.isEncrypted || payload.compressedBytes < payload.originalBytes) return false;
  return payload.method !== METHOD_STORED || payload.originalBytes > MAX_BATCH_BYTES;
}

async function appendFromBatchArchive(
  context: AppendContext,
  file: CompressedFile,
  reader: RangeReader,
): Promise<void> {
  const { payload, payloadOffset } = file.batchEntry;
  await releaseLocalFile(context.workspace.fileSystem, file.content);
  await appendFile(context, file, { payload, reader, offset: payloadOffset });
}

async function appendFromSource(context: AppendContext, file: CompressedFile): Promise<void> {
  const { fileSystem } = context.workspace;
  const { content, batchEntry } = file;
  const payload: PayloadInfo = {
    ...batchEntry.payload,
    method: METHOD_STORED,
    compressedBytes: content.sizeBytes,
  };
  try {
    // The CRC comes from the batch archive, so it is right only while the source stays unchanged.
    await withVerifyingReader(fileSystem, content, (reader) =>
      appendFile(context, file, { payload, reader, offset: 0 }),
    );
  } catch (error) {
    if (error instanceof SourceError) await context.writer.discardIncompleteEntry();
    throw error;
  }
  await releaseLocalFile(fileSystem, content);
}

async function appendFile(
  { writer, options, log, progress }: AppendContext,
  { file, entryPath, modifiedAtMs, sourceBytes }: CompressedFile,
  { payload, reader, offset }: { payload: PayloadInfo; reader: RangeReader; offset: number },
): Promise<void> {
  const header = { path: entryPath, isDirectory: false, modifiedAtMs, payload };
  const { sizeLimitBytes } = options;
  if (sizeLimitBytes !== null && getEntrySizeBytes(header) > getPartCapacityBytes(sizeLimitBytes)) {
    log.recordWarning(file, 'overSizeLimit');
    return;
  }
  const onBytesCopied = (byteCount: number) => progress.addWrittenBytes(byteCount);
  await writer.appendEntry(header, { reader, offset, onBytesCopied });
  log.recordEntry(file, entryPath, sourceBytes);
}
