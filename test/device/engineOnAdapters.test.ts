import './support/mockFileSystem';

import { NativeModules, Platform } from 'react-native';

import { joinUri } from '@/common/uri';
import { fileSystem } from '@/device/fileSystem';
import { nativeZip } from '@/device/nativeZip';
import { createZipEngine } from '@/zip/createZipEngine';
import { createBuildManifest } from '@/zip/manifest/createBuildManifest';
import { scanDirectory } from '@/zip/sources/scanDirectory';

import { FIXTURE_FILES, readFixture } from '../support/zip/batchArchiveFixtures';
import { DEFAULT_OPTIONS } from '../support/zip/createEngineHarness';
import { readZipBytes } from '../support/zip/readZip';
import {
  CACHE_URI,
  DOCUMENT_URI,
  DOWNLOADS_TREE_URI,
  nativeStorage,
  SHARED_TREE_URI,
} from './support/nativeStorage';

const DIRECTORY_URI = joinUri('file:///provider', 'Trip #1 [100%]');
const BATCH_ARCHIVE = readFixture(`${Platform.OS}-level6.zip`);
const SOURCE_TIME_MS = Date.parse('2024-07-01T12:00:00Z');

const nativeModule = { zipFiles: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.RNZipArchive = nativeModule;

/** Adds the inputs of `BATCH_ARCHIVE` to a directory. `properties` apply to the first one. */
function addSources(directoryUri, properties = {}) {
  nativeStorage.addNode(directoryUri, { isDirectory: true });
  const [firstUri] = Object.entries(FIXTURE_FILES).map(([name, content]) => {
    const bytes = Buffer.from(content, 'latin1');
    return directoryUri.startsWith('content://')
      ? nativeStorage.addDocument(directoryUri, name, bytes)
      : nativeStorage.addFile(joinUri(directoryUri, name), bytes);
  });
  Object.assign(nativeStorage.getNode(firstUri), properties);
}

async function scanSources(directoryUri, properties) {
  addSources(directoryUri, properties);
  return (await scanDirectory(fileSystem, { uri: directoryUri, name: 'Trip' })).children;
}

async function buildArchive(sources) {
  const temporaryDirectoryUri = `${CACHE_URI}/engine`;
  const engine = createZipEngine({ fileSystem, nativeZip, temporaryDirectoryUri });
  const { archives, warnings } = await engine.buildArchives({
    manifest: await createBuildManifest(sources, { skipHidden: true }),
    options: DEFAULT_OPTIONS,
    skippableUris: new Set(),
    outputDirectoryUri: DOCUMENT_URI,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
  return { ...archives[0], warnings };
}

async function extractFiles({ uri }) {
  return (await readZipBytes(nativeStorage.getNode(uri).bytes)).files;
}

beforeEach(() => {
  nativeStorage.reset();
  nativeModule.zipFiles.mockImplementation(async (_sourcePaths, outputPath) =>
    nativeStorage.addFile(`file://${outputPath}`, BATCH_ARCHIVE),
  );
});

it.each([DIRECTORY_URI, SHARED_TREE_URI, DOWNLOADS_TREE_URI])(
  'archives %s byte for byte',
  async (directoryUri) => {
    const archive = await buildArchive(await scanSources(directoryUri));

    expect(await extractFiles(archive)).toEqual(FIXTURE_FILES);
  },
);

it("archives a symbolic link as its target's content", async () => {
  const sources = await scanSources(DIRECTORY_URI, { linkTargetPath: '../notes.txt' });

  expect(await extractFiles(await buildArchive(sources))).toEqual(FIXTURE_FILES);
});

it('leaves no temporary file', async () => {
  await buildArchive(await scanSources(SHARED_TREE_URI));

  expect(nativeStorage.listFileUris(CACHE_URI)).toEqual([]);
});

it('names a full disk that silently truncated a batch archive', async () => {
  nativeModule.zipFiles.mockImplementation(async (_sourcePaths, outputPath) => {
    nativeStorage.addFile(`file://${outputPath}`, BATCH_ARCHIVE.subarray(0, 100));
    nativeStorage.writableBytes = 0;
  });

  const build = buildArchive(await scanSources(DIRECTORY_URI));

  await expect(build).rejects.toHaveProperty('code', 'STORAGE_FULL');
});

describe("a picker's copy, whose own time is not the picker's date,", () => {
  async function buildFromCopy() {
    const [copy, ...otherSources] = await scanSources(`${CACHE_URI}/staging`);
    return buildArchive([{ ...copy, modifiedAtMs: SOURCE_TIME_MS }, ...otherSources]);
  }

  it("gets the picker's date", async () => {
    expect((await buildFromCopy()).entries[0].modifiedAtMs).toBe(SOURCE_TIME_MS);
  });

  it('is not reported as changed', async () => {
    expect((await buildFromCopy()).warnings).toEqual([]);
  });
});

describe('a document whose provider reports no size', () => {
  async function buildFromPipe(modifiedAtMs) {
    const pipedContent = readFixture('input/notes.txt');
    const properties = { bytes: Buffer.alloc(0), pipedContent, modifiedAtMs };
    return buildArchive(await scanSources(DOWNLOADS_TREE_URI, properties));
  }

  it('is archived in full', async () => {
    expect(await extractFiles(await buildFromPipe(SOURCE_TIME_MS))).toEqual(FIXTURE_FILES);
  });

  it("gets the provider's time, not that of the engine's copy", async () => {
    expect((await buildFromPipe(SOURCE_TIME_MS)).entries[0].modifiedAtMs).toBe(SOURCE_TIME_MS);
  });

  it("gets the build's time when the provider reports none", async () => {
    const startedAtMs = Date.now();

    expect((await buildFromPipe(0)).entries[0].modifiedAtMs).toBeGreaterThanOrEqual(startedAtMs);
  });
});

it('gives a document that was edited after the scan its new time', async () => {
  const sources = await scanSources(SHARED_TREE_URI);
  nativeStorage.getNode(sources[0].uri).modifiedAtMs = SOURCE_TIME_MS;

  expect((await buildArchive(sources)).entries[0].modifiedAtMs).toBe(SOURCE_TIME_MS);
});
