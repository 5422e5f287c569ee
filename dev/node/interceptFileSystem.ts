import type { FileSystem } from '@/platform/FileSystem';

interface FileSystemCall {
  method: string;
  /** The first URI argument or, for a reader or writer, its file. */
  uri: string;
}

/** Awaits `onCall` before each call, those of open files included. Its error fails the call. */
export function interceptFileSystem(
  fileSystem: FileSystem,
  onCall: (call: FileSystemCall) => unknown,
): FileSystem {
  async function runCall<Result>(method: string, uri: string, call: () => Promise<Result>) {
    await onCall({ method, uri });
    return call();
  }

  return {
    ...fileSystem,
    getFileInfo: (uri) => runCall('getFileInfo', uri, () => fileSystem.getFileInfo(uri)),
    listDirectory: (uri) => runCall('listDirectory', uri, () => fileSystem.listDirectory(uri)),
    createDirectory: (uri) =>
      runCall('createDirectory', uri, () => fileSystem.createDirectory(uri)),
    copyFile: (uri, copyUri) => runCall('copyFile', uri, () => fileSystem.copyFile(uri, copyUri)),
    moveFile: (uri, newUri) => runCall('moveFile', uri, () => fileSystem.moveFile(uri, newUri)),
    deleteFile: (uri) => runCall('deleteFile', uri, () => fileSystem.deleteFile(uri)),
    deleteDirectory: (uri) =>
      runCall('deleteDirectory', uri, () => fileSystem.deleteDirectory(uri)),
    getFreeSpaceBytes: () => runCall('getFreeSpaceBytes', '', () => fileSystem.getFreeSpaceBytes()),
    async openReader(uri) {
      const reader = await runCall('openReader', uri, () => fileSystem.openReader(uri));
      return {
        readBytes: (offset, length) =>
          runCall('readBytes', uri, () => reader.readBytes(offset, length)),
        close: () => runCall('close', uri, () => reader.close()),
      };
    },
    async createWriter(uri) {
      const writer = await runCall('createWriter', uri, () => fileSystem.createWriter(uri));
      return {
        writeBytes: (bytes) => runCall('writeBytes', uri, () => writer.writeBytes(bytes)),
        close: () => runCall('close', uri, () => writer.close()),
      };
    },
  };
}
