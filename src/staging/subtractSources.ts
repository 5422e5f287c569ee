import { groupBy } from 'remeda';

import { createStagedItem, type SourceReference, type StagedItem } from './StagedItem';

/** Drops the referenced items, and marks referenced files inside directories as removed. */
export function subtractSources(
  items: readonly StagedItem[],
  references: readonly SourceReference[],
): StagedItem[] {
  const referencesByItemId = groupBy(references, ({ itemId }) => itemId);
  return items.flatMap((item) => {
    const uris = referencesByItemId[item.id]?.map(({ uri }) => uri);
    if (!uris) return [item];
    if (uris.includes(item.source.uri)) return [];
    const removedUris = [...item.removedUris, ...uris];
    return [createStagedItem({ ...item, removedUris }, item.source)];
  });
}
