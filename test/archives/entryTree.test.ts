import { createEntryTree, findNode, listVisibleNodes } from '@/archives/entryTree';

const ENTRIES = [
  { path: 'a.txt', isDirectory: false, originalBytes: 1, compressedBytes: 1 },
  { path: 'Trip/b.txt', isDirectory: false, originalBytes: 20, compressedBytes: 10 },
  { path: 'Trip/Day 1/c.txt', isDirectory: false, originalBytes: 300, compressedBytes: 100 },
  { path: 'Empty', isDirectory: true, originalBytes: 0, compressedBytes: 0 },
];

describe('createEntryTree', () => {
  it("totals a directory's whole subtree", async () => {
    const root = await createEntryTree(ENTRIES);

    expect(findNode(root, 'Trip')).toMatchObject({ originalBytes: 320, compressedBytes: 110 });
  });

  it('sorts siblings by name, with numbers in numeric order', async () => {
    const entries = ['IMG_10.jpg', 'notes.txt', 'img_2.jpg'].map((path) => ({
      ...ENTRIES[0],
      path,
    }));

    const { children } = await createEntryTree(entries);

    expect(children.map(({ name }) => name)).toEqual(['img_2.jpg', 'IMG_10.jpg', 'notes.txt']);
  });
});

describe('listVisibleNodes', () => {
  it.each([
    [[], ['Empty', 'Trip', 'a.txt']],
    [['Trip'], ['Empty', 'Trip', 'Trip/Day 1', 'Trip/b.txt', 'a.txt']],
    [['Trip/Day 1'], ['Empty', 'Trip', 'a.txt']],
  ])('lists directories before files with %j expanded', async (expandedPaths, expected) => {
    const nodes = listVisibleNodes(await createEntryTree(ENTRIES), new Set(expandedPaths));

    expect(nodes.map(({ path }) => path)).toEqual(expected);
  });
});
