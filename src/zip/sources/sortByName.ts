import { sortTimeSliced } from '@/common/timeSlicedLoops';

const NUMBER_WIDTH = 20;

/**
 * Sorts "IMG_2" before "img_10". Compares precomputed keys, because on Hermes each
 * `Intl.Collator` comparison is a native call.
 */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Promise<Item[]> {
  return sortTimeSliced(items, ({ name }) => getNaturalSortKey(name));
}

export function getNaturalSortKey(name: string): string {
  const naturalKey = name
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
  // The exact name breaks ties, so that the order never depends on the listing's.
  return `${naturalKey}\0${name}`;
}
