import { Paths } from 'expo-file-system';
import { cancel, EncryptionMethods, zip, zipWithPassword } from 'react-native-zip-archive';

import type { NativeZip, NativeZipRequest } from '@/platform/NativeZip';
import { PlatformError } from '@/platform/PlatformError';

import { callNative } from './nativeErrors';

const FULL_DISK_THRESHOLD_BYTES = 4_000_000;

/** The library strips `file://` but does not percent-decode. */
function decodePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice('file://'.length));
}

async function writeArchive({ sourceUris, outputUri, deflateLevel, password }: NativeZipRequest) {
  const sourcePaths = sourceUris.map(decodePath);
  const outputPath = decodePath(outputUri);
  if (password === null) {
    await zip(sourcePaths, outputPath, { compressionLevel: deflateLevel });
  } else {
    await zipWithPassword(sourcePaths, outputPath, password, {
      compressionLevel: deflateLevel,
      encryptionMethod: EncryptionMethods.AES_256,
    });
  }
}

async function zipFiles(request: NativeZipRequest): Promise<void> {
  const description = `zipFiles(${request.outputUri})`;
  try {
    await callNative('NATIVE_ZIP_FAILED', description, () => writeArchive(request));
  } catch (error) {
    // iOS reports every failure as "unable to zip".
    const freeBytes = Paths.availableDiskSpace;
    if (freeBytes >= FULL_DISK_THRESHOLD_BYTES) throw error;
    throw new PlatformError('STORAGE_FULL', `${description} left ${freeBytes} free bytes`, error);
  }
}

export const nativeZip: NativeZip = {
  zipFiles,
  // The library's `signal` option would reject while the native job is still running.
  cancelJob: () => void cancel(),
};
