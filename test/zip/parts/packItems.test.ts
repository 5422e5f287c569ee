import { packItems } from '@/zip/parts/packItems';

const packSizes = (sizes) => packItems(sizes, (size) => size, 10);

describe('packItems', () => {
  it('keeps neighbours together when no other order saves a bin', async () => {
    expect(await packSizes([2, 6, 3, 5, 7])).toEqual([[2, 6], [3, 5], [7]]);
  });

  it('separates neighbours to save a bin, and keeps the order inside each', async () => {
    expect(await packSizes([3, 4, 6, 7])).toEqual([
      [3, 7],
      [4, 6],
    ]);
  });

  it('makes no bin for no items', async () => {
    expect(await packSizes([])).toEqual([]);
  });

  it('rejects an item that is larger than a bin', async () => {
    await expect(packSizes([11])).rejects.toThrow(RangeError);
  });
});
