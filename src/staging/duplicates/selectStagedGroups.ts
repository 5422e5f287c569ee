import type { StagedItem } from '../StagedItem';
import type { DuplicateGroup } from './findDuplicates';

/** Reduces `groups` to the files that are still staged, so that a removal needs no new search. */
export function selectStagedGroups(
  groups: readonly DuplicateGroup[],
  items: readonly StagedItem[],
): DuplicateGroup[] {
  const removedUrisByItemId = new Map(items.map((item) => [item.id, new Set(item.removedUris)]));
  return groups
    .map((group) => ({
      ...group,
      files: group.files.filter(({ itemId, uri }) => {
        const removedUris = removedUrisByItemId.get(itemId);
        return removedUris !== undefined && !removedUris.has(uri);
      }),
    }))
    .filter(({ files }) => files.length > 1);
}
