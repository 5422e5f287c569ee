import { File, FileMode } from 'expo-file-system';

import type { FileReader, FileWriter } from '@/platform/FileSystem';

import { callNative } from '../nativeErrors';
import { callNativeWrite } from '../storageFull';

export function openReader(uri: string): FileReader {
  // The default mode needs write access, and on Android creates a missing file.
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    readBytes: (offset, length) =>
      callNative('IO_FAILED', `readBytes(${uri}, ${offset}, ${length})`, () => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => callNative('IO_FAILED', `close(${uri})`, () => handle.close()),
  };
}

export function createWriter(uri: string): FileWriter {
  const file = new File(uri);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeBytes: (bytes) =>
      callNativeWrite('IO_FAILED', `writeBytes(${uri})`, () => handle.writeBytes(bytes)),
    close: () => callNative('IO_FAILED', `close(${uri})`, () => handle.close()),
  };
}
