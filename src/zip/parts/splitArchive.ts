import type { ArchiveLayout } from '../archive/verifyArchive';
import { writeArchive } from '../archive/writeArchive';
import { getEntrySizeBytes } from '../format/encodeEntryHeaders';
import { createBufferedReader, withReader } from '../io/readers';
import type { Workspace } from '../runtime/Workspace';
import { packItems } from './packItems';
import { getPartCapacityBytes } from './sizeLimit';

/** Replaces `archive` with independent archives, none of them larger than `sizeLimitBytes`. */
export async function splitArchive(
  workspace: Workspace,
  archive: ArchiveLayout,
  sizeLimitBytes: number,
  createOutputUri: () => string,
): Promise<ArchiveLayout[]> {
  const entryGroups = await packItems(
    archive.entries,
    ({ header }) => getEntrySizeBytes(header),
    getPartCapacityBytes(sizeLimitBytes),
  );
  const parts: ArchiveLayout[] = [];
  await withReader(workspace.fileSystem, archive.uri, async (fileReader) => {
    const reader = createBufferedReader(fileReader);
    for (const entries of entryGroups) {
      const part = await writeArchive(workspace, { uri: createOutputUri() }, async (writer) => {
        for (const { header, payloadOffset } of entries) {
          await writer.appendEntry(header, { reader, offset: payloadOffset });
        }
      });
      parts.push(part);
    }
  });
  await workspace.fileSystem.deleteFile(archive.uri);
  return parts;
}
