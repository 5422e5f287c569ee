import { isTimeSliceExpired, yieldToEventLoop } from './timeSlice';

const MAX_UNINTERRUPTED_SORT_LENGTH = 2048;

/** `Array.forEach` for lists that are long enough to delay a frame. */
export async function forEachTimeSliced<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const item of items) {
    visitItem(item, index);
    index += 1;
    if (isTimeSliceExpired()) await yieldToEventLoop();
  }
}

/** `Array.map` for lists that are long enough to delay a frame. */
export async function mapTimeSliced<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachTimeSliced(items, (item, index) => results.push(mapItem(item, index)));
  return results;
}

interface KeyedItem<Item> {
  item: Item;
  key: string | number;
}

/** A stable ascending sort for lists that are long enough to delay a frame. */
export async function sortTimeSliced<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Promise<Item[]> {
  const keyedItems = await mapTimeSliced(items, (item) => ({ item, key: getKey(item) }));
  return (await mergeSort(keyedItems)).map(({ item }) => item);
}

async function mergeSort<Item>(items: KeyedItem<Item>[]): Promise<KeyedItem<Item>[]> {
  if (isTimeSliceExpired()) await yieldToEventLoop();
  if (items.length <= MAX_UNINTERRUPTED_SORT_LENGTH) {
    return items.sort((left, right) => (left.key < right.key ? -1 : Number(left.key > right.key)));
  }
  const middleIndex = Math.floor(items.length / 2);
  const leftItems = await mergeSort(items.slice(0, middleIndex));
  const rightItems = (await mergeSort(items.slice(middleIndex))).values();
  const mergedItems: KeyedItem<Item>[] = [];
  let right = rightItems.next();
  await forEachTimeSliced(leftItems, (left) => {
    for (; !right.done && right.value.key < left.key; right = rightItems.next()) {
      mergedItems.push(right.value);
    }
    mergedItems.push(left);
  });
  return right.done ? mergedItems : [...mergedItems, right.value, ...rightItems];
}
