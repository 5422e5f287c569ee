import { getEntryName, getParentPath } from '@/common/entryPath';
import { forEachTimeSliced, sortTimeSliced } from '@/common/timeSlicedLoops';
import { getNameKey } from '@/zip/manifest/entryNames';
import { getNaturalSortKey } from '@/zip/sources/sortByName';

import type { ArchiveEntry } from './Archive';

/** A file or directory of an archive. A directory's sizes are the totals of its subtree. */
export interface EntryNode {
  readonly path: string;
  readonly name: string;
  /** Computed once, because a rename is checked against every sibling at each keystroke. */
  readonly nameKey: string;
  readonly depth: number;
  readonly isDirectory: boolean;
  readonly parent: EntryNode | null;
  readonly children: EntryNode[];
  originalBytes: number;
  compressedBytes: number;
}

/** Returns the unnamed root, with a node for each entry and each directory that a path implies. */
export async function createEntryTree(entries: readonly ArchiveEntry[]): Promise<EntryNode> {
  const root = createNode('', null, true);
  const directoriesByPath = new Map([['', root]]);

  function getDirectory(path: string): EntryNode {
    let directory = directoriesByPath.get(path);
    if (!directory) {
      directory = createNode(path, getDirectory(getParentPath(path)), true);
      directoriesByPath.set(path, directory);
    }
    return directory;
  }

  // Creating every directory before any file lists directories first.
  const sortedEntries = await sortTimeSliced(entries, ({ path }) => getNaturalSortKey(path));
  await forEachTimeSliced(sortedEntries, ({ path, isDirectory }) =>
    getDirectory(isDirectory ? path : getParentPath(path)),
  );
  await forEachTimeSliced(sortedEntries, (entry) => {
    if (entry.isDirectory) return;
    const file = createNode(entry.path, getDirectory(getParentPath(entry.path)), false);
    for (let node: EntryNode | null = file; node; node = node.parent) {
      node.originalBytes += entry.originalBytes;
      node.compressedBytes += entry.compressedBytes;
    }
  });
  return root;
}

/** Lists the rows of a tree view: each child of `root`, and the children of expanded directories. */
export function listVisibleNodes(root: EntryNode, expandedPaths: ReadonlySet<string>): EntryNode[] {
  const nodes: EntryNode[] = [];
  const appendNode = (node: EntryNode) => {
    nodes.push(node);
    if (node.isDirectory && expandedPaths.has(node.path)) node.children.forEach(appendNode);
  };
  root.children.forEach(appendNode);
  return nodes;
}

export function findNode(root: EntryNode, path: string): EntryNode | undefined {
  let node: EntryNode | undefined = root;
  for (const name of path.split('/')) node = node?.children.find((child) => child.name === name);
  return node;
}

function createNode(path: string, parent: EntryNode | null, isDirectory: boolean): EntryNode {
  const name = getEntryName(path);
  const node: EntryNode = {
    path,
    name,
    nameKey: getNameKey(name),
    depth: parent ? parent.depth + 1 : -1,
    isDirectory,
    parent,
    children: [],
    originalBytes: 0,
    compressedBytes: 0,
  };
  parent?.children.push(node);
  return node;
}
