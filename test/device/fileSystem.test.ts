import './support/mockFileSystem';

import { joinUri } from '@/common/uri';
import { fileSystem } from '@/device/fileSystem';

import { PURGEABLE_BYTES } from './support/expoFileSystem';
import {
  CACHE_URI,
  DOCUMENT_URI,
  DOWNLOADS_TREE_URI,
  INBOX_URI,
  nativeStorage,
} from './support/nativeStorage';

const SOURCE_URI = `${DOCUMENT_URI}/source.txt`;
const OUTPUT_URI = `${CACHE_URI}/output.txt`;

beforeEach(() => nativeStorage.reset());

describe('getFileInfo', () => {
  it('returns the size and modification time', async () => {
    nativeStorage.addFile(SOURCE_URI, 'abc', { modifiedAtMs: 5_000 });

    expect(await fileSystem.getFileInfo(SOURCE_URI)).toEqual({ sizeBytes: 3, modifiedAtMs: 5_000 });
  });

  it("returns the size of a symbolic link's target", async () => {
    nativeStorage.addFile(SOURCE_URI, 'abc', { linkTargetPath: '../target.txt' });

    expect(await fileSystem.getFileInfo(SOURCE_URI)).toHaveProperty('sizeBytes', 3);
  });

  it('returns the size of a file that cannot be opened', async () => {
    nativeStorage.addFile(SOURCE_URI, 'abc', { isUnreadable: true });

    expect(await fileSystem.getFileInfo(SOURCE_URI)).toHaveProperty('sizeBytes', 3);
  });

  it('reports a provider time of 0 as unknown', async () => {
    const uri = nativeStorage.addDocument(DOWNLOADS_TREE_URI, 'a.txt', 'abc', { modifiedAtMs: 0 });

    expect(await fileSystem.getFileInfo(uri)).toEqual({ sizeBytes: 3, modifiedAtMs: null });
  });

  it.each([
    ['a missing file', SOURCE_URI],
    ['a missing document', `${DOWNLOADS_TREE_URI}/document/msf%3A56`],
    ['a directory', CACHE_URI],
    ['a document tree', DOWNLOADS_TREE_URI],
  ])('returns null for %s', async (_description, uri) => {
    expect(await fileSystem.getFileInfo(uri)).toBeNull();
  });
});

describe('openReader', () => {
  it('reads at the requested offset of a read-only file', async () => {
    nativeStorage.addFile(SOURCE_URI, [1, 2, 3, 4], { isReadOnly: true });
    const reader = await fileSystem.openReader(SOURCE_URI);

    expect(await reader.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
  });

  it('rejects a missing file with FILE_NOT_FOUND', async () => {
    await expect(fileSystem.openReader(SOURCE_URI)).rejects.toHaveProperty(
      'code',
      'FILE_NOT_FOUND',
    );
  });
});

describe('createWriter', () => {
  it.each(['a b.txt', '#1.txt', '%20.txt', '[1].txt', 'a|b+c.txt', '世界.txt'])(
    'writes a file named %s',
    async (name) => {
      const writer = await fileSystem.createWriter(joinUri(fileSystem.cacheDirectoryUri, name));

      await writer.writeBytes(Buffer.from('abc'));

      expect(nativeStorage.readDirectory(CACHE_URI)).toEqual({ [name]: 'abc' });
    },
  );

  it('rejects a write to a full disk with STORAGE_FULL', async () => {
    const writer = await fileSystem.createWriter(OUTPUT_URI);
    nativeStorage.writeFault = 'diskFull';

    const write = writer.writeBytes(Buffer.from('abc'));

    await expect(write).rejects.toHaveProperty('code', 'STORAGE_FULL');
  });
});

describe('copyFile', () => {
  it('copies the whole stream of a pipe-backed provider', async () => {
    const uri = nativeStorage.addDocument(DOWNLOADS_TREE_URI, 'a.txt', '', { pipedContent: 'abc' });

    await fileSystem.copyFile(uri, OUTPUT_URI);

    expect(nativeStorage.readText(OUTPUT_URI)).toBe('abc');
  });

  it('leaves no partial file when the disk fills', async () => {
    nativeStorage.addFile(SOURCE_URI, 'abc');
    nativeStorage.writeFault = 'diskFull';

    await expect(fileSystem.copyFile(SOURCE_URI, OUTPUT_URI)).rejects.toThrow('space');

    expect(nativeStorage.listFileUris(CACHE_URI)).toEqual([]);
  });
});

describe.each(['copyFile', 'moveFile'])('the destination of %s', (method) => {
  beforeEach(() => {
    nativeStorage.addFile(SOURCE_URI, 'source');
  });

  it('receives the bytes', async () => {
    await fileSystem[method](SOURCE_URI, OUTPUT_URI);

    expect(nativeStorage.readText(OUTPUT_URI)).toBe('source');
  });

  it('is never overwritten', async () => {
    nativeStorage.addFile(OUTPUT_URI, 'existing');

    await expect(fileSystem[method](SOURCE_URI, OUTPUT_URI)).rejects.toThrow(/exists/i);

    expect(nativeStorage.readText(OUTPUT_URI)).toBe('existing');
  });
});

it.each(['createDirectory', 'createWriter'])(
  '%s on a full disk is STORAGE_FULL',
  async (method) => {
    nativeStorage.writableBytes = 0;

    await expect(fileSystem[method](OUTPUT_URI)).rejects.toHaveProperty('code', 'STORAGE_FULL');
  },
);

describe.each([DOCUMENT_URI, INBOX_URI])('deleteFile in %s', (directoryUri) => {
  const uri = `${directoryUri}/film.mov`;
  const deleteExistingFile = () =>
    fileSystem.deleteFile(nativeStorage.addFile(uri, Buffer.alloc(1)));

  it('leaves no file', async () => {
    await deleteExistingFile();

    expect(nativeStorage.listFileUris('file://')).toEqual([]);
  });

  it('does not block the JavaScript thread', async () => {
    await deleteExistingFile();

    expect(nativeStorage.synchronouslyDeletedUris).toEqual([]);
  });
});

it('deleteDirectory deletes the files inside', async () => {
  nativeStorage.addFile(SOURCE_URI, 'abc');

  await fileSystem.deleteDirectory(DOCUMENT_URI);

  expect(nativeStorage.listFileUris(DOCUMENT_URI)).toEqual([]);
});

it.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async (method) => {
  await expect(fileSystem[method](OUTPUT_URI)).resolves.toBeUndefined();
});

it('createDirectory accepts an existing directory', async () => {
  await expect(fileSystem.createDirectory(CACHE_URI)).resolves.toBeUndefined();
});

it('getFreeSpaceBytes counts purgeable space, and no reserved block', async () => {
  expect(await fileSystem.getFreeSpaceBytes()).toBe(nativeStorage.writableBytes + PURGEABLE_BYTES);
});
