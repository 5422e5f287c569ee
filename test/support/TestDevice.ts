import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createServices } from '@/services/createServices';

import { FakePurchaseService } from '../../dev/billing/FakePurchaseService';
import { addContentProvider } from '../../dev/node/addContentProvider';
import { createNodeFileSystem } from '../../dev/node/createNodeFileSystem';
import { createNodeNativeZip } from '../../dev/node/createNodeNativeZip';
import { nodeCryptography } from '../../dev/node/nodeCryptography';
import { createSystemMocks } from './createSystemMocks';

const liveDevices = [];

afterEach(async () => {
  for (const device of liveDevices.splice(0)) await device.dispose();
});

/**
 * A phone for one test: real files in a temporary directory, real compression, the fake store, and
 * Jest mocks for the system's own screens. Its storage survives `launchApp`, as a relaunch needs.
 */
export class TestDevice {
  rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'zip-device-'));
  system = createSystemMocks();
  /** Each file that reached the share sheet, as `{ name, bytes }`. */
  sharedFiles = [];
  store = new FakePurchaseService({
    fileSystem: createNodeFileSystem(path.join(this.rootPath, 'store')),
    cryptography: nodeCryptography,
  });
  /** The services of the latest launch. */
  services = null;
  adapters = null;

  private compressionBarrier = Promise.resolve();
  private releaseBarrier = () => {};

  /** `createDatabaseAdapter(options, rootPath)` must reopen the same data for the same path. */
  constructor(createDatabaseAdapter) {
    liveDevices.push(this);
    const nativeZip = createNodeNativeZip();
    this.adapters = {
      ...this.system.adapters,
      createDatabaseAdapter: (options) => createDatabaseAdapter(options, this.rootPath),
      cryptography: { ...nodeCryptography },
      fileSystem: addContentProvider(createNodeFileSystem(path.join(this.rootPath, 'app'))),
      purchaseService: this.store,
      nativeZip: {
        ...nativeZip,
        zipFiles: (request) => this.compressionBarrier.then(() => nativeZip.zipFiles(request)),
      },
      fileExporter: {
        openShareSheet: jest.fn(async (fileUri) => {
          const filePath = fileURLToPath(fileUri);
          this.sharedFiles.push({
            name: path.basename(filePath),
            bytes: fs.readFileSync(filePath),
          });
        }),
        saveToDirectory: jest.fn(async (fileUri, directoryUri, fileName) => {
          const destinationPath = path.join(fileURLToPath(directoryUri), fileName);
          fs.copyFileSync(fileURLToPath(fileUri), destinationPath, fs.constants.COPYFILE_EXCL);
        }),
      },
    };
  }

  async launchApp() {
    this.services?.entitlementService.dispose();
    this.services?.buildService.dispose();
    this.system.removeListeners();
    this.services = await createServices(this.adapters);
    await this.services.launchCompletion;
    return this.services;
  }

  /** Writes one of the user's own files, and returns it as a picker would. */
  writeFile(relativePath, content) {
    const filePath = path.join(this.rootPath, 'user', relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, content);
    const { size, mtimeMs } = fs.statSync(filePath);
    return {
      uri: pathToFileURL(filePath).href,
      name: path.basename(filePath),
      sizeBytes: size,
      modifiedAtMs: Math.round(mtimeMs),
      isAppCopy: false,
      assetId: null,
    };
  }

  /** Writes one of the user's directories, and returns it as a picker would. */
  writeDirectory(name, contentsByPath = {}) {
    const directoryPath = path.join(this.rootPath, 'user', name);
    fs.mkdirSync(directoryPath, { recursive: true });
    for (const [relativePath, content] of Object.entries(contentsByPath)) {
      this.writeFile(path.join(name, relativePath), content);
    }
    return { uri: pathToFileURL(directoryPath).href, name };
  }

  /** Lists the files beneath a directory of the app's storage, such as `cache/temporary`. */
  listAppFiles(relativePath = '') {
    const directoryPath = path.join(this.rootPath, 'app', relativePath);
    if (!fs.existsSync(directoryPath)) return [];
    return [...fs.readdirSync(directoryPath, { recursive: true })]
      .filter((name) =>
        fs.statSync(path.join(directoryPath, name), { throwIfNoEntry: false })?.isFile(),
      )
      .sort();
  }

  /** Holds every native compression call until `resumeCompression`. */
  pauseCompression() {
    this.compressionBarrier = new Promise((resolve) => {
      this.releaseBarrier = resolve;
    });
  }

  resumeCompression() {
    this.releaseBarrier();
  }

  async dispose() {
    const archives = this.services?.archiveService.state.archives ?? [];
    await Promise.all(archives.map(({ id }) => this.services.buildService.cancelBuild(id)));
    this.services?.entitlementService.dispose();
    this.services?.buildService.dispose();
    fs.rmSync(this.rootPath, { recursive: true, force: true, maxRetries: 5 });
  }
}
