import {
  appendFileSync,
  existsSync,
  readFileSync,
  rmSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { fileURLToPath } from 'node:url';

import { PlatformError } from '@/platform/PlatformError';

import { createRandomContent } from '../../support/zip/content';
import { createEngineHarness } from '../../support/zip/createEngineHarness';
import { extractFiles, readLocalHeaders } from '../../support/zip/readZip';

const INTACT_FILES = { 'a.txt': 'a'.repeat(100), 'c.txt': 'c'.repeat(100) };
const FILES = { ...INTACT_FILES, 'b.txt': 'b'.repeat(100) };

async function expectOnlySecondFileOmitted({ archive, warnings }, reason) {
  expect(warnings).toEqual([{ path: 'b.txt', reason, renamedPath: null }]);
  expect(await extractFiles(archive)).toEqual(INTACT_FILES);
  expect(readLocalHeaders(archive).map((header) => header.name)).toEqual(['a.txt', 'c.txt']);
}

function failReads(harness, name) {
  harness.hooks.beforeFileSystemCall = ({ method, uri }) => {
    if (method === 'readBytes' && uri.endsWith(name)) throw new PlatformError('IO_FAILED', uri);
  };
}

describe.each(['file', 'content'])('a %s:// source', (scheme) => {
  it('that vanished after the scan is reported as missing', async () => {
    const harness = createEngineHarness(FILES, { scheme });
    const manifest = await harness.createManifest();
    rmSync(harness.getSourcePath('b.txt'));

    await expectOnlySecondFileOmitted(await harness.buildArchives({ manifest }), 'missing');
  });

  it('that was edited after the scan is archived as it is now', async () => {
    const harness = createEngineHarness(FILES, { scheme });
    const manifest = await harness.createManifest();
    writeFileSync(harness.getSourcePath('b.txt'), 'edited');

    const { archive } = await harness.buildArchives({ manifest });

    expect(await extractFiles(archive)).toEqual({ ...FILES, 'b.txt': 'edited' });
  });

  it('that keeps changing is reported as changed', async () => {
    const harness = createEngineHarness(FILES, { scheme });
    harness.hooks.beforeFileSystemCall = () => appendFileSync(harness.getSourcePath('b.txt'), 'b');

    await expectOnlySecondFileOmitted(await harness.buildArchives(), 'changed');
  });
});

describe('a content:// source whose copy ends early', () => {
  it('is reported as unreadable', async () => {
    const harness = createEngineHarness(FILES, { scheme: 'content' });
    harness.hooks.beforeFileSystemCall = ({ method, uri }) => {
      if (method !== 'getFileInfo' || !uri.endsWith('.copy')) return;
      const copyPath = fileURLToPath(uri);
      if (existsSync(copyPath) && readFileSync(copyPath, 'latin1') === FILES['b.txt'])
        truncateSync(copyPath, 10);
    };

    await expectOnlySecondFileOmitted(await harness.buildArchives(), 'unreadable');
  });
});

describe('a content:// source that its provider lists but cannot open', () => {
  it('is reported as unreadable', async () => {
    const harness = createEngineHarness(FILES, { scheme: 'content' });
    const manifest = await harness.createManifest();
    harness.hooks.beforeFileSystemCall = ({ method, uri }) => {
      if (method === 'copyFile' && uri === manifest.files[1].source.uri) {
        throw new PlatformError('FILE_NOT_FOUND', 'java.io.FileNotFoundException: File is virtual');
      }
    };

    await expectOnlySecondFileOmitted(await harness.buildArchives({ manifest }), 'unreadable');
  });
});

describe('during the native call, a source', () => {
  it('that vanishes is reported as missing', async () => {
    const harness = createEngineHarness(FILES);
    harness.hooks.zipFiles = (request, zipFiles) => {
      rmSync(harness.getSourcePath('b.txt'), { force: true });
      return zipFiles(request);
    };

    await expectOnlySecondFileOmitted(await harness.buildArchives(), 'missing');
  });

  it('that changes but keeps its size is reported as changed', async () => {
    const harness = createEngineHarness(FILES);
    harness.hooks.zipFiles = async (request, zipFiles) => {
      await zipFiles(request);
      utimesSync(harness.getSourcePath('b.txt'), 1, 1);
    };

    await expectOnlySecondFileOmitted(await harness.buildArchives(), 'changed');
  });

  it('whose read error fails the call, as on Android, is reported as unreadable', async () => {
    const harness = createEngineHarness(FILES);
    failReads(harness, 'b.txt');
    harness.hooks.zipFiles = (request, zipFiles) =>
      request.sourceUris.some((uri) => uri.endsWith('b.txt'))
        ? Promise.reject(new PlatformError('NATIVE_ZIP_FAILED', 'EIO'))
        : zipFiles(request);

    await expectOnlySecondFileOmitted(await harness.buildArchives(), 'unreadable');
  });

  it('whose read error truncates its entry, as on iOS, is reported as unreadable', async () => {
    const harness = createEngineHarness(FILES);
    failReads(harness, 'b.txt');
    harness.hooks.zipFiles = (request, zipFiles) => {
      writeFileSync(harness.getSourcePath('truncated'), 'b');
      const sourceUris = request.sourceUris.map((uri) => uri.replace(/b\.txt$/, 'truncated'));
      return zipFiles({ ...request, sourceUris });
    };

    await expectOnlySecondFileOmitted(await harness.buildArchives(), 'unreadable');
  });
});

describe.each([
  ['first', 1],
  ['last', 3],
])('at the %s chunk of a copy from the source, a source', (_, faultyReadNumber) => {
  function createFaultyHarness(injectFault) {
    const harness = createEngineHarness({ ...FILES, 'b.txt': createRandomContent(2_500_000) });
    let readCount = 0;
    harness.hooks.beforeFileSystemCall = ({ method, uri }) => {
      if (method !== 'readBytes' || !uri.endsWith('b.txt')) return;
      readCount += 1;
      if (readCount === faultyReadNumber) injectFault(harness.getSourcePath('b.txt'));
    };
    return harness;
  }

  it.each([
    ['is modified', 'changed', (path) => utimesSync(path, 1, 1)],
    ['shrinks', 'changed', (path) => truncateSync(path, 10)],
    ['vanishes', 'missing', (path) => rmSync(path)],
    [
      'fails to read',
      'unreadable',
      (path) => {
        throw new PlatformError('IO_FAILED', path);
      },
    ],
  ])('that %s is reported as %s', async (_, reason, injectFault) => {
    const output = await createFaultyHarness(injectFault).buildArchives({ level: 'best' });

    await expectOnlySecondFileOmitted(output, reason);
  });

  it('that fails leaves no extra file', async () => {
    const harness = createFaultyHarness(rmSync);

    await harness.buildArchives({ level: 'best' });

    expect(harness.listStoredFiles()).toHaveLength(1);
  });
});

describe('a source that grew to 4 GB after the scan', () => {
  it('is refused before it is compressed', async () => {
    const harness = createEngineHarness({ 'a.txt': 'a' });
    const manifest = await harness.createManifest();
    truncateSync(harness.getSourcePath('a.txt'), 4_000_000_000);

    await expect(harness.buildArchives({ manifest })).rejects.toMatchObject({
      code: 'FILE_TOO_LARGE',
    });
    expect(harness.nativeRequests).toEqual([]);
  });
});

describe('a renamed source that vanished', () => {
  it('has one warning, under its own name', async () => {
    const harness = createEngineHarness({ 'a.txt': 'a', 'b?.txt': 'b' });
    const manifest = await harness.createManifest();
    rmSync(harness.getSourcePath('b?.txt'));

    const { warnings } = await harness.buildArchives({ manifest });

    expect(warnings).toEqual([{ path: 'b?.txt', reason: 'missing', renamedPath: null }]);
  });
});

describe('"No readable files"', () => {
  const expectedError = { code: 'NO_READABLE_FILES', userMessage: 'No readable files' };

  it('is the error when every file vanished', async () => {
    const harness = createEngineHarness({ 'a.txt': 'a', 'empty/': '' });
    const manifest = await harness.createManifest();
    rmSync(harness.getSourcePath('a.txt'));

    await expect(harness.buildArchives({ manifest })).rejects.toMatchObject(expectedError);
  });

  it('is the error for an empty manifest', async () => {
    await expect(createEngineHarness().buildArchives()).rejects.toMatchObject(expectedError);
  });

  it('is the error for an empty directory beside a missing source', async () => {
    const harness = createEngineHarness({ 'empty/': '' });
    const manifest = await harness.createManifest();
    manifest.warnings.push({ path: 'a.txt', reason: 'missing', renamedPath: null });

    await expect(harness.buildArchives({ manifest })).rejects.toMatchObject(expectedError);
  });
});
