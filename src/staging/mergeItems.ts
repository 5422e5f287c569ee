import type { StagedItem } from './StagedItem';

/** Joins `itemLists`. A repeated selection takes its first position and its last value. */
export function mergeItems(...itemLists: (readonly StagedItem[])[]): StagedItem[] {
  return [...new Map(itemLists.flat().map((item) => [getIdentityKey(item), item])).values()];
}

/** Items with equal keys are one selection made twice. Names and sizes never identify an item. */
function getIdentityKey({ assetId, originalUri, id }: StagedItem): string {
  return assetId ?? originalUri ?? id;
}
