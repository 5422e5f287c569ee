import { Platform } from 'react-native';
import { cancel, EncryptionMethods, zip, zipWithPassword } from 'react-native-zip-archive';

import type { NativeZip, NativeZipRequest } from '@/platform/NativeZip';

import { assertStorageNotFull, callNativeWrite } from './storageFull';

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
  await callNativeWrite('NATIVE_ZIP_FAILED', description, () => writeArchive(request));
  // iOS also reports success for an archive that a full disk truncated.
  if (Platform.OS === 'ios') await assertStorageNotFull(description);
}

export const nativeZip: NativeZip = {
  zipFiles,
  // The library's `signal` option would reject while the native job is still running.
  cancelJob: () => void cancel(),
};
