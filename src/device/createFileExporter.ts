import { shareAsync } from 'expo-sharing';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import type { FileExporter } from '@/platform/FileExporter';
import { PlatformError } from '@/platform/PlatformError';

import { readFileInfo } from './files/readFileInfo';
import { saveToDirectory } from './files/saveToDirectory';
import { callNative } from './nativeErrors';

const SHEET_PRESENTATION_MS = 2_000;

/**
 * iOS never settles a call whose sheet it refused to present, and gives no other sign of it. So the
 * wait ends once a sheet would be up: it is modal, so nothing can edit or delete the file under it.
 */
async function presentSheet(fileUri: string): Promise<void> {
  const dismissal = shareAsync(fileUri, { mimeType: 'application/zip' });
  if (Platform.OS !== 'ios') return dismissal;
  await pTimeout(dismissal, { milliseconds: SHEET_PRESENTATION_MS, message: false });
}

export function createFileExporter(): FileExporter {
  let isPresenting = false;

  async function openShareSheet(fileUri: string): Promise<void> {
    // iOS refuses a sheet while another is appearing.
    if (isPresenting) {
      throw new PlatformError('SHARE_FAILED', `Another sheet is opening; fileUri is ${fileUri}`);
    }
    // Android opens the sheet for a missing file too.
    if (!readFileInfo(fileUri)) {
      throw new PlatformError('FILE_NOT_FOUND', `fileUri ${fileUri} does not exist`);
    }
    isPresenting = true;
    try {
      await presentSheet(fileUri);
    } finally {
      isPresenting = false;
    }
  }

  return {
    openShareSheet: (fileUri) =>
      callNative('SHARE_FAILED', `openShareSheet(${fileUri})`, () => openShareSheet(fileUri)),
    saveToDirectory: (fileUri, directoryUri, fileName) =>
      callNative('IO_FAILED', `saveToDirectory(${fileUri}, ${directoryUri}, ${fileName})`, () =>
        saveToDirectory(fileUri, directoryUri, fileName),
      ),
  };
}
