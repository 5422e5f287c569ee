import { createBatches } from '@/zip/build/createBatches';

import { createRandomContent } from '../../support/zip/content';
import { createEngineHarness, DEFAULT_OPTIONS } from '../../support/zip/createEngineHarness';
import { createFileNode } from '../../support/zip/sourceNodes';

async function listBatchSizes(sources) {
  const files = sources.map((source) => ({ path: source.name, source }));
  return (await createBatches(files, DEFAULT_OPTIONS)).map((batch) => batch.files.length);
}

async function getDeflateLevel(harness, level = 'normal') {
  await harness.buildArchives({ level });
  return harness.nativeRequests.at(-1).deflateLevel;
}

describe('createBatches', () => {
  it('puts at most 16 files in a batch', async () => {
    const sources = Array.from({ length: 17 }, (_, index) => createFileNode(`${index}.txt`));

    expect(await listBatchSizes(sources)).toEqual([16, 1]);
  });

  it('puts at most 16 MB in a batch', async () => {
    const sources = ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => createFileNode(name, 6_000_000));

    expect(await listBatchSizes(sources)).toEqual([2, 1]);
  });

  it('groups interleaved files by level', async () => {
    const sources = ['a.jpg', 'a.txt', 'b.jpg', 'b.txt'].map((name) => createFileNode(name));

    expect(await listBatchSizes(sources)).toEqual([2, 2]);
  });

  it('separates files whose names on disk are equal, whatever their display names', async () => {
    const sources = [
      { ...createFileNode('first.txt'), uri: 'file:///a/%5B1%5D.txt' },
      { ...createFileNode('second.txt'), uri: 'file:///b/[1].TXT' },
    ];

    expect(await listBatchSizes(sources)).toEqual([1, 1]);
  });
});

describe('the deflate level', () => {
  it.each([
    ['a.txt', 'store', 0],
    ['a.txt', 'fast', 1],
    ['a.txt', 'normal', 6],
    ['a.txt', 'best', 9],
    ['a.JPG', 'fast', 0],
    ['a.JPG', 'normal', 0],
    ['a.JPG', 'best', 9],
  ])('of %s at level %s is %d', async (name, level, expectedLevel) => {
    expect(await getDeflateLevel(createEngineHarness({ [name]: 'a' }), level)).toBe(expectedLevel);
  });

  it('is 0 for a large incompressible file with an unknown extension', async () => {
    const harness = createEngineHarness({ 'a.dat': createRandomContent(1_000_000) });

    expect(await getDeflateLevel(harness)).toBe(0);
  });

  it('is 6 for a large file of which only the second half is compressible', async () => {
    const harness = createEngineHarness({
      'a.dat': createRandomContent(500_000) + 'a'.repeat(500_000),
    });

    expect(await getDeflateLevel(harness)).toBe(6);
  });

  it('is 6 for a large compressible file named .jpg', async () => {
    expect(await getDeflateLevel(createEngineHarness({ 'a.jpg': 'a'.repeat(8_000_000) }))).toBe(6);
  });

  it('is 0 for that file when the disk has room only to store it', async () => {
    const harness = createEngineHarness({ 'a.jpg': 'a'.repeat(8_000_000) });
    harness.hooks.getFreeSpaceBytes = () => 8_000_000;

    expect(await getDeflateLevel(harness)).toBe(0);
  });
});
