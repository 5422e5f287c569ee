import { sumBy } from 'remeda';

import { mapTimeSliced } from '@/common/timeSlicedLoops';

import { type LocatedEntry, readArchiveEntries } from './archive/readArchive';
import { describeArchive, writeArchive } from './archive/writeArchive';
import type { EntryHeader } from './format/EntryHeader';
import { decodeUtf8 } from './format/utf8';
import { createBufferedReader, withReader } from './io/readers';
import { sanitizeEntryName } from './manifest/entryNames';
import { PathRegistry } from './manifest/PathRegistry';
import type { Workspace } from './runtime/Workspace';
import { validateComment } from './validateComment';
import type { RewriteRequest, WrittenArchive } from './ZipEngine';
import { ZipError } from './ZipError';

const PROGRESS_STEP = 0.01;

export async function rewriteArchive(
  workspace: Workspace,
  { sourceUri, outputUri, comment, getEntryMetadata, onProgress }: RewriteRequest,
): Promise<WrittenArchive> {
  const userMessage = validateComment(comment);
  if (userMessage !== null) {
    throw new ZipError('COMMENT_INVALID', 'comment failed validateComment', { userMessage });
  }
  const sourceEntries = await readArchiveEntries(workspace.fileSystem, sourceUri);
  const entries = await applyMetadata(sourceEntries, getEntryMetadata);
  const totalBytes = sumBy(sourceEntries, (entry) => entry.payload.compressedBytes);
  const onBytesCopied = createProgressCounter(totalBytes, onProgress);

  const layout = await writeArchive(workspace, { uri: outputUri, comment }, (writer) =>
    withReader(workspace.fileSystem, sourceUri, async (fileReader) => {
      const reader = createBufferedReader(fileReader);
      for (const { header, payloadOffset } of entries) {
        await writer.appendEntry(header, { reader, offset: payloadOffset, onBytesCopied });
      }
    }),
  );
  onProgress(1);
  return describeArchive(layout);
}

function applyMetadata(
  entries: LocatedEntry[],
  getEntryMetadata: RewriteRequest['getEntryMetadata'],
): Promise<{ header: EntryHeader; payloadOffset: number }[]> {
  const paths = new PathRegistry();
  return mapTimeSliced(entries, ({ encodedName, payload, payloadOffset }) => {
    const name = decodeUtf8(encodedName);
    const isDirectory = name.endsWith('/');
    const metadata = getEntryMetadata(isDirectory ? name.slice(0, -1) : name);
    const path = metadata.path.split('/').map(sanitizeEntryName).join('/');
    if (!paths.registerPath(path, isDirectory ? 'directory' : 'file')) {
      throw new ZipError('DUPLICATE_PATH', `path "${path}" conflicts with an earlier entry`, {
        userMessage: `"${path}" clashes with another item's name. Choose a different name.`,
      });
    }
    const header = { path, isDirectory, modifiedAtMs: metadata.modifiedAtMs, payload };
    return { header, payloadOffset };
  });
}

function createProgressCounter(totalBytes: number, onProgress: (fraction: number) => void) {
  let copiedBytes = 0;
  let reportedFraction = 0;
  return (byteCount: number) => {
    copiedBytes += byteCount;
    if (copiedBytes / totalBytes - reportedFraction < PROGRESS_STEP) return;
    reportedFraction = copiedBytes / totalBytes;
    onProgress(reportedFraction);
  };
}
