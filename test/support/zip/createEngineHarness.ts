import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { joinUri } from '@/common/uri';
import { createZipEngine } from '@/zip/createZipEngine';
import { createBuildManifest } from '@/zip/manifest/createBuildManifest';
import { scanDirectory } from '@/zip/sources/scanDirectory';

import { addContentProvider, toContentUri } from '../../../dev/node/addContentProvider';
import { createNodeFileSystem } from '../../../dev/node/createNodeFileSystem';
import { createNodeNativeZip } from '../../../dev/node/createNodeNativeZip';
import { interceptFileSystem } from '../../../dev/node/interceptFileSystem';

export const DEFAULT_OPTIONS = {
  level: 'normal',
  photoSize: 'original',
  password: null,
  sizeLimitBytes: null,
};

const rootPaths = [];

afterEach(() => {
  for (const rootPath of rootPaths.splice(0)) fs.rmSync(rootPath, { recursive: true, force: true });
});

/**
 * The engine on real files. `files` maps paths in one source directory to their content; a path
 * that ends with a slash is a directory. A test replaces a member of `hooks` to inject a fault.
 */
export function createEngineHarness(files = {}, { scheme = 'file' } = {}) {
  const rootPath = fs.mkdtempSync(path.join(tmpdir(), 'zip-engine-'));
  rootPaths.push(rootPath);
  const getSourcePath = (relativePath = '') => path.join(rootPath, 'sources', relativePath);
  writeTree(getSourcePath(), files);
  const directoryUri = pathToFileURL(getSourcePath()).href;
  const root = {
    uri: scheme === 'content' ? toContentUri(directoryUri) : directoryUri,
    name: 'sources',
  };

  const storagePath = path.join(rootPath, 'storage');
  const nodeFileSystem = createNodeFileSystem(storagePath);
  const nodeNativeZip = createNodeNativeZip();
  const hooks = {
    beforeFileSystemCall: () => {},
    getFreeSpaceBytes: nodeFileSystem.getFreeSpaceBytes,
    zipFiles: (request, zipFiles) => zipFiles(request),
    resizePhoto: async () => null,
  };
  const fileSystemCalls = [];
  const fileSystem = interceptFileSystem(
    {
      ...addContentProvider(nodeFileSystem),
      getFreeSpaceBytes: async () => hooks.getFreeSpaceBytes(),
    },
    (call) => {
      fileSystemCalls.push(call);
      return hooks.beforeFileSystemCall(call);
    },
  );
  const nativeRequests = [];
  const cancelJob = jest.fn(nodeNativeZip.cancelJob);
  const engine = createZipEngine({
    fileSystem,
    nativeZip: {
      async zipFiles(request) {
        nativeRequests.push(request);
        await hooks.zipFiles(request, nodeNativeZip.zipFiles);
      },
      cancelJob,
    },
    images: {
      async resizePhoto(uri, longEdgePixels) {
        const jpeg = await hooks.resizePhoto(uri, longEdgePixels);
        if (jpeg === null) return null;
        const resizedUri = joinUri(fileSystem.cacheDirectoryUri, `${crypto.randomUUID()}.jpg`);
        fs.writeFileSync(fileURLToPath(resizedUri), jpeg);
        return resizedUri;
      },
    },
    temporaryDirectoryUri: joinUri(fileSystem.cacheDirectoryUri, 'engine'),
  });

  const scanSources = (signal) => scanDirectory(fileSystem, root, signal);
  const createManifest = async () =>
    createBuildManifest([await scanSources()], { skipHidden: false });

  return {
    hooks,
    fileSystem,
    fileSystemCalls,
    nativeRequests,
    cancelJob,
    getSourcePath,
    scanSources,
    createManifest,

    /** Takes compression options and request fields. `archive` is the first of `archives`. */
    async buildArchives({
      manifest,
      signal = new AbortController().signal,
      onProgress = () => {},
      skippableUris = new Set(),
      ...options
    } = {}) {
      const output = await engine.buildArchives({
        manifest: manifest ?? (await createManifest()),
        options: { ...DEFAULT_OPTIONS, ...options },
        outputDirectoryUri: fileSystem.documentDirectoryUri,
        skippableUris,
        signal,
        onProgress,
      });
      return { ...output, archive: output.archives[0] };
    },

    async estimateSize({ manifest, signal = new AbortController().signal, ...options } = {}) {
      return engine.estimateSize(
        manifest ?? (await createManifest()),
        { ...DEFAULT_OPTIONS, ...options },
        signal,
      );
    },

    rewriteArchive: (archive, overrides = {}) =>
      engine.rewriteArchive({
        sourceUri: archive.uri,
        outputUri: `${archive.uri}.edited.zip`,
        comment: '',
        getEntryMetadata: (entryPath) => archive.entries.find((entry) => entry.path === entryPath),
        onProgress: () => {},
        ...overrides,
      }),

    /** Returns the path of every file in the app's storage, temporary or not. */
    listStoredFiles: () =>
      Array.from(fs.readdirSync(storagePath, { recursive: true, withFileTypes: true }))
        .filter((entry) => entry.isFile())
        .map((entry) => path.join(entry.parentPath, entry.name)),
  };
}

function writeTree(directoryPath, files) {
  fs.mkdirSync(directoryPath);
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directoryPath, relativePath);
    const isDirectory = relativePath.endsWith('/');
    fs.mkdirSync(isDirectory ? filePath : path.dirname(filePath), { recursive: true });
    if (!isDirectory) fs.writeFileSync(filePath, content, 'latin1');
  }
}
