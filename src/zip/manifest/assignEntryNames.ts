import { forEachTimeSliced, mapTimeSliced } from '@/common/timeSlicedLoops';

import { addCopyNumber, getNameKey, normalizeName, sanitizeEntryName } from './entryNames';

interface NamedNode<Node> {
  node: Node;
  entryName: string;
  isRenamed: boolean;
}

/** Gives each child of one directory a safe, unique name. Keeps the order of `siblings`. */
export async function assignEntryNames<Node extends { name: string }>(
  siblings: readonly Node[],
): Promise<NamedNode<Node>[]> {
  const takenKeys = new Set<string>();
  const reserveName = (name: string) => {
    const key = getNameKey(name);
    const isAvailable = !takenKeys.has(key);
    takenKeys.add(key);
    return isAvailable;
  };

  // Usable names are reserved first, so that a generated name never displaces one.
  const namedNodes = await mapTimeSliced(siblings, (node) => {
    const entryName = sanitizeEntryName(node.name);
    const isKept = entryName === normalizeName(node.name) && reserveName(entryName);
    return { node, entryName, isRenamed: !isKept };
  });

  // Counting on from the last number keeps 2,000 files named "image.jpg" linear.
  const lastCopyNumbers = new Map<string, number>();
  const renamedNodes = namedNodes.filter(({ isRenamed }) => isRenamed);
  await forEachTimeSliced(renamedNodes, (namedNode) => {
    const safeName = namedNode.entryName;
    let copyNumber = lastCopyNumbers.get(safeName) ?? 1;
    while (!reserveName(namedNode.entryName)) {
      copyNumber += 1;
      namedNode.entryName = addCopyNumber(safeName, copyNumber);
    }
    lastCopyNumbers.set(safeName, copyNumber);
  });
  return namedNodes;
}
