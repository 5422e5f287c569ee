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
});

describe('listVisibleNodes', () => {
  it.each([
    [[], ['Trip', 'Empty', 'a.txt']],
    [['Trip'], ['Trip', 'Trip/Day 1', 'Trip/b.txt', 'Empty', 'a.txt']],
    [['Trip/Day 1'], ['Trip', 'Empty', 'a.txt']],
  ])('lists directories before files with %j expanded', async (expandedPaths, expected) => {
    const nodes = listVisibleNodes(await createEntryTree(ENTRIES), new Set(expandedPaths));

    expect(nodes.map(({ path }) => path)).toEqual(expected);
  });
});
