import { getEntryName, getParentPath } from '@/common/entryPath';
import { getNameKey, sanitizeEntryName } from '@/zip/manifest/entryNames';

import type { EntryNode } from '../entryTree';

/** The new name of each renamed file or directory, by its path in the stored archive. */
export type Renames = ReadonlyMap<string, string>;

export function normalizeTypedName(typedName: string): string {
  return typedName.normalize('NFC').trim();
}

/** Returns the user's message when `node` cannot take `newName` beside `renames`, or null. */
export function validateRename(node: EntryNode, newName: string, renames: Renames): string | null {
  if (newName === '') return 'Enter a name.';
  if (/[/\\:*?"<>|]/.test(newName)) return 'A name can\'t contain / \\ : * ? " < > or |.';
  if (newName.endsWith('.')) return "A name can't end with a full stop.";
  const safeName = sanitizeEntryName(newName);
  if (safeName !== newName) return `Windows can't open this name. Try “${safeName}”.`;

  const nameKey = getNameKey(newName);
  const hasConflict = node.parent?.children.some((sibling) => {
    const siblingName = renames.get(sibling.path);
    return (
      sibling !== node && (siblingName ? getNameKey(siblingName) : sibling.nameKey) === nameKey
    );
  });
  return hasConflict ? `This folder already has an item named “${newName}”.` : null;
}

/** Applies the renames of `path` and of each directory above it. */
export function applyRenames(path: string, renames: Renames): string {
  const parentPath = getParentPath(path);
  const name = renames.get(path) ?? getEntryName(path);
  if (parentPath === '') return name;
  return `${applyRenames(parentPath, renames)}/${name}`;
}
