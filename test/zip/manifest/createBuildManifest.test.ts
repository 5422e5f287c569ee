import { times } from 'remeda';

import { createBuildManifest } from '@/zip/manifest/createBuildManifest';

import { createDirectoryNode, createFileNode } from '../../support/zip/sourceNodes';

function createManifest(sources, options = {}) {
  return createBuildManifest(createDirectoryNode('', sources).children, {
    skipHidden: true,
    ...options,
  });
}

async function listPaths(sources, options) {
  const { files, emptyDirectoryPaths } = await createManifest(sources, options);
  return [...files.map((file) => file.path), ...emptyDirectoryPaths.map((path) => `${path}/`)];
}

async function listWarnings(sources, options) {
  const { warnings } = await createManifest(sources, options);
  return warnings.map(({ path, reason }) => `${reason}: ${path}`);
}

const isTextFile = (file) => file.name.endsWith('.txt');

describe('paths', () => {
  const directory = createDirectoryNode('Docs', ['a.txt', createDirectoryNode('Empty')]);

  it('are relative to a directory that is staged alone', async () => {
    expect(await listPaths([directory])).toEqual(['a.txt', 'Empty/']);
  });

  it("start with the directory's name when there are several sources", async () => {
    expect(await listPaths([directory, 'b.txt'])).toEqual(['Docs/a.txt', 'b.txt', 'Docs/Empty/']);
  });

  it.each([
    [
      ['a.txt', 'a.txt'],
      ['a.txt', 'a (2).txt'],
    ],
    [
      ['Query.md', 'query.md'],
      ['Query.md', 'query (2).md'],
    ],
    [
      ['\u00e9', 'e\u0301'],
      ['\u00e9', '\u00e9 (2)'],
    ],
    [
      ['a.txt', 'a.txt', 'a (2).txt'],
      ['a.txt', 'a (3).txt', 'a (2).txt'],
    ],
    [
      ['a?', 'a_'],
      ['a_ (2)', 'a_'],
    ],
  ])('of %j are %j', async (names, expectedPaths) => {
    expect(await listPaths(names)).toEqual(expectedPaths);
  });

  it('separate a file from a directory of the same name', async () => {
    expect(await listPaths(['a', createDirectoryNode('a', ['b'])])).toEqual(['a', 'a (2)/b']);
  });

  it('are not taken by a file that is left out', async () => {
    const missingFile = { ...createFileNode('a.txt'), kind: 'missing' };

    expect(await listPaths([missingFile, 'a.txt'])).toEqual(['a.txt']);
  });
});

describe('warnings', () => {
  it('list a renamed file with both paths', async () => {
    const { warnings } = await createManifest(['10:30.txt']);

    expect(warnings).toEqual([{ path: '10:30.txt', reason: 'renamed', renamedPath: '10_30.txt' }]);
  });

  it('list a renamed directory once', async () => {
    expect(await listWarnings([createDirectoryNode('a?', ['b', 'c']), 'd'])).toEqual([
      'renamed: a?',
    ]);
  });

  it('omit a name that was only normalized', async () => {
    expect(await listWarnings(['e\u0301.txt'])).toEqual([]);
  });

  it.each(['missing', 'unreadable', 'removedByUser'])('list a source that is %s', async (kind) => {
    expect(await listWarnings([{ kind, uri: 'file:///a', name: 'a' }])).toEqual([`${kind}: a`]);
  });

  it.each([true, false])('list an iCloud placeholder when skipHidden is %s', async (skipHidden) => {
    expect(await listWarnings(['.a.pdf.icloud'], { skipHidden })).toEqual(['notDownloaded: a.pdf']);
  });
});

describe('skipHidden', () => {
  const sources = ['a.txt', 'Thumbs.db', createDirectoryNode('.git', ['HEAD', 'config'])];

  it('leaves out hidden files and directories', async () => {
    expect(await listPaths(sources)).toEqual(['a.txt']);
  });

  it('gives a warning for each file, inside a hidden directory too', async () => {
    expect(await listWarnings(sources)).toEqual([
      'hidden: Thumbs.db',
      'hidden: .git/HEAD',
      'hidden: .git/config',
    ]);
  });

  it('leaves out nothing when it is off', async () => {
    expect(await listPaths(sources, { skipHidden: false })).toHaveLength(4);
  });

  it('applies to a hidden directory that is staged alone', async () => {
    expect(await listPaths([createDirectoryNode('.ssh', ['key'])])).toEqual([]);
  });

  it('keeps a directory that held only hidden files', async () => {
    expect(await listPaths(['a', createDirectoryNode('b', ['.DS_Store'])])).toEqual(['a', 'b/']);
  });
});

describe('isFileIncluded', () => {
  const sources = [
    'a.txt',
    createDirectoryNode('Photos', [createDirectoryNode('2024', ['b.jpg'])]),
    createDirectoryNode('Empty'),
  ];

  it('gives no entry to a directory that it empties', async () => {
    expect(await listPaths(sources, { isFileIncluded: isTextFile })).toEqual(['a.txt', 'Empty/']);
  });

  it('gives a warning for each file that it rejects', async () => {
    expect(await listWarnings(sources, { isFileIncluded: isTextFile })).toEqual([
      'excludedByRule: Photos/2024/b.jpg',
    ]);
  });
});

describe('limits', () => {
  const createFiles = (fileCount) => times(fileCount, (index) => `${index}`);
  const createSizedFiles = (...sizes) =>
    sizes.map((size, index) => createFileNode(`${index}`, size));
  const createNestedDirectories = (depth) =>
    depth === 0 ? ['a'] : [createDirectoryNode('d', createNestedDirectories(depth - 1))];

  it.each([
    ['a file one byte under 4 GB', createSizedFiles(3_999_999_999), 3_999_999_999],
    ['exactly 4 GB in total', createSizedFiles(2e9, 2e9), 4e9],
    ['65,534 entries', createFiles(65_534), 65_534],
    ['64 directory levels', createNestedDirectories(64), 1],
    ['an excess that is left out', [createFileNode('.big', 5e9), 'a'], 1],
  ])('allow %s', async (_, sources, totalBytes) => {
    expect((await createManifest(sources)).totalBytes).toBe(totalBytes);
  });

  it.each([
    ['a file of 4 GB', createSizedFiles(4e9), 'FILE_TOO_LARGE'],
    ['one byte over 4 GB in total', createSizedFiles(2e9, 2e9, 1), 'TOTAL_TOO_LARGE'],
    ['65,535 entries', [...createFiles(65_534), createDirectoryNode('d')], 'TOO_MANY_ENTRIES'],
    ['65 directory levels', createNestedDirectories(65), 'DIRECTORY_TOO_DEEP'],
  ])('refuse %s', async (_, sources, code) => {
    await expect(createManifest(sources)).rejects.toMatchObject({ code });
  });

  it('name the file that is too large', async () => {
    await expect(createManifest([createFileNode('film.mov', 4e9)])).rejects.toMatchObject({
      userMessage: '"film.mov" is too large. Each file must be under 4 GB.',
    });
  });
});
