import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { randomString } from 'remeda';

import { CancellationError, throwIfCancelled } from '@/common/cancellation';
import { joinUri } from '@/common/uri';
import type { FileSystem } from '@/platform/FileSystem';
import type { NativeZipRequest } from '@/platform/NativeZip';

import type { NativeScheduler } from './NativeScheduler';

const SLOW_DELETION_MS = 50;
/** An abandoned compression, copy or resize can each add a file while the directory is deleted. */
const MAX_DELETION_ATTEMPTS = 4;

interface EngineEnvironment {
  fileSystem: FileSystem;
  scheduler: NativeScheduler;
  temporaryDirectoryUri: string;
}

/** The files and the cancellation scope of one engine call. */
export class Workspace {
  readonly fileSystem: FileSystem;
  private readonly scheduler: NativeScheduler;
  private readonly enqueueZipJob = pLimit(1);
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private readonly id = randomString(16);
  private readonly directoryUri: string;
  private readonly outputUris: string[] = [];
  private directoryCreation: Promise<void> | null = null;
  private fileCount = 0;

  private constructor({ fileSystem, scheduler, temporaryDirectoryUri }: EngineEnvironment) {
    this.fileSystem = fileSystem;
    this.scheduler = scheduler;
    this.directoryUri = joinUri(temporaryDirectoryUri, this.id);
  }

  /** Runs `task`, then deletes its temporary files, and its outputs too unless it succeeded. */
  static async runTask<Result>(
    environment: EngineEnvironment,
    signal: AbortSignal | undefined,
    task: (workspace: Workspace) => Promise<Result>,
  ): Promise<Result> {
    throwIfCancelled(signal);
    const workspace = new Workspace(environment);
    const cancelWork = () => workspace.cancelWork();
    signal?.addEventListener('abort', cancelWork);
    try {
      const result = await task(workspace).finally(() => workspace.deleteTemporaryFiles());
      throwIfCancelled(signal);
      return result;
    } catch (error) {
      await workspace.deleteOutputs();
      throwIfCancelled(signal);
      throw error;
    } finally {
      signal?.removeEventListener('abort', cancelWork);
    }
  }

  cancelWork(): void {
    this.controller.abort();
  }

  /** Returns a name that no source and no other call's file has. */
  createFileName(extension: string): string {
    this.fileCount += 1;
    return `${this.id}-${this.fileCount}.${extension}`;
  }

  async createTemporaryUri(extension: string): Promise<string> {
    throwIfCancelled(this.signal);
    this.directoryCreation ??= this.fileSystem.createDirectory(this.directoryUri);
    await this.directoryCreation;
    return joinUri(this.directoryUri, this.createFileName(extension));
  }

  /** Marks a file outside the temporary directory for deletion if the task fails. */
  registerOutput(uri: string): void {
    this.outputUris.push(uri);
  }

  /** A workspace has one job at a time in the scheduler's queue, so concurrent builds alternate. */
  zipFiles(request: NativeZipRequest, onStart: () => void): Promise<void> {
    return this.waitForNativeCall(
      this.enqueueZipJob(() => this.scheduler.zipFiles(request, this.signal, onStart)),
    );
  }

  /** Resolves to a temporary JPEG, or to null when the photo is small already. */
  resizePhoto(photoUri: string, longEdgePixels: number): Promise<string | null> {
    return this.waitForNativeCall(
      this.scheduler
        .resizePhoto(photoUri, longEdgePixels, this.signal)
        .then((uri) => (uri === null ? null : this.moveIntoWorkspace(uri, 'jpg'))),
    );
  }

  /**
   * Waits for native work that cannot be interrupted. A cancellation rejects at once, and whatever
   * the abandoned call still writes is deleted when it settles.
   */
  waitForNativeCall<Result>(call: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const abandonCall = () => {
        reject(new CancellationError());
        void Promise.allSettled([call]).then(() => this.deleteTemporaryFiles());
      };
      if (this.signal.aborted) abandonCall();
      this.signal.addEventListener('abort', abandonCall);
      call
        .finally(() => this.signal.removeEventListener('abort', abandonCall))
        .then(resolve, reject);
    });
  }

  private async moveIntoWorkspace(uri: string, extension: string): Promise<string> {
    try {
      const temporaryUri = await this.createTemporaryUri(extension);
      await this.fileSystem.moveFile(uri, temporaryUri);
      return temporaryUri;
    } catch (error) {
      await this.fileSystem.deleteFile(uri);
      throw error;
    }
  }

  // A failed deletion must not replace the task's own outcome. The next launch deletes the file.

  private async deleteTemporaryFiles(): Promise<void> {
    if (this.directoryCreation === null) return;
    for (let attempt = 0; attempt < MAX_DELETION_ATTEMPTS; attempt += 1) {
      const deletion = this.fileSystem.deleteDirectory(this.directoryUri);
      const [{ status }] = await Promise.allSettled([deletion]);
      if (status === 'fulfilled') return;
    }
  }

  private async deleteOutputs(): Promise<void> {
    await Promise.allSettled(this.outputUris.map((uri) => unlinkFile(this.fileSystem, uri)));
  }
}

/** Resolves once the file's name is gone. Freeing gigabytes of blocks takes up to a second more. */
function unlinkFile(fileSystem: FileSystem, uri: string): Promise<void> {
  const deletion = fileSystem.deleteFile(uri);
  return pTimeout(deletion, {
    milliseconds: SLOW_DELETION_MS,
    async fallback() {
      if ((await fileSystem.getFileInfo(uri)) !== null) await deletion;
    },
  });
}
