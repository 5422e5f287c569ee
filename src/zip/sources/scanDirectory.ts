import { throwIfCancelled } from '@/common/cancellation';
import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import type { DirectoryChild, FileSystem } from '@/platform/FileSystem';
import { PlatformError } from '@/platform/PlatformError';

import { assertWithinDepthLimit, assertWithinEntryLimit } from '../limits';
import { ZipError } from '../ZipError';
import { sortByName } from './sortByName';
import type { SourceDirectory, SourceNode } from './SourceNode';

const MIN_LINK_CYCLE_DEPTH = 16;
const MIN_LINK_CYCLE_REPETITION_COUNT = 2;

/** Reads a directory tree. Rejects when `root` cannot be read or the tree exceeds a limit. */
export async function scanDirectory(
  fileSystem: FileSystem,
  root: { uri: string; name: string },
  signal?: AbortSignal,
): Promise<SourceDirectory> {
  let entryCount = 0;

  async function scanTree(
    uri: string,
    name: string,
    ancestorNames: string[],
  ): Promise<SourceDirectory> {
    const pathNames = [...ancestorNames, name];
    assertWithinDepthLimit(pathNames.length);
    throwIfCancelled(signal);
    const children: SourceNode[] = [];
    for (const child of await sortByName(await fileSystem.listDirectory(uri))) {
      const node = child.kind === 'file' ? child : await scanChild(child, pathNames);
      children.push(node);
      // A directory with children needs no entry of its own.
      if (node.kind !== 'directory' || node.children.length === 0) entryCount += 1;
      assertWithinEntryLimit(entryCount);
      if (isTimeSliceExpired()) await yieldToEventLoop();
    }
    return { kind: 'directory', uri, name, children };
  }

  async function scanChild(
    { kind, uri, name }: DirectoryChild,
    ancestorNames: string[],
  ): Promise<SourceNode> {
    try {
      if (kind === 'directory') return await scanTree(uri, name, ancestorNames);
    } catch (error) {
      if (!(error instanceof PlatformError)) throw error;
    }
    assertNoLinkCycle(name, ancestorNames);
    return { kind: 'unreadable', uri, name };
  }

  const tree = await scanTree(root.uri, root.name, []);
  throwIfCancelled(signal);
  return tree;
}

/**
 * The operating system follows at most 32 or 40 links in one path, so a cycle of symbolic links
 * never reaches the depth limit. It ends at a deep, unreadable child whose name recurs in its path.
 */
function assertNoLinkCycle(unreadableName: string, ancestorNames: string[]): void {
  const repetitionCount = ancestorNames.filter((name) => name === unreadableName).length;
  if (
    ancestorNames.length >= MIN_LINK_CYCLE_DEPTH &&
    repetitionCount >= MIN_LINK_CYCLE_REPETITION_COUNT
  ) {
    throw new ZipError(
      'DIRECTORY_TOO_DEEP',
      `unreadable child "${unreadableName}" occurs ${repetitionCount} times in its own path`,
    );
  }
}
