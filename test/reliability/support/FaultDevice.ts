import fs from 'node:fs';
import path from 'node:path';

import { createSqliteAdapter } from '../../support/launchDevice';
import { TestDevice } from '../../support/TestDevice';
import { interceptAdapters } from './interceptAdapters';

/** A device whose calls can be observed or failed, and whose storage can be rolled back. */
export class FaultDevice extends TestDevice {
  private readonly baseAdapters = this.adapters;
  private interceptor = null;

  constructor() {
    super(createSqliteAdapter);
    const { fileSystem } = this.adapters;
    fileSystem.libraryCacheDirectoryUris = [`${fileSystem.cacheDirectoryUri}/picker`];
  }

  /** Each launch has its own interceptor, so that a late call of an earlier one is not counted. */
  launchApp() {
    const interceptor = { onCall: null };
    this.interceptor = interceptor;
    this.adapters = interceptAdapters(this.baseAdapters, (call) => interceptor.onCall?.(call));
    return super.launchApp();
  }

  /** Reports each call of `operation` to `onCall`. Resolves to the operation's error, or null. */
  async runIntercepted(operation, onCall) {
    this.interceptor.onCall = onCall;
    const error = await operation().then(
      () => null,
      (reason) => reason,
    );
    this.interceptor.onCall = null;
    await this.waitForStoreUpdates();
    return error;
  }

  /** Fails the calls whose index `shouldFail` accepts, and lists their names. */
  async runWithFailures(operation, shouldFail) {
    const failedCalls = [];
    let callCount = 0;
    const error = await this.runIntercepted(operation, (call) => {
      callCount += 1;
      if (!shouldFail(callCount - 1)) return;
      failedCalls.push(call.name);
      throw call.error;
    });
    return { error, failedCalls };
  }

  /** Returns what a kill would leave before each call of `operation`, and after its last. */
  async captureKillPoints(operation) {
    const snapshots = [];
    const error = await this.runIntercepted(operation, () => snapshots.push(this.captureStorage()));
    return { error, snapshots: [...snapshots, this.captureStorage()] };
  }

  /** Returns the bytes of each file by its path: the app's, the user's and the store's. */
  captureStorage(relativePath = '') {
    const entryPath = path.join(this.rootPath, relativePath);
    try {
      if (fs.statSync(entryPath).isFile())
        return { [relativePath]: fs.readFileSync(entryPath, 'latin1') };
      const children = fs
        .readdirSync(entryPath)
        .map((name) => this.captureStorage(path.join(relativePath, name)));
      return Object.assign({}, ...children);
    } catch (error) {
      // Deletions run on another thread.
      if (error.code === 'ENOENT') return {};
      throw error;
    }
  }

  async launchFromSnapshot(snapshot) {
    for (const relativePath of Object.keys(this.captureStorage())) {
      fs.rmSync(path.join(this.rootPath, relativePath), { force: true });
    }
    for (const [relativePath, content] of Object.entries(snapshot)) {
      this.writeFile(path.join('..', relativePath), Buffer.from(content, 'latin1'));
    }
    await this.launchApp();
  }

  /** A store update takes one commit and then one store call, and both queues run in order. */
  async waitForStoreUpdates() {
    await this.services.settingsService.updateSettings({});
    await this.adapters.purchaseService.getProducts();
  }
}
