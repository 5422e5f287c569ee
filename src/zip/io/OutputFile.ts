import type { FileWriter } from '@/platform/FileSystem';

import type { Workspace } from '../runtime/Workspace';
import { readChunks, withReader } from './readers';

const BUFFER_BYTES = 256 * 1024;

/** A new file with buffered appends. The workspace deletes it if the task fails. */
export class OutputFile {
  readonly uri: string;
  private readonly workspace: Workspace;
  private readonly buffer = new Uint8Array(BUFFER_BYTES);
  private writer: FileWriter;
  private isOpen = true;
  private bufferedBytes = 0;
  private flushedBytes = 0;

  private constructor(workspace: Workspace, uri: string, writer: FileWriter) {
    this.workspace = workspace;
    this.uri = uri;
    this.writer = writer;
  }

  static async create(workspace: Workspace, uri: string): Promise<OutputFile> {
    const writer = await workspace.fileSystem.createWriter(uri);
    workspace.registerOutput(uri);
    return new OutputFile(workspace, uri, writer);
  }

  get sizeBytes(): number {
    return this.flushedBytes + this.bufferedBytes;
  }

  async appendBytes(bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    if (this.bufferedBytes + bytes.length > BUFFER_BYTES) await this.flush();
    if (bytes.length >= BUFFER_BYTES) {
      await this.writer.writeBytes(bytes);
      this.flushedBytes += bytes.length;
    } else {
      this.buffer.set(bytes, this.bufferedBytes);
      this.bufferedBytes += bytes.length;
    }
  }

  async truncate(sizeBytes: number): Promise<void> {
    if (sizeBytes >= this.flushedBytes) {
      this.bufferedBytes = sizeBytes - this.flushedBytes;
    } else {
      await this.replaceWithPrefix(sizeBytes);
    }
  }

  async flush(): Promise<void> {
    if (this.bufferedBytes === 0) return;
    await this.writer.writeBytes(this.buffer.subarray(0, this.bufferedBytes));
    this.flushedBytes += this.bufferedBytes;
    this.bufferedBytes = 0;
  }

  /** Closes the file without flushing. A second call does nothing. */
  async close(): Promise<void> {
    if (!this.isOpen) return;
    this.isOpen = false;
    await this.writer.close();
  }

  /** expo-file-system cannot truncate a file, so the bytes to keep are copied to a new one. */
  private async replaceWithPrefix(length: number): Promise<void> {
    const { fileSystem, signal } = this.workspace;
    const discardedUri = `${this.uri}.discarded`;
    this.workspace.registerOutput(discardedUri);
    await this.close();
    await fileSystem.moveFile(this.uri, discardedUri);

    this.writer = await fileSystem.createWriter(this.uri);
    this.isOpen = true;
    this.bufferedBytes = 0;
    this.flushedBytes = 0;
    await withReader(fileSystem, discardedUri, (reader) =>
      readChunks({ reader, offset: 0, length }, signal, (chunk) => this.appendBytes(chunk)),
    );
    await fileSystem.deleteFile(discardedUri);
  }
}
