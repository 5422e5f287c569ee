import { sortedIndexWith } from 'remeda';

import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import { forEachTimeSliced, mapTimeSliced, sortTimeSliced } from '@/common/timeSlicedLoops';

interface SizedItem<Item> {
  item: Item;
  sizeBytes: number;
}

/**
 * Divides items among as few bins as is practical. Each bin keeps the items' order, and neighbours
 * stay together unless separating them saves a bin. No item may exceed `capacityBytes`.
 */
export async function packItems<Item>(
  items: readonly Item[],
  getSizeBytes: (item: Item) => number,
  capacityBytes: number,
): Promise<Item[][]> {
  const sizedItems = await mapTimeSliced(items, (item) => {
    const sizeBytes = getSizeBytes(item);
    if (sizeBytes > capacityBytes) {
      throw new RangeError(`sizeBytes is ${sizeBytes}; expected at most ${capacityBytes}`);
    }
    return { item, sizeBytes };
  });
  const consecutiveBins = await packInOrder(sizedItems, capacityBytes);
  // Items that overflow one bin need two in any order.
  if (consecutiveBins.length <= 2) return consecutiveBins;
  const denseBins = await packLargestFirst(sizedItems, capacityBytes);
  return denseBins.length < consecutiveBins.length ? denseBins : consecutiveBins;
}

/** Next fit. */
async function packInOrder<Item>(
  items: SizedItem<Item>[],
  capacityBytes: number,
): Promise<Item[][]> {
  const bins: Item[][] = [];
  let bin: Item[] = [];
  let freeBytes = -1;
  await forEachTimeSliced(items, ({ item, sizeBytes }) => {
    if (sizeBytes > freeBytes) {
      bin = [];
      bins.push(bin);
      freeBytes = capacityBytes;
    }
    bin.push(item);
    freeBytes -= sizeBytes;
  });
  return bins;
}

/** First fit decreasing: each bin in turn takes the largest remaining items that fit. */
async function packLargestFirst<Item>(
  items: SizedItem<Item>[],
  capacityBytes: number,
): Promise<Item[][]> {
  const remainingItems = await sortTimeSliced(items, ({ sizeBytes }) => sizeBytes);
  const binsByItem = new Map<SizedItem<Item>, Item[]>();
  let bin: Item[] = [];
  let freeBytes = capacityBytes;
  while (remainingItems.length > 0) {
    const fittingCount = sortedIndexWith(remainingItems, ({ sizeBytes }) => sizeBytes <= freeBytes);
    const largestItem = remainingItems[fittingCount - 1];
    if (largestItem === undefined) {
      bin = [];
      freeBytes = capacityBytes;
    } else {
      remainingItems.splice(fittingCount - 1, 1);
      binsByItem.set(largestItem, bin);
      freeBytes -= largestItem.sizeBytes;
    }
    if (isTimeSliceExpired()) await yieldToEventLoop();
  }
  await forEachTimeSliced(items, (sizedItem) => binsByItem.get(sizedItem)?.push(sizedItem.item));
  return Array.from(new Set(binsByItem.values()));
}
