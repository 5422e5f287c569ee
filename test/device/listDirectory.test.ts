import './support/mockFileSystem';

import { joinUri } from '@/common/uri';
import { fileSystem } from '@/device/fileSystem';

import {
  DOCUMENT_URI,
  DOWNLOADS_TREE_URI,
  nativeStorage,
  SHARED_TREE_URI,
} from './support/nativeStorage';

const RESERVED_CHARACTER_NAME = '10:30 [1] #2 %20 a|b+c.txt';

beforeEach(() => nativeStorage.reset());
afterEach(() => jest.restoreAllMocks());

describe('a file:// directory', () => {
  it('lists a plain name with an encoded URI', async () => {
    const name = RESERVED_CHARACTER_NAME;
    const uri = nativeStorage.addFile(joinUri(DOCUMENT_URI, name), 'abc', { modifiedAtMs: 7 });

    const children = await fileSystem.listDirectory(DOCUMENT_URI);

    expect(children).toEqual([{ kind: 'file', uri, name, sizeBytes: 3, modifiedAtMs: 7 }]);
  });

  it('marks a dangling link as unreadable', async () => {
    nativeStorage.addNode(`${DOCUMENT_URI}/link`, { isDanglingLink: true });

    expect(await fileSystem.listDirectory(DOCUMENT_URI)).toMatchObject([{ kind: 'unreadable' }]);
  });

  it('lets timers run when the time slice expires', async () => {
    nativeStorage.addFile(`${DOCUMENT_URI}/a.txt`, 'abc');
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 1_000);
    const timerCallback = jest.fn();
    setTimeout(timerCallback, 0);

    await fileSystem.listDirectory(DOCUMENT_URI);

    expect(timerCallback).toHaveBeenCalled();
  });
});

describe.each([
  ['external storage', SHARED_TREE_URI],
  ['Downloads', DOWNLOADS_TREE_URI],
])('a document tree in %s', (_providerName, treeUri) => {
  it('pairs each URI with its display name', async () => {
    const expectedChildren = [RESERVED_CHARACTER_NAME, 'b.pdf'].map((name) => ({
      name,
      uri: nativeStorage.addDocument(treeUri, name, 'abc'),
    }));

    expect(await fileSystem.listDirectory(treeUri)).toMatchObject(expectedChildren);
  });

  it('recognizes a subdirectory', async () => {
    const uri = nativeStorage.addDocument(treeUri, 'Scans', '', { isDirectory: true });

    const children = await fileSystem.listDirectory(treeUri);

    expect(children).toEqual([{ kind: 'directory', uri, name: 'Scans' }]);
  });

  it('rejects with ACCESS_DENIED once access is lost', async () => {
    nativeStorage.deleteTree(treeUri);

    await expect(fileSystem.listDirectory(treeUri)).rejects.toHaveProperty('code', 'ACCESS_DENIED');
  });
});

it('rejects rather than mismatch names when a provider omits one', async () => {
  nativeStorage.addDocument(DOWNLOADS_TREE_URI, null, 'abc');
  nativeStorage.addDocument(DOWNLOADS_TREE_URI, 'b.pdf', 'abc');

  const listing = fileSystem.listDirectory(DOWNLOADS_TREE_URI);

  await expect(listing).rejects.toHaveProperty('code', 'IO_FAILED');
});

it('makes five provider queries for each external storage file', async () => {
  nativeStorage.addDocument(SHARED_TREE_URI, 'a.txt', 'abc');
  nativeStorage.addDocument(SHARED_TREE_URI, 'b.txt', 'abc');

  await fileSystem.listDirectory(SHARED_TREE_URI);

  expect(nativeStorage.providerQueryCount).toBe(10);
});
