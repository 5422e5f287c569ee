import { partition } from 'remeda';

import { isContentUri } from '@/common/uri';

import { assertWithinSizeLimits } from '../limits';
import type { ManifestFile } from '../manifest/BuildManifest';
import { createSmallerPhoto, shouldResize } from '../photos/createSmallerPhoto';
import {
  assertUnchanged,
  type LocalFile,
  releaseLocalFile,
  resolveLocalFile,
} from '../sources/LocalFile';
import type { BatchProgress } from './BatchProgress';
import type { BuildContext } from './BuildContext';
import { chooseCompression, type Compression } from './chooseCompression';

const COPY_PROGRESS_SHARE = 0.3;

export interface PreparedFile {
  file: ManifestFile;
  /** The bytes to archive: the source, a copy of it, or a resized photo. */
  content: LocalFile;
  entryPath: string;
  modifiedAtMs: number;
  /** The size of the source now, before any resizing. */
  sourceBytes: number;
}

export interface PreparedBatch {
  files: PreparedFile[];
  compression: Compression;
}

/** Makes each file readable by the native library, resizes photos, and chooses the level. */
export async function prepareBatch(
  context: BuildContext,
  progress: BatchProgress,
): Promise<PreparedBatch> {
  const { batch } = progress;
  const items = batch.files.map((file) => ({ file }));
  const files = await context.log.mapSources(items, ({ file }) =>
    prepareFile(context, file, progress),
  );

  const firstFile = files[0] && { name: files[0].file.source.name, ...files[0].content };
  const compression = await chooseCompression(context, progress, firstFile);
  const isStored = compression.deflateLevel === 0;
  return { files: isStored ? await omitOversizedFiles(context, files) : files, compression };
}

async function prepareFile(
  { workspace, options, jpegPaths, startedAtMs }: BuildContext,
  file: ManifestFile,
  progress: BatchProgress,
): Promise<PreparedFile> {
  const { source } = file;
  const content = await resolveLocalFile(workspace, source, (outputUri) => {
    const share = COPY_PROGRESS_SHARE / progress.batch.files.length;
    progress.startStage('preparing', { share, expectedBytes: source.sizeBytes, outputUri });
  });
  const sourceBytes = content.sizeBytes;
  const isEditedSinceScan = sourceBytes !== source.sizeBytes;
  if (isEditedSinceScan) assertWithinSizeLimits([{ name: source.name, sizeBytes: sourceBytes }]);
  // A file:// source may be a picker's copy, whose own time is the time of copying.
  const hasOwnTime = isEditedSinceScan || isContentUri(source.uri);
  const modifiedAtMs = (hasOwnTime ? content : source).modifiedAtMs ?? startedAtMs;
  const original = { file, content, entryPath: file.path, modifiedAtMs, sourceBytes };
  if (!shouldResize(source.name, options.photoSize)) return original;

  progress.startStage('preparing');
  const smallerPhoto = await createSmallerPhoto(workspace, content, options.photoSize);
  if (smallerPhoto === null) return original;
  await assertUnchanged(workspace.fileSystem, content);
  await releaseLocalFile(workspace.fileSystem, content);
  return { ...original, content: smallerPhoto, entryPath: await jpegPaths.allocatePath(file.path) };
}

/** A stored file's size is known in advance, so one that cannot fit is never read. */
async function omitOversizedFiles(
  { workspace, options, log }: BuildContext,
  files: PreparedFile[],
): Promise<PreparedFile[]> {
  const limitBytes = options.sizeLimitBytes ?? Infinity;
  const [oversized, remaining] = partition(files, ({ content }) => content.sizeBytes > limitBytes);
  for (const { file, content } of oversized) {
    log.recordWarning(file, 'overSizeLimit');
    await releaseLocalFile(workspace.fileSystem, content);
  }
  return remaining;
}
