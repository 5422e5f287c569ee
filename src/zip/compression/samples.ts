import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import type { DeflateLevel } from '@/platform/NativeZip';

import { withReader } from '../io/readers';
import type { Workspace } from '../runtime/Workspace';
import { throwAsSourceError } from '../sources/SourceError';
import { createBatchArchive } from './createBatchArchive';

/** Copies the slices of `sourceUri` that start at `offsets` into one temporary file. */
export async function writeSampleFile(
  workspace: Workspace,
  sourceUri: string,
  { offsets, sliceBytes }: { offsets: number[]; sliceBytes: number },
): Promise<string> {
  if (isTimeSliceExpired()) await yieldToEventLoop();
  const slices: Uint8Array<ArrayBuffer>[] = [];
  await withReader(workspace.fileSystem, sourceUri, async (reader) => {
    for (const offset of offsets) slices.push(await reader.readBytes(offset, sliceBytes));
  }).catch(throwAsSourceError);

  const sampleUri = await workspace.createTemporaryUri('sample');
  const writer = await workspace.fileSystem.createWriter(sampleUri);
  try {
    for (const slice of slices) await writer.writeBytes(slice);
  } finally {
    await writer.close();
  }
  return sampleUri;
}

/** Deflates sample files natively and deletes them. Returns each one's size ratio, at most 1. */
export async function measureSampleRatios(
  workspace: Workspace,
  sampleUris: string[],
  deflateLevel: DeflateLevel,
  onStart?: () => void,
): Promise<number[]> {
  const request = { sourceUris: sampleUris, deflateLevel, password: null };
  const archive = await createBatchArchive(workspace, request, onStart);
  for (const uri of [archive.uri, ...sampleUris]) await workspace.fileSystem.deleteFile(uri);
  return archive.entries.map(({ payload: { compressedBytes, originalBytes } }) =>
    compressedBytes < originalBytes ? compressedBytes / originalBytes : 1,
  );
}
