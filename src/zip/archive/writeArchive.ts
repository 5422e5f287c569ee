import { mapTimeSliced } from '@/common/timeSlicedLoops';

import { OutputFile } from '../io/OutputFile';
import type { Workspace } from '../runtime/Workspace';
import type { WrittenArchive } from '../ZipEngine';
import { ArchiveWriter } from './ArchiveWriter';
import { type ArchiveLayout, verifyArchive } from './verifyArchive';

/** Creates the archive at `uri` with the entries that `appendEntries` adds, and verifies it. */
export async function writeArchive(
  workspace: Workspace,
  { uri, comment = '' }: { uri: string; comment?: string },
  appendEntries: (writer: ArchiveWriter) => Promise<void>,
): Promise<ArchiveLayout> {
  const file = await OutputFile.create(workspace, uri);
  const writer = new ArchiveWriter(file, workspace.signal);
  try {
    await appendEntries(writer);
    await writer.appendCentralDirectory(comment);
    await file.flush();
  } finally {
    await file.close();
  }
  const layout = { uri, sizeBytes: file.sizeBytes, entries: writer.entries };
  await verifyArchive(workspace.fileSystem, layout);
  return layout;
}

export async function describeArchive(layout: ArchiveLayout): Promise<WrittenArchive> {
  const entries = await mapTimeSliced(layout.entries, ({ header }) => ({
    path: header.path,
    isDirectory: header.isDirectory,
    originalBytes: header.payload.originalBytes,
    compressedBytes: header.payload.compressedBytes,
    modifiedAtMs: header.modifiedAtMs,
  }));
  return { uri: layout.uri, sizeBytes: layout.sizeBytes, entries };
}
